import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScale, typography } from '@/lib/theme/typography';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame or a visible label; the caller passes `aria-label`. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  return (
    <TextInput
      placeholderTextColor={colors.mutedForeground}
      cursorColor={colors.brand}
      selectionHandleColor={colors.brand}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScale.content}
      style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.foreground }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // iOS misaligns a single-line input that has a lineHeight.
  input: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize, minWidth: 0, padding: 0 },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
