import type { Slot } from '@app/api';
import { toIndiaTime } from '@app/utils/indiaTime';

const LOW_AVAILABILITY_COUNT = 2;

export type Availability = 'available' | 'low' | 'full' | 'past';

export function getRemainingCount({ capacity, booked }: Slot): number {
  return Math.max(capacity - booked, 0);
}

/** The server decides whether a slot is bookable. `past` includes slots within the lead time. */
export function getAvailability(slot: Slot): Availability {
  const remainingCount = getRemainingCount(slot);
  if (!slot.isBookable) {
    return remainingCount === 0 ? 'full' : 'past';
  }
  return remainingCount <= LOW_AVAILABILITY_COUNT ? 'low' : 'available';
}

/** Compares instants, because the same one can be written with different offsets. */
export function findSlot(
  slots: Slot[],
  slotStart: string | undefined,
): Slot | undefined {
  const startMs = Date.parse(slotStart ?? '');
  return slots.find(slot => Date.parse(slot.slotStart) === startMs);
}

/** Returns the bookable slot that has the weekday and time of `slotStart`. */
export function findWeeklySlot(
  slots: Slot[],
  slotStart: string,
): Slot | undefined {
  const formatWeeklyKey = (start: string): string =>
    toIndiaTime(start).format('d HH:mm');
  return slots.find(
    slot =>
      slot.isBookable &&
      formatWeeklyKey(slot.slotStart) === formatWeeklyKey(slotStart),
  );
}
