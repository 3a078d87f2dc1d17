import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { maxFontScale } from '@/lib/theme/typography';
import { BareInput } from '@/ui/inputs/BareInput';
import { FieldError } from '@/ui/inputs/FieldError';
import { FieldLabel } from '@/ui/inputs/FieldLabel';
import { AppText } from '@/ui/text/AppText';

import { CODE_LENGTH, extractCode } from '../model/credentials';

/** iOS delivers no touches to a view with an opacity of 0.01 or less. */
const HIDDEN_INPUT_OPACITY = 0.011;

interface CodeInputProps {
  label: string;
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** One invisible input lies over the digit cells, so that autofill, paste and screen readers see a single field. */
export function CodeInput({ label, code, error, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalid,
                isFocused && index === code.length && styles.active,
              ]}
            >
              <AppText variant="name" maxFontSizeMultiplier={maxFontScale.chrome}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <BareInput
          aria-label={label}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: sizes.control.large + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: sizes.border.thin,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  invalid: { borderColor: colors.destructive },
  active: { borderWidth: sizes.border.thick, borderColor: colors.brand },
  input: { opacity: HIDDEN_INPUT_OPACITY },
}));
