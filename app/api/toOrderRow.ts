import type { Order, OrderRow } from './generated';

export function toOrderRow(order: Order): OrderRow {
  return {
    id: order.id,
    reference: order.reference,
    status: order.status,
    slotStart: order.slotStart,
    slotEnd: order.slotEnd,
    categoryIds: order.items.map(item => item.categoryId),
    addressLabel: order.address.label,
    thumbnailUrl: order.photos[0]?.thumbnailUrl ?? null,
    quotedInr: order.quotedInr,
    finalInr: order.finalInr,
    createdAt: order.createdAt,
  };
}
