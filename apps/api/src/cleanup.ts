import { lt } from 'drizzle-orm';

import type { Executor } from './core/database';
import { rateLimits } from './core/tables';
import { sessions, signInCodes } from './modules/auth/tables';
import { walletPassTokens } from './modules/card/tables';

export async function deleteExpiredRows(executor: Executor, now: Date): Promise<void> {
  for (const table of [sessions, signInCodes, walletPassTokens]) {
    await executor.delete(table).where(lt(table.expiresAt, now));
  }
  await executor.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
