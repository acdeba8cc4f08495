import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

const TOKEN_KEY = 'prumo.token.v1';
const TOKENS_TO_REVOKE_KEY = 'prumo.tokens-to-revoke.v1';

async function readSecret<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null');
}

function writeSecret(key: string, value: unknown): Promise<void> {
  return SecureStore.setItemAsync(key, JSON.stringify(value), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export const tokenStore: TokenStore = {
  getToken: () => readSecret(TOKEN_KEY),
  setToken: (token) => writeSecret(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  getTokensToRevoke: async () => (await readSecret<string[]>(TOKENS_TO_REVOKE_KEY)) ?? [],
  setTokensToRevoke: (tokens) => writeSecret(TOKENS_TO_REVOKE_KEY, tokens),
};
