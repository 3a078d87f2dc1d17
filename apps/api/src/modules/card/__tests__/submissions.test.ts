import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import { CARD_FIELDS, createCardOwner, submitVisitorForm } from '../../../../test/ownCard';
import { startTestServer } from '../../../../test/testServer';
import { contacts } from '../../records/tables';
import { cardSubmissions } from '../tables';

const server = await startTestServer();

function listSubmissions(owner) {
  return server.database.select().from(cardSubmissions).where(eq(cardSubmissions.ownerId, owner.id));
}

async function downloadVCard(owner) {
  const { text } = await submitVisitorForm(server, owner.cardPath).redirects(1).expect(200);
  const [, downloadPath] = text.match(/http-equiv="refresh" content="\d; url=([^"]+)"/);
  return server.client.get(downloadPath).expect(200);
}

describe('POST /c/{slug}', () => {
  it('stores a pending visitor', async () => {
    const owner = await createCardOwner(server);

    await submitVisitorForm(server, owner.cardPath, { company: 'Atlas Freight' }).expect(303);

    expect(await listSubmissions(owner)).toMatchObject([
      { name: 'Noor Haddad', company: 'Atlas Freight', email: null, phone: null, state: 'pending' },
    ]);
  });

  it('creates no contact', async () => {
    const owner = await createCardOwner(server);

    await submitVisitorForm(server, owner.cardPath).expect(303);

    expect(await server.database.$count(contacts, eq(contacts.ownerId, owner.id))).toBe(0);
  });

  it('normalizes pasted values', async () => {
    const owner = await createCardOwner(server);
    const values = { name: ' Noor\r\n\0 Haddad ', email: 'Noor@Müller.example ', phone: '\u202A(030) 23125-123\u202C' };

    await submitVisitorForm(server, owner.cardPath, values).expect(303);

    expect(await listSubmissions(owner)).toMatchObject([
      { name: 'Noor Haddad', email: 'noor@müller.example', phone: '(030) 23125-123' },
    ]);
  });

  it('creates one visitor from concurrent identical submissions', async () => {
    const owner = await createCardOwner(server);

    await Promise.all([1, 2, 3].map(() => submitVisitorForm(server, owner.cardPath).expect(303)));

    expect(await listSubmissions(owner)).toHaveLength(1);
  });

  it('creates a second visitor when the details differ', async () => {
    const owner = await createCardOwner(server);

    await submitVisitorForm(server, owner.cardPath);
    await submitVisitorForm(server, owner.cardPath, { email: 'noor@atlas.example' });

    expect(await listSubmissions(owner)).toHaveLength(2);
  });

  it('leads to a confirmation with a second download link', async () => {
    const owner = await createCardOwner(server);

    const { text } = await submitVisitorForm(server, owner.cardPath).redirects(1).expect(200);

    expect(text).toContain('Mara has your details');
    expect(text).toMatch(/<a class="button" href="[^"]+\/vcard">/);
  });
});

describe('the vCard download', () => {
  it('holds all card fields', async () => {
    const { text } = await downloadVCard(await createCardOwner(server));

    const vcard = new ICAL.Component(ICAL.parse(text));
    const values = ['fn', 'title', 'org', 'tel', 'email', 'url'].map((name) => vcard.getFirstPropertyValue(name));
    expect(values).toEqual(Object.values(CARD_FIELDS));
  });

  it.each([
    ['Mara Lindqvist', 'Mara-Lindqvist.vcf'],
    ['../"run".exe;\u202E', 'run-exe.vcf'],
    ['✨', 'contact.vcf'],
  ])('of %s is named %s', async (name, expectedFileName) => {
    const { headers } = await downloadVCard(await createCardOwner(server, { name }));

    expect(headers['content-disposition']).toMatch(new RegExp(`^attachment; filename="?${expectedFileName}"?$`));
  });

  it.each([randomUUID(), '%00'])('leads back to the form without a submission (%#)', async (submissionId) => {
    const { cardPath } = await createCardOwner(server);

    await server.client.get(`${cardPath}/${submissionId}/vcard`).expect(303).expect('Location', cardPath);
  });

  it('is not authorized by a submission to another card', async () => {
    const [visitedOwner, otherOwner] = [await createCardOwner(server), await createCardOwner(server)];
    await submitVisitorForm(server, visitedOwner.cardPath);
    const [submission] = await listSubmissions(visitedOwner);

    await server.client.get(`${otherOwner.cardPath}/${submission.id}/vcard`).expect(303);
  });

  it('is not authorized by a submission to the replaced link', async () => {
    const owner = await createCardOwner(server);
    await submitVisitorForm(server, owner.cardPath);
    const [submission] = await listSubmissions(owner);

    const { body: card } = await owner.client.post('/own-card/link');

    await server.client.get(`/c/${card.slug}/${submission.id}/vcard`).expect(303);
  });
});
