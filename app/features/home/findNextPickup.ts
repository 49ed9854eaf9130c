import type { OrderRow } from '@app/api';
import { sortBySlot } from '@app/features/orders';

export function hasSlotEnded(order: OrderRow, nowMs: number): boolean {
  return Date.parse(order.slotEnd) < nowMs;
}

/** The open order with the earliest slot that has not ended, or else the latest overdue one. */
export function findNextPickup(
  openOrders: OrderRow[],
  nowMs: number,
): OrderRow | undefined {
  const orders = sortBySlot(openOrders);
  return orders.find(order => !hasSlotEnded(order, nowMs)) ?? orders.pop();
}
