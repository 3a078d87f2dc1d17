import { addDays, differenceInDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';

import type { Executor } from '../../core/database';
import { HttpError } from '../../core/errors';
import { generateToken, hashToken } from '../../core/tokens';
import type { Dependencies } from '../../dependencies';
import type { Session } from './schemas';
import { sessions } from './tables';
import { getAccount } from './users';

const SESSION_LIFETIME_DAYS = 90;

export async function createSession(executor: Executor, ownerId: string, now: Date): Promise<Session> {
  const token = generateToken();
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await executor.insert(sessions).values({ tokenHash: hashToken(token), ownerId, expiresAt });
  return { token, account: await getAccount(executor, ownerId) };
}

function hashBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new HttpError('unauthorized', 'The Authorization header must hold a Bearer token');
  return hashToken(token);
}

/** Returns the id of the session's owner, and extends the session at most once a day. */
export async function authenticateRequest(
  { database, getCurrentTime }: Dependencies,
  request: Request,
): Promise<string> {
  const now = getCurrentTime();
  const isRequestSession = eq(sessions.tokenHash, hashBearerToken(request));
  const [session] = await database.select().from(sessions).where(isRequestSession);
  if (!session || session.expiresAt <= now) throw new HttpError('unauthorized', 'The session is unknown or expired');

  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  if (differenceInDays(expiresAt, session.expiresAt) >= 1) {
    await database.update(sessions).set({ expiresAt }).where(isRequestSession);
  }
  return session.ownerId;
}

export async function deleteSession(executor: Executor, request: Request): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, hashBearerToken(request)));
}
