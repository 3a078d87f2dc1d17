import { describe, expect, it } from 'vitest';

import { parseSignInMail } from '../../../../dev/mailCatcher';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

async function requestSignInMail(locale = 'en') {
  await server.client.post('/auth/magic').send({ email: 'ida@example.com', locale }).expect(204);
  return server.mailCatcher.getLatestMail('ida@example.com');
}

async function postAppleCallback(fields) {
  return (await server.client.post('/auth/apple/callback').type('form').send(fields).expect(303)).headers.location;
}

describe('the sign-in mail', () => {
  it('has the link and the code of its text part in its HTML part', async () => {
    const mail = await requestSignInMail();

    const { linkToken, code } = parseSignInMail(mail);

    expect(mail.html).toContain(`${linkToken}"`);
    expect(mail.html).toContain(`>${code}<`);
  });

  it.each([
    ['en', 'Sign in to Wellmet'],
    ['de', 'Bei Wellmet anmelden'],
  ])('is written in the requested language %s', async (locale, expectedSubject) => {
    expect((await requestSignInMail(locale)).subject).toBe(expectedSubject);
  });

  it('carries its logo instead of loading it', async () => {
    const { html, attachments } = await requestSignInMail();

    expect(html.match(/src="[^"]+"/g)).toEqual([`src="cid:${attachments[0].cid}"`]);
  });
});

describe('GET /sign-in', () => {
  it('links to the app with the token', async () => {
    const { text } = await server.client.get('/sign-in?token=abc-123_X').expect(200);

    expect(text.replaceAll('&#x3D;', '=')).toContain('href="wellmet://sign-in-link?token=abc-123_X"');
  });

  it('leaves the token redeemable', async () => {
    const { linkToken } = parseSignInMail(await requestSignInMail());

    await server.client.get('/sign-in').query({ token: linkToken }).expect(200);

    await server.client.post('/auth/magic/redeem').send({ linkToken }).expect(200);
  });

  it('encodes markup in the token', async () => {
    const { text } = await server.client.get('/sign-in').query({ token: '"><b>' }).expect(200);

    expect(text).toContain('%22%3E%3Cb%3E');
  });

  it('explains a link without a token', async () => {
    const { text } = await server.client.get('/sign-in').set('Accept-Language', 'de').expect(400);

    expect(text).toContain('Dieser Link ist unvollständig');
  });
});

describe('POST /auth/apple/callback', () => {
  const FIELDS = { id_token: 'a.b.c', code: 'code', state: 'state' };

  it('passes the credential and the name to the app', async () => {
    const user = JSON.stringify({ name: { firstName: 'Søren', lastName: 'A&B' } });

    expect(await postAppleCallback({ ...FIELDS, user })).toBe(
      'wellmet://apple-callback?id_token=a.b.c&code=code&state=state&name=S%C3%B8ren%20A%26B',
    );
  });

  it.each([undefined, '{', '{"email":"ida@example.com"}'])('omits the name when user is %j', async (user) => {
    expect(await postAppleCallback({ ...FIELDS, user })).toBe(
      'wellmet://apple-callback?id_token=a.b.c&code=code&state=state',
    );
  });

  it('passes a cancellation to the app', async () => {
    expect(await postAppleCallback({ error: 'user_cancelled_authorize', state: 'state' })).toBe(
      'wellmet://apple-callback?error=user_cancelled_authorize&state=state',
    );
  });

  it('reports a form without a token as an error', async () => {
    expect(await postAppleCallback({ state: 'state' })).toBe(
      'wellmet://apple-callback?error=invalid_request&state=state',
    );
  });
});
