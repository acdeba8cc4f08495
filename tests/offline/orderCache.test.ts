import { QueryClient } from '@tanstack/react-query';

import { cacheOrderResponse } from '../../src/offline/orderCache';

const DETAIL_KEY = ['/service-orders/{id}', { id: 'first' }];
const LIST_KEY = ['/service-orders', 'pages', { params: { open: true } }];
const ACTIVITY_KEY = ['/service-orders/{id}/activity', { id: 'first' }];
const START = {
  id: 'start',
  order_id: 'first',
  previous_status: 'scheduled',
  status: 'in_progress',
};
const COMMENT = { id: 'comment', order_id: 'first', text: 'Panel restored.' };

let queryClient: QueryClient;

beforeEach(() => {
  const orders = ['first', 'second'].map((id) => ({ id, status: 'scheduled' }));
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(DETAIL_KEY, orders[0]);
  queryClient.setQueryData(LIST_KEY, { pages: [{ results: orders }] });
  queryClient.setQueryData(ACTIVITY_KEY, { timeline: [], comments: [] });
});

test('a confirmed status reaches the cached order', () => {
  cacheOrderResponse(queryClient, 'order_status', START);

  expect(queryClient.getQueryData(DETAIL_KEY)).toMatchObject({ status: 'in_progress' });
});

test('a confirmed status changes only its own row of a cached list', () => {
  cacheOrderResponse(queryClient, 'order_status', START);

  expect(queryClient.getQueryData(LIST_KEY)).toMatchObject({
    pages: [{ results: [{ status: 'in_progress' }, { status: 'scheduled' }] }],
  });
});

test('a status that the order already had adds no timeline step', () => {
  cacheOrderResponse(queryClient, 'order_status', { ...START, previous_status: 'in_progress' });

  expect(queryClient.getQueryData(ACTIVITY_KEY)).toMatchObject({ timeline: [] });
});

test('a replayed comment is cached once', () => {
  cacheOrderResponse(queryClient, 'order_comment', COMMENT);
  cacheOrderResponse(queryClient, 'order_comment', COMMENT);

  expect(queryClient.getQueryData(ACTIVITY_KEY)).toMatchObject({ comments: [COMMENT] });
});
