import { syncStatusActions } from '@/lib/store/slices/syncStatus';
import type { AppThunk, RootState } from '@/lib/store/types';

import { pullChanges } from './pullChanges';
import { pushNextBatch } from './pushChanges';
import { uploadImage } from './uploadImages';

export function selectCanSync({ session, syncStatus }: RootState): boolean {
  return session.hasValidToken && syncStatus.isOnline;
}

function exchangeData(): AppThunk {
  return async (dispatch, getState) => {
    if (getState().outbox.changes.length === 0) await dispatch(pullChanges());

    for (;;) {
      const { changes, imageUploads } = getState().outbox;
      if (changes.length > 0) await dispatch(pushNextBatch());
      else if (imageUploads[0]) await dispatch(uploadImage(imageUploads[0]));
      else return;
    }
  };
}

/** Sends the outbox and pulls what changed. Resolves to whether that succeeded; `syncStatus` records a failure. */
export function runSync(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { syncMutex }) =>
    syncMutex.runExclusive(async () => {
      if (!selectCanSync(getState())) return false;

      dispatch(syncStatusActions.syncStarted());
      const isSuccess = await dispatch(exchangeData()).then(
        () => true,
        () => false,
      );
      dispatch(syncStatusActions.syncEnded({ isSuccess }));
      return isSuccess;
    });
}
