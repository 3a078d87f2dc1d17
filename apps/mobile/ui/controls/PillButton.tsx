import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { PressTarget } from './PressTarget';

const VARIANT_COLORS = {
  primary: { fill: 'brand', tone: 'brandForeground' },
  secondary: { fill: 'controlBackground', tone: 'foreground' },
  tinted: { fill: 'brandBackground', tone: 'brand' },
  inverse: { fill: 'foreground', tone: 'background' },
  destructive: { fill: 'destructive', tone: 'destructiveForeground' },
  plain: { fill: 'transparent', tone: 'mutedForeground' },
  link: { fill: 'transparent', tone: 'brand' },
} satisfies Record<string, { fill: ColorName; tone: ColorName }>;

const HORIZONTAL_PADDINGS = { small: spacing.lg, medium: spacing.lg, large: spacing.xxl };

interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof sizes.control;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `ButtonRow`. */
  isWide?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading,
  isDisabled,
  isWide,
  'aria-label': ariaLabel,
  style,
}: PillButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, tone } = VARIANT_COLORS[variant];
  const paddingHorizontal = fill === 'transparent' ? spacing.sm : HORIZONTAL_PADDINGS[size];
  return (
    <PressTarget
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isWide && styles.wide, isLoading && styles.loading, style]}
    >
      <View style={[styles.pill, { minHeight: sizes.control[size], paddingHorizontal, backgroundColor: colors[fill] }]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {icon && !isLoading && <LineIcon icon={icon} size={size === 'small' ? 'small' : 'medium'} tone={tone} />}
        <AppText
          variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  wide: { flexGrow: 1 },
  loading: { opacity: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
