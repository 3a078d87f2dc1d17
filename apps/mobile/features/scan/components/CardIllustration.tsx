import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';

import { CARD_ASPECT_RATIO } from '../model/cropGeometry';
import { CornerBracket, CORNERS } from './CornerBracket';

const CARD_WIDTH = 216;
const FRAME_GAP = spacing.md;

/** A business card inside a viewfinder. */
export function CardIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.card}>
        <View style={styles.logo} />
        <View style={styles.nameLine} />
        <View style={[styles.line, styles.shortLine]} />
        <View style={styles.line} />
      </View>
      {Object.entries(CORNERS).map(([name, corner]) => (
        <View
          key={name}
          style={[
            styles.bracket,
            corner.isLeft ? { left: 0 } : { right: 0 },
            corner.isTop ? { top: 0 } : { bottom: 0 },
          ]}
        >
          <CornerBracket corner={corner} tone="brand" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignSelf: 'center', padding: sizes.touchTarget / 2 + FRAME_GAP },
  bracket: { position: 'absolute' },
  card: {
    width: CARD_WIDTH,
    height: CARD_WIDTH / CARD_ASPECT_RATIO,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.input,
    backgroundColor: colors.cardBackground,
  },
  logo: {
    width: sizes.icon.large,
    height: sizes.icon.large,
    marginBottom: 'auto',
    borderRadius: radii.full,
    backgroundColor: colors.logoAmber,
  },
  nameLine: { width: '55%', height: spacing.md, borderRadius: radii.full, backgroundColor: colors.brand },
  line: { width: '80%', height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.controlBackground },
  shortLine: { width: '40%' },
}));
