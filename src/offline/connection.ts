import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { ApiClient } from '../api/client';
import type { Services } from '../services/types';
import { selectIsOnline, setNetworkConnected } from '../state/connectionSlice';
import { observeStore, type AppStore } from '../state/store';

const PROBE_INTERVAL_MS = 4_000;

type Dependencies = { services: Services; store: AppStore; api: ApiClient };

/** Tracks the network and the server. The API client records the outcome of each probe. */
export function monitorConnection({ services, store, api }: Dependencies): void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  function probeServer(): void {
    if (focusManager.isFocused()) void Promise.allSettled([api.get('/health')]);
  }

  observeStore(
    store,
    ({ connection }) => connection.isNetworkConnected && !connection.isServerReachable,
    (shouldProbe) => {
      clearInterval(probeTimer);
      if (!shouldProbe) return;
      probeServer();
      probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    },
  );
  onlineManager.setEventListener((setOnline) => observeStore(store, selectIsOnline, setOnline));
  services.network.subscribe((isConnected) => store.dispatch(setNetworkConnected(isConnected)));
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
}
