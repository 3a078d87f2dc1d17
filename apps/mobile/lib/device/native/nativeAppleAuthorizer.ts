import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AppleAuthorizer } from '../appleAuthorizer';
import { APPLE_RETURN_URL } from './appleReturnUrl';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const CANCELLATION_ERROR = 'user_cancelled_authorize';

export const nativeAppleAuthorizer: AppleAuthorizer = {
  async requestCredential({ clientId, callbackUrl }) {
    const nonce = randomUUID();
    const request = new AuthRequest({
      clientId,
      redirectUri: callbackUrl,
      responseType: 'code id_token',
      scopes: ['name', 'email'],
      state: randomUUID(),
      usePKCE: false,
      extraParams: { response_mode: 'form_post', nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
    });
    // Apple requires spaces to be percent-encoded.
    const authorizationUrl = (await request.makeAuthUrlAsync(APPLE_DISCOVERY)).replaceAll('+', '%20');

    // promptAsync would wait for callbackUrl, but Apple posts there and the server redirects to APPLE_RETURN_URL.
    const browserResult = await openAuthSessionAsync(authorizationUrl, APPLE_RETURN_URL);
    if (browserResult.type !== 'success') return null;

    const result = request.parseReturnUrl(browserResult.url);
    if (!('params' in result) || result.params.error === CANCELLATION_ERROR) return null;
    if (result.error) throw new Error(`Apple authorization failed with ${result.params.error ?? result.error.code}`);

    const { id_token: identityToken, code: authorizationCode, name } = result.params;
    if (!identityToken || !authorizationCode) throw new Error('The Apple callback lacks id_token or code');
    return { identityToken, authorizationCode, nonce, displayName: name?.trim() || null };
  },
};
