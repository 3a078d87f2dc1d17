import { Refusal } from '@/dev/inMemoryServer/httpAdapter';
import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import { startSession } from '@/lib/store/session';
import { buildContact, buildCreateOperation, buildNeed, buildNote } from '@/test/builders';
import { createServer, openPhone, openSignedInPhone, OWNER_EMAIL } from '@/test/phone';

const lena = buildContact();
const IMAGE_FILE_NAME = '0b5e6a52-6f0b-4c5e-9d57-3f1f4c2a9e10.jpg';

function buildEdit(fields) {
  return { action: 'update', type: 'contact', id: lena.id, fields };
}

async function openTwoPhonesWithContact() {
  const server = createServer();
  const firstPhone = await openSignedInPhone(server);
  await firstPhone.save(buildCreateOperation('contact', lena));
  await firstPhone.sync();
  return { server, firstPhone, secondPhone: await openSignedInPhone(server) };
}

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

function failAfterHandling(server, route) {
  server.overrides.set(route, (request) => {
    server.overrides.delete(route);
    server.handleRoute(request);
    throw new Refusal(503, 'unavailable');
  });
}

describe('replay', () => {
  it('keeps a change queued when its response is lost', async () => {
    const { server, firstPhone } = await openTwoPhonesWithContact();
    await firstPhone.save(buildEdit({ homeCity: 'Leipzig' }));
    failAfterHandling(server, 'POST /sync/changes');

    await firstPhone.sync();

    expect(firstPhone.getOutbox().changes).toHaveLength(1);
  });

  it('does not overwrite a newer edit when it replays a change', async () => {
    const { server, firstPhone, secondPhone } = await openTwoPhonesWithContact();
    await firstPhone.save(buildEdit({ homeCity: 'Leipzig' }));
    failAfterHandling(server, 'POST /sync/changes');
    await syncInOrder(firstPhone, secondPhone);
    await secondPhone.save(buildEdit({ homeCity: 'Graz' }));

    await syncInOrder(secondPhone, firstPhone);

    expect(firstPhone.getRecords().contact.get(lena.id).homeCity).toBe('Graz');
  });

  it('shows a pushed edit while the pull that confirms it fails', async () => {
    const { server, firstPhone } = await openTwoPhonesWithContact();
    await firstPhone.save(buildEdit({ homeCity: 'Leipzig' }));
    failAfterHandling(server, 'GET /sync/changes');

    await firstPhone.sync();

    expect(firstPhone.getRecords().contact.get(lena.id).homeCity).toBe('Leipzig');
  });
});

describe('conflicts', () => {
  it('keeps edits of different fields from two phones', async () => {
    const { firstPhone, secondPhone } = await openTwoPhonesWithContact();
    await firstPhone.save(buildEdit({ phones: ['+49 341 555 0142'] }));
    await secondPhone.save(buildEdit({ homeCity: 'Leipzig' }));

    await syncInOrder(secondPhone, firstPhone);

    expect(firstPhone.getRecords().contact.get(lena.id)).toMatchObject({
      phones: ['+49 341 555 0142'],
      homeCity: 'Leipzig',
    });
  });

  it('lets a phone with a slow clock replace a value that it has seen', async () => {
    const { secondPhone } = await openTwoPhonesWithContact();
    secondPhone.adapters.getCurrentTime = () => new Date('2020-01-01');
    await secondPhone.save(buildEdit({ name: 'Lena Kraus-Roth' }));

    await secondPhone.sync();

    expect(secondPhone.getRecords().contact.get(lena.id).name).toBe('Lena Kraus-Roth');
  });
});

describe('a note added offline to a contact that another phone deleted', () => {
  let phone;

  beforeEach(async () => {
    const { firstPhone, secondPhone } = await openTwoPhonesWithContact();
    await firstPhone.save({ action: 'delete', type: 'contact', id: lena.id });
    await secondPhone.save(
      buildCreateOperation('note', buildNote({ contactId: lena.id, text: 'She needs a designer' })),
      buildCreateOperation('need', buildNeed({ contactId: lena.id, sentence: 'needs a designer' })),
    );
    await secondPhone.save(buildCreateOperation('contact', buildContact({ name: 'Ida Brandt' })));
    await syncInOrder(firstPhone, secondPhone);
    phone = secondPhone;
  });

  it('leaves the contact deleted', () => {
    expect(phone.getRecords().contact.get(lena.id)).toBeUndefined();
  });

  it('returns as a draft', () => {
    expect(phone.getOutbox().drafts).toMatchObject([{ text: 'She needs a designer', origin: 'rejectedChange' }]);
  });

  it('does not block the next change', () => {
    expect(phone.store.getState().offlineCopy.records.contact.listValues()).toMatchObject([{ name: 'Ida Brandt' }]);
  });
});

describe('first sync', () => {
  async function interruptAfterFirstPage() {
    const { server, firstPhone } = await openTwoPhonesWithContact();
    await firstPhone.save(...[1, 2, 3, 4].map(() => buildCreateOperation('need', buildNeed({ contactId: lena.id }))));
    await firstPhone.sync();
    server.pageSize = 2;
    server.overrides.set('GET /sync/changes', (request) => {
      if (request.query.after) throw new Refusal(503, 'unavailable');
      return server.handleRoute(request);
    });
    const phone = await openSignedInPhone(server);
    server.overrides.clear();
    return { server, phone: await phone.restart() };
  }

  it('reports its progress after a restart', async () => {
    const { phone } = await interruptAfterFirstPage();

    expect(phone.store.getState().offlineCopy.checkpoint.firstSync).toEqual({ loadedCount: 2, totalCount: 5 });
  });

  it('resumes after the last stored page', async () => {
    const { server, phone } = await interruptAfterFirstPage();
    server.requests.length = 0;

    await phone.sync();

    expect(server.requests).toHaveLength(2);
    expect(selectIsFirstSyncComplete(phone.store.getState())).toBe(true);
    expect(phone.getRecords().need.size).toBe(4);
  });

  it('does not queue its needs for matching', async () => {
    const { phone } = await interruptAfterFirstPage();

    await phone.sync();

    expect(phone.getOutbox().unmatchedNeedIds).toEqual([]);
  });
});

it('queues a need from another phone for matching', async () => {
  const { firstPhone, secondPhone } = await openTwoPhonesWithContact();
  const need = buildNeed({ contactId: lena.id });
  await firstPhone.save(buildCreateOperation('need', need));

  await syncInOrder(firstPhone, secondPhone);

  expect(secondPhone.getOutbox().unmatchedNeedIds).toEqual([need.id]);
});

describe('images', () => {
  async function attachImage(phone) {
    await phone.adapters.imageStore.writeImage(IMAGE_FILE_NAME, new ArrayBuffer(4));
    await phone.save(buildEdit({ cardImagePath: IMAGE_FILE_NAME }));
  }

  it('uploads an image after its contact', async () => {
    const { server, firstPhone } = await openTwoPhonesWithContact();
    await attachImage(firstPhone);

    await firstPhone.sync();

    expect(server.requests.at(-1).route).toBe(`PUT /contacts/${lena.id}/images/${IMAGE_FILE_NAME}`);
  });

  it('removes the image of a contact that was deleted before the upload', async () => {
    const { firstPhone, secondPhone } = await openTwoPhonesWithContact();
    await attachImage(firstPhone);
    await secondPhone.save({ action: 'delete', type: 'contact', id: lena.id });

    await syncInOrder(secondPhone, firstPhone);

    expect(await firstPhone.adapters.imageStore.listImages()).toEqual([]);
  });

  it('removes the uploaded image of a deleted contact', async () => {
    const { firstPhone } = await openTwoPhonesWithContact();
    await attachImage(firstPhone);
    await firstPhone.sync();
    await firstPhone.save({ action: 'delete', type: 'contact', id: lena.id });

    await firstPhone.sync();

    expect(await firstPhone.adapters.imageStore.listImages()).toEqual([]);
  });
});

describe('an expired session', () => {
  async function expireWithUnsyncedEdit() {
    const { server, firstPhone } = await openTwoPhonesWithContact();
    await firstPhone.save(buildEdit({ homeCity: 'Leipzig' }));
    server.expireSessions();
    await firstPhone.sync();
    return { server, phone: firstPhone };
  }

  it('asks for a sign-in', async () => {
    const { phone } = await expireWithUnsyncedEdit();

    expect(phone.store.getState().session.hasValidToken).toBe(false);
  });

  it('sends the kept edit after the same account signs in', async () => {
    const { server, phone } = await expireWithUnsyncedEdit();

    await phone.store.dispatch(startSession(server.createSession(OWNER_EMAIL)));
    await phone.sync();

    expect((await openSignedInPhone(server)).getRecords().contact.get(lena.id).homeCity).toBe('Leipzig');
  });

  it('refuses another account while the edit is unsynced', async () => {
    const { server, phone } = await expireWithUnsyncedEdit();

    expect(await phone.store.dispatch(startSession(server.createSession('ida@example.com')))).toBe('accountConflict');
  });
});

it('sends nothing while signed out', async () => {
  const server = createServer();

  await (await openPhone(server)).sync();

  expect(server.requests).toEqual([]);
});
