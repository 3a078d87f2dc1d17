import { createHash, createPrivateKey } from 'node:crypto';

import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import { type Environment, parseOptionalEnvironment } from '../core/config';
import { privateKeyFileSchema } from '../core/pemFiles';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 5_000;

/** Errors that the token causes. Any other means that the key set could not be read. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends either a boolean or the strings "true" and "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });

interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export interface AppleIdentity {
  subject: string;
  verifiedEmail: string | null;
  refreshToken: string;
}

export interface AppleGateway {
  clientId: string;
  /** Resolves to null for an invalid or used credential, and rejects when Apple cannot be asked. */
  redeemCredential(credential: AppleCredential, callbackUrl: string): Promise<AppleIdentity | null>;
  revokeToken(refreshToken: string): Promise<void>;
}

const appleEnvironmentSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: privateKeyFileSchema,
});

interface AppleOptions {
  /** Origin of the key set and the token endpoints. */
  origin: string;
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** Content of the `.p8` file. */
  privateKey: string;
}

/** `code` is Apple's error name, such as `invalid_client`, or else the HTTP status. The logger keeps it. */
async function readAppleError(response: Response): Promise<Error & { code: string }> {
  const body = await response.json().catch(() => null);
  const code = z.object({ error: z.string() }).safeParse(body).data?.error ?? String(response.status);
  return Object.assign(new Error(`${response.url} answered ${code}`), { code });
}

export function createAppleGateway({ origin, clientId, teamId, keyId, privateKey }: AppleOptions): AppleGateway {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', origin), { timeoutDuration: REQUEST_TIMEOUT_MS });
  const signingKey = createPrivateKey(privateKey);

  async function verifyIdentityToken(identityToken: string): Promise<z.infer<typeof claimsSchema> | undefined> {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        issuer: APPLE_ORIGIN,
        audience: clientId,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
      });
      return claimsSchema.safeParse(payload).data;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorType) => error instanceof errorType)) return undefined;
      throw error;
    }
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
    return fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  async function exchangeCode(code: string, callbackUrl: string): Promise<z.infer<typeof tokenResponseSchema> | null> {
    const response = await postForm('/auth/token', {
      grant_type: 'authorization_code',
      code,
      redirect_uri: callbackUrl,
    });
    if (response.ok) return tokenResponseSchema.parse(await response.json());

    const error = await readAppleError(response);
    if (error.code === 'invalid_grant') return null;
    throw error;
  }

  return {
    clientId,

    async redeemCredential({ identityToken, authorizationCode, nonce }, callbackUrl) {
      const claims = await verifyIdentityToken(identityToken);
      if (claims?.nonce !== createHash('sha256').update(nonce).digest('hex')) return null;

      // The code is single-use, so binding it to the token's subject prevents a replay of the token.
      const tokens = await exchangeCode(authorizationCode, callbackUrl);
      if (!tokens || decodeJwt(tokens.id_token).sub !== claims.sub) return null;

      const verifiedEmail = claims.email_verified ? (claims.email ?? null) : null;
      return { subject: claims.sub, verifiedEmail, refreshToken: tokens.refresh_token };
    },

    async revokeToken(refreshToken) {
      const response = await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
      if (!response.ok) throw await readAppleError(response);
    },
  };
}

/** Returns undefined when `environment` holds no Apple variable. */
export function loadAppleGateway(environment: Environment): AppleGateway | undefined {
  const variables = parseOptionalEnvironment(appleEnvironmentSchema, environment);
  if (!variables) return undefined;

  return createAppleGateway({
    origin: APPLE_ORIGIN,
    clientId: variables.APPLE_CLIENT_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY_FILE,
  });
}
