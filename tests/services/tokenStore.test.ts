import { setItemAsync } from 'expo-secure-store';

import { tokenStore } from '../../src/services/device/tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

const TOKEN = { token: 'secret', memberId: 'diego' };

beforeEach(() => tokenStore.setToken(TOKEN));

test('a stored token is read back', async () => {
  expect(await tokenStore.getToken()).toEqual(TOKEN);
});

test('a deleted token reads as null', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('the token is not restored to another device', () => {
  expect(jest.mocked(setItemAsync).mock.lastCall?.[2]).toEqual({
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('the tokens to revoke outlive the session token', async () => {
  await tokenStore.setTokensToRevoke(['secret']);

  await tokenStore.deleteToken();

  expect(await tokenStore.getTokensToRevoke()).toEqual(['secret']);
});
