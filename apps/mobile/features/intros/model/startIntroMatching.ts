import type { AppStore } from '@/lib/store/types';
import { watchState } from '@/lib/store/watchState';

import { matchNeeds, selectIsMatchingDue } from './matchNeeds';

const RETRY_DELAY_MS = 10_000;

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
