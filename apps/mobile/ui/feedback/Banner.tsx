import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { PressTarget } from '@/ui/controls/PressTarget';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { useAnnouncement } from './useAnnouncement';

const VARIANT_COLORS = {
  neutral: { fill: 'controlBackground', tone: 'foreground', actionTone: 'brand' },
  success: { fill: 'brandBackground', tone: 'brand', actionTone: 'brand' },
  warning: { fill: 'seekBackground', tone: 'seek', actionTone: 'seek' },
  error: { fill: 'destructiveBackground', tone: 'destructive', actionTone: 'destructive' },
} satisfies Record<string, Record<string, ColorName>>;

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, icon, variant = 'neutral', action }: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, tone, actionTone } = VARIANT_COLORS[variant];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      {icon && <LineIcon icon={icon} size="small" tone={tone} />}
      <AppText role={variant === 'error' ? 'alert' : undefined} variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressTarget onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondaryStrong" tone={actionTone} align="right">
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.control.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
});
