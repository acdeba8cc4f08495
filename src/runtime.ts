import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { createApiClient, type ApiClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { bindLanguage } from './i18n';
import { monitorConnection } from './offline/connection';
import { startLiveUpdates } from './offline/liveUpdates';
import type { OfflineQueue } from './offline/OfflineQueue';
import { startPersistedCache } from './offline/persistedCache';
import { startQueue } from './offline/startQueue';
import { startTokenRevocation } from './offline/tokenRevocation';
import type { PushGateway } from './services/notifications';
import type { Services } from './services/types';
import { loadState, persistState } from './state/persistence';
import { createStore, type AppStore } from './state/store';

/** The objects that live as long as the app's process. */
export type Runtime = {
  services: Services;
  store: AppStore;
  queryClient: QueryClient;
  api: ApiClient;
  queue: OfflineQueue;
  pushGateway: PushGateway;
};

export async function createRuntime(services: Services): Promise<Runtime> {
  const store = createStore(await loadState(services.tokenStore));
  persistState(store, services.tokenStore);
  await bindLanguage(store);
  const queryClient = createQueryClient(store);
  await startPersistedCache(store, queryClient);
  const api = createApiClient({ services, store, queryClient });
  const probeServer = monitorConnection({ services, store, api });
  startTokenRevocation({ store, api, tokenStore: services.tokenStore });
  const queue = startQueue({ store, api, queryClient });
  const pushGateway = services.createPushGateway({
    subscribeToEvents: startLiveUpdates({ store, api, queryClient, onStreamLost: probeServer }),
    fetchNotification: (id) => api.get('/notifications/{id}', { id }),
    saveDeviceToken: (body) => api.put('/me/device-token', { body }),
  });
  return { services, store, queryClient, api, queue, pushGateway };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider.');
  return runtime;
}
