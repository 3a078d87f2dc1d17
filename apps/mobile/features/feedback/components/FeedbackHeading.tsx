import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { AppText } from '@/ui/text/AppText';

export function FeedbackHeading({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="secondary" tone="mutedForeground">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingVertical: spacing.xs } });
