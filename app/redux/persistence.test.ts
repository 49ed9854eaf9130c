import { api, refreshAll } from '@app/api';
import { neverReply } from '@app/testing/createMockServer';
import { pendingOrder, rates, seller } from '@app/testing/fixtures';
import { startStore } from '@app/testing/startStore';

import { selectToken, signOut } from '.';
import { connectivityChanged } from './connectionSlice';

const { getOrder, listRates, listSlots } = api.endpoints;
const WRITE_DELAY_MS = 1_000;

async function startSynchronizedStore() {
  const runtime = await startStore({ data: { orders: [pendingOrder] } });
  await runtime.store.dispatch(refreshAll());
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  return runtime;
}

async function restartStore({ storage, persistor }) {
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  persistor.pause();
  return (await startStore({ storage })).store;
}

test('restores data whose refetch was running when the app was killed', async () => {
  const runtime = await startSynchronizedStore();
  runtime.server.onGet('/rates').reply(neverReply);
  runtime.store.dispatch(refreshAll());

  const store = await restartStore(runtime);

  expect(listRates.select()(store.getState()).data).toEqual(rates);
});

test('restores data whose last refetch failed', async () => {
  const runtime = await startSynchronizedStore();
  runtime.store.dispatch(connectivityChanged(false));
  await runtime.store.dispatch(refreshAll());

  const store = await restartStore(runtime);

  expect(listRates.select()(store.getState()).data).toEqual(rates);
});

test('keeps restored data that no screen uses', async () => {
  const store = await restartStore(await startSynchronizedStore());

  await jest.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);

  expect(getOrder.select(pendingOrder.id)(store.getState()).data).toEqual(
    pendingOrder,
  );
});

test('does not restore slot availability', async () => {
  const runtime = await startSynchronizedStore();
  await runtime.store.dispatch(listSlots.initiate());

  const store = await restartStore(runtime);

  expect(listSlots.select()(store.getState()).data).toBeUndefined();
});

test('stores a format version with each slice', async () => {
  const { storage } = await startSynchronizedStore();

  const versions = [...storage.values.values()].map(
    value => JSON.parse(JSON.parse(value)._persist).version,
  );

  expect(new Set(versions)).toEqual(new Set([1]));
});

test('leaves nothing of the seller in storage after sign-out', async () => {
  const { store, storage } = await startSynchronizedStore();

  store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  const storedText = [...storage.values.values()].join();
  for (const personalText of [
    'token-1',
    seller.phone,
    pendingOrder.address.line1,
  ]) {
    expect(storedText).not.toContain(personalText);
  }
});

describe.each(['{"queries":', 'null', '{"queries":"7","token":"[]"}'])(
  'with the corrupt value %s',
  value => {
    test('a lost cache does not end the session', async () => {
      const { storage, persistor } = await startSynchronizedStore();
      storage.values.set('persist:cache', value);

      const store = await restartStore({ storage, persistor });

      expect(selectToken(store.getState())).toBe('token-1');
    });

    test('a lost session starts signed out', async () => {
      const { storage, persistor } = await startSynchronizedStore();
      storage.values.set('persist:session', value);

      const store = await restartStore({ storage, persistor });

      expect(selectToken(store.getState())).toBeNull();
    });
  },
);

test('deletes a shared data export on sign-out', async () => {
  const deleteSharedFiles = jest.fn();
  const { store } = await startStore({
    services: { system: { deleteSharedFiles } },
  });

  store.dispatch(signOut());

  expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
});
