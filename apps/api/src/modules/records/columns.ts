import { sql } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  jsonb,
  type PgColumn,
  type PgTableExtraConfigValue,
  primaryKey,
} from 'drizzle-orm/pg-core';

import { isoTimestamp, recordId } from '../../core/columns';
import { ownerColumns } from '../auth/tables';

export const revisionColumns = {
  ...ownerColumns,
  id: recordId('id').notNull(),
  /** The owner's revision in the transaction that last wrote the row. */
  revision: bigint('revision', { mode: 'number' }).notNull(),
};

export const recordColumns = {
  ...revisionColumns,
  updatedAt: isoTimestamp('updated_at').notNull(),
  /** When each field was last written. Empty until the first update: until then every field dates from `updatedAt`. */
  fieldUpdatedAt: jsonb('field_updated_at').$type<Record<string, string>>().notNull().default({}),
};

type KeyColumns = Record<'ownerId' | 'id', PgColumn>;

/**
 * The predicate holds for every row and reserves the index for the pull. Without it, a planner that has no
 * statistics for an owner uses this index for foreign key checks, and scans all of the owner's entries in each.
 */
export function defineRevisionIndex(table: KeyColumns & { revision: PgColumn }): PgTableExtraConfigValue {
  return index()
    .on(table.ownerId, table.revision, table.id)
    .where(sql`revision > 0`);
}

export function defineRecordKeys(table: KeyColumns & { revision: PgColumn }): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.ownerId, table.id] }), defineRevisionIndex(table)];
}

/** The key includes the owner, so a row cannot reference another account's record. */
export function defineParentKey(
  name: string,
  columns: [ownerId: PgColumn, parentId: PgColumn],
  parent: KeyColumns,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({ name: `${name}_fk`, columns, foreignColumns: [parent.ownerId, parent.id] }).onDelete('cascade'),
    index(`${name}_index`).on(...columns),
  ];
}
