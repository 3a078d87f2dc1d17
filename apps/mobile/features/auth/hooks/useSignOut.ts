import { useTranslation } from 'react-i18next';

import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import { useAppStore } from '@/lib/store/hooks';
import { selectHasLocalOnlyData, selectUnsyncedCount } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';
import { runSync } from '@/lib/sync/runSync';
import { useConfirm } from '@/ui/overlays/useConfirm';

import { signOut } from '../model/signOut';

/** Syncs what it can, names what would be lost, and signs out once the user agrees. */
export function useSignOut(): { isSigningOut: boolean; requestSignOut(): void } {
  const { t } = useTranslation('auth');
  const store = useAppStore();
  const confirm = useConfirm();
  const { isPending, runRequest } = useRequestWithToast();

  function describeLoss({ outbox }: RootState): string {
    const counts = [
      ['changes', outbox.changes.length],
      ['drafts', outbox.drafts.length],
      ['images', outbox.imageUploads.length],
    ] as const;
    const lines = counts
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => `• ${t(`signOut.loss.${kind}`, { count })}`);
    return [t('signOut.loss.message'), ...lines].join('\n');
  }

  function confirmSignOut(state: RootState): Promise<boolean> {
    const title = t('signOut.title');
    return selectHasLocalOnlyData(state)
      ? confirm({ title, message: describeLoss(state), confirmLabel: t('signOut.loss.confirm'), isDestructive: true })
      : confirm({ title, message: t('signOut.message'), confirmLabel: t('signOut.action') });
  }

  function requestSignOut(): void {
    void runRequest(async () => {
      if (selectUnsyncedCount(store.getState()) > 0) await store.dispatch(runSync());
      if (await confirmSignOut(store.getState())) await store.dispatch(signOut());
    });
  }

  return { isSigningOut: isPending, requestSignOut };
}
