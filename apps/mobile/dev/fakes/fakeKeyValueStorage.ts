import type { KeyValueStorage } from '@/lib/device/keyValueStorage';

import type { FakeControls } from './fakeControls';

/** Adds the failures that `controls` requests to `storage`. */
export function createFakeKeyValueStorage(controls: FakeControls, storage: KeyValueStorage): KeyValueStorage {
  function assertWritable(key: string): void {
    if (controls.isStorageWriteFailing) throw new Error(`Writing ${key} failed: isStorageWriteFailing is true`);
  }

  return {
    async getItem(key) {
      if (controls.isStorageReadFailing) throw new Error(`Reading ${key} failed: isStorageReadFailing is true`);
      return storage.getItem(key);
    },
    async setItem(key, value) {
      assertWritable(key);
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      await storage.removeItem(key);
    },
  };
}
