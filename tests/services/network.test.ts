import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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

test('returning to the foreground reads the network again', () => {
  createNetworkMonitor().subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
