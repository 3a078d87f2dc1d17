import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';

import { parseSignInMail } from '../../dev/mailCatcher';
import { buildChange, buildContactCreation } from '../../test/builders';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const user = await server.signIn();

async function pushContactThatViolatesConstraint() {
  await server.database.execute(sql`alter table contacts add constraint refusal check (false)`);
  onTestFinished(() => server.database.execute(sql`alter table contacts drop constraint refusal`));
  const contact = buildContactCreation({ name: 'Confidential' });
  return user.client.post('/sync/changes').send({ changes: [buildChange([contact])] });
}

it.each([
  ['an unknown route', () => user.client.get('/unknown'), 'not_found'],
  ['malformed JSON', () => user.client.post('/contacts').type('json').send('{'), 'invalid_request'],
  ['a missing body', () => user.client.post('/contacts').type('json'), 'invalid_request'],
  ['a malformed path', () => user.client.get('/contacts/%E0'), 'invalid_request'],
  [
    'a range past the end of an asset',
    () => user.client.get('/assets/page.css').set('Range', 'bytes=999999-'),
    'invalid_request',
  ],
  ['a form in place of JSON', () => user.client.post('/contacts').type('form').send('a=1'), 'unsupported_media_type'],
  ['an unknown token', () => server.createClient('unknown').get('/contacts'), 'unauthorized'],
])('answers %s in the error format', async (_description, sendRequest, code) => {
  const { body } = await sendRequest();

  expect(body.error).toMatchObject({ code, message: expect.any(String) });
});

it('answers an unexpected failure without details', async () => {
  const { body } = await pushContactThatViolatesConstraint();

  expect(body).toEqual({ error: { code: 'internal', message: 'Internal server error' } });
});

it("logs a database failure's SQLSTATE without the query's values", async () => {
  await pushContactThatViolatesConstraint();

  expect(server.logLines.join()).toContain('"code":"23514"');
  expect(server.logLines.join()).not.toContain('Confidential');
});

it('logs a sign-in without its address, tokens, code or client IP', async () => {
  const email = 'ida@example.com';
  await server.client.post('/auth/magic').send({ email, locale: 'en' });
  const { linkToken, code } = parseSignInMail(server.mailCatcher.getLatestMail(email));
  await server.client.get('/sign-in').query({ token: linkToken });
  const { body } = await server.client.post('/auth/magic/redeem').send({ email, code });
  await server.createClient(body.token).get('/contacts');

  const log = server.logLines.join();

  expect(log).toContain('/auth/magic/redeem');
  expect(log).not.toMatch(new RegExp([email, linkToken, `\\b${code}"`, body.token, '127.0.0.1'].join('|')));
});
