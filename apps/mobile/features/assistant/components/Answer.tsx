import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { AssistantResult } from '@/lib/api/types';
import { useLocale } from '@/lib/i18n/locale';
import { useAppSelector } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { RowGroup } from '@/ui/lists/RowGroup';
import { AppText } from '@/ui/text/AppText';

import { type Match, resolveMatches, summarizeMatches } from '../model/answers';
import { MatchRow } from './MatchRow';

/** As many as fit on a screen below their question. */
const COLLAPSED_MATCH_COUNT = 3;

function areMatchesEqual(first: Match[], second: Match[]): boolean {
  return first.length === second.length && first.every((match, index) => shallowEqual(match, second[index]));
}

/** Renders from the current records, so that a deleted contact leaves the list and the count. */
export function Answer({ messageId, results }: { messageId: string; results: AssistantResult[] }): ReactElement {
  const { t } = useTranslation('assistant');
  const locale = useLocale();
  const matches = useAppSelector((state) => resolveMatches(selectRecords(state), results), areMatchesEqual);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [messageId]);
  // One more match takes hardly more space than the button that would hide it.
  const isCollapsed = !isExpanded && matches.length > COLLAPSED_MATCH_COUNT + 1;
  const visibleMatches = isCollapsed ? matches.slice(0, COLLAPSED_MATCH_COUNT) : matches;

  return (
    <View style={styles.answer}>
      <AppText style={styles.summary}>{summarizeMatches(matches, locale)}</AppText>
      {matches.length > 0 && (
        <RowGroup>
          {visibleMatches.map((match) => (
            <MatchRow key={match.contact.id} match={match} />
          ))}
          {isCollapsed && (
            <PillButton
              variant="link"
              label={t('showMore', { count: matches.length - COLLAPSED_MATCH_COUNT })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { gap: spacing.sm }, summary: { paddingHorizontal: spacing.xs } });
