import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '@/lib/store/hooks';
import { runSync } from '@/lib/sync/runSync';

const POLL_INTERVAL_MS = 3000;

/** Syncs every few seconds while the screen is focused, so that a visitor appears during the conversation. */
export function useVisitorPolling(): void {
  const store = useAppStore();

  useFocusEffect(
    useCallback(() => {
      function pollServer(): void {
        const { isSyncing, failureCount } = store.getState().syncStatus;
        // After a failure, automatic sync retries with its own backoff.
        if (AppState.currentState === 'background' || isSyncing || failureCount > 0) return;
        void store.dispatch(runSync());
      }

      pollServer();
      const timer = setInterval(pollServer, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [store]),
  );
}
