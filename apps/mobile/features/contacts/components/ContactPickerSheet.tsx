import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { spacing } from '@/lib/theme/metrics';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';
import { SearchInput } from '@/ui/inputs/SearchInput';
import { BottomSheet } from '@/ui/overlays/BottomSheet';

import { useContactSearch } from '../hooks/useContactSearch';
import { selectSortedContacts } from '../model/selectors';
import { ContactRow } from './ContactRow';

interface ContactPickerSheetProps {
  isOpen: boolean;
  title: string;
  /** The sheet stays until `isOpen` is false. */
  onSelect(contact: Contact): void;
  onRequestClose(): void;
  onClosed?(): void;
}

export function ContactPickerSheet({ onSelect, ...sheetProps }: ContactPickerSheetProps): ReactElement {
  return (
    <BottomSheet layout="list" {...sheetProps}>
      <ContactPicker onSelect={onSelect} />
    </BottomSheet>
  );
}

/** Mounted only while the sheet shows, so a closed sheet sorts nothing and forgets its query. */
function ContactPicker({ onSelect }: Pick<ContactPickerSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('contacts');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const allContacts = useAppSelector(selectSortedContacts);
  const matches = useContactSearch(query);
  const contacts = query === '' ? allContacts : matches;

  return (
    <View style={styles.picker}>
      <SearchInput
        value={typedQuery}
        onChangeText={setTypedQuery}
        placeholder={t('search.placeholder', { count: allContacts.length })}
      />
      {contacts ? (
        <FlashList
          key={query}
          data={contacts}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <MessageView icon={SearchX} title={t(query === '' ? 'empty.title' : 'search.noResults')} />
          }
          renderItem={({ item, index }) => (
            <ContactRow
              contact={item}
              isFirst={index === 0}
              isLast={index === contacts.length - 1}
              onPress={onSelect}
            />
          )}
        />
      ) : (
        <Spinner isCentered />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.page } });
