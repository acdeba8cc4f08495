import { focusManager, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { invalidateEntities } from '../api/queryClient';
import { selectIsOnline } from '../state/connectionSlice';
import { observeStore, type AppStore } from '../state/store';
import { readJson, writeJson } from '../utils/storage';
import { OfflineQueue } from './OfflineQueue';
import { cacheOrderResponse } from './orderCache';
import { deleteStoredCache } from './persistedCache';
import type { QueueItem } from './queueItem';

type Dependencies = { store: AppStore; api: ApiClient; queryClient: QueryClient };

function getStorageKey(memberId: string): string {
  return `@prumo/queue:v1:${memberId}`;
}

/** When storage is full, the cache makes room: it can be fetched again, and the queue cannot. */
async function writeItems(memberId: string, items: QueueItem[]): Promise<void> {
  try {
    await writeJson(getStorageKey(memberId), items);
  } catch {
    await deleteStoredCache();
    await writeJson(getStorageKey(memberId), items);
  }
}

/** Creates the queue, and syncs it at start, on sign-in, on reconnect and on foregrounding. */
export function startQueue({ store, api, queryClient }: Dependencies): OfflineQueue {
  const queue = new OfflineQueue({
    readItems: async (memberId) => (await readJson<QueueItem[]>(getStorageKey(memberId))) ?? [],
    writeItems,
    getSender: () => {
      const state = store.getState();
      const { token, me } = state.session;
      if (!token || !me || !selectIsOnline(state)) return null;
      return {
        memberId: me.member_id,
        send: async ({ kind, path, body, clientId, entities }) => {
          const response = await api.request('post', path, {
            body: { ...body, client_id: clientId },
            token,
          });
          // After a sign-out the cache belongs to another member.
          if (store.getState().session.token === token)
            cacheOrderResponse(queryClient, kind, response);
          void invalidateEntities(queryClient, entities);
        },
      };
    },
  });

  const syncQueue = () => void queue.sync();
  observeStore(store, (state) => selectIsOnline(state) && state.session.token, syncQueue);
  focusManager.subscribe(syncQueue);
  syncQueue();
  return queue;
}
