import type { SearchIndex } from '@/lib/search/searchIndex';

import { selectRecords } from './selectors';
import { searchIndexUpdated } from './slices/searchStatus';
import type { AppThunk } from './types';

/** Resolves to the search index once it reflects the visible records. */
export function updateSearchIndex(): AppThunk<Promise<SearchIndex>> {
  return async (dispatch, getState, { searchIndexer }) => {
    const hasChanged = await searchIndexer.updateIndex(() => selectRecords(getState()));
    if (hasChanged) dispatch(searchIndexUpdated());
    return searchIndexer.index;
  };
}
