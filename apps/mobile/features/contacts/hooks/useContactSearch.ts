import { useMemo } from 'react';

import type { Contact } from '@/lib/api/types';
import { useAppSelector, useServices } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';

import { filterByNamePrefix } from '../model/names';
import { selectSortedContacts } from '../model/selectors';

/**
 * The contacts that match `query`, best first. A large account takes seconds to index; until then only names are
 * searched, and null stands for "none found yet".
 */
export function useContactSearch(query: string): Contact[] | null {
  const { index } = useServices().searchIndexer;
  const revision = useAppSelector((state) => state.searchStatus.revision);
  const table = useAppSelector((state) => selectRecords(state).contact);
  const sortedContacts = useAppSelector(selectSortedContacts);

  return useMemo(() => {
    if (revision > 0 || table.size === 0) return index.searchContacts(query).flatMap((id) => table.get(id) ?? []);
    const matches = filterByNamePrefix(sortedContacts, query);
    return matches.length > 0 ? matches : null;
  }, [index, revision, table, sortedContacts, query]);
}
