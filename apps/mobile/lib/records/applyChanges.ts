import type { Change, Operation, RecordOf, RecordType, SyncPage } from '@/lib/api/types';

import { RECORD_TYPES, type RecordSet } from './recordSet';
import { RecordSetEditor } from './RecordSetEditor';

function applyOperation(editor: RecordSetEditor, operation: Operation, updatedAt: string): void {
  const { type, id } = operation;
  const existing = editor.getRecord(type, id);

  if (operation.action === 'delete') {
    editor.deleteRecord(type, id);
  } else if (operation.action === 'create' && !existing) {
    editor.putRecord(type, { ...operation.fields, id, updatedAt });
  } else if (operation.action === 'update' && existing) {
    editor.putRecord(type, { ...existing, ...operation.fields, updatedAt } as RecordOf<RecordType>);
  }
}

/** Predicts the result of changes that the server has not confirmed. */
export function applyChanges(records: RecordSet, changes: readonly Change[]): RecordSet {
  if (changes.length === 0) return records;

  const editor = new RecordSetEditor(records);
  for (const { operations, updatedAt } of changes) {
    for (const operation of operations) applyOperation(editor, operation, updatedAt);
  }
  return editor.build();
}

export function applyPage(records: RecordSet, page: SyncPage): RecordSet {
  const editor = new RecordSetEditor(records);
  for (const type of RECORD_TYPES) {
    for (const record of page.records[type]) editor.putRecord(type, record);
  }
  for (const { type, id } of page.deletions) editor.deleteRecord(type, id);
  return editor.build();
}
