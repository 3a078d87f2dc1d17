import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkStatus } from '../nativeNetworkStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function reportStates(states) {
  const handleChange = jest.fn();
  createNativeNetworkStatus('https://api.test').subscribe(handleChange);
  states.forEach((state) => NetInfo.addEventListener.mock.lastCall[0](state));
  return handleChange.mock.calls.flat();
}

it("probes the app's own server", () => {
  createNativeNetworkStatus('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health', reachabilityMethod: 'HEAD' }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expected) => {
  expect(reportStates([state])).toEqual([expected]);
});

it('reports only changes', () => {
  const states = [null, true, false].map((isInternetReachable) => ({ isConnected: true, isInternetReachable }));

  expect(reportStates(states)).toEqual([true, false]);
});
