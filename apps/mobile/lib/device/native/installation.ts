import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { deleteItemAsync } from 'expo-secure-store';

import { SECRET_NAMES } from '../secureStorage';

const INSTALLATION_ID_KEY = 'installationId';

const mutex = new Mutex();

/**
 * Returns the id of this installation. Keychain values outlive an uninstallation and AsyncStorage does not, so a
 * missing id means that any stored secret belongs to a previous installation; those are deleted first.
 */
export function ensureInstallationId(): Promise<string> {
  return mutex.runExclusive(async () => {
    const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId !== null) return storedId;

    await Promise.all(SECRET_NAMES.map((name) => deleteItemAsync(name)));
    const installationId = randomUUID();
    await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  });
}
