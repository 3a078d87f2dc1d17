import { clearLocalData } from '@/lib/store/session';
import type { AppThunk } from '@/lib/store/types';
import { selectCanSync } from '@/lib/sync/runSync';

export function signOut(): AppThunk {
  return async (dispatch, getState, { api }) => {
    // Signing out must work without the server: the token is erased here, and its session expires there.
    if (selectCanSync(getState())) await api.logOut().catch(() => undefined);
    await dispatch(clearLocalData());
  };
}
