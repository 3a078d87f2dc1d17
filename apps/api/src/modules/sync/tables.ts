import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { ownerColumns } from '../auth/tables';
import { defineRevisionIndex, revisionColumns } from '../records/columns';
import type { RecordType } from '../records/schemas';
import type { Rejection } from './schemas';

export const tombstones = pgTable(
  'tombstones',
  { ...revisionColumns, type: text('type').$type<RecordType>().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.id, table.type] }), defineRevisionIndex(table)],
);

export const appliedChanges = pgTable(
  'applied_changes',
  {
    ...ownerColumns,
    changeId: uuid('change_id').notNull(),
    rejection: jsonb('rejection').$type<Rejection>(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.changeId] })],
);
