import type { SyncPage } from '@/lib/api/types';
import { selectIsFirstSyncComplete, selectRecords } from '@/lib/store/selectors';
import { outboxActions } from '@/lib/store/slices/outbox';
import type { AppThunk, RootState } from '@/lib/store/types';
import { writeOutbox } from '@/lib/store/writeOutbox';

import { commitPage } from './offlineCopy';

/** Needs that another phone saved. The first sync has none: it brings their suggestions along. */
function listNewNeedIds(state: RootState, page: SyncPage): string[] {
  if (!selectIsFirstSyncComplete(state)) return [];

  const knownNeeds = selectRecords(state).need;
  return page.records.need
    .filter(({ id, active, sentence, kind }) => {
      const known = knownNeeds.get(id);
      return active && !(known?.active && known.sentence === sentence && known.kind === kind);
    })
    .map(({ id }) => id);
}

function listObsoleteImages({ offlineCopy }: RootState, page: SyncPage): string[] {
  const deletedContacts = page.deletions
    .filter(({ type }) => type === 'contact')
    .map(({ id }) => ({ id, cardImagePath: null }));

  return [...page.records.contact, ...deletedContacts].flatMap(({ id, cardImagePath }) => {
    const previousPath = offlineCopy.records.contact.get(id)?.cardImagePath;
    return previousPath && previousPath !== cardImagePath ? [previousPath] : [];
  });
}

/** Pulls pages until the offline copy is current. An interrupted pull resumes from its last stored page. */
export function pullChanges(): AppThunk {
  return async (dispatch, getState, { api, adapters }) => {
    let page: SyncPage;
    do {
      page = await api.pullChanges(getState().offlineCopy.checkpoint.cursor);
      const newNeedIds = listNewNeedIds(getState(), page);
      const obsoleteImages = listObsoleteImages(getState(), page);

      await dispatch(commitPage(page));

      if (newNeedIds.length > 0) await dispatch(writeOutbox(outboxActions.needsReceived(newNeedIds)));
      for (const fileName of obsoleteImages) await adapters.imageStore.deleteImage(fileName);
    } while (page.hasMore);
  };
}
