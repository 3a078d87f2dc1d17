import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/metrics';

interface CardProps extends ViewProps {
  /** Rounder and with a shadow, for a box that takes input. */
  isRaised?: boolean;
}

export function Card({ isRaised, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isRaised && styles.raised, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.cardBackground },
  raised: { borderRadius: radii.sheet, boxShadow: `0 ${spacing.xs}px ${spacing.lg}px ${colors.shadow}` },
}));
