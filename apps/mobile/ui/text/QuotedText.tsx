import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { splitHighlights, type Highlight } from './splitHighlights';

interface QuotedTextProps {
  text: string;
  highlights?: Highlight[];
  variant?: 'body' | 'secondary';
  hasRule?: boolean;
  numberOfLines?: number;
}

export function QuotedText({
  text,
  highlights = [],
  variant = 'secondary',
  hasRule,
  numberOfLines,
}: QuotedTextProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={hasRule && styles.rule}>
      <AppText variant={variant} numberOfLines={numberOfLines}>
        {t('quote.open')}
        {splitHighlights(text, highlights).map((segment, index) => (
          <Text key={index} style={segment.kind && [styles.highlight, styles[segment.kind]]}>
            {segment.text}
          </Text>
        ))}
        {t('quote.close')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { borderLeftWidth: sizes.border.thick, borderLeftColor: colors.border, paddingLeft: spacing.md },
  highlight: { borderRadius: radii.highlight, paddingHorizontal: spacing.xxs },
  seek: { backgroundColor: colors.seekBackground },
  offer: { backgroundColor: colors.brandBackground },
}));
