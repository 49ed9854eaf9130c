import { toOrderRow } from '@app/api/toOrderRow';
import {
  completedOrder,
  confirmedOrder,
  pendingOrder,
} from '@app/testing/fixtures';

import { createOrderList } from './orderList';
import { createOrderHistory } from './testing/scenarios';

function listKeys(orders, pagedStatuses = []) {
  return createOrderList({ rows: orders.map(toOrderRow), pagedStatuses }).map(
    item => item.key,
  );
}

test('open orders are sorted soonest first', () => {
  expect(listKeys(createOrderHistory(pendingOrder, 2))).toEqual([
    'pending',
    'order-pending-1',
    'order-pending-0',
  ]);
});

test('closed orders are sorted latest first', () => {
  expect(listKeys(createOrderHistory(completedOrder, 2).reverse())).toEqual([
    'completed',
    'order-completed-0',
    'order-completed-1',
  ]);
});

test('an order that is in an open and a closed list appears once, as closed', () => {
  expect(
    listKeys([confirmedOrder, { ...confirmedOrder, status: 'cancelled' }]),
  ).toEqual(['cancelled', 'order-confirmed']);
});

test('a group with another page ends with the next-page item', () => {
  expect(listKeys([completedOrder], ['completed'])).toEqual([
    'completed',
    'order-completed',
    'completed-next',
  ]);
});
