import type { KeyValueStorage } from '@/lib/device/keyValueStorage';
import type { SecureStorage } from '@/lib/device/secureStorage';

export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getSecret: (name) => storage.getItem(`fake/secrets/${name}`),
    setSecret: (name, value) => storage.setItem(`fake/secrets/${name}`, value),
    removeSecret: (name) => storage.removeItem(`fake/secrets/${name}`),
  };
}
