import { confirmedOrder } from '@app/testing/fixtures';

import { isPastDeadline } from './orderRules';

const deadlineMs = Date.parse(confirmedOrder.modifiableUntil);

test('an order can be changed at modifiableUntil', () => {
  expect(isPastDeadline(confirmedOrder, deadlineMs)).toBe(false);
});

test('an order cannot be changed 1 ms after modifiableUntil', () => {
  expect(isPastDeadline(confirmedOrder, deadlineMs + 1)).toBe(true);
});
