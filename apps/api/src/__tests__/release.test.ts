import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { parseSignInMail } from '../../dev/mailCatcher';
import { startServerProcess } from '../../dev/serverProcess';
import { CREATED_AT } from '../../test/builders';
import { CARD_FIELDS, submitVisitorForm } from '../../test/ownCard';
import { buildRelease } from '../../test/release';
import { startSmtpServer } from '../../test/smtpServer';

const releaseDirectory = await mkdtemp(join(tmpdir(), 'wellmet-release-'));
await buildRelease(releaseDirectory);

const databaseUrl = await createTemporaryDatabase();
const smtpServer = await startSmtpServer();
const server = await startServerProcess(
  { DATABASE_URL: databaseUrl, SMTP_URL: smtpServer.url, FILE_STORE_DIRECTORY: join(releaseDirectory, 'files') },
  [join(releaseDirectory, 'dist/main.js')],
);
const client = supertest(server.url);

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
  await rm(releaseDirectory, { recursive: true });
});

async function signIn() {
  const email = `${randomUUID()}@example.com`;
  await client.post('/auth/magic').send({ email, locale: 'en' }).expect(204);
  const { code } = parseSignInMail(smtpServer.getLatestMail(email));
  const { body } = await client.post('/auth/magic/redeem').send({ email, code }).expect(200);
  return supertest.agent(server.url).auth(body.token, { type: 'bearer' });
}

it('extracts a capture for a user who signed in by mail', async () => {
  const ownerClient = await signIn();
  const capture = { text: 'Met Lena Kraus, tax advisor', capturedAt: CREATED_AT, timeZone: 'UTC', locale: 'en' };

  const { body } = await ownerClient.post('/ai/extract-capture').send(capture).expect(200);

  expect(body.output.person.name).toBe('Lena Kraus');
});

it('confirms a submission on the public card', async () => {
  const { body: card } = await (await signIn()).post('/own-card').send(CARD_FIELDS).expect(200);

  const { text } = await submitVisitorForm({ client }, `/c/${card.slug}`).redirects(1).expect(200);

  expect(text).toContain('Mara has your details');
});

it('serves the style sheet', async () => {
  await client.get('/assets/page.css').expect(200);
});

it('has no test login', async () => {
  await client.post('/dev/sessions').send({ kind: 'demo' }).expect(404);
});

it('bundles only product code', async () => {
  const { sources } = JSON.parse(await readFile(join(releaseDirectory, 'dist/main.js.map'), 'utf8'));

  expect(sources.filter((path) => !path.includes('apps/api/src/') || path.includes('__tests__'))).toEqual([]);
});
