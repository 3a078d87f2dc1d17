import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import type { AppStore, RootState } from '@/lib/store/types';
import { watchState } from '@/lib/store/watchState';

import { matchNeeds } from './matchNeeds';

const RETRY_DELAY_MS = 10_000;

/** Until the first sync has ended, a need would be compared with only a part of the account. */
function selectIsMatchingDue(state: RootState): boolean {
  return state.outbox.unmatchedNeedIds.length > 0 && selectIsFirstSyncComplete(state);
}

/** Matches needs whenever some are waiting. Returns the function that stops it. */
export function startIntroMatching(store: AppStore): () => void {
  let status: 'idle' | 'busy' | 'stopped' = 'idle';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function runMatching(): void {
    if (status !== 'idle' || !selectIsMatchingDue(store.getState())) return;
    status = 'busy';
    store.dispatch(matchNeeds()).then(resumeMatching, () => {
      // A failed write restores the queue, so an immediate run would fail again.
      if (status !== 'stopped') retryTimer = setTimeout(resumeMatching, RETRY_DELAY_MS);
    });
  }

  function resumeMatching(): void {
    if (status === 'busy') status = 'idle';
    runMatching();
  }

  const unsubscribe = watchState(store, selectIsMatchingDue, runMatching);
  return () => {
    status = 'stopped';
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
