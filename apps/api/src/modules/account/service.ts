import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { type Executor, runTransaction } from '../../core/database';
import { localeSchema } from '../../core/fields';
import { deleteRateLimits } from '../../core/rateLimit';
import type { Dependencies } from '../../dependencies';
import type { Account } from '../auth/schemas';
import { signInCodes, users } from '../auth/tables';
import { getAccount } from '../auth/users';

export const accountEditsSchema = z.object({ requiresOwnKey: z.boolean(), locale: localeSchema }).partial();

export async function updateAccount(
  executor: Executor,
  ownerId: string,
  edits: z.infer<typeof accountEditsSchema>,
): Promise<Account> {
  if (Object.keys(edits).length > 0) await executor.update(users).set(edits).where(eq(users.id, ownerId));
  return getAccount(executor, ownerId);
}

export async function deleteAccount(dependencies: Dependencies, ownerId: string): Promise<void> {
  const { database, fileStore, apple, logger } = dependencies;

  const appleRefreshToken = await runTransaction(database, async (transaction) => {
    // Every table with an owner cascades from `users`.
    const [user] = await transaction.delete(users).where(eq(users.id, ownerId)).returning();
    if (!user) return null;

    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await deleteRateLimits(transaction, [user.id, user.email]);
    // Before the commit, so that a failure keeps the account and the owner can retry instead of leaving files behind.
    await fileStore.deleteOwnerFiles(ownerId);
    return user.appleRefreshToken;
  });

  // An outage at Apple must not block the deletion.
  if (appleRefreshToken) {
    await apple
      ?.revokeToken(appleRefreshToken)
      .catch((error) => logger.warn({ err: error }, 'Apple token not revoked'));
  }
}
