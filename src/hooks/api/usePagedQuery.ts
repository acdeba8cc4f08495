import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Entity, ListItem, ListPath, Page, RequestOptions } from '../../api/types';
import { useRuntime } from '../../runtime';
import { useIsOnline } from '../useIsOnline';

const MAX_PAGE_SIZE = 200;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Options<P extends ListPath> = RequestOptions<'get', P> & {
  /** The record types whose changes make the list stale. */
  entities: readonly Entity[];
  enabled?: boolean;
  /** Shows the previous rows while a new `query` loads, as a search field needs. */
  keepPrevious?: boolean;
  /** Fetches every page, for a bounded list that a picker searches offline. */
  loadAll?: boolean;
};

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.results);
}

export function usePagedQuery<P extends ListPath>(
  path: P,
  { entities, enabled, keepPrevious, loadAll, id, query }: Options<P>,
): PagedQuery<ListItem<P>> {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const params = { ...(loadAll && { limit: MAX_PAGE_SIZE }), ...(query as object | undefined) };
  const result = useInfiniteQuery({
    queryKey: [path, 'pages', { id, params }],
    queryFn: ({ pageParam, signal }) =>
      api.request<Page<ListItem<P>>>('get', path, {
        id,
        query: { ...params, cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages<ListItem<P>>,
    meta: { entities },
    enabled,
    // Offline, the new query stays paused, and the previous rows would pass for its result.
    placeholderData: keepPrevious && isOnline ? keepPreviousData : undefined,
  });

  const shouldFetchNextPage =
    loadAll && result.hasNextPage && result.fetchStatus === 'idle' && !result.isError;
  const { fetchNextPage } = result;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage, result.data]);

  return result;
}
