import type { Contact } from '@/lib/api/types';
import { createIncrementalSelector } from '@/lib/store/createIncrementalSelector';
import { selectRecords } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';

import { mergeSortedContacts, sortContacts } from './alphabet';

/** All contacts from A to Z. Only those that changed since the last call are sorted again. */
export const selectSortedContacts = createIncrementalSelector<Contact>((lastList, records, lastRecords) => {
  const changedIds = new Set(records.contact.listChangedKeys(lastRecords.contact));
  if (changedIds.size === 0) return lastList;

  const unchangedContacts = lastList.filter(({ id }) => !changedIds.has(id));
  const changedContacts = sortContacts([...changedIds].flatMap((id) => records.contact.get(id) ?? []));
  return mergeSortedContacts(unchangedContacts, changedContacts);
});

export function selectContactCount(state: RootState): number {
  return selectRecords(state).contact.size;
}
