import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../core/database';
import { HttpError } from '../../core/errors';
import { ownCards } from '../card/tables';
import type { Account } from './schemas';
import { users } from './tables';

/** Returns the id of the user with `newUser.email`. An existing user is left unchanged. */
export async function findOrCreateUser(executor: Executor, newUser: typeof users.$inferInsert): Promise<string> {
  const [user] = await executor
    .insert(users)
    .values(newUser)
    // DO NOTHING would return no row for an existing user.
    .onConflictDoUpdate({ target: users.email, set: { email: newUser.email } })
    .returning({ id: users.id });
  if (!user) throw new Error('The upsert into users returned no row');
  return user.id;
}

export async function getAccount(executor: Executor, ownerId: string): Promise<Account> {
  const [account] = await executor
    .select({
      id: users.id,
      email: users.email,
      displayName: sql<string>`coalesce(${ownCards.name}, ${users.displayName})`,
      locale: users.locale,
      requiresOwnKey: users.requiresOwnKey,
      hasOwnCard: sql<boolean>`${ownCards.id} is not null`,
      createdAt: users.createdAt,
    })
    .from(users)
    .leftJoin(ownCards, eq(ownCards.ownerId, users.id))
    .where(eq(users.id, ownerId));
  if (!account) throw new HttpError('unauthorized', 'The account no longer exists');
  return account;
}
