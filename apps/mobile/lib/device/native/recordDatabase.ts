import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const DATABASE_NAME = 'records.db';

/** Append only: `user_version` holds the number of applied migrations. */
const MIGRATIONS = [
  `CREATE TABLE records (type TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (type, id));
   CREATE TABLE checkpoint (id INTEGER PRIMARY KEY CHECK (id = 1), value TEXT NOT NULL);`,
];

export async function openRecordDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // secure_delete overwrites the content of deleted rows, for example after a sign-out.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;');

  const versionRow = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const pendingMigrations = MIGRATIONS.slice(versionRow?.user_version);
  if (pendingMigrations.length > 0) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${pendingMigrations.join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`),
    );
  }
  return database;
}
