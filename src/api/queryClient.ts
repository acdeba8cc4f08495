import { QueryClient, type Query } from '@tanstack/react-query';

import { observeStore, type AppStore, type RootState } from '../state/store';
import type { ApiError } from './errors';
import type { Entity } from './types';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { entities: readonly Entity[] };
  }
}

const STALE_TIME_MS = 30_000;
export const CACHE_TIME_MS = 14 * 24 * 60 * 60 * 1000;

/** Cached responses are valid only for the member and the role that fetched them. */
export function selectCacheOwner({ session: { me } }: RootState): string | null {
  return me && `${me.member_id}:${me.role}`;
}

export function createQueryClient(store: AppStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
        // The one retry pauses while the server is unreachable, and resumes on reconnect.
        retry: (failureCount, error) => failureCount === 0 && error.code === 'unreachable',
      },
      mutations: { networkMode: 'always' },
    },
  });
  observeStore(store, selectCacheOwner, () => queryClient.clear());
  // The server words notifications and audit rows in the request's language.
  observeStore(
    store,
    (state) => state.preferences.language,
    () => void queryClient.invalidateQueries(),
  );
  return queryClient;
}

export function readsAnyEntity(query: Query, entities: readonly Entity[]): boolean {
  return query.meta?.entities.some((entity) => entities.includes(entity)) ?? false;
}

/** Refetches the mounted queries that read any of `entities`, and marks the others stale. */
export function invalidateEntities(
  queryClient: QueryClient,
  entities: readonly Entity[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => readsAnyEntity(query, entities),
  });
}
