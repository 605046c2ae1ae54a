import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from '../secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('reads a written token until it is deleted', async () => {
  await secureTokenStorage.writeToken('token');
  expect(await secureTokenStorage.readToken()).toBe('token');

  await secureTokenStorage.deleteToken();
  expect(await secureTokenStorage.readToken()).toBeNull();
});

test('keeps the token readable while the phone is locked', async () => {
  await secureTokenStorage.writeToken('token');

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'afterFirstUnlock',
  });
});
