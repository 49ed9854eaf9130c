import type { ClosedStatus, OrderRow, OrderStatus } from '@app/api';

import { isOpenStatus } from './orderRules';

export interface LoadedOrders {
  rows: OrderRow[];
  /** The closed statuses that have another page. */
  pagedStatuses: ClosedStatus[];
}

export type OrderListItem =
  | { type: 'header'; key: string; status: OrderStatus }
  | {
      type: 'order';
      key: string;
      order: OrderRow;
      isFirst: boolean;
      isLast: boolean;
    }
  | { type: 'nextPage'; key: string; status: ClosedStatus };

const GROUP_ORDER: OrderStatus[] = [
  'pending',
  'confirmed',
  'completed',
  'cancelled',
];

/** Returns a copy with the earliest slot first. */
export function sortBySlot(rows: OrderRow[]): OrderRow[] {
  return [...rows].sort(
    (first, second) =>
      Date.parse(first.slotStart) - Date.parse(second.slotStart),
  );
}

/**
 * Flattens the four groups into one list. Open orders come soonest first, and closed ones latest first.
 *
 * An order that has just closed can be in two cached lists at once. The later of its `rows` is kept.
 */
export function createOrderList({
  rows,
  pagedStatuses,
}: LoadedOrders): OrderListItem[] {
  const uniqueRows = sortBySlot([
    ...new Map(rows.map(row => [row.id, row])).values(),
  ]);

  return GROUP_ORDER.flatMap(status => {
    const orders = uniqueRows.filter(row => row.status === status);
    if (orders.length === 0) {
      return [];
    }
    if (!isOpenStatus(status)) {
      orders.reverse();
    }
    const pagedStatus = pagedStatuses.find(candidate => candidate === status);
    const items: OrderListItem[] = [
      { type: 'header', key: status, status },
      ...orders.map((order, index) => ({
        type: 'order' as const,
        key: order.id,
        order,
        isFirst: index === 0,
        isLast: index === orders.length - 1 && !pagedStatus,
      })),
    ];
    if (pagedStatus) {
      items.push({
        type: 'nextPage',
        key: `${status}-next`,
        status: pagedStatus,
      });
    }
    return items;
  });
}
