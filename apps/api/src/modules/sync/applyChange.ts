import { mergeFields } from './mergeFields';
import { getParentContacts, getSourceRecords, type Reference } from './references';
import type { Change, Operation, Rejection } from './schemas';
import type { WorkingSet } from './workingSet';

type CreateOperation = Extract<Operation, { action: 'create' }>;
type UpdateOperation = Extract<Operation, { action: 'update' }>;

function checkKnown(records: WorkingSet, references: Reference[]): Rejection | null {
  const unknown = references.find((reference) => records.getStatus(reference) === 'unknown');
  return unknown ? { code: 'not_found', message: `${unknown.type} ${unknown.id} does not exist` } : null;
}

function checkNotDeleted(records: WorkingSet, references: Reference[]): Rejection | null {
  const deleted = references.find((reference) => records.getStatus(reference) === 'deleted');
  return deleted ? { code: 'deleted', message: `${deleted.type} ${deleted.id} was deleted` } : null;
}

function checkSuggestionId(operation: CreateOperation): Rejection | null {
  if (operation.type !== 'introSuggestion') return null;

  const { firstContactId, secondContactId } = operation.fields;
  const expectedId = [firstContactId, secondContactId].sort().join('_');
  if (firstContactId !== secondContactId && operation.id === expectedId) return null;
  return { code: 'invalid_request', message: 'id: must be two different contact ids in ascending order, joined by _' };
}

function dropUnavailableResults(records: WorkingSet, operation: CreateOperation): CreateOperation['fields'] {
  if (operation.type !== 'message' || !operation.fields.results) return operation.fields;

  const results = operation.fields.results.filter(
    ({ contactId }) => records.getStatus({ type: 'contact', id: contactId }) === 'live',
  );
  return { ...operation.fields, results };
}

function applyCreate(records: WorkingSet, operation: CreateOperation, updatedAt: string): Rejection | null {
  if (records.getStatus(operation) !== 'unknown') return null;

  const parents = getParentContacts(operation.fields);
  const deletedParentRejection = checkNotDeleted(records, parents);
  // A suggestion holds no user text, so it must not cost the user the change that it travels with.
  if (deletedParentRejection) return operation.type === 'introSuggestion' ? null : deletedParentRejection;

  const rejection =
    checkSuggestionId(operation) ?? checkKnown(records, [...parents, ...getSourceRecords(operation.fields)]);
  if (rejection) return rejection;

  const fields = dropUnavailableResults(records, operation);
  records.writeRow(operation, { ...fields, id: operation.id, updatedAt, fieldUpdatedAt: {} });
  return null;
}

function applyUpdate(records: WorkingSet, operation: UpdateOperation, updatedAt: string): Rejection | null {
  const row = records.getRow(operation);
  const rejection =
    checkNotDeleted(records, [operation]) ?? checkKnown(records, [operation, ...getSourceRecords(operation.fields)]);
  if (rejection || !row) return rejection;

  const mergedRow = mergeFields(operation.type, row, operation.fields, updatedAt);
  if (mergedRow) records.writeRow(operation, mergedRow);
  return null;
}

function applyDelete(records: WorkingSet, operation: Operation): Rejection | null {
  if (records.getStatus(operation) === 'live') records.deleteRecord(operation);
  return checkKnown(records, [operation]);
}

function applyOperation(records: WorkingSet, operation: Operation, updatedAt: string): Rejection | null {
  switch (operation.action) {
    case 'create':
      return applyCreate(records, operation, updatedAt);
    case 'update':
      return applyUpdate(records, operation, updatedAt);
    case 'delete':
      return applyDelete(records, operation);
  }
}

/** Applies all operations of `change` to `records`, or none. Performs no I/O. */
export function applyChange(records: WorkingSet, change: Change, now: string): Rejection | null {
  const updatedAt = change.updatedAt < now ? change.updatedAt : now;

  for (const operation of change.operations) {
    const rejection = applyOperation(records, operation, updatedAt);
    if (rejection) {
      records.rollBackChange();
      return rejection;
    }
  }
  records.commitChange();
  return null;
}
