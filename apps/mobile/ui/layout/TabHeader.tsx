import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme/metrics';
import { maxFontScale } from '@/lib/theme/typography';
import { AppText } from '@/ui/text/AppText';

export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="tabTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.chrome}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.sm * 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
