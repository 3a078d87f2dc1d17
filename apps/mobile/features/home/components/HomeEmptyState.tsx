import { useRouter } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Quote from 'lucide-react-native/icons/quote';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectContactCount } from '@/features/contacts/model/selectors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';

/** Stands in for the recent notes while there are none. */
export function HomeEmptyState(): ReactElement | null {
  const { t } = useTranslation('home');
  const router = useRouter();
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);
  const hasContacts = useAppSelector((state) => selectContactCount(state) > 0);

  if (!isFirstSyncComplete) return null;
  if (hasContacts) return <MessageView icon={Quote} title={t('noNotes.title')} message={t('noNotes.message')} />;

  return (
    <MessageView title={t('empty.title')} message={t('empty.example')}>
      <PillButton variant="secondary" icon={ScanLine} label={t('empty.scan')} onPress={() => router.push('/scan')} />
      <PillButton
        variant="secondary"
        icon={BookUser}
        label={t('empty.import')}
        onPress={() => router.push('/import')}
      />
    </MessageView>
  );
}
