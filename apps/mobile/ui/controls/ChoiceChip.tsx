import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { PressTarget } from './PressTarget';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** When defined, the chip is a radio button; otherwise it is a button. */
  isSelected?: boolean;
}

export function ChoiceChip({ label, onPress, icon, isSelected }: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'brandForeground' : 'foreground';
  return (
    <PressTarget
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <LineIcon icon={icon} size="small" tone={tone} />}
        <AppText variant="secondaryStrong" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressTarget>
  );
}

/** Wraps its chips. With `label`, it is a radio group. */
export function ChipGroup({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.control.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground,
  },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
