import { randomUUID } from 'node:crypto';

import { createFakeDataAdapters } from '@/dev/fakes/createFakeDataAdapters';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { InMemoryServer } from '@/dev/inMemoryServer/InMemoryServer';
import { saveChange } from '@/lib/store/changes';
import { openStore } from '@/lib/store/openStore';
import { selectRecords } from '@/lib/store/selectors';
import { startSession } from '@/lib/store/session';
import { runSync } from '@/lib/sync/runSync';

export const OWNER_EMAIL = 'mara@example.com';

export function createServer() {
  return new InMemoryServer(randomUUID);
}

/** The app's store and sync without screens. Nothing syncs until the test calls `sync`. */
export async function openPhone(
  server,
  { storage = createMemoryStorage(), apiBaseUrl = 'https://wellmet.example' } = {},
) {
  const { adapters, controls } = createFakeDataAdapters({
    apiBaseUrl,
    httpAdapter: server.httpAdapter,
    storage,
    generateId: randomUUID,
  });
  const store = await openStore(adapters);
  return {
    adapters,
    controls,
    storage,
    store,
    save: (...operations) => store.dispatch(saveChange(operations)),
    sync: () => store.dispatch(runSync()),
    getRecords: () => selectRecords(store.getState()),
    getOutbox: () => store.getState().outbox,
    restart: () => openPhone(server, { storage, apiBaseUrl }),
  };
}

export async function openSignedInPhone(server, email = OWNER_EMAIL) {
  const phone = await openPhone(server);
  await phone.store.dispatch(startSession(server.createSession(email)));
  await phone.sync();
  return phone;
}
