import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../core/columns';
import { expiryColumns, ownerColumns } from '../auth/tables';
import { defineRecordKeys, recordColumns } from '../records/columns';
import type { StoredRecord } from '../records/schemas';

/** `id` equals `ownerId`, so an owner has at most one card. */
export const ownCards = pgTable(
  'own_cards',
  {
    ...recordColumns,
    slug: text('slug').notNull().unique(),
    name: text('name').notNull(),
    role: text('role'),
    company: text('company'),
    phone: text('phone'),
    email: text('email'),
    website: text('website'),
    passSerial: text('pass_serial').notNull(),
  },
  defineRecordKeys,
);

export const cardSubmissions = pgTable(
  'card_submissions',
  {
    ...recordColumns,
    /** No foreign key: submissions outlive a replaced link. */
    slug: text('slug').notNull(),
    name: text('name').notNull(),
    email: text('email'),
    phone: text('phone'),
    company: text('company'),
    state: text('state').$type<StoredRecord<'cardSubmission'>['state']>().notNull(),
    /** Equal for repeated submissions of one form. */
    deduplicationKey: text('deduplication_key').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  (table) => [...defineRecordKeys(table), unique().on(table.ownerId, table.deduplicationKey)],
);

export const walletPassTokens = pgTable(
  'wallet_pass_tokens',
  { tokenHash: text('token_hash').primaryKey(), ...ownerColumns, ...expiryColumns },
  (table) => [index().on(table.ownerId)],
);
