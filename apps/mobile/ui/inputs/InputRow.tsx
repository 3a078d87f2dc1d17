import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme/metrics';
import { typography } from '@/lib/theme/typography';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldError } from './FieldError';

export interface InputRowProps extends BareInputProps {
  label: string;
  /** Drawn in place of `label`, which still names the input for screen readers. */
  overline?: ReactNode;
  icon?: LucideIcon;
  error?: string;
  trailingControl?: ReactNode;
}

export function InputRow({
  label,
  overline,
  icon,
  error,
  trailingControl,
  style,
  ...inputProps
}: InputRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {icon && <LineIcon icon={icon} />}
        <View style={[styles.content, !trailingControl && styles.trailingInset]}>
          <View aria-hidden style={styles.overline}>
            {overline ?? (
              <AppText variant="caption" tone="mutedForeground">
                {label}
              </AppText>
            )}
          </View>
          <BareInput aria-label={label} style={[styles.input, style]} {...inputProps} />
        </View>
        {trailingControl}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  trailingInset: { paddingRight: spacing.md },
  overline: { paddingTop: spacing.sm, pointerEvents: 'none' },
  // The input extends under the label, so that a tap on the label focuses it.
  input: {
    minHeight: sizes.row - spacing.sm,
    marginTop: -typography.caption.lineHeight,
    paddingTop: typography.caption.lineHeight,
    paddingBottom: spacing.sm,
  },
  error: { paddingBottom: spacing.sm },
});
