import {
  selectClockOffsetMs,
  selectIsOffline,
  selectToken,
  signedIn,
  signOut,
} from '@app/redux';
import { connectivityChanged } from '@app/redux/connectionSlice';
import { refuse } from '@app/testing/createMockServer';
import { homeAddress, seller } from '@app/testing/fixtures';
import { startStore } from '@app/testing/startStore';

import { api } from '.';

const HTML = { 'content-type': 'text/html' };

function fetchAddresses(store) {
  return store.dispatch(
    api.endpoints.listAddresses.initiate(undefined, { forceRefetch: true }),
  );
}

test('sends the token as a bearer credential', async () => {
  const { store, server } = await startStore();

  await fetchAddresses(store);

  expect(server.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

test('neither sends nor queues a write while disconnected', async () => {
  const { store, server } = await startStore();
  store.dispatch(connectivityChanged(false));

  const { error } = await store.dispatch(
    api.endpoints.deleteAddress.initiate(homeAddress.id),
  );
  store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(error.code).toBe('offline');
  expect(server.history.delete).toEqual([]);
});

test('still sends a request after the server was unreachable', async () => {
  const { store, server } = await startStore();
  server.onGet('/addresses').networkError();
  await fetchAddresses(store);
  server.onGet('/addresses').reply(200, []);

  await fetchAddresses(store);

  expect(selectIsOffline(store.getState())).toBe(false);
});

test('reports a slow server as a timeout', async () => {
  const { store, server } = await startStore();
  server.onGet('/addresses').timeout();

  expect((await fetchAddresses(store)).error.code).toBe('timeout');
});

test("treats a captive portal's page as offline, and keeps the cache", async () => {
  const { store, server, data } = await startStore({ isCached: true });
  server.onGet('/addresses').reply(200, '<html>Sign in to Wi-Fi</html>', HTML);

  const result = await fetchAddresses(store);

  expect(result).toMatchObject({
    error: { code: 'offline' },
    data: data.addresses,
  });
});

test("keeps the session after a captive portal's 401", async () => {
  const { store, server } = await startStore();
  server.onGet('/addresses').reply(401, '<html></html>', HTML);

  await fetchAddresses(store);

  expect(selectToken(store.getState())).toBe('token-1');
});

test.each([
  [413, 'payload_too_large'],
  [502, 'service_unavailable'],
])("maps a proxy's %d page to %s", async (status, expectedCode) => {
  const { store, server } = await startStore();
  server.onGet('/addresses').reply(status, '<html></html>', HTML);

  expect((await fetchAddresses(store)).error.code).toBe(expectedCode);
});

test('clears the token and the cache when the server refuses the token', async () => {
  const { store, server } = await startStore({ isCached: true });
  server.onGet('/addresses').reply(...refuse(401, 'not_authenticated'));

  await fetchAddresses(store);

  expect(selectToken(store.getState())).toBeNull();
  expect(store.getState().api.queries).toEqual({});
});

test.each([
  ['data', [200, [homeAddress]]],
  ['401', refuse(401, 'not_authenticated')],
])("ignores the previous seller's late %s", async (_name, reply) => {
  const { store, server } = await startStore();
  server
    .onGet('/addresses')
    .reply(() => new Promise(resolve => setTimeout(resolve, 1_000, reply)));
  fetchAddresses(store);
  await jest.advanceTimersByTimeAsync(10);

  store.dispatch(signOut());
  store.dispatch(
    signedIn({ token: 'token-2', user: { ...seller, id: 'seller-2' } }),
  );
  await jest.advanceTimersByTimeAsync(2_000);

  expect(store.getState().api.queries).toEqual({});
  expect(selectToken(store.getState())).toBe('token-2');
});

test("corrects the device's clock from the Date header", async () => {
  const { store } = await startStore({
    storedState: { clock: { offsetMs: 0 } },
    now: '2031-05-01T00:00:00Z',
  });

  await fetchAddresses(store);

  const serverNow = new Date(
    Date.now() + selectClockOffsetMs(store.getState()),
  );
  expect(serverNow.toISOString()).toMatch(/^2031-05-01T00:00:0/);
});

test('signing out revokes the token that was in use', async () => {
  const { store, server } = await startStore();

  store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(10);

  expect(server.history.post).toMatchObject([
    { url: '/auth/sign-out', headers: { Authorization: 'Bearer token-1' } },
  ]);
});
