import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];

test('disables the reachability probe', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: true }, true],
  [{ type: 'vpn', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'vpn', isConnected: true, isInternetReachable: null }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('reports %j as isConnected=%s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handler => handler(state));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  network.subscribe(jest.fn())();

  expect(unsubscribe).toHaveBeenCalled();
});
