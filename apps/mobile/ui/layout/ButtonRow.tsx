import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

/** Buttons side by side; one that does not fit moves to the next line. */
export function ButtonRow({ isCentered, children }: { isCentered?: boolean; children: ReactNode }): ReactElement {
  return <View style={[styles.row, isCentered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  centered: { justifyContent: 'center' },
});
