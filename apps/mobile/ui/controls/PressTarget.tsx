import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, sizes } from '@/lib/theme/metrics';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button of at least the minimum touch size that dims while pressed or disabled. */
export function PressTarget({ isDisabled, style, ...pressableProps }: PressTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
