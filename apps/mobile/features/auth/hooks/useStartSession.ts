import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/lib/api/types';
import { useAppStore } from '@/lib/store/hooks';
import { clearLocalData, startSession } from '@/lib/store/session';
import { useConfirm } from '@/ui/overlays/useConfirm';

/** Signs in, and asks first when that would discard data that exists only on this phone. */
export function useStartSession(): (session: Session) => Promise<void> {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const store = useAppStore();
  const confirm = useConfirm();

  return async (session) => {
    const previousAccount = store.getState().session.account;
    // The server creates a new account for the address of a deleted one, whose last copy is then on this phone.
    const wasAccountDeleted =
      previousAccount?.email === session.account.email && previousAccount.id !== session.account.id;
    if (!wasAccountDeleted && (await store.dispatch(startSession(session))) === 'started') return;

    const reason = wasAccountDeleted ? 'deletedAccount' : 'conflict';
    const isConfirmed = await confirm({
      title: t(`${reason}.title`),
      message: t(`${reason}.message`, { email: previousAccount?.email ?? '' }),
      confirmLabel: t(`${reason}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return router.dismissTo('/sign-in');

    await store.dispatch(clearLocalData());
    await store.dispatch(startSession(session));
  };
}
