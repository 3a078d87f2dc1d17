import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startAppleServer } from '../../../../test/appleServer';
import { startTestServer } from '../../../../test/testServer';

const apple = await startAppleServer();
const server = await startTestServer({ dependencies: { apple: apple.gateway } });

beforeEach(() => {
  apple.state.isFailing = false;
});
afterAll(apple.close);

function postCredential(credential) {
  return server.client.post('/auth/apple').send(credential);
}

async function signIn(claims = {}) {
  return (await postCredential(await apple.issueCredential(claims)).expect(200)).body;
}

describe('POST /auth/apple', () => {
  it('is announced in the features', async () => {
    expect((await server.client.get('/features')).body.appleClientId).toBe(apple.gateway.clientId);
  });

  it('creates an account with a working session', async () => {
    const credential = await apple.issueCredential({ email: 'ida@example.com' });

    const { body } = await postCredential({ ...credential, displayName: 'Ida Brandt', locale: 'de' }).expect(200);

    const { body: account } = await server.createClient(body.token).get('/account').expect(200);
    expect(account).toMatchObject({ email: 'ida@example.com', displayName: 'Ida Brandt', locale: 'de' });
  });

  it('exchanges the code with the callback URL that the app used', async () => {
    await signIn();

    expect(apple.state.redirectUris.at(-1)).toBe('https://wellmet.example/auth/apple/callback');
  });

  it.each([true, 'true'])('reaches the account of the same address when email_verified is %j', async (isVerified) => {
    const user = await server.signIn();

    const { account } = await signIn({ email: user.email.toUpperCase(), email_verified: isVerified });

    expect(account.id).toBe(user.id);
  });

  it.each([false, 'false', undefined])('refuses an address when email_verified is %j', async (isVerified) => {
    const user = await server.signIn();

    await postCredential(await apple.issueCredential({ email: user.email, email_verified: isVerified })).expect(400);
  });

  it('identifies a returning user by subject after the address changed', async () => {
    const sub = randomUUID();
    const firstSession = await signIn({ sub });

    const secondSession = await signIn({ sub, email: 'changed@example.com' });

    expect(secondSession.account.id).toBe(firstSession.account.id);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'com.example.other' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'f'.repeat(64) }],
    ['no nonce', { nonce: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    const { body } = await postCredential(await apple.issueCredential(claims)).expect(400);

    expect(body.error.code).toBe('invalid_code');
  });

  it('refuses a token signed by another key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

    await postCredential(await apple.issueCredential({}, privateKey)).expect(400);
  });

  it('refuses a malformed token', async () => {
    await postCredential({ ...(await apple.issueCredential()), identityToken: 'a.b.c' }).expect(400);
  });

  it('refuses a credential that was used before', async () => {
    const credential = await apple.issueCredential();
    await postCredential(credential).expect(200);

    await postCredential(credential).expect(400);
  });

  it('refuses the code of another Apple account', async () => {
    const { authorizationCode } = await apple.issueCredential();

    await postCredential({ ...(await apple.issueCredential()), authorizationCode }).expect(400);
  });

  it('answers 503 while Apple is unavailable', async () => {
    apple.state.isFailing = true;

    await postCredential(await apple.issueCredential()).expect(503);
  });
});

describe('deleting an account that signed in with Apple', () => {
  it('revokes its token', async () => {
    const credential = await apple.issueCredential();
    const { body } = await postCredential(credential);

    await server.createClient(body.token).delete('/account').expect(204);

    expect(apple.state.revokedTokens).toContain(`refresh-${credential.authorizationCode}`);
  });

  it('succeeds while Apple is unavailable', async () => {
    const client = server.createClient((await signIn()).token);
    apple.state.isFailing = true;

    await client.delete('/account').expect(204);

    await client.get('/account').expect(401);
  });
});
