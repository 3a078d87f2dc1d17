import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { PressTarget } from './PressTarget';

const MAX_BADGE_COUNT = 99;

const VARIANT_COLORS = {
  header: { fill: 'cardBackground', tone: 'foreground' },
  filled: { fill: 'controlBackground', tone: 'foreground' },
  brand: { fill: 'brand', tone: 'brandForeground' },
  destructive: { fill: 'destructive', tone: 'destructiveForeground' },
  plain: { fill: 'transparent', tone: 'mutedForeground' },
} satisfies Record<string, { fill: ColorName; tone: ColorName }>;

interface RoundButtonProps {
  icon: LucideIcon;
  /** For screen readers. With `badgeCount`, it must state the count. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'header',
  badgeCount = 0,
  isDisabled,
  isLoading,
}: RoundButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { fill, tone } = VARIANT_COLORS[isDisabled && variant === 'brand' ? 'filled' : variant];
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.circle, { backgroundColor: colors[fill] }]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[tone]} /> : <LineIcon icon={icon} tone={tone} />}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tiny" tone="destructiveForeground" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.full, alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    minWidth: sizes.icon.medium,
    height: sizes.icon.medium,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.destructive,
  },
}));
