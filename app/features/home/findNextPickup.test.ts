import { toOrderRow } from '@app/api/toOrderRow';
import { confirmedOrder, pendingOrder } from '@app/testing/fixtures';

import { findNextPickup } from './findNextPickup';

const [later, earlier] = [pendingOrder, confirmedOrder].map(toOrderRow);

test('an order stays next until the end of its slot', () => {
  expect(findNextPickup([later, earlier], Date.parse(earlier.slotEnd))).toBe(
    earlier,
  );
});

test('an upcoming order precedes an overdue one', () => {
  expect(
    findNextPickup([later, earlier], Date.parse(earlier.slotEnd) + 1),
  ).toBe(later);
});

test('when all orders are overdue, the latest is returned', () => {
  expect(findNextPickup([later, earlier], Date.parse(later.slotEnd) + 1)).toBe(
    later,
  );
});
