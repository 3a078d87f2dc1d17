import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router/react-navigation';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/lib/store/hooks';
import { runSync } from '@/lib/sync/runSync';
import { spacing } from '@/lib/theme/metrics';
import { useRefreshControl } from '@/ui/layout/useRefreshControl';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOpenContact } from '../hooks/useOpenContact';
import { buildSections, type ListItem } from '../model/sections';
import { selectSortedContacts } from '../model/selectors';
import { ALPHABET_INDEX_WIDTH, AlphabetIndex } from './AlphabetIndex';
import { ContactRow } from './ContactRow';

/** A shorter list fits on one screen. */
const MIN_INDEXED_CONTACT_COUNT = 6;

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: ListItem): string {
  return typeof item === 'string' ? 'heading' : 'contact';
}

export const ContactSections = memo(function ContactSections(): ReactElement {
  const dispatch = useAppDispatch();
  const openContact = useOpenContact();
  const refreshControl = useRefreshControl(() => dispatch(runSync()));
  const contacts = useFocusedSelector(selectSortedContacts);
  const { items, headingIndexByLetter } = useMemo(() => buildSections(contacts), [contacts]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const hasIndex = contacts.length >= MIN_INDEXED_CONTACT_COUNT;
  useScrollToTop(listRef);

  function scrollToLetter(letter: string): void {
    void listRef.current?.scrollToIndex({ index: headingIndexByLetter.get(letter) ?? 0, animated: false });
  }

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (typeof item === 'string') return <SectionHeading isListItem title={item} />;
    return (
      <ContactRow
        contact={item}
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
        onPress={openContact}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={!hasIndex}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={hasIndex ? styles.indexedContent : styles.content}
      />
      {hasIndex && <AlphabetIndex usedLetters={[...headingIndexByLetter.keys()]} onSelect={scrollToLetter} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  indexedContent: { paddingLeft: spacing.page, paddingRight: ALPHABET_INDEX_WIDTH, paddingBottom: spacing.lg },
});
