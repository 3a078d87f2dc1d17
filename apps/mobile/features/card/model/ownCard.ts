import type { OwnCardFields } from '@/lib/api/types';
import { saveAccount } from '@/lib/store/session';
import type { AppThunk } from '@/lib/store/types';
import { runSync } from '@/lib/sync/runSync';

/** Ends the first run: the root layout opens Home once the account has a card. */
export function createOwnCard(fields: OwnCardFields): AppThunk {
  return async (dispatch, getState, { api }) => {
    const { name } = await api.createOwnCard(fields);
    const { account } = getState().session;
    if (account) await dispatch(saveAccount({ ...account, displayName: name, hasOwnCard: true }));
    void dispatch(runSync());
  };
}

/** Resolves to whether the new link has reached this phone. */
export function replaceCardLink(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    await api.replaceOwnCardLink();
    return dispatch(runSync());
  };
}
