import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { jwtVerify, SignJWT } from 'jose';

import { APPLE_ORIGIN, createAppleGateway } from '../src/gateways/apple';

const CLIENT = { clientId: 'com.example.wellmet.signin', teamId: 'TEAM123456', keyId: 'KEY1234567' };

/** Apple's key set, token and revocation endpoints on loopback, with a gateway that calls them. */
export async function startAppleServer() {
  const appleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grantsByCode = new Map();
  const state = { revokedTokens: [], redirectUris: [], isFailing: false };

  const app = express().use(express.urlencoded());
  app.use((_request, response, next) => (state.isFailing ? response.sendStatus(503) : next()));
  app.get('/auth/keys', (_request, response) => {
    response.json({ keys: [{ ...appleKeys.publicKey.export({ format: 'jwk' }), kid: 'apple', alg: 'RS256' }] });
  });
  app.use(async ({ body }, response, next) => {
    const expectedClaims = { issuer: CLIENT.teamId, subject: body.client_id, audience: APPLE_ORIGIN };
    const secret = await jwtVerify(body.client_secret, clientKeys.publicKey, expectedClaims).catch(() => null);
    if (secret?.protectedHeader.kid === CLIENT.keyId) next();
    else response.status(400).json({ error: 'invalid_client' });
  });
  app.post('/auth/token', ({ body }, response) => {
    const grant = grantsByCode.get(body.code);
    grantsByCode.delete(body.code);
    state.redirectUris.push(body.redirect_uri);
    if (grant) response.json(grant);
    else response.status(400).json({ error: 'invalid_grant' });
  });
  app.post('/auth/revoke', ({ body }, response) => {
    state.revokedTokens.push(body.token);
    response.end();
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  /** Returns the body of `POST /auth/apple` after a user authorized the app. */
  async function issueCredential(claims = {}, signingKey = appleKeys.privateKey) {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    const identityToken = await new SignJWT({
      iss: APPLE_ORIGIN,
      aud: CLIENT.clientId,
      exp: Math.floor(Date.now() / 1000) + 600,
      sub: randomUUID(),
      email: `${randomUUID()}@example.com`,
      email_verified: 'true',
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'apple' })
      .sign(signingKey);
    grantsByCode.set(authorizationCode, { id_token: identityToken, refresh_token: `refresh-${authorizationCode}` });
    return { identityToken, authorizationCode, nonce, displayName: null, locale: 'en' };
  }

  const gateway = createAppleGateway({
    ...CLIENT,
    origin: `http://127.0.0.1:${server.address().port}`,
    privateKey: clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });

  return { gateway, state, issueCredential, close: () => server.close() };
}
