import type { Need, Note, RecordOf, RecordType, Task } from '@/lib/api/types';

import { ShardedMap } from './ShardedMap';

export const RECORD_TYPES = [
  'contact',
  'note',
  'need',
  'task',
  'introSuggestion',
  'message',
  'feedback',
  'ownCard',
  'cardSubmission',
] as const satisfies RecordType[];

/** The records that belong to one contact, in no particular order. */
export interface ContactChildren {
  note: readonly Note[];
  need: readonly Need[];
  task: readonly Task[];
}

export const NO_CHILDREN: ContactChildren = { note: [], need: [], task: [] };

export type RecordTables = { [Type in RecordType]: ShardedMap<RecordOf<Type>> };

/** An immutable set of all records, by type and id. */
export interface RecordSet extends RecordTables {
  childrenByContactId: ShardedMap<ContactChildren>;
  /** May name suggestions that were deleted since. */
  suggestionIdsByContactId: ShardedMap<readonly string[]>;
}

export function mapRecordTypes<Value>(getValue: (type: RecordType) => Value): Record<RecordType, Value> {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, getValue(type)])) as Record<RecordType, Value>;
}

export const EMPTY_RECORD_SET: RecordSet = {
  ...mapRecordTypes(() => new ShardedMap<never>()),
  childrenByContactId: new ShardedMap(),
  suggestionIdsByContactId: new ShardedMap(),
};

/** The contacts that were added, edited or deleted since `previous`, or whose notes, needs or tasks were. */
export function listChangedContactIds(records: RecordSet, previous: RecordSet): Set<string> {
  return new Set([
    ...records.contact.listChangedKeys(previous.contact),
    ...records.childrenByContactId.listChangedKeys(previous.childrenByContactId),
  ]);
}
