import type { Contact } from '@/lib/api/types';
import { EMPTY_RECORD_SET } from '@/lib/records/recordSet';
import { selectRecords } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';

import { mergeSortedContacts, sortContacts } from './alphabet';

let lastResult = { table: EMPTY_RECORD_SET.contact, contacts: [] as Contact[] };

/** All contacts from A to Z. Only those that changed since the last call are sorted again. */
export function selectSortedContacts(state: RootState): Contact[] {
  const table = selectRecords(state).contact;
  if (table !== lastResult.table) {
    const changedIds = new Set(table.listChangedKeys(lastResult.table));
    const unchangedContacts = lastResult.contacts.filter(({ id }) => !changedIds.has(id));
    const changedContacts = sortContacts([...changedIds].flatMap((id) => table.get(id) ?? []));
    lastResult = { table, contacts: mergeSortedContacts(unchangedContacts, changedContacts) };
  }
  return lastResult.contacts;
}

export function selectContactCount(state: RootState): number {
  return selectRecords(state).contact.size;
}
