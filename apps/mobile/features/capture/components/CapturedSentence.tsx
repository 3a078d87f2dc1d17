import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { QuotedText } from '@/ui/text/QuotedText';

import type { CaptureValues } from '../model/captureForm';
import { findNeedHighlights } from '../model/highlights';

/** A longer text would push the fields out of view. */
const COLLAPSIBLE_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 4;

export function CapturedSentence({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('capture');
  const needs = useWatch<CaptureValues, 'needs'>({ name: 'needs' });
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > COLLAPSIBLE_LENGTH;

  return (
    <View>
      <QuotedText
        hasRule
        text={text}
        highlights={findNeedHighlights(text, needs)}
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isCollapsible && (
        <PillButton
          variant="link"
          size="small"
          label={isExpanded ? t('showLess') : t('showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: spacing.xs + spacing.xxs, marginBottom: -spacing.sm },
});
