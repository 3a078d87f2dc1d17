import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export const CREATED_AT = '2024-01-01T10:00:00.000Z';
export const EARLIER = '2024-01-02T10:00:00.000Z';
export const LATER = '2024-01-03T10:00:00.000Z';

interface Identified {
  type: string;
  id: string;
}

function buildCreation<Type extends string, Fields>(type: Type, fields: Fields, id: string = randomUUID()) {
  return { action: 'create' as const, type, id, fields };
}

export function buildContactCreation(fields = {}) {
  return buildCreation('contact', {
    name: 'Ida Brandt',
    company: null,
    role: null,
    phones: [],
    emails: [],
    homeCity: null,
    familyLocation: null,
    birthday: null,
    cardImagePath: null,
    source: 'manual',
    deviceContactId: null,
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function buildNoteCreation(contactId: string, fields = {}) {
  return buildCreation('note', { contactId, text: 'Met at the book fair', createdAt: CREATED_AT, ...fields });
}

export function buildNeedCreation(contactId: string, fields = {}) {
  const defaults = { kind: 'seek', sentence: 'needs a designer', topic: 'design', noteId: null, active: true };
  return buildCreation('need', { contactId, ...defaults, createdAt: CREATED_AT, ...fields });
}

export function buildTaskCreation(contactId: string, fields = {}) {
  const defaults = { kind: 'call', title: 'Call Ida', dueAt: null, state: 'open', snoozedUntil: null };
  return buildCreation('task', { contactId, ...defaults, createdAt: CREATED_AT, ...fields });
}

type NeedCreation = ReturnType<typeof buildNeedCreation>;

function buildSuggestionCreation(seek: NeedCreation, offer: NeedCreation) {
  const [firstContactId, secondContactId] = [seek.fields.contactId, offer.fields.contactId].sort();
  const fields = { firstContactId, secondContactId, seekNeedId: seek.id, offerNeedId: offer.id };
  const id = `${firstContactId}_${secondContactId}`;
  return buildCreation('introSuggestion', { ...fields, score: 0.9, state: 'new', laterUntil: null }, id);
}

export function buildMessageCreation(contactIds: string[]) {
  const results = contactIds.map((contactId) => ({ contactId, reason: null, sentenceId: null, matchedWords: [] }));
  return buildCreation('message', { role: 'assistant', text: 'They could help.', results, createdAt: CREATED_AT });
}

/** One record of each type that a phone can create, in a valid order. */
export function buildNetwork() {
  const contact = buildContactCreation({ cardImagePath: `${randomUUID()}.jpg` });
  const otherContact = buildContactCreation({ name: 'Priya Nair' });
  const note = buildNoteCreation(contact.id);
  const need = buildNeedCreation(contact.id, { noteId: note.id });
  const otherNeed = buildNeedCreation(otherContact.id, { kind: 'offer' });
  return {
    contact,
    otherContact,
    note,
    need,
    otherNeed,
    task: buildTaskCreation(contact.id),
    introSuggestion: buildSuggestionCreation(need, otherNeed),
    message: buildMessageCreation([contact.id, otherContact.id]),
    feedback: buildCreation('feedback', { original: 'nice', aiDraft: null, sent: 'nice', createdAt: CREATED_AT }),
  };
}

export function buildUpdate({ type, id }: Identified, fields: object) {
  return { action: 'update', type, id, fields };
}

export function buildDeletion({ type, id }: Identified) {
  return { action: 'delete', type, id };
}

export function buildChange(operations: object[], updatedAt = CREATED_AT) {
  return { id: randomUUID(), updatedAt, operations };
}

export function buildImage(width = 400, height = 240) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
