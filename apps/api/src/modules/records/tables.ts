import { boolean, doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { isoTimestamp, recordId } from '../../core/columns';
import type { Birthday } from '../../core/fields';
import { defineParentKey, defineRecordKeys, recordColumns } from './columns';
import type { StoredRecord } from './schemas';

export const contacts = pgTable(
  'contacts',
  {
    ...recordColumns,
    name: text('name').notNull(),
    company: text('company'),
    role: text('role'),
    phones: text('phones').array().notNull(),
    emails: text('emails').array().notNull(),
    homeCity: text('home_city'),
    familyLocation: text('family_location'),
    birthday: jsonb('birthday').$type<Birthday>(),
    cardImagePath: text('card_image_path'),
    source: text('source').$type<StoredRecord<'contact'>['source']>().notNull(),
    deviceContactId: text('device_contact_id'),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  defineRecordKeys,
);

export const notes = pgTable(
  'notes',
  {
    ...recordColumns,
    contactId: recordId('contact_id').notNull(),
    text: text('text').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('notes_contact', [table.ownerId, table.contactId], contacts),
  ],
);

export const needs = pgTable(
  'needs',
  {
    ...recordColumns,
    contactId: recordId('contact_id').notNull(),
    kind: text('kind').$type<StoredRecord<'need'>['kind']>().notNull(),
    sentence: text('sentence').notNull(),
    topic: text('topic').notNull(),
    /** No foreign key: a need outlives its note. */
    noteId: recordId('note_id'),
    active: boolean('active').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('needs_contact', [table.ownerId, table.contactId], contacts),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    ...recordColumns,
    contactId: recordId('contact_id').notNull(),
    kind: text('kind').$type<StoredRecord<'task'>['kind']>().notNull(),
    title: text('title').notNull(),
    dueAt: isoTimestamp('due_at'),
    state: text('state').$type<StoredRecord<'task'>['state']>().notNull(),
    snoozedUntil: isoTimestamp('snoozed_until'),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('tasks_contact', [table.ownerId, table.contactId], contacts),
  ],
);

export const introSuggestions = pgTable(
  'intro_suggestions',
  {
    ...recordColumns,
    firstContactId: recordId('first_contact_id').notNull(),
    secondContactId: recordId('second_contact_id').notNull(),
    /** No foreign keys to needs: a dismissed suggestion outlives them, so that the pair never returns. */
    seekNeedId: recordId('seek_need_id').notNull(),
    offerNeedId: recordId('offer_need_id').notNull(),
    score: doublePrecision('score').notNull(),
    state: text('state').$type<StoredRecord<'introSuggestion'>['state']>().notNull(),
    laterUntil: isoTimestamp('later_until'),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('intro_suggestions_first_contact', [table.ownerId, table.firstContactId], contacts),
    ...defineParentKey('intro_suggestions_second_contact', [table.ownerId, table.secondContactId], contacts),
  ],
);

export const messages = pgTable(
  'messages',
  {
    ...recordColumns,
    role: text('role').$type<StoredRecord<'message'>['role']>().notNull(),
    text: text('text').notNull(),
    results: jsonb('results').$type<StoredRecord<'message'>['results']>(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  defineRecordKeys,
);

export const feedback = pgTable(
  'feedback',
  {
    ...recordColumns,
    original: text('original').notNull(),
    aiDraft: text('ai_draft'),
    sent: text('sent').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  defineRecordKeys,
);
