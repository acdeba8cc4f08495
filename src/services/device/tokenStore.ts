import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

const TOKEN_KEY = 'prumo.token.v1';

export const tokenStore: TokenStore = {
  getToken: async () => JSON.parse((await SecureStore.getItemAsync(TOKEN_KEY)) ?? 'null'),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, JSON.stringify(token), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
