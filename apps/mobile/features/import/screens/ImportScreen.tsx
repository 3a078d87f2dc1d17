import BookUser from 'lucide-react-native/icons/book-user';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import { runSync } from '@/lib/sync/runSync';
import { MessageView } from '@/ui/feedback/MessageView';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import { AddressBookView } from '../components/AddressBookView';

/** The duplicate check needs the account's contacts, including those that another phone added. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation('import');
  const dispatch = useAppDispatch();
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);

  useEffect(() => void dispatch(runSync()), [dispatch]);

  if (isFirstSyncComplete) return <AddressBookView />;
  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <SyncBanner />
      <MessageView icon={BookUser} title={t('firstSync.title')} message={t('firstSync.message')} />
    </ScrollScreen>
  );
}
