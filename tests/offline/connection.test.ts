import { focusManager, QueryClient } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { AppState } from 'react-native';

import { createApiClient } from '../../src/api/client';
import { monitorConnection } from '../../src/offline/connection';
import type { Services } from '../../src/services/types';
import { selectIsOnline } from '../../src/state/connectionSlice';
import { createStore } from '../../src/state/store';

async function failFirstProbe(errorCode: string) {
  jest.useFakeTimers();
  axios.defaults.adapter = jest
    .fn()
    .mockRejectedValueOnce(new AxiosError('', errorCode))
    .mockResolvedValue({ status: 200, headers: {}, data: {} });
  const store = createStore({});
  const services = { network: { subscribe: (listener) => listener(true) } } as Services;
  const api = createApiClient({ services, store, queryClient: new QueryClient() });
  const probeServer = monitorConnection({ services, store, api });
  probeServer();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

test.each(['ERR_NETWORK', 'ETIMEDOUT'])('%s with the network up means offline', async (code) => {
  const store = await failFirstProbe(code);

  expect(selectIsOnline(store.getState())).toBe(false);
});

test('the app is online again once a probe succeeds', async () => {
  const store = await failFirstProbe('ERR_NETWORK');

  await jest.advanceTimersByTimeAsync(5_000);

  expect(selectIsOnline(store.getState())).toBe(true);
});

test.each([
  ['background', false],
  ['inactive', true],
] as const)('the app state %s has isFocused=%s', async (status, expectedFocus) => {
  await failFirstProbe('ERR_NETWORK');

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);

  expect(focusManager.isFocused()).toBe(expectedFocus);
});
