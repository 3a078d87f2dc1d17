import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { AppText } from '@/ui/text/AppText';

interface SectionHeadingProps {
  title: string;
  count?: number;
  tone?: ColorName;
  /** In a virtualized list, which has no gap between its items. */
  isListItem?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  count,
  tone = 'mutedForeground',
  isListItem,
  style,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, isListItem ? styles.listItem : styles.stackItem, style]}>
      <AppText role="heading" variant="secondaryStrong" tone={tone} style={styles.title}>
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="secondary" tone="mutedForeground">
          {count}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  stackItem: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  listItem: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
});
