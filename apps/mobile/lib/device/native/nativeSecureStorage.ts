import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../secureStorage';
import { ensureInstallationId } from './installation';

/** Readable while the screen is locked, so a running sync can finish, and never restored onto another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  async getSecret(name) {
    await ensureInstallationId();
    return SecureStore.getItemAsync(name, KEYCHAIN_OPTIONS);
  },
  async setSecret(name, value) {
    await ensureInstallationId();
    await SecureStore.setItemAsync(name, value, KEYCHAIN_OPTIONS);
  },
  removeSecret: (name) => SecureStore.deleteItemAsync(name, KEYCHAIN_OPTIONS),
};
