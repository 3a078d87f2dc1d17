import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';

export function TasksEmptyState({ hasContacts, onAdd }: { hasContacts: boolean; onAdd(): void }): ReactElement {
  const { t } = useTranslation('tasks');
  const isLoaded = useAppSelector(selectIsFirstSyncComplete);
  if (!isLoaded) {
    return (
      <>
        <SyncBanner />
        <Spinner isCentered />
      </>
    );
  }

  return hasContacts ? (
    <MessageView icon={CircleCheck} title={t('empty.title')} message={t('empty.message')}>
      <PillButton icon={Plus} label={t('empty.action')} onPress={onAdd} />
    </MessageView>
  ) : (
    <MessageView icon={CircleCheck} title={t('noContacts.title')} message={t('noContacts.message')}>
      <PillButton icon={UserPlus} label={t('noContacts.action')} onPress={() => router.push('/contact/new')} />
    </MessageView>
  );
}
