import { useRouter } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/lib/device/DeviceContext';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import { useAddressBook } from '../hooks/useAddressBook';
import { ImportPicker } from './ImportPicker';

/** The picker, or the reason why there is nobody to pick. */
export function AddressBookView(): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const router = useRouter();
  const { systemLinks } = useDevice();
  const { state, reloadEntries, retryLoad, extendAccess } = useAddressBook();

  if (state.status === 'loaded' && state.candidates.length > 0) {
    return (
      <ImportPicker
        candidates={state.candidates}
        matcher={state.matcher}
        onExtendAccess={state.isAccessLimited ? extendAccess : undefined}
        onPartialImport={reloadEntries}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      {state.status === 'loading' && <Spinner isCentered label={t('loading')} />}
      {state.status === 'denied' && (
        <MessageView icon={Lock} title={t('denied.title')} message={t('denied.message')}>
          <PillButton label={t('common:openSettings')} onPress={() => systemLinks.openAppSettings()} />
        </MessageView>
      )}
      {state.status === 'failed' && (
        <MessageView isError icon={CircleAlert} title={t('failed.title')} message={t('failed.message')}>
          <PillButton label={t('common:retry')} onPress={retryLoad} />
        </MessageView>
      )}
      {state.status === 'loaded' && state.isAccessLimited && (
        <MessageView icon={Lock} title={t('limited.emptyTitle')} message={t('limited.message')}>
          <PillButton label={t('limited.action')} onPress={extendAccess} />
        </MessageView>
      )}
      {state.status === 'loaded' && !state.isAccessLimited && (
        <MessageView icon={BookUser} title={t('empty.title')} message={t('empty.message')}>
          <PillButton label={t('empty.scan')} onPress={() => router.replace('/scan')} />
          <PillButton variant="secondary" label={t('empty.manual')} onPress={() => router.replace('/contact/new')} />
        </MessageView>
      )}
    </ScrollScreen>
  );
}
