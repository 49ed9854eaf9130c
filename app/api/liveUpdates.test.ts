import { getSocketUrl, subscribeToLiveUpdates } from './liveUpdates';

function subscribeWithMockSockets() {
  const sockets = [];
  const onEvent = jest.fn();
  const unsubscribe = subscribeToLiveUpdates({
    token: 'token-1',
    onEvent,
    createSocket: () => {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  return { sockets, onEvent, unsubscribe };
}

function measureReconnectDelay(sockets) {
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

test('uses wss for an https API', () => {
  expect(getSocketUrl('https://api.tarazu.test')).toBe(
    'wss://api.tarazu.test/ws',
  );
});

test('authenticates with its first message', () => {
  const { sockets } = subscribeWithMockSockets();

  sockets[0].onopen();

  expect(sockets[0].send.mock.calls).toEqual([
    ['{"type":"authenticate","token":"token-1"}'],
  ]);
});

test.each(['<html>', '{"type":"added.later"}'])(
  'ignores the message %s',
  data => {
    const { sockets, onEvent } = subscribeWithMockSockets();

    sockets[0].onmessage({ data });

    expect(onEvent).not.toHaveBeenCalled();
  },
);

test('doubles the reconnect delay up to a limit, with jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { sockets } = subscribeWithMockSockets();

  const delays = Array.from({ length: 7 }, () =>
    measureReconnectDelay(sockets),
  );

  expect(delays).toEqual([750, 1_500, 3_000, 6_000, 12_000, 22_500, 22_500]);
});

test('resets the reconnect delay once authenticated', () => {
  const { sockets } = subscribeWithMockSockets();
  measureReconnectDelay(sockets);
  measureReconnectDelay(sockets);

  sockets.at(-1).onmessage({ data: '{"type":"authenticated"}' });

  expect(measureReconnectDelay(sockets)).toBeLessThanOrEqual(1_000);
});

test('does not reconnect after unsubscribing', () => {
  const { sockets, unsubscribe } = subscribeWithMockSockets();
  sockets[0].onclose({ code: 1006 });

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

test('closes a socket that opens after unsubscribing, without sending the token', () => {
  const { sockets, unsubscribe } = subscribeWithMockSockets();
  unsubscribe();
  sockets[0].close.mockClear();

  sockets[0].onopen();

  expect(sockets[0].send).not.toHaveBeenCalled();
  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});
