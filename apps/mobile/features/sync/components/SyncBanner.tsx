import { useRouter } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsOnline, selectUnsyncedCount } from '@/lib/store/selectors';
import { runSync } from '@/lib/sync/runSync';
import { Banner } from '@/ui/feedback/Banner';

import { FirstSyncProgress } from './FirstSyncProgress';

/** Renders nothing while sync works. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const router = useRouter();
  const dispatch = useAppDispatch();
  const hasValidToken = useAppSelector((state) => state.session.hasValidToken);
  const isOnline = useAppSelector(selectIsOnline);
  const { failureCount, isSyncing } = useAppSelector((state) => state.syncStatus);
  const count = useAppSelector(selectUnsyncedCount);

  if (!isOnline) {
    return <Banner icon={CloudOff} message={count > 0 ? t('offlineWithChanges', { count }) : t('offline')} />;
  }
  if (!hasValidToken) {
    const action = { label: t('signIn'), onPress: () => router.push('/sign-in') };
    return <Banner variant="warning" icon={LogIn} message={t('expired')} action={action} />;
  }
  if (failureCount === 0) return <FirstSyncProgress />;
  if (isSyncing) return <Banner icon={RefreshCw} message={t('retrying')} />;

  const action = { label: t('common:retry'), onPress: () => dispatch(runSync()) };
  return (
    <Banner icon={CloudAlert} message={count > 0 ? t('failedWithChanges', { count }) : t('failed')} action={action} />
  );
}
