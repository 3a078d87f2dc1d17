import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/lib/api/types';
import { useAppStore } from '@/lib/store/hooks';
import { clearLocalData, startSession } from '@/lib/store/session';
import { useConfirm } from '@/ui/overlays/useConfirm';

/** Signs in, and asks first when that would discard another account's unsynced data. The root layout then navigates. */
export function useStartSession(): (session: Session) => Promise<void> {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const store = useAppStore();
  const confirm = useConfirm();

  return async (session) => {
    if ((await store.dispatch(startSession(session))) === 'started') return;

    const isConfirmed = await confirm({
      title: t('conflict.title'),
      message: t('conflict.message', { email: store.getState().session.account?.email ?? '' }),
      confirmLabel: t('conflict.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return router.dismissTo('/sign-in');

    await store.dispatch(clearLocalData());
    await store.dispatch(startSession(session));
  };
}
