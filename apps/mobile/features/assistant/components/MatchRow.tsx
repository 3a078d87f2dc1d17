import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/lib/i18n/locale';
import { findWordRanges } from '@/lib/search/highlights';
import { spacing } from '@/lib/theme/metrics';
import { PressTarget } from '@/ui/controls/PressTarget';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';
import { QuotedText } from '@/ui/text/QuotedText';

import { getReason, type Match } from '../model/answers';
import { extractExcerpt } from '../model/excerpt';
import { getSentenceKind, getSentenceText, type Sentence } from '../model/sentences';

const MAX_QUOTE_LENGTH = 160;

function MatchQuote({ sentence, words }: { sentence: Sentence; words: string[] }): ReactElement {
  const text = useMemo(() => extractExcerpt(getSentenceText(sentence), words, MAX_QUOTE_LENGTH), [sentence, words]);
  const kind = getSentenceKind(sentence) === 'seek' ? 'seek' : 'offer';
  return (
    <View style={styles.quote}>
      <QuotedText hasRule text={text} highlights={findWordRanges(text, words).map((range) => ({ ...range, kind }))} />
    </View>
  );
}

export function MatchRow({ match }: { match: Match }): ReactElement {
  const locale = useLocale();
  const { contact, sentence, result } = match;
  return (
    <PressTarget role="link" onPress={() => router.push(`/contact/${contact.id}`)} style={styles.row}>
      <PersonAvatar id={contact.id} name={contact.name} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
            {contact.name}
          </AppText>
          <LineIcon icon={ChevronRight} />
        </View>
        <AppText variant="secondary" tone="mutedForeground">
          {getReason(match, locale)}
        </AppText>
        {sentence && <MatchQuote sentence={sentence} words={result.matchedWords} />}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  quote: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
