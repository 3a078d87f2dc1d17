import type { Change, ChangeResult, Operation, RecordType, SyncPage } from '@/lib/api/types';
import { RECORD_TYPES } from '@/lib/records/recordSet';

interface Entry {
  type: RecordType;
  id: string;
  revision: number;
  /** Null for a tombstone. */
  fields: Record<string, unknown> | null;
  fieldTimes: Record<string, string>;
}

type Rejection = ChangeResult['rejection'];

const CONTACT_REFERENCE_FIELDS = ['contactId', 'firstContactId', 'secondContactId'];
const FINAL_INTRO_STATES: unknown[] = ['dismissed', 'introduced'];

function listContactIds(fields: object | null): string[] {
  return Object.entries(fields ?? {})
    .filter(([name]) => CONTACT_REFERENCE_FIELDS.includes(name))
    .map(([, contactId]) => String(contactId));
}

function isEditAccepted(entry: Entry, name: string, value: unknown, time: string): boolean {
  const isIntroState = entry.type === 'introSuggestion' && name === 'state';
  const [wasFinal, isFinal] = [entry.fields?.[name], value].map((state) => FINAL_INTRO_STATES.includes(state));
  if (isIntroState && wasFinal !== isFinal) return Boolean(isFinal);
  return time >= (entry.fieldTimes[name] ?? '');
}

function convertToRecord({ id, fields, fieldTimes }: Entry): object {
  return { ...fields, id, updatedAt: Object.values(fieldTimes).sort().at(-1) };
}

/** One account's records, under the real server's sync rules. */
export class RecordLog {
  private entries = new Map<string, Entry>();
  private readonly resultsByChangeId = new Map<string, ChangeResult>();
  private revision = 0;

  getFields(type: RecordType, id: string): Entry['fields'] | undefined {
    return this.entries.get(`${type}/${id}`)?.fields;
  }

  getRecord(type: RecordType, id: string): object | undefined {
    const entry = this.entries.get(`${type}/${id}`);
    return entry?.fields ? convertToRecord(entry) : undefined;
  }

  /** Writes fields without conflict resolution, as the routes that the server owns do. */
  writeRecord(type: RecordType, id: string, fields: object, time = new Date().toISOString()): void {
    const existing = this.entries.get(`${type}/${id}`);
    const fieldTimes = Object.fromEntries(Object.keys(fields).map((name) => [name, time]));
    this.putEntry({
      type,
      id,
      fields: { ...existing?.fields, ...fields },
      fieldTimes: { ...existing?.fieldTimes, ...fieldTimes },
    });
  }

  applyChange(change: Change): ChangeResult {
    const result = this.resultsByChangeId.get(change.id) ?? { changeId: change.id, rejection: this.tryChange(change) };
    this.resultsByChangeId.set(change.id, result);
    return result;
  }

  readPage(after: string | undefined, pageSize: number): SyncPage {
    const entries = [...this.entries.values()].sort((first, second) => first.revision - second.revision);
    const newEntries = entries.filter(({ revision }) => revision > Number(after ?? 0));
    const pageEntries = newEntries.slice(0, pageSize);

    function listRecords(type: RecordType): object[] {
      return pageEntries.filter((entry) => entry.type === type && entry.fields).map(convertToRecord);
    }

    return {
      records: Object.fromEntries(RECORD_TYPES.map((type) => [type, listRecords(type)])) as SyncPage['records'],
      deletions: pageEntries.filter(({ fields }) => !fields).map(({ type, id }) => ({ type, id })),
      cursor: String(pageEntries.at(-1)?.revision ?? after ?? 0),
      hasMore: newEntries.length > pageSize,
      totalCount: after ? null : entries.filter(({ fields }) => fields).length,
    };
  }

  private tryChange({ operations, updatedAt }: Change): Rejection {
    const previousEntries = new Map(this.entries);
    const time = new Date(Math.min(Date.parse(updatedAt), Date.now())).toISOString();
    for (const operation of operations) {
      const rejection = this.applyOperation(operation, time);
      if (rejection) {
        this.entries = previousEntries;
        return rejection;
      }
    }
    return null;
  }

  private applyOperation(operation: Operation, time: string): Rejection {
    const { type, id } = operation;
    const entry = this.entries.get(`${type}/${id}`);

    if (operation.action === 'create') {
      if (entry) return null;
      const rejections = listContactIds(operation.fields).map((contactId) => this.checkRecord('contact', contactId));
      const rejection = rejections.find(Boolean);
      if (rejection) return type === 'introSuggestion' && rejection.code === 'deleted' ? null : rejection;
      this.writeRecord(type, id, operation.fields, time);
      return null;
    }

    if (!entry?.fields) return entry && operation.action === 'delete' ? null : this.checkRecord(type, id);

    if (operation.action === 'delete') {
      this.deleteEntry(entry);
    } else {
      const edits = Object.entries(operation.fields).filter(([name, value]) =>
        isEditAccepted(entry, name, value, time),
      );
      this.writeRecord(type, id, Object.fromEntries(edits), time);
    }
    return null;
  }

  private checkRecord(type: RecordType, id: string): Rejection {
    const fields = this.getFields(type, id);
    if (fields) return null;
    return { code: fields === null ? 'deleted' : 'not_found', message: `${type} ${id} does not exist` };
  }

  private deleteEntry({ type, id }: Entry): void {
    this.putEntry({ type, id, fields: null, fieldTimes: {} });
    if (type !== 'contact') return;
    for (const entry of [...this.entries.values()]) {
      if (listContactIds(entry.fields).includes(id)) this.deleteEntry(entry);
      else this.removeResult(entry, id);
    }
  }

  private removeResult(entry: Entry, contactId: string): void {
    const results = (entry.fields?.results ?? []) as { contactId: string }[];
    const keptResults = results.filter((result) => result.contactId !== contactId);
    if (keptResults.length < results.length)
      this.putEntry({ ...entry, fields: { ...entry.fields, results: keptResults } });
  }

  private putEntry(entry: Omit<Entry, 'revision'>): void {
    this.revision += 1;
    this.entries.set(`${entry.type}/${entry.id}`, { ...entry, revision: this.revision });
  }
}
