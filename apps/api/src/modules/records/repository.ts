import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { isAnyOf, selectFromRows } from '../../core/bulk';
import type { Executor } from '../../core/database';
import { cardSubmissions, ownCards } from '../card/tables';
import { recordSchemas, type RecordType, type StoredRecord } from './schemas';
import { contacts, feedback, introSuggestions, messages, needs, notes, tasks } from './tables';

export const RECORD_TABLES = {
  contact: contacts,
  note: notes,
  need: needs,
  task: tasks,
  introSuggestion: introSuggestions,
  message: messages,
  feedback,
  ownCard: ownCards,
  cardSubmission: cardSubmissions,
};

/** The part of a row that every record type has. */
export interface RecordRow {
  id: string;
  updatedAt: string;
  fieldUpdatedAt: Record<string, string>;
  [field: string]: unknown;
}

/** The columns that a client receives, by field name. */
export function getPublicColumns(type: RecordType): Record<string, PgColumn> {
  const columns = Object.entries(getTableColumns(RECORD_TABLES[type]));
  return Object.fromEntries(columns.filter(([field]) => field in recordSchemas[type].shape));
}

/** Lists records in id order; all of them without `page`. */
export async function listRecords<Type extends RecordType>(
  executor: Executor,
  ownerId: string,
  type: Type,
  page?: { after?: string; limit: number },
): Promise<StoredRecord<Type>[]> {
  const table = RECORD_TABLES[type as RecordType];
  const query = executor
    .select(getPublicColumns(type))
    .from(table)
    .where(and(eq(table.ownerId, ownerId), gt(table.id, page?.after ?? '')))
    .orderBy(table.id);
  return (await (page ? query.limit(page.limit) : query)) as StoredRecord<Type>[];
}

export function findRows(executor: Executor, ownerId: string, type: RecordType, ids: string[]): Promise<RecordRow[]> {
  const table = RECORD_TABLES[type];
  return executor
    .select()
    .from(table)
    .where(and(eq(table.ownerId, ownerId), isAnyOf(table.id, ids)));
}

/** Each row must hold every column of its table. */
export async function upsertRows(executor: Executor, type: RecordType, rows: RecordRow[]): Promise<void> {
  const table = RECORD_TABLES[type];
  const assignments = Object.entries(getTableColumns(table)).map(([field, column]) => [
    field,
    sql`excluded.${sql.identifier(column.name)}`,
  ]);
  await executor
    .insert(table)
    .select(selectFromRows(table, rows))
    .onConflictDoUpdate({ target: [table.ownerId, table.id], set: Object.fromEntries(assignments) });
}
