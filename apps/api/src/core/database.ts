import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { resolvePackagePath } from '../paths';
import type { Config } from './config';
import { StartupError } from './startup';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or one of its transactions. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;
const MIGRATION_LOCK_KEY = 4_711;

/** Socket errors, and the SQLSTATEs for a lost connection, a shutdown, too many connections and the timeouts. */
const UNAVAILABLE_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300|57014|25P03)$/;
/** pg raises these without a code. */
const UNAVAILABLE_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered|Query read timeout)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error && UNAVAILABLE_ERROR_CODE.test(String(error.code))) return true;
  return UNAVAILABLE_ERROR_MESSAGE.test(error.message) || isDatabaseUnavailable(error.cause);
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const { host } = new URL(databaseUrl);
    throw new StartupError(`Cannot connect to PostgreSQL at ${host} (${message || code}). Check DATABASE_URL.`);
  }
  return client;
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Drizzle's migrator takes no lock. Closing the connection releases this one.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: resolvePackagePath('migrations') });
  } finally {
    await client.end();
  }
}

/** Applies pending migrations and opens a connection pool. */
export async function openDatabase({ databaseUrl, databaseTimeoutMs }: Config, logger: Logger): Promise<Database> {
  await migrateDatabase(databaseUrl);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: databaseTimeoutMs,
    // `query_timeout` only stops the waiting. These make PostgreSQL end the abandoned work and release its locks.
    statement_timeout: databaseTimeoutMs,
    idle_in_transaction_session_timeout: databaseTimeoutMs,
  });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  // The pool listens only to idle clients; an unhandled `error` event of a checked-out one ends the process.
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return drizzle(pool);
}

/** Replaces `database.transaction`, which leaks its connection when `begin` fails and reuses one that timed out. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const result = await work(drizzle(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back. A `rollback` statement would wait behind a query that timed out.
    client.release(true);
    throw error;
  }
}
