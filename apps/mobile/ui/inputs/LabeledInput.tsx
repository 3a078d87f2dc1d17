import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { AppText } from '@/ui/text/AppText';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

export interface LabeledInputProps extends BareInputProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  /** A `RoundButton` inside the frame. */
  trailingControl?: ReactNode;
}

export function LabeledInput({
  label,
  error,
  hint,
  isOptional,
  trailingControl,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <FieldLabel label={label} isOptional={isOptional} />
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <BareInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailingControl ? <View style={styles.control}>{trailingControl}</View> : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="mutedForeground" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    borderRadius: radii.input,
    borderWidth: sizes.border.thin,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.destructive },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: { minHeight: sizes.control.large * 2, maxHeight: sizes.control.large * 4 },
  control: { alignSelf: 'flex-end', padding: spacing.xxs },
  hint: { paddingHorizontal: spacing.xs },
}));
