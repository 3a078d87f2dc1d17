import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import { isAnyOf, selectFromRows } from '../../core/bulk';
import type { Executor } from '../../core/database';
import { findRows, RECORD_TABLES, upsertRows } from '../records/repository';
import { RECORD_TYPES, type RecordType } from '../records/schemas';
import { introSuggestions, messages } from '../records/tables';
import type { Reference } from './references';
import type { ChangeResult } from './schemas';
import { appliedChanges, tombstones } from './tables';
import type { Entry } from './workingSet';

export interface WriteScope {
  transaction: Executor;
  ownerId: string;
  revision: number;
}

function groupByType<Item extends Reference>(items: Item[]): [RecordType, Item[]][] {
  return RECORD_TYPES.map((type): [RecordType, Item[]] => [type, items.filter((item) => item.type === type)]).filter(
    ([, group]) => group.length > 0,
  );
}

function getIds(references: Reference[]): string[] {
  return [...new Set(references.map(({ id }) => id))];
}

/** Loads the rows and tombstones that exist for `references`. */
export async function loadEntries(executor: Executor, ownerId: string, references: Reference[]): Promise<Entry[]> {
  const deletedRecords = await executor
    .select({ type: tombstones.type, id: tombstones.id })
    .from(tombstones)
    .where(and(eq(tombstones.ownerId, ownerId), isAnyOf(tombstones.id, getIds(references))));
  const entries: Entry[] = deletedRecords.map((reference) => ({ ...reference, isDeleted: true }));

  for (const [type, group] of groupByType(references)) {
    const rows = await findRows(executor, ownerId, type, getIds(group));
    for (const row of rows) entries.push({ type, id: row.id, row, isDeleted: false });
  }
  return entries;
}

async function replaceWithTombstones(scope: WriteScope, type: RecordType, condition: SQL | undefined): Promise<void> {
  const { transaction, ownerId, revision } = scope;
  const table = RECORD_TABLES[type];
  const deletedRows = await transaction
    .delete(table)
    .where(and(eq(table.ownerId, ownerId), condition))
    .returning({ id: table.id });

  const rows = deletedRows.map(({ id }) => ({ ownerId, id, revision, type }));
  if (rows.length > 0) await transaction.insert(tombstones).select(selectFromRows(tombstones, rows));
}

async function removeMessageResults(
  { transaction, ownerId, revision }: WriteScope,
  contactIds: string[],
): Promise<void> {
  const elements = sql`jsonb_array_elements(${messages.results}) with ordinality as element(result, position)`;
  const isRemoved = isAnyOf(sql`result->>'contactId'`, contactIds);

  await transaction
    .update(messages)
    .set({
      revision,
      results: sql`(select coalesce(jsonb_agg(result order by position), '[]') from ${elements} where not ${isRemoved})`,
    })
    .where(and(eq(messages.ownerId, ownerId), sql`exists (select from ${elements} where ${isRemoved})`));
}

/** The foreign keys would delete these rows too, but leave no tombstones for other phones. */
async function deleteContactDependents(scope: WriteScope, contactIds: string[]): Promise<void> {
  for (const type of ['note', 'need', 'task'] as const) {
    await replaceWithTombstones(scope, type, isAnyOf(RECORD_TABLES[type].contactId, contactIds));
  }
  await replaceWithTombstones(
    scope,
    'introSuggestion',
    or(isAnyOf(introSuggestions.firstContactId, contactIds), isAnyOf(introSuggestions.secondContactId, contactIds)),
  );
  await removeMessageResults(scope, contactIds);
}

export async function writeEntries(scope: WriteScope, entries: Entry[]): Promise<void> {
  const { transaction, ownerId, revision } = scope;

  for (const [type, group] of groupByType(entries)) {
    const rows = group.flatMap(({ row }) => (row ? { ...row, ownerId, revision } : []));
    await upsertRows(transaction, type, rows);
  }

  for (const [type, group] of groupByType(entries.filter((entry) => entry.isDeleted))) {
    const ids = getIds(group);
    if (type === 'contact') await deleteContactDependents(scope, ids);
    await replaceWithTombstones(scope, type, isAnyOf(RECORD_TABLES[type].id, ids));
  }
}

export function findChangeResults(executor: Executor, ownerId: string, changeIds: string[]): Promise<ChangeResult[]> {
  return executor
    .select({ changeId: appliedChanges.changeId, rejection: appliedChanges.rejection })
    .from(appliedChanges)
    .where(and(eq(appliedChanges.ownerId, ownerId), isAnyOf(appliedChanges.changeId, changeIds)));
}

export async function insertChangeResults(executor: Executor, ownerId: string, results: ChangeResult[]): Promise<void> {
  const rows = results.map((result) => ({ ownerId, ...result }));
  await executor.insert(appliedChanges).select(selectFromRows(appliedChanges, rows));
}
