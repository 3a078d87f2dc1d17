import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { connectClient } from '../src/core/database';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/wellmet_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database on the server of `databaseUrl`. */
async function administerDatabase(
  databaseUrl: string,
  work: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await work(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

/** Creates an empty database on the server of `DATABASE_URL` and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `wellmet_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (client, databaseName) =>
    client.query(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}
