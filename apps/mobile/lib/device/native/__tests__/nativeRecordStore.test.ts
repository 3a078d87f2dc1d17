import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline';

import { createNativeRecordStore } from '../nativeRecordStore';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** The methods of expo-sqlite over a real SQLite engine. A nested BEGIN fails, as it does on a phone. */
function createConnection(engine) {
  const getAllAsync = async (sql, ...parameters) => {
    const [{ columns, values } = { columns: [], values: [] }] = engine.exec(sql, parameters);
    return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  };
  return {
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql) => (await getAllAsync(sql))[0] ?? null,
    execAsync: async (sql) => void engine.exec(sql),
    async withTransactionAsync(task) {
      engine.exec('BEGIN');
      try {
        await task();
        engine.exec('COMMIT');
      } catch (error) {
        engine.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

let recordStore;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  openDatabaseAsync.mockResolvedValue(createConnection(new Database()));
  recordStore = createNativeRecordStore();
});

const buildRow = (id, json = id, type = 'contact') => ({ type, id, json });
const commit = (rows, checkpoint = '1', deletions = []) => recordStore.commitRows({ rows, deletions, checkpoint });

async function readBatches(type = 'contact', batchSize = 10) {
  const batches = [];
  await recordStore.readRows(type, batchSize, async (jsonRows) => void batches.push(jsonRows));
  return batches;
}

it('has no checkpoint before the first commit', async () => {
  expect(await recordStore.readCheckpoint()).toBeNull();
});

it('reads the rows of one type in batches', async () => {
  await commit([buildRow('c'), buildRow('a'), buildRow('n', 'n', 'note'), buildRow('b')]);

  expect(await readBatches('contact', 2)).toEqual([['a', 'b'], ['c']]);
});

it('stores JSON text unchanged', async () => {
  const json = JSON.stringify({ name: `Weiß "O'Neil"; -- \\ 😀\n\u0000` });

  await commit([buildRow('a', json)]);

  expect(await readBatches()).toEqual([[json]]);
});

it('replaces a row with the same key', async () => {
  await commit([buildRow('a', 'old')]);
  await commit([buildRow('a', 'new')]);

  expect(await readBatches()).toEqual([['new']]);
});

it('deletes only the row with the given type and id', async () => {
  await commit([buildRow('a'), buildRow('b'), buildRow('a', 'note', 'note')]);

  await commit([], '2', [{ type: 'contact', id: 'a' }]);

  expect([await readBatches(), await readBatches('note')]).toEqual([[['b']], [['note']]]);
});

it('rolls the rows back when the checkpoint cannot be written', async () => {
  await expect(commit([buildRow('a')], null)).rejects.toThrow('NOT NULL');

  expect(await readBatches()).toEqual([]);
});

it('applies concurrent commits in order', async () => {
  await Promise.all(['1', '2', '3'].map((checkpoint) => commit([buildRow(checkpoint)], checkpoint)));

  expect(await recordStore.readCheckpoint()).toBe('3');
});

it('keeps the rows when the database is opened again', async () => {
  await commit([buildRow('a')]);

  recordStore = createNativeRecordStore();

  expect(await readBatches()).toEqual([['a']]);
});

it('opens the database again after a failed attempt', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(recordStore.readCheckpoint()).rejects.toThrow('disk I/O error');

  expect(await recordStore.readCheckpoint()).toBeNull();
});

it('clears the rows and the checkpoint', async () => {
  await commit([buildRow('a')]);

  await recordStore.clearRows();

  expect([await readBatches(), await recordStore.readCheckpoint()]).toEqual([[], null]);
});
