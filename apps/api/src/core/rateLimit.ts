import { getTableName, like, or } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Config } from './config';
import type { Database, Executor } from './database';
import { HttpError } from './errors';
import { rateLimits } from './tables';
import { hashToken } from './tokens';

const WINDOW_SECONDS = 3600;

export class RateLimitError extends HttpError {
  constructor(
    limit: number,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `The limit of ${limit} per hour is reached; retry in ${retryAfterSeconds} seconds`);
  }
}

/** Counts one use by `subject` (an address, IP group or account id), and throws a 429 past the hourly limit. */
export async function consumeRateLimit(
  { database, config }: { database: Database; config: Config },
  limitName: keyof Config['hourlyLimits'],
  subject: string,
): Promise<void> {
  const limit = config.hourlyLimits[limitName];
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: limit,
    duration: WINDOW_SECONDS,
  });

  try {
    await limiter.consume(hashToken(subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) throw new RateLimitError(limit, Math.ceil(error.msBeforeNext / 1000));
    throw error;
  }
}

export async function deleteRateLimits(executor: Executor, subjects: [string, ...string[]]): Promise<void> {
  const conditions = subjects.map((subject) => like(rateLimits.key, `%:${hashToken(subject)}`));
  await executor.delete(rateLimits).where(or(...conditions));
}
