import { getSocketUrl, subscribeToLiveUpdates } from './liveUpdates';

function subscribe() {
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
  const { sockets } = subscribe();

  sockets[0].onopen();

  expect(sockets[0].send.mock.calls).toEqual([
    ['{"type":"authenticate","token":"token-1"}'],
  ]);
});

test.each(['<html>', '{"type":"added.later"}'])(
  'ignores the message %s',
  data => {
    const { sockets, onEvent } = subscribe();

    sockets[0].onmessage({ data });

    expect(onEvent).not.toHaveBeenCalled();
  },
);

test('doubles the reconnect delay up to a limit, with jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { sockets } = subscribe();

  const delays = Array.from({ length: 7 }, () =>
    measureReconnectDelay(sockets),
  );

  expect(delays).toEqual([750, 1_500, 3_000, 6_000, 12_000, 22_500, 22_500]);
});

test('resets the reconnect delay once authenticated', () => {
  const { sockets } = subscribe();
  measureReconnectDelay(sockets);
  measureReconnectDelay(sockets);

  sockets.at(-1).onmessage({ data: '{"type":"authenticated"}' });

  expect(measureReconnectDelay(sockets)).toBeLessThanOrEqual(1_000);
});

test('does not reconnect after unsubscribing', () => {
  const { sockets, unsubscribe } = subscribe();
  sockets[0].onclose({ code: 1006 });

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
