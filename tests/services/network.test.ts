import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/services/device/network';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test("NetInfo's third-party probe is disabled", () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
