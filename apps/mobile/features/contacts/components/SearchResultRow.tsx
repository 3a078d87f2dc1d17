import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/lib/store/hooks';
import { selectContactChildren } from '@/lib/store/selectors';
import { spacing } from '@/lib/theme/metrics';
import { AppText } from '@/ui/text/AppText';
import { NeedLabel } from '@/ui/text/NeedLabel';
import { QuotedText } from '@/ui/text/QuotedText';
import { splitHighlights, type Highlight } from '@/ui/text/splitHighlights';

import { findSearchExcerpt, type SearchExcerpt } from '../model/searchExcerpt';
import { ContactRow, type ContactRowProps } from './ContactRow';

export function SearchResultRow({ query, ...rowProps }: ContactRowProps & { query: string }): ReactElement {
  const { contact } = rowProps;
  const children = useAppSelector((state) => selectContactChildren(state, contact.id));
  const excerpt = useMemo(() => findSearchExcerpt(contact, children, query), [contact, children, query]);
  return <ContactRow subtitle={excerpt && <Excerpt {...excerpt} />} {...rowProps} />;
}

function Excerpt({ kind, text, ranges }: SearchExcerpt): ReactElement {
  const { t } = useTranslation('contacts');
  const highlights = ranges.map((range): Highlight => ({ ...range, kind: kind === 'seek' ? 'seek' : 'offer' }));

  if (kind === 'field' || kind === 'familyLocation') {
    return (
      <AppText variant="secondary" tone="mutedForeground" numberOfLines={2}>
        {kind === 'familyLocation' && `${t('field.familyLocation')} `}
        {splitHighlights(text, highlights).map((segment, index) =>
          segment.kind ? (
            <AppText key={index} variant="secondaryStrong" tone="brand">
              {segment.text}
            </AppText>
          ) : (
            segment.text
          ),
        )}
      </AppText>
    );
  }
  return (
    <View style={styles.sentence}>
      {kind !== 'note' && <NeedLabel kind={kind} />}
      <QuotedText text={text} highlights={highlights} numberOfLines={2} />
    </View>
  );
}

const styles = StyleSheet.create({ sentence: { gap: spacing.xxs, paddingVertical: spacing.xxs } });
