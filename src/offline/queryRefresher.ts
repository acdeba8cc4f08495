import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

const COALESCE_WINDOW_MS = 200;
const UNTHROTTLED_PAGE_COUNT = 2;
const THROTTLE_MS_PER_PAGE = 3_000;

/** A refetch sends one request for each loaded page, so a longer list refetches less often. */
function isThrottled(query: Query): boolean {
  const pageCount = (query.state.data as Partial<InfiniteData<unknown>> | null)?.pages?.length ?? 1;
  const intervalMs = (pageCount - UNTHROTTLED_PAGE_COUNT) * THROTTLE_MS_PER_PAGE;
  // The age is negative after the phone's clock is set back.
  return query.isActive() && Math.abs(Date.now() - query.state.dataUpdatedAt) < intervalMs;
}

/**
 * Returns a function that invalidates the matching queries, each at most once per window.
 *
 * A query that is fetching is invalidated after it settles: its response may predate the change,
 * and canceling it on every event would starve it on a slow network.
 */
export function createQueryRefresher(
  queryClient: QueryClient,
): (predicate?: (query: Query) => boolean) => void {
  const pendingQueries = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFlush(): void {
    if (pendingQueries.size > 0) timer ??= setTimeout(flushQueries, COALESCE_WINDOW_MS);
  }

  function flushQueries(): void {
    timer = undefined;
    const dueQueries = new Set(
      [...pendingQueries].filter(
        (query) => query.state.fetchStatus !== 'fetching' && !isThrottled(query),
      ),
    );
    dueQueries.forEach((query) => pendingQueries.delete(query));
    void queryClient.invalidateQueries({ predicate: (query) => dueQueries.has(query) });
    scheduleFlush();
  }

  return (predicate) => {
    for (const query of queryClient.getQueryCache().findAll({ predicate }))
      pendingQueries.add(query);
    scheduleFlush();
  };
}
