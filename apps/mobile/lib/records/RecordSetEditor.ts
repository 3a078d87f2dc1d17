import type { IntroSuggestion, RecordOf, RecordType } from '@/lib/api/types';

import { type ContactChildren, mapRecordTypes, NO_CHILDREN, type RecordSet, type RecordTables } from './recordSet';
import type { ShardedMap, ShardedMapEditor } from './ShardedMap';

type AnyRecord = RecordOf<RecordType>;
type ChildType = keyof ContactChildren;
type Child = RecordOf<ChildType>;
type EditableChildren = Record<ChildType, Child[]>;

function isChildType(type: RecordType): type is ChildType {
  return type in NO_CHILDREN;
}

/** Derives a new `RecordSet` from `base` and keeps its indexes consistent. It must not be used after `build`. */
export class RecordSetEditor {
  private readonly tables: Record<RecordType, ShardedMapEditor<AnyRecord>>;
  private readonly childrenByContactId: ShardedMapEditor<ContactChildren>;
  private readonly suggestionIdsByContactId: ShardedMapEditor<readonly string[]>;
  /** A contact's lists are copied once and then edited in place. */
  private readonly copiedChildren = new Map<string, EditableChildren>();

  constructor(base: RecordSet) {
    this.tables = mapRecordTypes((type) => (base[type] as ShardedMap<AnyRecord>).createEditor());
    this.childrenByContactId = base.childrenByContactId.createEditor();
    this.suggestionIdsByContactId = base.suggestionIdsByContactId.createEditor();
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.tables[type].get(id);
  }

  putRecord<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    const previous = this.tables[type].set(record.id, record);
    if (isChildType(type)) {
      const siblings = this.getEditableChildren((record as Child).contactId)[type];
      siblings[previous ? siblings.indexOf(previous as Child) : siblings.length] = record as Child;
    } else if (type === 'introSuggestion' && !previous) {
      this.indexSuggestion(record as IntroSuggestion);
    }
  }

  /** Deleting a contact deletes its notes, needs and tasks. */
  deleteRecord(type: RecordType, id: string): void {
    const record = this.tables[type].get(id);
    if (record && isChildType(type)) {
      const children = this.getEditableChildren((record as Child).contactId);
      children[type] = children[type].filter((child) => child !== record);
    }
    if (type === 'contact') this.deleteChildren(id);
    this.tables[type].delete(id);
  }

  build(): RecordSet {
    return {
      ...(mapRecordTypes((type) => this.tables[type].build()) as RecordTables),
      childrenByContactId: this.childrenByContactId.build(),
      suggestionIdsByContactId: this.suggestionIdsByContactId.build(),
    };
  }

  private getEditableChildren(contactId: string): EditableChildren {
    let children = this.copiedChildren.get(contactId);
    if (!children) {
      const { note, need, task } = this.childrenByContactId.get(contactId) ?? NO_CHILDREN;
      children = { note: [...note], need: [...need], task: [...task] };
      this.copiedChildren.set(contactId, children);
      this.childrenByContactId.set(contactId, children as ContactChildren);
    }
    return children;
  }

  private indexSuggestion({ id, firstContactId, secondContactId }: IntroSuggestion): void {
    for (const contactId of [firstContactId, secondContactId]) {
      this.suggestionIdsByContactId.set(contactId, [...(this.suggestionIdsByContactId.get(contactId) ?? []), id]);
    }
  }

  private deleteChildren(contactId: string): void {
    for (const [type, children] of Object.entries(this.getEditableChildren(contactId))) {
      for (const child of children) this.tables[type as ChildType].delete(child.id);
    }
    this.copiedChildren.delete(contactId);
    this.childrenByContactId.delete(contactId);
  }
}
