import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's own probe calls a third-party host. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => {
      NetInfo.addEventListener((state) => listener(state.isConnected !== false));
      // iOS delivers no network change to a suspended app.
      AppState.addEventListener('change', (status) => {
        if (status === 'active') void NetInfo.refresh();
      });
    },
  };
}
