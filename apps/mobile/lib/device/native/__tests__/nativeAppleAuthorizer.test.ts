import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { nativeAppleAuthorizer } from '../nativeAppleAuthorizer';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const OPTIONS = { clientId: 'app.wellmet.signin', callbackUrl: 'https://api.test/auth/apple/callback' };

function requestCredential(callbackParameters) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return {
      type: 'success',
      url: `wellmet://apple-callback?${new URLSearchParams({ state, ...callbackParameters })}`,
    };
  });
  return nativeAppleAuthorizer.requestCredential(OPTIONS);
}

const getAuthorizationParameters = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

it('returns the credential of the callback', async () => {
  const credential = await requestCredential({ id_token: 'token', code: 'code', name: 'Ida Weiß' });

  expect(credential).toMatchObject({ identityToken: 'token', authorizationCode: 'code', displayName: 'Ida Weiß' });
});

it('asks Apple to post to the server and waits for the app scheme', async () => {
  await requestCredential({ id_token: 'token', code: 'code' });

  expect(getAuthorizationParameters()).toMatchObject({ response_mode: 'form_post', redirect_uri: OPTIONS.callbackUrl });
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.stringContaining('scope=name%20email'),
    'wellmet://apple-callback',
  );
});

it('sends Apple the hash of the nonce', async () => {
  const { nonce } = await requestCredential({ id_token: 'token', code: 'code' });

  expect(getAuthorizationParameters().nonce).toBe(createHash('sha256').update(nonce).digest('hex'));
});

it.each([
  [{ id_token: 'token', code: 'code', state: 'other' }, 'state_mismatch'],
  [{ error: 'invalid_request' }, 'invalid_request'],
  [{ code: 'code' }, 'id_token'],
])('rejects the callback %j', async (callbackParameters, expectedMessage) => {
  await expect(requestCredential(callbackParameters)).rejects.toThrow(expectedMessage);
});

it("returns null when the user cancels on Apple's page", async () => {
  expect(await requestCredential({ error: 'user_cancelled_authorize' })).toBeNull();
});

it.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await nativeAppleAuthorizer.requestCredential(OPTIONS)).toBeNull();
});
