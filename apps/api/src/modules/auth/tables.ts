import { bigint, boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../core/columns';
import type { Locale } from '../../core/fields';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Lowercase. */
  email: text('email').notNull().unique(),
  /** The name that Apple reported. The own card's name takes its place. */
  displayName: text('display_name').notNull().default(''),
  locale: text('locale').$type<Locale>().notNull(),
  requiresOwnKey: boolean('requires_own_key').notNull().default(false),
  /** The owner's sync counter; see `runOwnerTransaction`. */
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  appleSubject: text('apple_subject').unique(),
  appleRefreshToken: text('apple_refresh_token'),
  createdAt: isoTimestamp('created_at').notNull(),
});

export const ownerColumns = {
  ownerId: uuid('owner_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const expiryColumns = { expiresAt: timestamp('expires_at', { withTimezone: true }).notNull() };

export const sessions = pgTable(
  'sessions',
  { tokenHash: text('token_hash').primaryKey(), ...ownerColumns, ...expiryColumns },
  (table) => [index().on(table.ownerId)],
);

/** One row per address: a new mail invalidates the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  locale: text('locale').$type<Locale>().notNull(),
  linkTokenHash: text('link_token_hash').notNull().unique(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull().default(0),
  ...expiryColumns,
});
