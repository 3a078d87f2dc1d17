import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/lib/store/hooks';
import { spacing } from '@/lib/theme/metrics';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { AppText } from '@/ui/text/AppText';

export function FirstSyncProgress(): ReactElement | null {
  const { t } = useTranslation('sync');
  const firstSync = useAppSelector((state) => state.offlineCopy.checkpoint.firstSync);
  if (!firstSync) return null;

  const { loadedCount, totalCount } = firstSync;
  return (
    <View style={styles.container}>
      <AppText variant="secondary" tone="mutedForeground">
        {t('firstSync')}
      </AppText>
      <ProgressBar label={t('firstSync')} fraction={totalCount > 0 ? Math.min(loadedCount / totalCount, 1) : 0} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm, padding: spacing.xs } });
