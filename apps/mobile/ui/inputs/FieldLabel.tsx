import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { AppText } from '@/ui/text/AppText';

export function FieldLabel({ label, isOptional }: { label: string; isOptional?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="secondaryStrong" style={styles.label}>
      {label}
      {isOptional && <AppText variant="secondary" tone="mutedForeground">{` ${t('optional')}`}</AppText>}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
