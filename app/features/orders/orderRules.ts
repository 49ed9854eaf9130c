import type { Order, OrderStatus } from '@app/api';

export function isOpenStatus(status: OrderStatus): boolean {
  return status === 'pending' || status === 'confirmed';
}

/** The deadline is inclusive: at `modifiableUntil` itself, the order can still be changed. */
export function isPastDeadline(order: Order, nowMs: number): boolean {
  return nowMs > Date.parse(order.modifiableUntil);
}
