import { LIMITS } from '@/lib/limits';
import { clearLocalData } from '@/lib/store/session';
import { measureStoredBytes } from '@/lib/store/writeOutbox';
import { syncStatusActions } from '@/lib/store/slices/syncStatus';
import { createServer, openSignedInPhone } from '@/test/phone';

import { importEntries } from '../importEntries';
import { buildEntry } from './buildEntry';

/** About 2 MB in total, which exceeds the outbox. */
const LARGE_ENTRIES = Array.from({ length: 200 }, (_value, index) =>
  buildEntry({
    name: `Person ${index}`,
    emails: Array.from({ length: 40 }, (_email, emailIndex) => `${index}.${emailIndex}@${'x'.repeat(240)}.example`),
  }),
);

function runImport(phone, entries, options = {}) {
  const defaults = {
    addressBook: { getBirthday: async () => null },
    regionCode: 'DE',
    signal: new AbortController().signal,
    store: phone.store,
    onProgress: () => {},
  };
  return phone.store.dispatch(importEntries(entries, { ...defaults, ...options }));
}

async function listSyncedContacts(phone) {
  await phone.sync();
  return phone.getRecords().contact.listValues();
}

it('imports a surname-only and a company-only entry among full names', async () => {
  const phone = await openSignedInPhone(createServer());
  const entries = [{ name: 'Ben Sato' }, { name: 'Okonkwo' }, { name: 'Pinewood', company: 'Pinewood' }];

  await runImport(phone, entries.map(buildEntry));

  expect((await listSyncedContacts(phone)).map(({ name }) => name).sort()).toEqual(['Ben Sato', 'Okonkwo', 'Pinewood']);
});

it('imports 3 November 1604 as a birthday without a year', async () => {
  const phone = await openSignedInPhone(createServer());
  const addressBook = { getBirthday: async () => ({ month: 11, day: 3, year: 1604 }) };

  await runImport(phone, [buildEntry()], { addressBook });

  expect((await listSyncedContacts(phone))[0].birthday).toEqual({ month: 11, day: 3 });
});

it('imports a person whose birthday cannot be read', async () => {
  const phone = await openSignedInPhone(createServer());

  await runImport(phone, [buildEntry()], {
    addressBook: { getBirthday: () => Promise.reject(new Error('Not found')) },
  });

  expect(await listSyncedContacts(phone)).toHaveLength(1);
});

it('keeps one Ida Brandt after two imports on one phone and one on another', async () => {
  const server = createServer();
  const firstPhone = await openSignedInPhone(server);
  const entry = buildEntry({ id: 'phone-a/7', phones: ['+49 228 555 0117'] });
  await runImport(firstPhone, [entry]);
  await runImport(firstPhone, [entry]);
  await firstPhone.sync();
  const secondPhone = await openSignedInPhone(server);

  await runImport(secondPhone, [buildEntry({ id: 'phone-b/3', phones: ['0228 5550117'] })]);

  expect(await listSyncedContacts(secondPhone)).toMatchObject([{ name: 'Ida Brandt', phones: ['+49 228 555 0117'] }]);
});

it('queues one change per person', async () => {
  const phone = await openSignedInPhone(createServer());

  await runImport(phone, [buildEntry(), buildEntry({ name: 'Ben Sato' })]);

  expect(phone.getOutbox().changes.map(({ operations }) => operations.length)).toEqual([1, 1]);
});

it('imports more than the outbox holds while online', async () => {
  const phone = await openSignedInPhone(createServer());

  await runImport(phone, LARGE_ENTRIES);

  expect(await listSyncedContacts(phone)).toHaveLength(LARGE_ENTRIES.length);
});

describe('a large import while offline', () => {
  async function startOfflineImport() {
    const phone = await openSignedInPhone(createServer());
    phone.store.dispatch(syncStatusActions.connectivityChanged(false));
    const controller = new AbortController();
    let pendingResult;
    const progress = await new Promise((resolve) => {
      pendingResult = runImport(phone, LARGE_ENTRIES, {
        signal: controller.signal,
        onProgress: (nextProgress) => nextProgress.stage === 'waiting' && resolve(nextProgress),
      });
    });
    return { phone, controller, progress, pendingResult };
  }

  it('reports how far it got', async () => {
    const { phone, progress } = await startOfflineImport();

    expect(progress.completedCount).toBeGreaterThan(0);
    expect(progress.completedCount).toBe(phone.getRecords().contact.size);
  });

  it('leaves capacity for 30 captures of the maximum length', async () => {
    const { phone } = await startOfflineImport();

    expect(LIMITS.outboxBytes - measureStoredBytes(phone.getOutbox())).toBeGreaterThan(30 * LIMITS.textLength);
  });

  it('continues after reconnecting', async () => {
    const { phone, pendingResult } = await startOfflineImport();

    phone.store.dispatch(syncStatusActions.connectivityChanged(true));
    await phone.sync();
    await pendingResult;

    expect(await listSyncedContacts(phone)).toHaveLength(LARGE_ENTRIES.length);
  });

  it('can be cancelled while it waits', async () => {
    const { controller, pendingResult } = await startOfflineImport();

    controller.abort();

    expect((await pendingResult).status).toBe('cancelled');
  });

  it('does not continue when a sign-out empties the outbox', async () => {
    const { phone } = await startOfflineImport();

    await phone.store.dispatch(clearLocalData());

    expect(phone.getOutbox().changes).toEqual([]);
  });
});

it('saves nothing more after a cancellation', async () => {
  const phone = await openSignedInPhone(createServer());
  const controller = new AbortController();
  let countAtCancellation;

  const result = await runImport(phone, LARGE_ENTRIES, {
    signal: controller.signal,
    onProgress({ stage, completedCount }) {
      if (stage !== 'saving' || completedCount === 0) return;
      countAtCancellation ??= completedCount;
      controller.abort();
    },
  });

  expect(result.status).toBe('cancelled');
  expect(phone.getRecords().contact.size).toBe(countAtCancellation);
});
