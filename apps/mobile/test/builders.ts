import { randomUUID } from 'node:crypto';

const CREATED_AT = '2027-01-01T09:00:00.000Z';

function buildRecord(fields) {
  return { id: randomUUID(), createdAt: CREATED_AT, updatedAt: CREATED_AT, ...fields };
}

export function buildContact(overrides = {}) {
  return buildRecord({
    name: 'Lena Kraus',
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
    ...overrides,
  });
}

export function buildNote(overrides = {}) {
  return buildRecord({ contactId: randomUUID(), text: 'Met at the trade fair', ...overrides });
}

export function buildNeed(overrides = {}) {
  return buildRecord({
    contactId: randomUUID(),
    kind: 'offer',
    sentence: 'tax advisor',
    topic: 'tax advice',
    noteId: null,
    active: true,
    ...overrides,
  });
}

export function buildTask(overrides = {}) {
  return buildRecord({
    contactId: randomUUID(),
    kind: 'call',
    title: 'Call Lena',
    dueAt: null,
    state: 'open',
    snoozedUntil: null,
    ...overrides,
  });
}

export function buildCreateOperation(type, { id, updatedAt: _updatedAt, ...fields }) {
  return { action: 'create', type, id, fields };
}
