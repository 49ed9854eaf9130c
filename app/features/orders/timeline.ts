import type { Order, OrderEventType, OrderStatus } from '@app/api';

type UpcomingType = 'confirmed' | 'completed';

export type TimelineStep =
  | { type: OrderEventType; occurredAt: string }
  | { type: UpcomingType; occurredAt: null };

const UPCOMING_TYPES: Record<OrderStatus, UpcomingType[]> = {
  pending: ['confirmed', 'completed'],
  confirmed: ['completed'],
  completed: [],
  cancelled: [],
};

/** The order's events, followed by the steps that are still ahead of it. */
export function createTimeline({ events, status }: Order): TimelineStep[] {
  return [
    ...events,
    ...UPCOMING_TYPES[status].map(type => ({ type, occurredAt: null })),
  ];
}
