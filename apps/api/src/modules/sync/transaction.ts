import { eq, sql } from 'drizzle-orm';

import { type Database, type Executor, runTransaction } from '../../core/database';
import { HttpError } from '../../core/errors';
import { users } from '../auth/tables';

/**
 * Runs a write to an owner's records; every row that it writes must carry `revision`.
 * Incrementing first locks the user row, so one owner's revisions commit in ascending order and a pull skips none.
 */
export function runOwnerTransaction<Result>(
  database: Database,
  ownerId: string,
  work: (transaction: Executor, revision: number) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const [owner] = await transaction
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .where(eq(users.id, ownerId))
      .returning({ revision: users.revision });
    if (!owner) throw new HttpError('unauthorized', 'The account no longer exists');

    return work(transaction, owner.revision);
  });
}
