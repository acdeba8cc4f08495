import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { ApiClient } from '../api/client';
import { convertToApiError } from '../api/errors';
import type { Services } from '../services/types';
import { selectIsOnline, setNetworkConnected, setServerReachable } from '../state/connectionSlice';
import { observeStore, type AppStore } from '../state/store';

const PROBE_INTERVAL_MS = 3_000;

type Dependencies = { services: Pick<Services, 'network'>; store: AppStore; api: ApiClient };

/** Tracks the network and the server. Returns the function that probes the server at once. */
export function monitorConnection({ services, store, api }: Dependencies): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing || !focusManager.isFocused()) return;
    isProbing = true;
    try {
      await api.get('/health');
    } catch (error) {
      // The API client records every other outcome. Any route can be slow, but not this one.
      if (convertToApiError(error).code === 'timeout') store.dispatch(setServerReachable(false));
    } finally {
      isProbing = false;
    }
  }

  // The first probe waits too, or one route that keeps failing would cause a tight retry loop.
  observeStore(
    store,
    ({ connection }) => connection.isNetworkConnected && !connection.isServerReachable,
    (shouldProbe) => {
      clearInterval(probeTimer);
      if (shouldProbe) probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    },
  );
  onlineManager.setEventListener((setOnline) => observeStore(store, selectIsOnline, setOnline));
  services.network.subscribe((isConnected) => {
    store.dispatch(setNetworkConnected(isConnected));
    if (isConnected && !selectIsOnline(store.getState())) void probeServer();
  });
  // iOS is `inactive` under a permission prompt or the Control Center, where the stream can stay open.
  AppState.addEventListener('change', (status) => focusManager.setFocused(status !== 'background'));
  return () => void probeServer();
}
