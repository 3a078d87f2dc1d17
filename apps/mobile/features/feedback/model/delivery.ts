import type { RootState } from '@/lib/store/types';

type DeliveryStatus = 'sent' | 'sending' | 'offline' | 'delayed';

export function selectDeliveryStatus({ outbox, session, syncStatus }: RootState, feedbackId: string): DeliveryStatus {
  const isQueued = outbox.changes.some(({ operations }) => operations.some(({ id }) => id === feedbackId));
  if (!isQueued) return 'sent';
  if (!syncStatus.isOnline) return 'offline';
  return session.hasValidToken && syncStatus.failureCount === 0 ? 'sending' : 'delayed';
}
