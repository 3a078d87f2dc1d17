import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { beforeEach, describe, expect, it } from 'vitest';

import { SIGN_IN_CODE } from '@/dev/inMemoryServer/InMemoryServer';
import { createApiClient } from '@/lib/api/client';
import { Transport } from '@/lib/api/transport';
import { buildContact, buildCreateOperation, buildNeed, buildNote } from '@/test/builders';
import { createServer } from '@/test/phone';

import { realServer } from './support/realServer';

const inMemoryServer = {
  apiBaseUrl: 'https://wellmet.example',
  httpAdapter: createServer().httpAdapter,
  readSignInMail: async () => ({ code: SIGN_IN_CODE }),
};

const OWN_CARD = { name: 'Mara Lindqvist', role: null, company: null, phone: null, email: null, website: null };
const [EARLY, MIDDLE, LATE] = ['2020-01-01', '2020-01-02', '2020-01-03'].map((day) => `${day}T09:00:00.000Z`);

describe.each([
  ['the in-memory server', inMemoryServer],
  ['the real server', realServer],
])('%s', (_name, server) => {
  const lena = buildContact();
  const contactDeletion = { action: 'delete', type: 'contact', id: lena.id };
  let api;
  let email;

  async function pushChange(updatedAt, ...operations) {
    return (await api.pushChanges({ changes: [{ id: randomUUID(), updatedAt, operations }] })).results[0].rejection;
  }

  async function pullRecords(type) {
    return (await api.pullChanges(undefined)).records[type];
  }

  function buildEdit(fields) {
    return { action: 'update', type: 'contact', id: lena.id, fields };
  }

  async function signIn() {
    const transport = new Transport({
      baseUrl: server.apiBaseUrl,
      httpAdapter: server.httpAdapter,
      onUnauthorized() {},
    });
    const client = createApiClient(transport);
    await client.requestMagicLink({ email, locale: 'en' });
    const { code } = await server.readSignInMail(email);
    transport.setToken((await client.redeemMagicLink({ email, code })).token);
    return client;
  }

  beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    api = await signIn();
    await pushChange(EARLY, buildCreateOperation('contact', lena));
  });

  it('refuses a sign-in code that was used', async () => {
    const { code } = await server.readSignInMail(email);

    await expect(api.redeemMagicLink({ email, code })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('refuses a token after logout', async () => {
    await api.logOut();

    await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('reports the own card in the account', async () => {
    await api.createOwnCard(OWN_CARD);

    expect(await api.getAccount()).toMatchObject({ hasOwnCard: true, displayName: OWN_CARD.name });
  });

  it('returns the existing own card when it is created again', async () => {
    const card = await api.createOwnCard(OWN_CARD);

    expect(await api.createOwnCard({ ...OWN_CARD, name: 'Mara Berg' })).toEqual(card);
  });

  it('renames the account with its own card', async () => {
    const { id, updatedAt } = await api.createOwnCard(OWN_CARD);

    await pushChange(updatedAt, { action: 'update', type: 'ownCard', id, fields: { name: 'Mara Berg' } });

    expect(await api.getAccount()).toMatchObject({ displayName: 'Mara Berg' });
  });

  it('ends the sessions of other phones with the account', async () => {
    const otherApi = await signIn();

    await api.deleteAccount();

    await expect(otherApi.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('syncs a replaced link', async () => {
    await api.createOwnCard(OWN_CARD);

    const { slug } = await api.replaceOwnCardLink();

    expect(await pullRecords('ownCard')).toMatchObject([{ ...OWN_CARD, slug }]);
  });

  it('returns a record as it was created', async () => {
    expect(await pullRecords('contact')).toEqual([{ ...lena, updatedAt: EARLY }]);
  });

  it('changes nothing when an id is created again', async () => {
    await pushChange(LATE, buildCreateOperation('contact', { ...lena, name: 'Ida Brandt' }));

    expect(await pullRecords('contact')).toMatchObject([{ name: lena.name }]);
  });

  it('resolves a conflict per field by the later time', async () => {
    await pushChange(LATE, buildEdit({ homeCity: 'Graz' }));

    await pushChange(MIDDLE, buildEdit({ homeCity: 'Bonn', role: 'Tax advisor' }));

    expect(await pullRecords('contact')).toMatchObject([{ homeCity: 'Graz', role: 'Tax advisor', updatedAt: LATE }]);
  });

  it('clamps a future time', async () => {
    await pushChange('2999-01-01T00:00:00.000Z', buildEdit({ homeCity: 'Graz' }));

    const [{ updatedAt }] = await pullRecords('contact');
    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('applies nothing of a rejected change', async () => {
    await pushChange(LATE, buildEdit({ homeCity: 'Graz' }), buildCreateOperation('note', buildNote()));

    expect(await pullRecords('contact')).toMatchObject([{ homeCity: null }]);
  });

  it('rejects an edit of a deleted record', async () => {
    await pushChange(MIDDLE, contactDeletion);

    expect(await pushChange(LATE, buildEdit({ homeCity: 'Graz' }))).toMatchObject({ code: 'deleted' });
  });

  it('reports the deletion of a contact and its notes after a cursor', async () => {
    const note = buildNote({ contactId: lena.id });
    await pushChange(EARLY, buildCreateOperation('note', note));
    const { cursor } = await api.pullChanges(undefined);

    await pushChange(MIDDLE, contactDeletion);

    const { deletions } = await api.pullChanges(cursor);
    expect(deletions.map(({ id }) => id).sort()).toEqual([lena.id, note.id].sort());
  });

  it('removes a deleted contact from assistant results', async () => {
    const results = [{ contactId: lena.id, reason: null, sentenceId: null, matchedWords: [] }];
    const fields = { role: 'assistant', text: 'One person could help.', results, createdAt: EARLY };
    await pushChange(EARLY, { action: 'create', type: 'message', id: randomUUID(), fields });

    await pushChange(MIDDLE, contactDeletion);

    expect(await pullRecords('message')).toMatchObject([{ results: [] }]);
  });

  it('keeps a dismissed suggestion dismissed', async () => {
    const jonas = buildContact({ name: 'Jonas Weber' });
    const [seek, offer] = [buildNeed({ contactId: jonas.id, kind: 'seek' }), buildNeed({ contactId: lena.id })];
    const [firstContactId, secondContactId] = [lena.id, jonas.id].sort();
    const key = { type: 'introSuggestion', id: `${firstContactId}_${secondContactId}` };
    const match = { firstContactId, secondContactId, seekNeedId: seek.id, offerNeedId: offer.id, score: 1 };
    await pushChange(
      EARLY,
      buildCreateOperation('contact', jonas),
      ...[seek, offer].map((need) => buildCreateOperation('need', need)),
      { ...key, action: 'create', fields: { ...match, state: 'dismissed', laterUntil: null } },
    );

    await pushChange(LATE, { ...key, action: 'update', fields: { state: 'later' } });

    expect(await pullRecords('introSuggestion')).toMatchObject([{ state: 'dismissed' }]);
  });

  describe('images', () => {
    const address = { contactId: lena.id, fileName: `${randomUUID()}.jpg` };

    async function uploadImage() {
      const bytes = new Uint8Array(await readFile('integration/support/card.jpg')).buffer;
      await api.uploadImage(address, bytes);
    }

    beforeEach(() => pushChange(MIDDLE, buildEdit({ cardImagePath: address.fileName })));

    it('serves an uploaded image', async () => {
      await uploadImage();

      expect([...new Uint8Array(await api.downloadImage(address)).slice(0, 2)]).toEqual([0xff, 0xd8]);
    });

    it('serves no image of a deleted contact', async () => {
      await uploadImage();

      await pushChange(LATE, contactDeletion);

      await expect(api.downloadImage(address)).rejects.toMatchObject({ code: 'deleted' });
    });

    it('refuses an image for a deleted contact', async () => {
      await pushChange(LATE, contactDeletion);

      await expect(uploadImage()).rejects.toMatchObject({ code: 'deleted' });
    });
  });
});
