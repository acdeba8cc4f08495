import type { Query, QueryClient } from '@tanstack/react-query';

const COALESCE_WINDOW_MS = 200;

/**
 * Returns a function that invalidates the matching queries, each at most once per window.
 *
 * A query that is fetching is invalidated after it settles: its response may predate the change,
 * and cancelling it on every event would starve it on a slow network.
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
    const settledQueries = new Set(
      [...pendingQueries].filter((query) => query.state.fetchStatus !== 'fetching'),
    );
    settledQueries.forEach((query) => pendingQueries.delete(query));
    void queryClient.invalidateQueries({ predicate: (query) => settledQueries.has(query) });
    scheduleFlush();
  }

  return (predicate) => {
    for (const query of queryClient.getQueryCache().findAll({ predicate }))
      pendingQueries.add(query);
    scheduleFlush();
  };
}
