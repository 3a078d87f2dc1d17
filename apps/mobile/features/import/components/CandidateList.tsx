import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { AppText } from '@/ui/text/AppText';

import type { Selection } from '../hooks/useSelection';
import { type Candidate, filterCandidates } from '../model/candidates';
import type { ContactMatcher } from '../model/ContactMatcher';
import { CandidateRow } from './CandidateRow';

interface CandidateListProps extends Selection {
  candidates: Candidate[];
  matcher: ContactMatcher;
  query: string;
}

export const CandidateList = memo(function CandidateList({
  candidates,
  matcher,
  query,
  selectedIds,
  setSelected,
}: CandidateListProps): ReactElement {
  const { t } = useTranslation(['import', 'contacts']);
  const listRef = useRef<FlashListRef<Candidate>>(null);
  const matches = useMemo(() => filterCandidates(candidates, query), [candidates, query]);
  const resultSummary = query === '' ? null : t('contacts:search.resultCount', { count: matches.length });
  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));

  useAnnouncement(resultSummary);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function toggleAllMatches(): void {
    const matchIds = matches.map(({ id }) => id);
    setSelected(matchIds, !areAllSelected);
  }

  if (matches.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <MessageView icon={SearchX} title={t('contacts:search.noResults')} message={t('noResultsHint', { query })} />
      </ScrollView>
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="secondary" tone="mutedForeground" style={styles.hint}>
        {resultSummary ?? t('hint')}
      </AppText>
      <PillButton
        variant="link"
        size="small"
        label={areAllSelected ? t('deselectAll') : t('selectAll')}
        onPress={toggleAllMatches}
      />
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CandidateRow
          candidate={item}
          matcher={matcher}
          isSelected={selectedIds.has(item.id)}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          setSelected={setSelected}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xs },
  hint: { flex: 1, paddingVertical: spacing.sm },
});
