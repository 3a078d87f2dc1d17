import type { Draft } from '@/lib/store/slices/outbox';
import type { RootState } from '@/lib/store/types';
import { selectCanSync } from '@/lib/sync/runSync';

/**
 * The oldest draft that waits only for a connection. A phone also reports a connection on a network that leads
 * nowhere, so there is none until a sync has succeeded.
 */
export function selectNextDraft(state: RootState): Draft | undefined {
  const { isSyncing, failureCount } = state.syncStatus;
  if (!selectCanSync(state) || isSyncing || failureCount > 0) return undefined;
  return state.outbox.drafts.find(isAwaitingConnection);
}

export function isAwaitingConnection({ origin, isPostponed }: Draft): boolean {
  return origin === 'capture' && !isPostponed;
}
