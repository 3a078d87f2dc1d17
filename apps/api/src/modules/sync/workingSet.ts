import type { RecordRow } from '../records/repository';
import { getParentContacts, getReferenceKey, type Reference } from './references';

export interface Entry extends Reference {
  /** Absent for a record that was deleted before this batch. */
  row?: RecordRow;
  isDeleted: boolean;
}

export interface Write extends Entry {
  /** Absent for a record that this batch creates. */
  previousRow?: RecordRow;
}

/** The records that a batch refers to, with its writes on top. The writes of one change are kept or dropped together. */
export class WorkingSet {
  private readonly stored: Map<string, Entry>;
  private readonly committed = new Map<string, Entry>();
  private readonly pending = new Map<string, Entry>();

  constructor(storedEntries: Entry[]) {
    this.stored = new Map(storedEntries.map((entry) => [getReferenceKey(entry), entry]));
  }

  private getEntry(reference: Reference): Entry | undefined {
    const key = getReferenceKey(reference);
    return this.pending.get(key) ?? this.committed.get(key) ?? this.stored.get(key);
  }

  getRow(reference: Reference): RecordRow | undefined {
    return this.getEntry(reference)?.row;
  }

  getStatus(reference: Reference): 'live' | 'deleted' | 'unknown' {
    const entry = this.getEntry(reference);
    if (!entry) return 'unknown';

    const hasDeletedParent = getParentContacts(entry.row ?? {}).some((parent) => this.getEntry(parent)?.isDeleted);
    return entry.isDeleted || hasDeletedParent ? 'deleted' : 'live';
  }

  writeRow({ type, id }: Reference, row: RecordRow): void {
    this.pending.set(getReferenceKey({ type, id }), { type, id, row, isDeleted: false });
  }

  /** Keeps the row: a contact that one batch creates and deletes is inserted first, for its children's foreign keys. */
  deleteRecord({ type, id }: Reference): void {
    this.pending.set(getReferenceKey({ type, id }), { type, id, row: this.getRow({ type, id }), isDeleted: true });
  }

  commitChange(): void {
    for (const [key, entry] of this.pending) this.committed.set(key, entry);
    this.pending.clear();
  }

  rollBackChange(): void {
    this.pending.clear();
  }

  getWrites(): Write[] {
    return Array.from(this.committed, ([key, entry]) => ({ ...entry, previousRow: this.stored.get(key)?.row }));
  }
}
