import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { type Executor, runTransaction } from '../../core/database';
import { HttpError } from '../../core/errors';
import { lineSchema, localeSchema, textSchema } from '../../core/fields';
import type { Dependencies } from '../../dependencies';
import type { AppleIdentity } from '../../gateways/apple';
import type { Session } from './schemas';
import { createSession } from './sessions';
import { users } from './tables';
import { findOrCreateUser } from './users';

export const APPLE_CALLBACK_PATH = '/auth/apple/callback';

export const appleSignInSchema = z.object({
  identityToken: textSchema,
  authorizationCode: lineSchema,
  nonce: lineSchema,
  displayName: lineSchema.nullable(),
  locale: localeSchema,
});
type AppleSignIn = z.infer<typeof appleSignInSchema>;

async function redeemCredential({ apple, config, logger }: Dependencies, body: AppleSignIn): Promise<AppleIdentity> {
  if (!apple) throw new HttpError('not_found', 'Apple sign-in is not configured');

  const identity = await apple.redeemCredential(body, config.publicUrl + APPLE_CALLBACK_PATH).catch((error) => {
    logger.warn({ err: error }, 'Apple credential could not be checked');
    throw new HttpError('unavailable', 'Apple did not respond; retry later');
  });
  if (!identity) throw new HttpError('invalid_code', 'identityToken, authorizationCode or nonce is invalid or used');
  return identity;
}

/** The subject comes first, because the address of an Apple account can change. */
async function resolveOwnerId(
  executor: Executor,
  identity: AppleIdentity,
  body: AppleSignIn,
  now: Date,
): Promise<string> {
  const [user] = await executor.select({ id: users.id }).from(users).where(eq(users.appleSubject, identity.subject));
  if (user) return user.id;

  if (!identity.verifiedEmail) {
    throw new HttpError('invalid_request', 'identityToken holds no verified email address', 'identityToken');
  }
  return findOrCreateUser(executor, {
    email: identity.verifiedEmail,
    displayName: body.displayName ?? '',
    locale: body.locale,
    createdAt: now.toISOString(),
  });
}

export async function signInWithApple(dependencies: Dependencies, body: AppleSignIn): Promise<Session> {
  const identity = await redeemCredential(dependencies, body);
  const now = dependencies.getCurrentTime();

  return runTransaction(dependencies.database, async (transaction) => {
    const ownerId = await resolveOwnerId(transaction, identity, body, now);
    await transaction
      .update(users)
      .set({ appleSubject: identity.subject, appleRefreshToken: identity.refreshToken })
      .where(eq(users.id, ownerId));
    return createSession(transaction, ownerId, now);
  });
}
