import { getTableName } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../core/database';
import { HttpError } from '../../core/errors';
import { getPublicColumns, RECORD_TABLES } from '../records/repository';
import { RECORD_TYPES, type RecordType } from '../records/schemas';
import type { SyncPage } from './schemas';

interface PageRow {
  revision: string;
  id: string;
  type: RecordType;
  /** JSON text; null for a tombstone. */
  record: string | null;
}

/** `<revision>.<id>.<type>`. The type breaks the tie between records of different types with one id. */
const CURSOR_PATTERN = /^(\d{1,15})\.([0-9a-f_-]*)\.([a-zA-Z]*)$/;
const INITIAL_CURSOR = '0..';

function selectField([field, column]: [string, PgColumn]): string {
  const value = column.getSQLType().startsWith('timestamp')
    ? `to_char("${column.name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `"${column.name}"`;
  return `${value} as "${field}"`;
}

function selectPageRows(tableName: string, type: string, record: string): string {
  return `(
    select revision, id, ${type} as type, ${record} as record from ${tableName}
    where owner_id = $1 and revision > 0 and (revision, id) >= ($2, $3) and (revision, id, ${type}) > ($2, $3, $4)
    order by revision, id limit $5
  )`;
}

function selectRecordRows(type: RecordType): string {
  const fields = Object.entries(getPublicColumns(type)).map(selectField);
  const record = `(select to_json(fields)::text from (select ${fields.join()}) as fields)`;
  return selectPageRows(getTableName(RECORD_TABLES[type]), `'${type}'::text`, record);
}

// One statement reads one snapshot. It is built once, from table definitions only, and prepared per connection.
const PAGE_QUERY = `
  ${[...RECORD_TYPES.map(selectRecordRows), selectPageRows('tombstones', 'type', 'null::text')].join(' union all ')}
  order by revision, id, type limit $5`;

const COUNT_QUERY = `select ${Object.values(RECORD_TABLES)
  .map((table) => `(select count(*) from ${getTableName(table)} where owner_id = $1)`)
  .join(' + ')} as count`;

async function countRecords(database: Database, ownerId: string): Promise<number> {
  const { rows } = await database.$client.query<{ count: string }>(COUNT_QUERY, [ownerId]);
  return Number(rows[0]?.count);
}

/** Embeds each record's JSON text unchanged, which spares a first pull parsing and serializing every record again. */
function serializePage(rows: PageRow[], otherFields: Omit<SyncPage, 'records'>): string {
  const groups = RECORD_TYPES.map((type) => {
    const records = rows.filter((row) => row.type === type && row.record).map((row) => row.record);
    return `"${type}":[${records.join()}]`;
  });
  const members = Object.entries(otherFields).map(([name, value]) => `"${name}":${JSON.stringify(value)}`);
  return `{"records":{${groups.join()}},${members.join()}}`;
}

/** Returns a `SyncPage` as JSON text. */
export async function pullChanges(
  database: Database,
  ownerId: string,
  { after, limit }: { after?: string; limit: number },
): Promise<string> {
  const cursor = after || INITIAL_CURSOR;
  const position = cursor.match(CURSOR_PATTERN)?.slice(1);
  if (!position) throw new HttpError('invalid_request', 'after: must be the cursor of an earlier page', 'after');

  const result = await database.$client.query<PageRow>({
    name: 'pull_changes',
    text: PAGE_QUERY,
    values: [ownerId, ...position, limit + 1],
  });
  const rows = result.rows.slice(0, limit);
  const lastRow = rows.at(-1);

  return serializePage(rows, {
    deletions: rows.filter((row) => !row.record).map(({ type, id }) => ({ type, id })),
    cursor: lastRow ? `${lastRow.revision}.${lastRow.id}.${lastRow.type}` : cursor,
    hasMore: result.rows.length > limit,
    totalCount: after ? null : await countRecords(database, ownerId),
  });
}
