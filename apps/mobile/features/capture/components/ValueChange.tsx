import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/lib/theme/metrics';
import { AppText } from '@/ui/text/AppText';

interface ValueChangeProps {
  oldValue: string;
  newValue: string;
}

/** Goes below a row with an icon and says which stored value Save replaces. */
export function ValueChange({ oldValue, newValue }: ValueChangeProps): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <AppText
      variant="captionStrong"
      tone="mutedForeground"
      aria-label={t('valueChangeLabel', { oldValue, newValue })}
      style={styles.text}
    >
      {t('valueChange', { oldValue, newValue })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    marginTop: -spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg + sizes.icon.medium + spacing.md,
    paddingRight: spacing.lg,
  },
});
