import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/metrics';
import { maxFontScale } from '@/lib/theme/typography';
import { AppText } from '@/ui/text/AppText';

import { PressTarget } from './PressTarget';

interface SegmentPickerProps<Value> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentPickerProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                tone={isSelected ? 'foreground' : 'mutedForeground'}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={maxFontScale.chrome}
              >
                {option.label}
              </AppText>
            </View>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.controlBackground,
  },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.sheet - spacing.xs },
  selected: { backgroundColor: colors.selectedSegmentBackground },
}));
