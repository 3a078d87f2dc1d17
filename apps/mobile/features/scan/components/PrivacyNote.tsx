import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme/metrics';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <View style={styles.note}>
      <LineIcon icon={ShieldCheck} size="small" />
      <AppText variant="secondary" tone="mutedForeground" style={styles.text}>
        {t('privacyNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: sizes.control.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
