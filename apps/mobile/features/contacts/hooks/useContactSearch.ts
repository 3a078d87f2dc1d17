import { useMemo } from 'react';

import type { Contact } from '@/lib/api/types';
import { useAppSelector, useServices } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';

/** The contacts that match `query`, best first. Null until the search index has been built. */
export function useContactSearch(query: string): Contact[] | null {
  const { index } = useServices().searchIndexer;
  const revision = useAppSelector((state) => state.searchStatus.revision);
  const table = useAppSelector((state) => selectRecords(state).contact);

  return useMemo(() => {
    if (revision === 0 && table.size > 0) return null;
    return index.searchContacts(query).flatMap((contactId) => table.get(contactId) ?? []);
  }, [index, revision, table, query]);
}
