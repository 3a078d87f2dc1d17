import { randomUUID } from 'node:crypto';

import { userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { DeviceContext } from '@/lib/device/DeviceContext';
import { openStore } from '@/lib/store/openStore';
import { startSession } from '@/lib/store/session';
import { runSync } from '@/lib/sync/runSync';

import { createServer, OWNER_EMAIL } from './phone';

const OWN_CARD = {
  name: 'Mara Lindqvist',
  role: 'Founder',
  company: 'Northlight Studio',
  phone: null,
  email: OWNER_EMAIL,
  website: null,
};

async function signIn(server, adapters, operations) {
  const { token } = server.createSession(OWNER_EMAIL);
  server.createOwnCard(token, OWN_CARD);
  const records = server.getRecords(token);
  records.applyChange({ id: randomUUID(), updatedAt: new Date().toISOString(), operations });

  const store = await openStore(adapters);
  await store.dispatch(startSession(server.createSession(OWNER_EMAIL)));
  await store.dispatch(runSync());
  return records;
}

/**
 * Renders the whole app on fake adapters and the in-memory server, with `operations` already synced. Timers are fake
 * afterwards. `prepare` runs before the first render.
 */
export async function renderApp({
  path = '/',
  isSignedIn = true,
  operations = [],
  fakeSettings = {},
  server = createServer(),
  prepare = async (_adapters) => {},
} = {}) {
  const { adapters, controls } = createFakeAdapters({
    apiBaseUrl: server.features.publicUrl,
    httpAdapter: server.httpAdapter,
    generateId: randomUUID,
  });
  const records = isSignedIn ? await signIn(server, adapters, operations) : undefined;
  await prepare(adapters);
  Object.assign(controls, fakeSettings);

  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <DeviceContext value={adapters}>{children}</DeviceContext>,
  });

  return {
    adapters,
    controls,
    server,
    user: userEvent.setup(),
    listServerRecords: (type) => records.readPage(undefined, Infinity).records[type],
    /** Edits the account as another phone would. */
    applyServerOperations: (...operations) =>
      records.applyChange({ id: randomUUID(), updatedAt: new Date().toISOString(), operations }),
  };
}
