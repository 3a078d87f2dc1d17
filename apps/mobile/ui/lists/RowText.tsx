import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { AppText } from '@/ui/text/AppText';

export interface RowTextProps {
  title: string;
  /** A small label above `title`, which then reads as its value in regular weight. */
  overline?: ReactNode;
  subtitle?: ReactNode;
  tone?: ColorName;
  /** Truncates `title` and a text `subtitle`; both wrap by default. */
  numberOfLines?: number;
}

export function RowText({ title, overline, subtitle, tone, numberOfLines }: RowTextProps): ReactElement {
  return (
    <View style={styles.column}>
      {typeof overline === 'string' ? (
        <AppText variant="caption" tone="mutedForeground">
          {overline}
        </AppText>
      ) : (
        overline
      )}
      <AppText variant={overline ? 'body' : 'bodyStrong'} tone={tone} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {subtitle && typeof subtitle === 'string' ? (
        <AppText variant="secondary" tone="mutedForeground" numberOfLines={numberOfLines}>
          {subtitle}
        </AppText>
      ) : (
        subtitle || null
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
