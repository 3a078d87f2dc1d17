import { useRouter } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete } from '@/lib/store/selectors';
import { runSync } from '@/lib/sync/runSync';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { RoundButton } from '@/ui/controls/RoundButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { SearchInput } from '@/ui/inputs/SearchInput';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { TabHeader } from '@/ui/layout/TabHeader';
import { useActionMenu } from '@/ui/overlays/useActionMenu';

import { ContactSections } from '../components/ContactSections';
import { SearchResults } from '../components/SearchResults';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { selectContactCount } from '../model/selectors';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation('contacts');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const contactCount = useFocusedSelector(selectContactCount);
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());

  async function showAddMenu(): Promise<void> {
    const path = await showMenu({
      title: t('add.title'),
      actions: [
        { value: '/contact/new', icon: PenLine, label: t('add.manual'), description: t('add.manualHint') },
        { value: '/scan', icon: ScanLine, label: t('add.scan'), description: t('add.scanHint') },
        { value: '/import', icon: BookUser, label: t('add.import'), description: t('add.importHint') },
      ],
    });
    if (path) router.push(path);
  }

  const header = (
    <TabHeader
      title={t('title')}
      actions={<RoundButton variant="brand" icon={Plus} label={t('add.title')} onPress={showAddMenu} />}
    />
  );

  if (contactCount === 0) {
    return (
      <ScrollScreen header={header} onRefresh={() => dispatch(runSync())}>
        <SyncBanner />
        {isFirstSyncComplete && (
          <MessageView icon={Users} title={t('empty.title')} message={t('empty.message')}>
            <PillButton icon={BookUser} label={t('add.import')} onPress={() => router.push('/import')} />
            <PillButton
              variant="secondary"
              icon={ScanLine}
              label={t('add.scan')}
              onPress={() => router.push('/scan')}
            />
          </MessageView>
        )}
      </ScrollScreen>
    );
  }

  return (
    <PlainScreen header={header}>
      <View style={styles.toolbar}>
        <SyncBanner />
        <SearchInput
          value={typedQuery}
          onChangeText={setTypedQuery}
          placeholder={t('search.placeholder', { count: contactCount })}
        />
      </View>
      {query === '' ? <ContactSections /> : <SearchResults query={query} />}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.page },
});
