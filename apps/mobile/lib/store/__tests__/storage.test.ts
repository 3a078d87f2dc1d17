import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { LIMITS } from '@/lib/limits';
import { buildContact, buildCreateOperation, buildNote } from '@/test/builders';
import { createServer, openPhone, openSignedInPhone, OWNER_EMAIL } from '@/test/phone';

import { saveChange, stageChange } from '../changes';
import { createDraft } from '../drafts';
import { clearLocalData, startSession } from '../session';
import { OutboxFullError } from '../writeOutbox';

const lena = buildContact();
const createLena = buildCreateOperation('contact', lena);

describe('a failed write', () => {
  let phone;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    phone = await openSignedInPhone(createServer());
    phone.controls.isStorageWriteFailing = true;
  });

  afterEach(() => jest.restoreAllMocks());

  it('rejects the save', async () => {
    await expect(phone.save(createLena)).rejects.toThrow('Writing persist:outbox failed');
  });

  it('shows nothing as saved', async () => {
    await phone.save(createLena).catch(() => {});

    expect(phone.getRecords().contact.size).toBe(0);
  });

  it('lets a later save succeed', async () => {
    await phone.save(createLena).catch(() => {});
    phone.controls.isStorageWriteFailing = false;

    await phone.save(createLena);

    expect((await phone.restart()).getOutbox().changes).toHaveLength(1);
  });
});

describe('a failed read', () => {
  let server;
  let phone;

  beforeEach(async () => {
    server = createServer();
    phone = await openSignedInPhone(server);
    await phone.save(createLena);
  });

  it('leaves the stored outbox for the next start', async () => {
    const unreadableStorage = { ...phone.storage, getItem: () => Promise.reject(new Error('Disk error')) };

    await expect(openPhone(server, { storage: unreadableStorage })).rejects.toThrow('Disk error');

    expect((await phone.restart()).getRecords().contact.get(lena.id)).toBeDefined();
  });

  it.each([
    ['is not JSON', '{"changes":'],
    ['has a newer format', JSON.stringify({ _persist: JSON.stringify({ version: 2 }) })],
  ])('does not overwrite a value that %s', async (_description, value) => {
    jest.spyOn(console, 'log').mockImplementationOnce(() => {});
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await phone.storage.setItem('persist:outbox', value);

    await expect(phone.restart()).rejects.toThrow();

    expect(await phone.storage.getItem('persist:outbox')).toBe(value);
  });
});

it.each([0, 1, 2, 3, 4, 5, 6])(
  'keeps the sentence when the app terminates after %i more writes',
  async (writeCount) => {
    const server = createServer();
    const disk = createMemoryStorage();
    let remainingWriteCount = Infinity;
    const storage = {
      ...disk,
      setItem: async (key, value) => (remainingWriteCount-- > 0 ? disk.setItem(key, value) : undefined),
    };
    const phone = await openPhone(server, { storage });
    await phone.store.dispatch(startSession(server.createSession(OWNER_EMAIL)));
    const draft = await phone.store.dispatch(createDraft('Met Lena Kraus'));
    const createNote = buildCreateOperation('note', buildNote({ contactId: lena.id, text: draft.text }));

    remainingWriteCount = writeCount;
    await phone.store.dispatch(saveChange([createLena, createNote], { draftId: draft.id }));
    await phone.sync();

    const restartedPhone = await openPhone(server, { storage: disk });
    const holders = [...restartedPhone.getOutbox().drafts, ...restartedPhone.getRecords().note.listValues()];
    expect(holders).toMatchObject([{ text: 'Met Lena Kraus' }]);
  },
);

it('refuses a save that would exceed the outbox limit', async () => {
  const phone = await openSignedInPhone(createServer());
  const text = 'ü'.repeat(LIMITS.textLength);
  const notes = Array.from({ length: 76 }, () => buildCreateOperation('note', buildNote({ contactId: lena.id, text })));

  await expect(phone.save(createLena, ...notes)).rejects.toThrow(OutboxFullError);
});

describe('a staged deletion', () => {
  let phone;
  let stagedChange;

  beforeEach(async () => {
    phone = await openSignedInPhone(createServer());
    await phone.save(createLena);
    await phone.sync();
    stagedChange = phone.store.dispatch(stageChange([{ action: 'delete', type: 'contact', id: lena.id }]));
  });

  it('hides the record', () => {
    expect(phone.getRecords().contact.size).toBe(0);
  });

  it('can be undone after a sync', async () => {
    await phone.sync();

    stagedChange.undo();

    expect(phone.getRecords().contact.size).toBe(1);
  });

  it('is queued when committed', async () => {
    await stagedChange.commit();

    expect(phone.getOutbox().changes).toHaveLength(1);
  });

  it('is not queued after a sign-out', async () => {
    await phone.store.dispatch(clearLocalData());

    await stagedChange.commit();

    expect(phone.getOutbox().changes).toEqual([]);
  });
});

it('leaves nothing of the account after its local data is cleared', async () => {
  const phone = await openSignedInPhone(createServer());
  await phone.save(createLena);
  await phone.sync();
  await phone.store.dispatch(createDraft('Met Ida'));
  await phone.adapters.secureStorage.setSecret('aiSettings', '{}');
  await phone.adapters.imageStore.writeImage('card.jpg', new ArrayBuffer(4));

  await phone.store.dispatch(clearLocalData());

  const { store, adapters, getRecords, getOutbox } = await phone.restart();
  expect({
    account: store.getState().session.account,
    contactCount: getRecords().contact.size,
    drafts: getOutbox().drafts,
    aiSettings: await adapters.secureStorage.getSecret('aiSettings'),
    images: await adapters.imageStore.listImages(),
  }).toEqual({ account: null, contactCount: 0, drafts: [], aiSettings: null, images: [] });
});
