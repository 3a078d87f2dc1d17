import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeSecureStorage } from '../nativeSecureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(async () => {
  await AsyncStorage.clear();
  await nativeSecureStorage.setSecret('sessionToken', 'token');
});

it('returns a stored secret', async () => {
  expect(await nativeSecureStorage.getSecret('sessionToken')).toBe('token');
});

it('removes a secret', async () => {
  await nativeSecureStorage.removeSecret('sessionToken');

  expect(await nativeSecureStorage.getSecret('sessionToken')).toBeNull();
});

it('discards the secrets of a previous installation', async () => {
  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getSecret('sessionToken')).toBeNull();
});

it('keeps the secrets when the installation id cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('read failure'));
  await expect(nativeSecureStorage.getSecret('sessionToken')).rejects.toThrow('read failure');

  expect(await nativeSecureStorage.getSecret('sessionToken')).toBe('token');
});
