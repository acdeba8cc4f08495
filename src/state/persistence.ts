import type { TokenStore } from '../services/types';
import { readJson, writeJson } from '../utils/storage';
import { preferencesSlice, type Preferences } from './preferencesSlice';
import type { SessionState } from './sessionSlice';
import { observeStore, type AppStore, type RootState } from './store';

const SESSION_KEY = '@prumo/session:v1';
const TENANT_KEY = '@prumo/tenant:v1';
const PREFERENCES_KEY = '@prumo/preferences:v1';

/** A keystore can fail after an OS update. The app then starts signed out, instead of never. */
function ignoreReadError<Value>(read: Promise<Value>): Promise<Value | null> {
  return read.catch(() => null);
}

export async function loadState(tokenStore: TokenStore): Promise<Partial<RootState>> {
  const [storedToken, session, tenant, preferences] = await Promise.all([
    ignoreReadError(tokenStore.getToken()),
    ignoreReadError(readJson<Omit<SessionState, 'token'>>(SESSION_KEY)),
    ignoreReadError(readJson<RootState['tenant']>(TENANT_KEY)),
    ignoreReadError(readJson<Preferences>(PREFERENCES_KEY)),
  ]);
  // The two stores are written separately, and the iOS keychain outlives an uninstall.
  const isSignedIn = session?.me && storedToken?.memberId === session.me.member_id;
  return {
    session: isSignedIn
      ? { token: storedToken.token, me: session.me, ended: null }
      : { token: null, me: null, ended: session?.ended ?? null },
    tenant,
    preferences: { ...preferencesSlice.getInitialState(), ...preferences },
  };
}

export function persistState(store: AppStore, tokenStore: TokenStore): void {
  observeStore(
    store,
    (state) => state.session,
    ({ token, me, ended }, previousSession) => {
      void writeJson(SESSION_KEY, { me, ended });
      if (token === previousSession.token) return;
      void (token && me
        ? tokenStore.setToken({ token, memberId: me.member_id })
        : tokenStore.deleteToken());
    },
  );
  observeStore(
    store,
    (state) => state.tenant,
    (tenant) => void writeJson(TENANT_KEY, tenant),
  );
  observeStore(
    store,
    (state) => state.preferences,
    (preferences) => void writeJson(PREFERENCES_KEY, preferences),
  );
}
