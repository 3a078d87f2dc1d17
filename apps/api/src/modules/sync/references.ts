import type { RecordType } from '../records/schemas';
import type { Operation } from './schemas';

export interface Reference {
  type: RecordType;
  id: string;
}

type Fields = Record<string, unknown>;

export function getReferenceKey({ type, id }: Reference): string {
  return `${type} ${id}`;
}

function buildReferences(type: RecordType, values: unknown[]): Reference[] {
  return values.filter((value) => typeof value === 'string').map((id) => ({ type, id }));
}

/** The contacts whose deletion also deletes the record with these fields. */
export function getParentContacts(fields: Fields): Reference[] {
  return buildReferences('contact', [fields.contactId, fields.firstContactId, fields.secondContactId]);
}

/** The notes and needs that these fields point to. The record outlives them. */
export function getSourceRecords(fields: Fields): Reference[] {
  return [
    ...buildReferences('note', [fields.noteId]),
    ...buildReferences('need', [fields.seekNeedId, fields.offerNeedId]),
  ];
}

/** Every record that decides the outcome of `operation`. */
export function getReferences(operation: Operation): Reference[] {
  if (operation.action === 'delete') return [operation];

  const resultContactIds =
    operation.type === 'message' ? operation.fields.results?.map((result) => result.contactId) : [];
  return [
    operation,
    ...getParentContacts(operation.fields),
    ...getSourceRecords(operation.fields),
    ...buildReferences('contact', resultContactIds ?? []),
  ];
}
