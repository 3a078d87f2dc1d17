import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { AppText } from '@/ui/text/AppText';

interface SpinnerProps {
  label?: string;
  /** Centers a large indicator in the available space instead of drawing one line. */
  isCentered?: boolean;
}

export function Spinner({ label, isCentered }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('loading')}
      style={isCentered ? styles.centered : styles.inline}
    >
      <ActivityIndicator aria-hidden size={isCentered ? 'large' : 'small'} color={colors.brand} />
      {label ? (
        <AppText
          variant="secondary"
          tone="mutedForeground"
          align={isCentered ? 'center' : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  label: { flexShrink: 1 },
});
