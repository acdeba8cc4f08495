import { QueryClient } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';

import { createApiClient } from '../../src/api/client';
import type { Services } from '../../src/services/types';
import { createStore } from '../../src/state/store';

test.each([
  [1_000, 'unreachable'],
  [15_000, 'timeout'],
])('a network error after %d ms has the code %s', async (durationMs, expectedCode) => {
  jest.useFakeTimers();
  axios.defaults.adapter = () =>
    new Promise((_resolve, reject) =>
      setTimeout(reject, durationMs, new AxiosError('Network Error', 'ERR_NETWORK')),
    );
  const services = { apiUrl: 'https://api.invalid' } as Services;
  const api = createApiClient({ services, store: createStore({}), queryClient: new QueryClient() });

  const result = api.get('/health').catch((error) => error);
  await jest.runAllTimersAsync();

  expect((await result).code).toBe(expectedCode);
});
