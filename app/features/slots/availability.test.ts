import { createSlots } from '@app/testing/fixtures';

import { findSlot, findWeeklySlot, getAvailability } from './availability';

const slots = createSlots();

test.each([
  [8, 5, true, 'available'],
  [8, 6, true, 'low'],
  [8, 7, true, 'low'],
  [8, 8, false, 'full'],
  [4, 6, false, 'full'],
  [0, 0, false, 'full'],
  [8, 0, false, 'past'],
])(
  'capacity=%d, booked=%d, isBookable=%s is %s',
  (capacity, booked, isBookable, expected) => {
    const slot = { ...slots[0], capacity, booked, isBookable };

    expect(getAvailability(slot)).toBe(expected);
  },
);

test('findSlot matches a start that is written in UTC', () => {
  expect(findSlot(slots, '2027-01-11T05:30:00Z').slotStart).toBe(
    '2027-01-11T11:00:00+05:30',
  );
});

test('findWeeklySlot matches the weekday and time in India', () => {
  expect(findWeeklySlot(slots, '2026-12-02T03:30:00Z').slotStart).toBe(
    '2027-01-13T09:00:00+05:30',
  );
});

test('findWeeklySlot skips a slot that is not bookable', () => {
  expect(findWeeklySlot(slots, '2027-01-03T09:00:00+05:30')).toBeUndefined();
});
