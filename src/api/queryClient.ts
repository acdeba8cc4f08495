import { QueryClient } from '@tanstack/react-query';

import { observeStore, type AppStore } from '../state/store';
import type { ApiError } from './errors';
import type { Entity } from './types';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { entities: readonly Entity[] };
  }
}

const STALE_TIME_MS = 30_000;
const CACHE_TIME_MS = 14 * 24 * 60 * 60 * 1000;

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
  observeStore(
    store,
    (state) => state.session.me?.member_id,
    () => queryClient.clear(),
  );
  return queryClient;
}

/** Refetches the mounted queries that read any of `entities`, and marks the others stale. */
export function invalidateEntities(
  queryClient: QueryClient,
  entities: readonly Entity[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => query.meta?.entities.some((entity) => entities.includes(entity)) ?? false,
  });
}
