import { homeAddress, pendingOrder, shopAddress } from '@app/testing/fixtures';
import { startStore } from '@app/testing/startStore';

import { api, OPEN_ORDERS_FILTER } from '.';

const { endpoints } = api;

function selectOpenOrderIds(store) {
  const { data } = endpoints.listOrders.select(OPEN_ORDERS_FILTER)(
    store.getState(),
  );
  return data.results.map(({ id }) => id);
}

test('a new order is in the list and has its detail, with no further request', async () => {
  const { store, server } = await startStore({ isCached: true });
  server.onPost('/orders').reply(201, pendingOrder);

  await store.dispatch(endpoints.createOrder.initiate({}));

  expect(selectOpenOrderIds(store)).toEqual([pendingOrder.id]);
  expect(
    endpoints.getOrder.select(pendingOrder.id)(store.getState()).data,
  ).toEqual(pendingOrder);
  expect(server.history.get).toEqual([]);
});

test('a cancelled order moves from the open list to the cancelled list', async () => {
  const { store, server } = await startStore({
    isCached: true,
    data: { orders: [pendingOrder] },
  });
  server.onPost(/cancel/).reply(200, { ...pendingOrder, status: 'cancelled' });

  await store.dispatch(endpoints.cancelOrder.initiate({ id: pendingOrder.id }));

  const { data } = endpoints.listClosedOrders.select('cancelled')(
    store.getState(),
  );
  expect(selectOpenOrderIds(store)).toEqual([]);
  expect(data.pages[0].results).toMatchObject([{ id: pendingOrder.id }]);
});

test('an edited address keeps its position', async () => {
  const { store, server } = await startStore({ isCached: true });
  const editedAddress = { ...homeAddress, line1: '43, 5th Cross' };
  server.onPut(/addresses/).reply(200, editedAddress);

  await store.dispatch(
    endpoints.updateAddress.initiate({ id: homeAddress.id }),
  );

  expect(endpoints.listAddresses.select()(store.getState()).data).toEqual([
    editedAddress,
    shopAddress,
  ]);
});

test('a deleted address leaves the list', async () => {
  const { store, server } = await startStore({ isCached: true });
  server.onDelete(/addresses/).reply(204);

  await store.dispatch(endpoints.deleteAddress.initiate(homeAddress.id));

  expect(endpoints.listAddresses.select()(store.getState()).data).toEqual([
    shopAddress,
  ]);
});
