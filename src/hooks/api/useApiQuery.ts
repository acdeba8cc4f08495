import {
  keepPreviousData,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Entity,
  ListPath,
  Page,
  PathFor,
  RequestOptions,
  ResponseBody,
} from '../../api/types';
import { useRuntime } from '../../runtime';
import { useIsOnline } from '../useIsOnline';

type Options<P extends PathFor<'get'>> = RequestOptions<'get', P> & {
  /** The record types whose changes make the response stale. */
  entities: readonly Entity[];
  enabled?: boolean;
  /** Shows the previous response while a new `query` loads, unless the app is offline. */
  keepPrevious?: boolean;
  /** A list whose cached row with the same `id` is shown while the record loads. */
  listPath?: ListPath;
};

function findCachedRow(
  queryClient: QueryClient,
  listPath: ListPath,
  id: string | undefined,
): unknown {
  return queryClient
    .getQueriesData<InfiniteData<Page<{ id: string }>>>({ queryKey: [listPath, 'pages'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find((row) => row.id === id);
}

export function useApiQuery<P extends PathFor<'get'>>(
  path: P,
  { entities, enabled, keepPrevious, listPath, id, query }: Options<P>,
): UseQueryResult<ResponseBody<'get', P>> {
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const getPlaceholder = listPath && (() => findCachedRow(queryClient, listPath, id));
  return useQuery<unknown>({
    queryKey: [path, { id, query }],
    queryFn: ({ signal }) => api.request('get', path, { id, query, signal }),
    meta: { entities },
    enabled,
    placeholderData: keepPrevious && isOnline ? keepPreviousData : getPlaceholder,
  }) as UseQueryResult<ResponseBody<'get', P>>;
}
