import type { ApiClient } from '../../src/api/client';
import { ApiError } from '../../src/api/errors';
import type { Me } from '../../src/api/types';
import { startTokenRevocation } from '../../src/offline/tokenRevocation';
import { setNetworkConnected } from '../../src/state/connectionSlice';
import { endSession } from '../../src/state/sessionSlice';
import { createStore, type AppStore } from '../../src/state/store';

let storedTokens: string[];
let post: jest.Mock;

const tokenStore = {
  getTokensToRevoke: async () => storedTokens,
  setTokensToRevoke: async (tokens: string[]) => void (storedTokens = tokens),
};

async function startApp(token: string | null = null): Promise<AppStore> {
  const store = createStore({ session: { token, me: { tenant: {} } as Me, ended: null } });
  startTokenRevocation({ store, tokenStore, api: { post } as unknown as ApiClient });
  await jest.runAllTimersAsync();
  return store;
}

async function signOutOffline(): Promise<AppStore> {
  const store = await startApp('token');
  store.dispatch(setNetworkConnected(false));
  store.dispatch(endSession('signed_out'));
  await jest.runAllTimersAsync();
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  storedTokens = [];
  post = jest.fn();
});

test('an offline sign-out reaches the server on reconnect', async () => {
  const store = await signOutOffline();

  store.dispatch(setNetworkConnected(true));
  await jest.runAllTimersAsync();

  expect(post.mock.calls).toEqual([['/auth/logout', { token: 'token' }]]);
});

test('an offline sign-out reaches the server after a restart', async () => {
  await signOutOffline();

  await startApp();

  expect(post.mock.calls).toEqual([['/auth/logout', { token: 'token' }]]);
});

test.each([
  [0, ['token']],
  [500, ['token']],
  [401, []],
])('after status %d the tokens left to revoke are %j', async (status, expectedTokens) => {
  await signOutOffline();
  post.mockRejectedValue(new ApiError(status, { code: 'error', message: '', fields: {} }));

  await startApp();

  expect(storedTokens).toEqual(expectedTokens);
});
