import type { SearchIndex } from '@/lib/search/searchIndex';

import { selectIsFirstSyncComplete, selectRecords } from './selectors';
import { searchIndexUpdated } from './slices/searchStatus';
import type { AppStore, AppThunk } from './types';
import { watchState } from './watchState';

/** Resolves to the search index once it reflects the visible records. */
export function updateSearchIndex(): AppThunk<Promise<SearchIndex>> {
  return async (dispatch, getState, { searchIndexer }) => {
    const hasChanged = await searchIndexer.updateIndex(() => selectRecords(getState()));
    if (hasChanged) dispatch(searchIndexUpdated());
    return searchIndexer.index;
  };
}

/**
 * Keeps the search index current. It waits for the first sync, whose pages would each index many contacts again.
 * Returns the function that stops it.
 */
export function startIndexing(store: AppStore): () => void {
  return watchState(
    store,
    (state) => selectIsFirstSyncComplete(state) && selectRecords(state),
    (records) => records && void store.dispatch(updateSearchIndex()),
  );
}
