import { selectToken } from '@app/redux';
import { connectivityChanged } from '@app/redux/connectionSlice';
import { neverReply, refuse } from '@app/testing/createMockServer';
import {
  cancelledOrder,
  completedOrder,
  pendingOrder,
} from '@app/testing/fixtures';
import { startStore } from '@app/testing/startStore';

import {
  api,
  OPEN_ORDERS_FILTER,
  refreshCatalog,
  refreshOrder,
  refreshOrders,
} from '.';
import { startSynchronization } from './synchronize';

const { getOrder, listOrders, listRates } = api.endpoints;

async function startSynchronizedStore(orders) {
  const runtime = await startStore({ data: { orders } });
  runtime.store.dispatch(startSynchronization('token-1'));
  await jest.advanceTimersByTimeAsync(100);
  return runtime;
}

function countRequests({ history }, url) {
  return history.get.filter(request => request.url === url).length;
}

describe('the first refresh', () => {
  test('fetches once when the socket authenticates in time', async () => {
    const { store, server, sendLiveEvent } = await startStore({
      isSocketDown: true,
    });
    store.dispatch(startSynchronization('token-1'));
    await jest.advanceTimersByTimeAsync(900);

    sendLiveEvent({ type: 'authenticated' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRequests(server, '/rates')).toBe(1);
  });

  test('starts after 1 s when the socket is down', async () => {
    const { store, server } = await startStore({ isSocketDown: true });

    store.dispatch(startSynchronization('token-1'));
    await jest.advanceTimersByTimeAsync(1_010);

    expect(countRequests(server, '/rates')).toBe(1);
  });

  test('is repeated when the socket authenticates late', async () => {
    const { store, server, sendLiveEvent } = await startStore({
      isSocketDown: true,
    });
    store.dispatch(startSynchronization('token-1'));
    await jest.advanceTimersByTimeAsync(2_000);

    sendLiveEvent({ type: 'authenticated' });
    await jest.advanceTimersByTimeAsync(100);

    expect(countRequests(server, '/rates')).toBe(2);
  });

  test('starts after 1 s when an earlier request gets no response', async () => {
    const { store, server } = await startStore();
    server.onGet('/slots').reply(neverReply);
    store.dispatch(api.endpoints.listSlots.initiate());

    store.dispatch(startSynchronization('token-1'));
    await jest.advanceTimersByTimeAsync(1_010);

    expect(countRequests(server, '/rates')).toBe(1);
  });

  test('does not wait for the socket after a failed read', async () => {
    const { store } = await startStore({ isSocketDown: true });
    store.dispatch(connectivityChanged(false));
    await store.dispatch(refreshCatalog());
    store.dispatch(connectivityChanged(true));

    store.dispatch(startSynchronization('token-1'));
    await jest.advanceTimersByTimeAsync(10);

    expect(listRates.select()(store.getState()).isSuccess).toBe(true);
  });

  test('is cancelled when synchronization stops first', async () => {
    const { store, server } = await startStore({ isSocketDown: true });
    const stopSynchronization = store.dispatch(startSynchronization('token-1'));

    stopSynchronization();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.history.get).toEqual([]);
  });
});

test('caches the details of orders that were never opened', async () => {
  const { store } = await startSynchronizedStore([
    pendingOrder,
    completedOrder,
  ]);

  expect(getOrder.select(completedOrder.id)(store.getState()).data).toEqual(
    completedOrder,
  );
});

test("does not fetch a closed order's detail twice", async () => {
  const { store, server } = await startSynchronizedStore([cancelledOrder]);

  await store.dispatch(refreshOrders());
  await jest.advanceTimersByTimeAsync(100);

  expect(countRequests(server, `/orders/${cancelledOrder.id}`)).toBe(1);
});

test('refetches an order that changed while no screen showed it', async () => {
  const { store, data, sendLiveEvent } = await startSynchronizedStore([
    pendingOrder,
  ]);
  data.orders = [{ ...pendingOrder, status: 'confirmed' }];

  sendLiveEvent({ type: 'order.changed', orderId: pendingOrder.id });
  await jest.advanceTimersByTimeAsync(100);

  expect(getOrder.select(pendingOrder.id)(store.getState()).data.status).toBe(
    'confirmed',
  );
});

test('catches up on missed events after reconnecting', async () => {
  const { store, data, sendLiveEvent } = await startSynchronizedStore([
    pendingOrder,
  ]);
  data.orders = [];

  sendLiveEvent({ type: 'authenticated' });
  await jest.advanceTimersByTimeAsync(100);

  expect(
    listOrders.select(OPEN_ORDERS_FILTER)(store.getState()).data.results,
  ).toEqual([]);
});

test('refetches after an event that arrives during an older request', async () => {
  const { store, server, data, sendLiveEvent } = await startSynchronizedStore(
    [],
  );
  server.onGet('/rates').reply(() => {
    const reply = [200, data.rates];
    return new Promise(resolve => setTimeout(resolve, 1_000, reply));
  });
  sendLiveEvent({ type: 'rates.changed' });
  await jest.advanceTimersByTimeAsync(100);

  data.rates = [{ ...data.rates[0], rateInr: 99 }];
  sendLiveEvent({ type: 'rates.changed' });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(listRates.select()(store.getState()).data).toEqual(data.rates);
});

test('ends the session when the server closes the socket for a revoked token', async () => {
  const { store, server, sockets } = await startSynchronizedStore([]);
  server.onGet('/me').reply(...refuse(401, 'not_authenticated'));

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(100);

  expect(selectToken(store.getState())).toBeNull();
});

test('a deletion request gets its response although the socket closes first', async () => {
  const { store, server, sockets, data } = await startSynchronizedStore([]);
  server.onGet('/me').reply(...refuse(401, 'not_authenticated'));
  server
    .onPost('/me/deletion')
    .reply(
      () => new Promise(resolve => setTimeout(resolve, 400, [200, data.user])),
    );
  const request = store.dispatch(api.endpoints.requestDeletion.initiate());

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(450);

  expect((await request).data).toEqual(data.user);
});

test("clears a closed order's failed refresh after reconnecting", async () => {
  const { store, sendLiveEvent } = await startSynchronizedStore([
    completedOrder,
  ]);
  store.dispatch(connectivityChanged(false));
  await store.dispatch(refreshOrder(completedOrder.id));

  store.dispatch(connectivityChanged(true));
  sendLiveEvent({ type: 'authenticated' });
  await jest.advanceTimersByTimeAsync(100);

  expect(getOrder.select(completedOrder.id)(store.getState()).isSuccess).toBe(
    true,
  );
});
