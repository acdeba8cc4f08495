import type { ApiClient } from '../api/client';
import { revokeToken } from '../api/revokeToken';
import type { TokenStore } from '../services/types';
import { selectIsOnline } from '../state/connectionSlice';
import { observeStore, type AppStore } from '../state/store';
import { createSerialExecutor } from '../utils/serialExecutor';

// The keychain can refuse a value above 2,048 bytes.
const MAX_TOKEN_COUNT = 20;

type Dependencies = {
  store: AppStore;
  api: ApiClient;
  tokenStore: Pick<TokenStore, 'getTokensToRevoke' | 'setTokensToRevoke'>;
};

/** Stores the token of each session that ends, and revokes the stored ones at start and on reconnect. */
export function startTokenRevocation({ store, api, tokenStore }: Dependencies): void {
  const runSerially = createSerialExecutor();

  function updateTokens(change: (tokens: string[]) => string[]): Promise<void> {
    return runSerially(async () =>
      tokenStore.setTokensToRevoke(change(await tokenStore.getTokensToRevoke())),
    );
  }

  async function revokeStoredTokens(): Promise<void> {
    for (const token of await runSerially(tokenStore.getTokensToRevoke)) {
      if (await revokeToken(api, token))
        await updateTokens((tokens) => tokens.filter((storedToken) => storedToken !== token));
    }
  }

  observeStore(
    store,
    (state) => state.session.token,
    (_token, endedToken) => {
      if (endedToken)
        void updateTokens((tokens) => [...tokens, endedToken].slice(-MAX_TOKEN_COUNT));
    },
  );
  observeStore(store, selectIsOnline, (isOnline) => {
    if (isOnline) void revokeStoredTokens();
  });
  // An unreadable keychain must not stop the start.
  void Promise.allSettled([revokeStoredTokens()]);
}
