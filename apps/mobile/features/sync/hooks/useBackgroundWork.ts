import { useEffect } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { startIndexing } from '@/lib/store/search';
import { selectIsOnline } from '@/lib/store/selectors';
import { refreshSession } from '@/lib/store/session';
import { runSync } from '@/lib/sync/runSync';
import { startAutomaticSync } from '@/lib/sync/startAutomaticSync';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

/** Keeps the offline copy, the session and the search index current while the app runs. */
export function useBackgroundWork(): void {
  const { networkStatus } = useDevice();
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => startAutomaticSync(store, networkStatus), [store, networkStatus]);
  useEffect(() => startIndexing(store), [store]);
  useEffect(() => {
    if (isOnline) void store.dispatch(refreshSession());
  }, [store, isOnline]);

  useForegroundEffect(() => {
    void store.dispatch(runSync());
    void store.dispatch(refreshSession());
  });
}
