import { useEffect } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { updateSearchIndex } from '@/lib/store/search';
import { selectIsOnline, selectRecords } from '@/lib/store/selectors';
import { refreshSession } from '@/lib/store/session';
import { watchState } from '@/lib/store/watchState';
import { runSync } from '@/lib/sync/runSync';
import { startAutomaticSync } from '@/lib/sync/startAutomaticSync';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

/** Keeps the offline copy, the session and the search index current while the app runs. */
export function useBackgroundWork(): void {
  const { networkStatus } = useDevice();
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => startAutomaticSync(store, networkStatus), [store, networkStatus]);
  useEffect(() => watchState(store, selectRecords, () => void store.dispatch(updateSearchIndex())), [store]);
  useEffect(() => {
    if (isOnline) void store.dispatch(refreshSession());
  }, [store, isOnline]);

  useForegroundEffect(() => {
    void store.dispatch(runSync());
    void store.dispatch(refreshSession());
  });
}
