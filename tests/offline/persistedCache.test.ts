import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { ApiError } from '../../src/api/errors';
import { createQueryClient, invalidateEntities } from '../../src/api/queryClient';
import type { Me, Role } from '../../src/api/types';
import { startPersistedCache } from '../../src/offline/persistedCache';
import { endSession } from '../../src/state/sessionSlice';
import { createStore } from '../../src/state/store';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const META = { entities: ['contract'] } as const;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

/** Waits for the previous run's pending write, then starts the app again. */
async function startApp(memberId = 'diego', role: Role = 'provider') {
  await jest.advanceTimersByTimeAsync(5_000);
  const me = { member_id: memberId, role, tenant: {} } as Me;
  const store = createStore({ session: { token: 'token', me, ended: null } });
  const queryClient = createQueryClient(store);
  await startPersistedCache(store, queryClient);
  return { store, queryClient };
}

function fetchData(queryClient: QueryClient, path: string, queryFn: () => unknown) {
  return queryClient.prefetchQuery({ queryKey: [path], queryFn, meta: META, staleTime: 0 });
}

async function cacheContracts() {
  const app = await startApp();
  await fetchData(app.queryClient, '/contracts', () => 'Aurora');
  return app;
}

function failRefetch(queryClient: QueryClient, status: number) {
  const error = new ApiError(status, { code: 'error', message: '', fields: {} });
  return fetchData(queryClient, '/contracts', () => Promise.reject(error));
}

async function restoreContracts(memberId?: string, role?: Role) {
  return (await startApp(memberId, role)).queryClient.getQueryData(['/contracts']);
}

test('a response is available after a restart', async () => {
  await cacheContracts();

  expect(await restoreContracts()).toBe('Aurora');
});

test('a restored query is still invalidated by its entities', async () => {
  await cacheContracts();
  const { queryClient } = await startApp();

  await invalidateEntities(queryClient, ['contract']);

  expect(queryClient.getQueryState(['/contracts'])?.isInvalidated).toBe(true);
});

test.each([
  ['ana', 'provider'],
  ['diego', 'staff'],
] as const)('%s as %s does not receive the cache', async (memberId, role) => {
  await cacheContracts();

  expect(await restoreContracts(memberId, role)).toBeUndefined();
});

test('signing out clears the cache, including a pending write', async () => {
  const { store } = await cacheContracts();

  store.dispatch(endSession('signed_out'));
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed refetch keeps the last response', async () => {
  await failRefetch((await cacheContracts()).queryClient, 500);

  expect(await restoreContracts()).toBe('Aurora');
});

test('a response that the server now refuses is dropped', async () => {
  await failRefetch((await cacheContracts()).queryClient, 404);

  expect(await restoreContracts()).toBeUndefined();
});

test('an unreadable cache does not stop the start', async () => {
  await AsyncStorage.setItem('@prumo/cache:v1', '{');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await restoreContracts()).toBeUndefined();
});

describe('with more data than fits', () => {
  beforeEach(async () => {
    const { queryClient } = await cacheContracts();
    const options = { queryKey: ['/contracts'], meta: META, staleTime: Infinity };
    new QueryObserver(queryClient, options).subscribe(() => {});
    for (let index = 0; index < 30; index += 1) {
      await jest.advanceTimersByTimeAsync(1);
      await fetchData(queryClient, `/page/${index}`, () => '€'.repeat(50_000));
    }
    await jest.advanceTimersByTimeAsync(5_000);
  });

  test('the stored row stays under the Android limit', async () => {
    const row = await AsyncStorage.getItem('@prumo/cache:v1');

    expect(Buffer.byteLength(row!)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });

  test('the mounted and the newest queries are kept', async () => {
    const { queryClient } = await startApp();

    const isKept = (path: string) => queryClient.getQueryData([path]) !== undefined;
    expect(['/contracts', '/page/29', '/page/0'].map(isKept)).toEqual([true, true, false]);
  });
});
