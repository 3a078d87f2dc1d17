import { buildContact, buildCreateOperation, buildNeed } from '@/test/builders';

export const DESIGN_SEEK = { kind: 'seek', sentence: 'needs a designer for his new app', topic: 'design' };
export const DESIGN_OFFER = { kind: 'offer', sentence: 'does product design for startups', topic: 'product design' };
export const TAX_SEEK = { kind: 'seek', sentence: 'is looking for a tax advisor', topic: 'tax advice' };
export const TAX_OFFER = { kind: 'offer', sentence: 'tax advisor', topic: 'tax advice' };

export function buildPerson(contactFields, ...needFields) {
  const contact = buildContact(contactFields);
  const needs = needFields.map((fields) => buildNeed({ ...fields, contactId: contact.id }));
  const operations = [
    buildCreateOperation('contact', contact),
    ...needs.map((need) => buildCreateOperation('need', need)),
  ];
  return { contact, needs, operations };
}

/** Two people and their stored suggestion. */
export function buildPair({ seeker = {}, offerer = {}, suggestion = {} } = {}) {
  const first = buildPerson({ name: 'Jonas Weber', ...seeker }, DESIGN_SEEK);
  const second = buildPerson({ name: 'Priya Nair', ...offerer }, DESIGN_OFFER);
  const [firstContactId, secondContactId] = [first.contact.id, second.contact.id].sort();
  const record = {
    id: `${firstContactId}_${secondContactId}`,
    firstContactId,
    secondContactId,
    seekNeedId: first.needs[0].id,
    offerNeedId: second.needs[0].id,
    score: 0.9,
    state: 'new',
    laterUntil: null,
    ...suggestion,
  };
  return {
    seeker: first.contact,
    offerer: second.contact,
    seek: first.needs[0],
    offer: second.needs[0],
    operations: [...first.operations, ...second.operations, buildCreateOperation('introSuggestion', record)],
  };
}
