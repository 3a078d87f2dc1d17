import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import { runTransaction } from '../../core/database';
import { HttpError } from '../../core/errors';
import type { Locale } from '../../core/fields';
import { generateToken, hashToken } from '../../core/tokens';
import type { Dependencies } from '../../dependencies';
import type { Session } from './schemas';
import { createSession } from './sessions';
import { buildSignInMail } from './signInMail';
import { signInCodes } from './tables';
import { findOrCreateUser } from './users';

const VALID_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;
const CODE_LENGTH = 6;

function createInvalidCodeError(): HttpError {
  return new HttpError('invalid_code', 'The link or code is wrong, expired or already used');
}

function hashCode(email: string, code: string): string {
  return hashToken(`${email} ${code.normalize('NFKC').replaceAll(/\D/g, '')}`);
}

/** Does not look at `users`, so neither the response nor its timing reveals whether the address has an account. */
export async function sendMagicLink(dependencies: Dependencies, email: string, locale: Locale): Promise<void> {
  const { config, database, logger, mailer, getCurrentTime } = dependencies;
  const linkToken = generateToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  const row = {
    email,
    locale,
    linkTokenHash: hashToken(linkToken),
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMinutes(getCurrentTime(), VALID_MINUTES),
  };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });

  const link = `${config.publicUrl}/sign-in?token=${linkToken}`;
  try {
    await mailer.sendMail({ to: email, ...buildSignInMail({ locale, link, code, validMinutes: VALID_MINUTES }) });
  } catch (error) {
    logger.error({ err: error }, 'Sign-in mail was not sent');
    throw new HttpError('unavailable', 'The sign-in mail could not be sent; retry later');
  }
}

/** Deleting the row is what makes it single-use: of concurrent requests, only one gets it back. */
function redeemMatchingRow({ database, getCurrentTime }: Dependencies, condition: SQL | undefined): Promise<Session> {
  const now = getCurrentTime();

  return runTransaction(database, async (transaction) => {
    const [row] = await transaction
      .delete(signInCodes)
      .where(and(condition, gt(signInCodes.expiresAt, now)))
      .returning({ email: signInCodes.email, locale: signInCodes.locale });
    if (!row) throw createInvalidCodeError();

    const ownerId = await findOrCreateUser(transaction, { ...row, createdAt: now.toISOString() });
    return createSession(transaction, ownerId, now);
  });
}

/** The link cannot be guessed, so it stays valid when someone else uses up the code's attempts. */
export function redeemLinkToken(dependencies: Dependencies, linkToken: string): Promise<Session> {
  return redeemMatchingRow(dependencies, eq(signInCodes.linkTokenHash, hashToken(linkToken)));
}

export async function redeemCode(dependencies: Dependencies, email: string, code: string): Promise<Session> {
  // Counted before the comparison and outside its transaction, so parallel guesses cannot exceed the limit.
  const { rowCount } = await dependencies.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(eq(signInCodes.email, email), lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT)));
  if (rowCount === 0) throw createInvalidCodeError();

  return redeemMatchingRow(
    dependencies,
    and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(email, code))),
  );
}
