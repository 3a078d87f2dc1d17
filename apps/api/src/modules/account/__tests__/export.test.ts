import { strFromU8, unzipSync } from 'fflate';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import { buildChange, buildContactCreation } from '../../../../test/builders';
import { createPopulatedAccount } from '../../../../test/populatedAccount';
import { startTestServer } from '../../../../test/testServer';
import { RECORD_TYPES } from '../../records/schemas';

const server = await startTestServer();

async function downloadArchive(user) {
  const { body } = await user.client.get('/account/export/archive').responseType('blob').expect(200);
  return unzipSync(body);
}

function readJson(files, fileName) {
  return JSON.parse(strFromU8(files[fileName]));
}

describe('GET /account/export/contacts', () => {
  it('holds one vCard for each of the owner’s contacts', async () => {
    const owner = await createPopulatedAccount(server);
    await createPopulatedAccount(server);

    const { text } = await owner.client.get('/account/export/contacts').expect('Content-Type', /text\/vcard/);

    const names = ICAL.parse(text).map((vcard) => new ICAL.Component(vcard).getFirstPropertyValue('fn'));
    expect(names.sort()).toEqual(['Ida Brandt', 'Priya Nair']);
  });

  it('is empty for an account without contacts', async () => {
    const user = await server.signIn();

    await user.client.get('/account/export/contacts').expect(200, '');
  });
});

describe('GET /account/export/archive', () => {
  it('holds exactly the records that sync delivers to the owner', async () => {
    const owner = await createPopulatedAccount(server);
    await createPopulatedAccount(server);
    const { records } = (await owner.client.get('/sync/changes')).body;

    const files = await downloadArchive(owner);

    for (const type of RECORD_TYPES) {
      expect(records[type]).not.toEqual([]);
      expect(new Set(readJson(files, `records/${type}.json`))).toEqual(new Set(records[type]));
    }
  });

  it('holds every record of an account that spans several pages', async () => {
    const user = await server.signIn();
    const changes = [1, 2, 3].map(() => buildChange(Array.from({ length: 400 }, () => buildContactCreation())));
    await user.client.post('/sync/changes').send({ changes }).expect(200);

    const contacts = readJson(await downloadArchive(user), 'records/contact.json');

    expect(new Set(contacts.map(({ id }) => id)).size).toBe(1200);
  });

  it('holds the account', async () => {
    const user = await server.signIn();

    const files = await downloadArchive(user);

    expect(readJson(files, 'account.json')).toEqual((await user.client.get('/account')).body);
  });

  it('holds the owner’s images and no others', async () => {
    const owner = await createPopulatedAccount(server);
    await createPopulatedAccount(server);
    const { id, fields } = owner.network.contact;
    const { body: image } = await owner.client.get(owner.imagePath);

    const files = await downloadArchive(owner);

    const imageEntries = Object.entries(files).filter(([fileName]) => fileName.startsWith('images/'));
    expect(imageEntries).toEqual([[`images/${id}/${fields.cardImagePath}`, new Uint8Array(image)]]);
  });

  it('aborts the download when an image cannot be read', async () => {
    const owner = await createPopulatedAccount(server);
    await server.dependencies.fileStore.deleteOwnerFiles(owner.id);

    await expect(downloadArchive(owner)).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});
