import { foreignKey, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { recordId } from '../../core/columns';
import { ownerColumns } from '../auth/tables';
import { contacts } from '../records/tables';

/** One row per file in the file store. */
export const images = pgTable(
  'images',
  { ...ownerColumns, contactId: recordId('contact_id').notNull(), fileName: text('file_name').notNull() },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.contactId, table.fileName] }),
    foreignKey({
      name: 'images_contact_fk',
      columns: [table.ownerId, table.contactId],
      foreignColumns: [contacts.ownerId, contacts.id],
    }).onDelete('cascade'),
  ],
);
