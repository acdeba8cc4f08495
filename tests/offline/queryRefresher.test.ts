import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { createQueryRefresher } from '../../src/offline/queryRefresher';

async function mountList(pageCount: number) {
  const queryClient = new QueryClient();
  const fetchPage = jest.fn(async () => 'rows');
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['entries'],
    queryFn: fetchPage,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  for (let index = 1; index < pageCount; index += 1) await observer.fetchNextPage();
  fetchPage.mockClear();
  return { fetchPage, refreshQueries: createQueryRefresher(queryClient) };
}

beforeEach(() => jest.useFakeTimers());

test('a list of two pages refetches at once', async () => {
  const { fetchPage, refreshQueries } = await mountList(2);

  refreshQueries();
  await jest.advanceTimersByTimeAsync(500);

  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test('an event each second refetches a list of 20 pages once in a minute', async () => {
  const { fetchPage, refreshQueries } = await mountList(20);

  for (let second = 0; second < 60; second += 1) {
    refreshQueries();
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(fetchPage).toHaveBeenCalledTimes(20);
});

test('a throttled refetch is delayed, not dropped', async () => {
  const { fetchPage, refreshQueries } = await mountList(5);

  refreshQueries();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchPage).toHaveBeenCalledTimes(5);
});
