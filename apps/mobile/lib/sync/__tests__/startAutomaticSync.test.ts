import { Refusal } from '@/dev/inMemoryServer/httpAdapter';
import { buildContact, buildCreateOperation } from '@/test/builders';
import { createServer, openSignedInPhone } from '@/test/phone';

import { startAutomaticSync } from '../startAutomaticSync';

let server;
let phone;
let stopSync;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createServer();
  phone = await openSignedInPhone(server);
  stopSync = startAutomaticSync(phone.store, phone.adapters.networkStatus);
  await jest.advanceTimersByTimeAsync(1000);
  server.requests.length = 0;
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function saveContactAndWait(durationMs) {
  await phone.save(buildCreateOperation('contact', buildContact()));
  await jest.advanceTimersByTimeAsync(durationMs);
}

it('syncs after an edit', async () => {
  await saveContactAndWait(1000);

  expect(phone.getOutbox().changes).toEqual([]);
});

it('syncs an offline edit on reconnect', async () => {
  phone.controls.isOnline = false;
  await saveContactAndWait(60_000);

  phone.controls.isOnline = true;
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.getOutbox().changes).toEqual([]);
});

it('doubles the delay after each failure', async () => {
  server.overrides.set('POST /sync/changes', () => {
    throw new Refusal(503, 'unavailable');
  });

  await saveContactAndWait(2000 + 4000 + 8000 + 1000);

  expect(server.requests).toHaveLength(4);
});

it('sends no request while idle', async () => {
  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.requests).toEqual([]);
});
