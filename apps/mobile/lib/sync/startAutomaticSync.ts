import { syncStatusActions } from '@/lib/store/slices/syncStatus';
import type { AppStore, RootState } from '@/lib/store/types';
import { watchState } from '@/lib/store/watchState';
import type { NetworkStatus } from '@/lib/device/networkStatus';
import { selectUnsyncedCount } from '@/lib/store/selectors';

import { runSync, selectCanSync } from './runSync';

/** Lets a save and the intro matching that follows it travel in one request. */
const EDIT_DELAY_MS = 150;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** The delay until the next automatic run, or null when none is needed. */
function selectSyncDelay(state: RootState): number | null {
  const { isSyncing, failureCount } = state.syncStatus;
  if (!selectCanSync(state) || isSyncing) return null;
  if (failureCount > 0) return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return selectUnsyncedCount(state) > 0 ? EDIT_DELAY_MS : null;
}

/** Syncs at once, on sign-in, on reconnect, after an edit and after a failure. Returns the function that stops it. */
export function startAutomaticSync(store: AppStore, networkStatus: NetworkStatus): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribers = [
    networkStatus.subscribe((isOnline) => store.dispatch(syncStatusActions.connectivityChanged(isOnline))),
    watchState(store, selectCanSync, (canSync) => {
      if (canSync) void store.dispatch(runSync());
    }),
    watchState(store, selectSyncDelay, (delayMs) => {
      clearTimeout(timer);
      if (delayMs !== null) timer = setTimeout(() => void store.dispatch(runSync()), delayMs);
    }),
  ];

  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
