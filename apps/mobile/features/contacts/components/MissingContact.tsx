import { useRouter } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

/** The screen for a contact id that this phone does not have: it was deleted, or has not arrived yet. */
export function MissingContact(): ReactElement {
  const { t } = useTranslation('contacts');
  const router = useRouter();
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);

  return (
    <ScrollScreen header={<StackHeader />}>
      {isFirstSyncComplete ? (
        <MessageView icon={UserX} title={t('missing.title')} message={t('missing.message')}>
          <PillButton label={t('missing.action')} onPress={() => router.dismissTo('/contacts')} />
        </MessageView>
      ) : (
        <SyncBanner />
      )}
    </ScrollScreen>
  );
}
