import type { AxiosAdapter } from 'axios';

import type { DataAdapters } from '@/lib/device/adapters';
import type { KeyValueStorage } from '@/lib/device/keyValueStorage';

import { createFakeControls, type FakeControls } from './fakeControls';
import { createFakeImageStore } from './fakeImageStore';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeHttpAdapter, createFakeNetworkStatus } from './fakeNetwork';
import { createFakePushService } from './fakePushService';
import { createFakeRecordStore } from './fakeRecordStore';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createMemoryStorage } from './memoryStorage';

export interface FakeAdapterOptions {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  /** Backs every persistent fake. Passing the same storage again simulates a restart. */
  storage?: KeyValueStorage;
  generateId?: () => string;
}

/** Imports nothing from React Native, so it also runs in Node. */
export function createFakeDataAdapters({
  apiBaseUrl,
  httpAdapter,
  storage = createMemoryStorage(),
  generateId = () => crypto.randomUUID(),
}: FakeAdapterOptions): { adapters: DataAdapters; controls: FakeControls } {
  const controls = createFakeControls();
  const keyValueStorage = createFakeKeyValueStorage(controls, storage);
  const adapters: DataAdapters = {
    apiBaseUrl,
    httpAdapter: createFakeHttpAdapter(controls, httpAdapter),
    generateId,
    getCurrentTime: () => new Date(),
    imageStore: createFakeImageStore(keyValueStorage),
    keyValueStorage,
    networkStatus: createFakeNetworkStatus(controls),
    pushService: createFakePushService(controls),
    recordStore: createFakeRecordStore(keyValueStorage),
    secureStorage: createFakeSecureStorage(keyValueStorage),
  };
  return { adapters, controls };
}
