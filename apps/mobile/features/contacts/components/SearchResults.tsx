import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Contact } from '@/lib/api/types';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { useContactSearch } from '../hooks/useContactSearch';
import { useOpenContact } from '../hooks/useOpenContact';
import { SearchResultRow } from './SearchResultRow';

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('contacts');
  const router = useRouter();
  const openContact = useOpenContact();
  const contacts = useContactSearch(query);
  const listRef = useRef<FlashListRef<Contact>>(null);
  const summary = t('search.resultCount', { count: contacts?.length ?? 0 });

  useAnnouncement(contacts && summary);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (!contacts) return <Spinner isCentered />;
  if (contacts.length === 0) {
    // The message stays at the top, where the open keyboard does not cover its button.
    return (
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <MessageView icon={SearchX} title={t('search.noResults')} message={t('search.noResultsHint', { query })}>
          <PillButton
            variant="tinted"
            icon={UserPlus}
            label={t('search.add')}
            onPress={() => router.navigate({ pathname: '/contact/new', params: { query } })}
          />
        </MessageView>
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={contacts}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<SectionHeading isListItem title={summary} />}
      renderItem={({ item, index }) => (
        <SearchResultRow
          contact={item}
          query={query}
          isFirst={index === 0}
          isLast={index === contacts.length - 1}
          onPress={openContact}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg } });
