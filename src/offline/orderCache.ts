import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Page, Schemas } from '../api/types';
import type { Order } from '../utils/orders';
import type { QueueItemKind } from './queueItem';

type Activity = Schemas['OrderActivity'];

function appendOnce<Row extends { id: string }>(rows: Row[], newRow: Row): Row[] {
  return rows.some(({ id }) => id === newRow.id) ? rows : [...rows, newRow];
}

function updateActivity(
  queryClient: QueryClient,
  id: string,
  getChanges: (activity: Activity) => Partial<Activity>,
): void {
  queryClient.setQueriesData<Activity>(
    { queryKey: ['/service-orders/{id}/activity', { id }] },
    (activity) => activity && { ...activity, ...getChanges(activity) },
  );
}

function cacheComment(queryClient: QueryClient, comment: Schemas['OrderComment']): void {
  updateActivity(queryClient, comment.order_id, ({ comments }) => ({
    comments: appendOnce(comments, comment),
  }));
}

function cacheStatusChange(queryClient: QueryClient, change: Schemas['OrderStatusChange']): void {
  const { order_id: id, status } = change;
  const applyStatus = (order: Order) => (order.id === id ? { ...order, status } : order);
  queryClient.setQueriesData<Order>(
    { queryKey: ['/service-orders/{id}', { id }] },
    (order) => order && applyStatus(order),
  );
  queryClient.setQueriesData<InfiniteData<Page<Order>>>(
    { queryKey: ['/service-orders', 'pages'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, results: page.results.map(applyStatus) })),
      },
  );
  if (status !== change.previous_status)
    updateActivity(queryClient, id, ({ timeline }) => ({ timeline: appendOnce(timeline, change) }));
}

/**
 * Writes the `response` to a queued order item into the cache. The item leaves the queue at once,
 * and the refetch may be slow or fail.
 */
export function cacheOrderResponse(
  queryClient: QueryClient,
  kind: QueueItemKind,
  response: unknown,
): void {
  if (kind === 'order_status')
    cacheStatusChange(queryClient, response as Schemas['OrderStatusChange']);
  if (kind === 'order_comment') cacheComment(queryClient, response as Schemas['OrderComment']);
}
