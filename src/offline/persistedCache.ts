import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { ApiError } from '../api/errors';
import { CACHE_TIME_MS, selectCacheOwner } from '../api/queryClient';
import { observeStore, type AppStore } from '../state/store';

type StoredQuery = DehydratedState['queries'][number];

const STORAGE_KEY = '@prumo/cache:v1';
// At most 1.8 MB of UTF-8. Android cannot read a row past 2 MB, and gives the app 6 MB in all.
const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGE_COUNT = 5;

function shouldStoreQuery({ meta, queryKey, state }: Query): boolean {
  const isServerData = meta !== undefined && state.data !== undefined;
  // The session holds its own copy of /me, which an older cached one must not overwrite.
  return isServerData && queryKey[0] !== '/me' && !(state.error as ApiError | null)?.isRefusal;
}

function trimPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Keeps the last data of a query whose refetch failed, without the error. */
function prepareQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: query.queryType === 'infinite' ? trimPages(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/** Keeps the queries that fit: the mounted ones first, then the most recently fetched. */
function serializeCache(queryClient: QueryClient, client: PersistedClient): string {
  const getPriority = ({ queryHash }: StoredQuery) =>
    queryClient.getQueryCache().get(queryHash)?.isActive() ? 1 : 0;
  const candidates = client.clientState.queries
    .map(prepareQuery)
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function deleteStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Restores the signed-in member's queries, and stores them from then on. */
export async function startPersistedCache(
  store: AppStore,
  queryClient: QueryClient,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEY,
    serialize: (client) => serializeCache(queryClient, client),
  });
  // A cache of another member, role or app version is deleted instead of restored.
  const buildOptions = () => ({
    queryClient,
    persister,
    buster: `${selectCacheOwner(store.getState())}:${Constants.expoConfig?.version}`,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  });
  const subscribe = () =>
    store.getState().session.me ? persistQueryClientSubscribe(buildOptions()) : undefined;

  // An unreadable cache is deleted by the restore, and the app starts without it.
  await Promise.allSettled([
    persistQueryClientRestore({ ...buildOptions(), maxAge: CACHE_TIME_MS }),
  ]);
  let unsubscribe = subscribe();
  observeStore(store, selectCacheOwner, () => {
    unsubscribe?.();
    void persister.removeClient();
    unsubscribe = subscribe();
  });
}
