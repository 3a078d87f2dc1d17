import { Mutex } from 'async-mutex';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { RecordRow, RecordStore } from '../recordStore';
import { openRecordDatabase } from './recordDatabase';

// Each list is bound as one JSON array, so a commit makes three native calls whatever its row count.
const UPSERT_ROWS = `INSERT OR REPLACE INTO records (type, id, json)
  SELECT value ->> 'type', value ->> 'id', value ->> 'json' FROM json_each(?)`;
const DELETE_ROWS = `DELETE FROM records WHERE (type, id) IN (SELECT value ->> 'type', value ->> 'id' FROM json_each(?))`;
const UPSERT_CHECKPOINT = 'INSERT OR REPLACE INTO checkpoint (id, value) VALUES (1, ?)';
const SELECT_PAGE = 'SELECT id, json FROM records WHERE type = ? AND id > ? ORDER BY id LIMIT ?';

export function createNativeRecordStore(): RecordStore {
  const mutex = new Mutex();
  let connection: SQLiteDatabase | undefined;

  /** expo-sqlite adds every concurrent statement to an open transaction, so reads are serialized too. */
  function runExclusive<Result>(task: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openRecordDatabase();
      return task(connection);
    });
  }

  function runTransaction(task: (database: SQLiteDatabase) => Promise<void>): Promise<void> {
    return runExclusive((database) => database.withTransactionAsync(() => task(database)));
  }

  return {
    async readCheckpoint() {
      const row = await runExclusive((database) =>
        database.getFirstAsync<{ value: string }>('SELECT value FROM checkpoint'),
      );
      return row?.value ?? null;
    },

    async readRows(type, batchSize, handleBatch) {
      let lastId = '';
      while (true) {
        const rows = await runExclusive((database) =>
          database.getAllAsync<Pick<RecordRow, 'id' | 'json'>>(SELECT_PAGE, type, lastId, batchSize),
        );
        const lastRow = rows.at(-1);
        if (!lastRow) return;
        lastId = lastRow.id;
        await handleBatch(rows.map((row) => row.json));
      }
    },

    commitRows: ({ rows, deletions, checkpoint }) =>
      runTransaction(async (database) => {
        await database.runAsync(UPSERT_ROWS, JSON.stringify(rows));
        await database.runAsync(DELETE_ROWS, JSON.stringify(deletions));
        await database.runAsync(UPSERT_CHECKPOINT, checkpoint);
      }),

    clearRows: () => runTransaction((database) => database.execAsync('DELETE FROM records; DELETE FROM checkpoint;')),
  };
}
