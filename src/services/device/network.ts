import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's own probe calls a third-party host. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => {
      NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
