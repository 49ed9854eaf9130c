import { createSlots } from '@app/testing/fixtures';

/** The week's slots, with `booked` set by slot start in India, such as `2027-01-11T09:00`. */
export function createBookedSlots(bookedCounts: Record<string, number>) {
  return createSlots().map(slot => {
    const booked = bookedCounts[`${slot.date}T${slot.start}`] ?? 0;
    return {
      ...slot,
      booked,
      isBookable: slot.isBookable && booked < slot.capacity,
    };
  });
}

export const fullWeekSlots = createSlots().map(slot => ({
  ...slot,
  booked: slot.capacity,
  isBookable: false,
}));
