import type { Account, Session } from '@/lib/api/types';
import { SECRET_NAMES } from '@/lib/device/secureStorage';

import { selectHasLocalOnlyData } from './selectors';
import { EMPTY_OFFLINE_COPY, offlineCopyReplaced } from './slices/offlineCopy';
import { outboxActions } from './slices/outbox';
import { sessionActions } from './slices/session';
import { stagedChangesActions } from './slices/stagedChanges';
import type { AppThunk } from './types';
import { writeOutbox } from './writeOutbox';

function activateToken(token: string | null): AppThunk<void> {
  return (dispatch, _getState, { transport }) => {
    transport.setToken(token);
    dispatch(sessionActions.tokenValidityChanged(token !== null));
  };
}

export function saveAccount(account: Account | null): AppThunk {
  return (dispatch, _getState, { persistence }) =>
    persistence.writeSlice('session', () => dispatch(sessionActions.accountChanged(account)));
}

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { adapters }) => {
    if (getState().session.account) dispatch(activateToken(await adapters.secureStorage.getSecret('sessionToken')));
  };
}

/**
 * Removes everything that belongs to the account. The token goes first and the account last, so a termination in
 * between leaves no data that another account could send.
 */
export function clearLocalData(): AppThunk {
  return async (dispatch, _getState, { adapters, syncMutex }) => {
    dispatch(activateToken(null));
    await syncMutex.runExclusive(async () => {
      for (const name of SECRET_NAMES) await adapters.secureStorage.removeSecret(name);
      dispatch(stagedChangesActions.stagedChangesCleared());
      await dispatch(writeOutbox(outboxActions.outboxCleared()));
      await adapters.recordStore.clearRows();
      for (const fileName of await adapters.imageStore.listImages()) await adapters.imageStore.deleteImage(fileName);
      await adapters.pushService.clearReminders();
      dispatch(offlineCopyReplaced(EMPTY_OFFLINE_COPY));
      await dispatch(saveAccount(null));
    });
  };
}

/**
 * Signs in. When the phone holds unsynced data of another account, it changes nothing and resolves to
 * `accountConflict`; `clearLocalData` resolves that conflict.
 */
export function startSession({ token, account }: Session): AppThunk<Promise<'started' | 'accountConflict'>> {
  return async (dispatch, getState, { adapters }) => {
    const previousAccount = getState().session.account;
    if (previousAccount?.id !== account.id) {
      if (previousAccount && selectHasLocalOnlyData(getState())) return 'accountConflict';
      await dispatch(clearLocalData());
    }
    await dispatch(saveAccount(account));
    await adapters.secureStorage.setSecret('sessionToken', token);
    dispatch(activateToken(token));
    return 'started';
  };
}

/** Fetches the server's optional features and the account flags that another phone may have changed. */
export function refreshSession(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    // After a failure the stored values stay in use until the next refresh.
    await Promise.allSettled([
      api.getFeatures().then((features) => dispatch(sessionActions.featuresLoaded(features))),
      api.getAccount().then((account) => dispatch(saveAccount(account))),
    ]);
  };
}
