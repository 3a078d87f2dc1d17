import type { Need, Note, RecordOf, RecordType, Task } from '@/lib/api/types';

import { ShardedMap, type ShardedMapEditor } from './ShardedMap';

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

const CHILD_TYPES = ['note', 'need', 'task'] as const satisfies RecordType[];

type ChildType = (typeof CHILD_TYPES)[number];
type AnyRecord = RecordOf<RecordType>;

/** The records that belong to one contact, in no particular order. */
export interface ContactChildren {
  note: readonly Note[];
  need: readonly Need[];
  task: readonly Task[];
}

export const NO_CHILDREN: ContactChildren = { note: [], need: [], task: [] };

type RecordTables = { [Type in RecordType]: ShardedMap<RecordOf<Type>> };

/** An immutable set of all records, by type and id. */
export interface RecordSet extends RecordTables {
  childrenByContactId: ShardedMap<ContactChildren>;
}

function mapRecordTypes<Value>(getValue: (type: RecordType) => Value): Record<RecordType, Value> {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, getValue(type)])) as Record<RecordType, Value>;
}

function isChildType(type: RecordType): type is ChildType {
  return (CHILD_TYPES as readonly RecordType[]).includes(type);
}

export const EMPTY_RECORD_SET: RecordSet = {
  ...mapRecordTypes(() => new ShardedMap<never>()),
  childrenByContactId: new ShardedMap(),
};

/** Derives a new `RecordSet` from `base` and keeps `childrenByContactId` consistent with the tables. */
export class RecordSetEditor {
  private readonly tables: Record<RecordType, ShardedMapEditor<AnyRecord>>;
  private readonly childrenByContactId: ShardedMapEditor<ContactChildren>;

  constructor(base: RecordSet) {
    this.tables = mapRecordTypes((type) => (base[type] as ShardedMap<AnyRecord>).createEditor());
    this.childrenByContactId = base.childrenByContactId.createEditor();
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.tables[type].get(id);
  }

  putRecord<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    if (isChildType(type)) this.replaceChild(type, this.getRecord(type, record.id), record as RecordOf<ChildType>);
    this.tables[type].set(record.id, record);
  }

  /** Deleting a contact deletes its notes, needs and tasks. */
  deleteRecord(type: RecordType, id: string): void {
    if (isChildType(type)) this.replaceChild(type, this.getRecord(type, id), undefined);
    if (type === 'contact') this.deleteChildren(id);
    this.tables[type].delete(id);
  }

  build(): RecordSet {
    const tables = mapRecordTypes((type) => this.tables[type].build()) as RecordTables;
    return { ...tables, childrenByContactId: this.childrenByContactId.build() };
  }

  private replaceChild(type: ChildType, previous?: RecordOf<ChildType>, next?: RecordOf<ChildType>): void {
    const contactId = (next ?? previous)?.contactId;
    if (!contactId) return;

    const children = this.childrenByContactId.get(contactId) ?? NO_CHILDREN;
    const siblings = previous ? children[type].filter((child) => child !== previous) : children[type];
    this.childrenByContactId.set(contactId, { ...children, [type]: next ? [...siblings, next] : siblings });
  }

  private deleteChildren(contactId: string): void {
    const children = this.childrenByContactId.get(contactId) ?? NO_CHILDREN;
    for (const type of CHILD_TYPES) {
      for (const child of children[type]) this.tables[type].delete(child.id);
    }
    this.childrenByContactId.delete(contactId);
  }
}
