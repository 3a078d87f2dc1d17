import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { opacities, sizes, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { RowText, type RowTextProps } from './RowText';

interface RowProps extends RowTextProps {
  icon?: LucideIcon;
  /** Part of the press target, like `trailing`: an avatar or a mark. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Beside the press target, like `trailingControl`, so that a screen reader can reach it. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  'aria-label'?: string;
  onPress?(): void;
  onLongPress?(): void;
}

export function Row({
  icon,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  value,
  hasChevron,
  isDestructive,
  isDisabled,
  isLoading,
  role = 'button',
  isChecked,
  'aria-label': ariaLabel,
  onPress,
  onLongPress,
  ...textProps
}: RowProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const destructiveTone = isDestructive ? 'destructive' : undefined;
  const contentStyle = [
    styles.content,
    !leadingControl && styles.leadingInset,
    !trailingControl && styles.trailingInset,
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {icon && <LineIcon icon={icon} tone={destructiveTone} />}
      {leading}
      <RowText tone={destructiveTone} {...textProps} />
      {value ? (
        <AppText variant={hasChevron ? 'body' : 'caption'} tone="mutedForeground" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {isLoading && <ActivityIndicator aria-hidden color={colors.mutedForeground} />}
      {hasChevron && !isLoading && <LineIcon icon={ChevronRight} />}
    </>
  );

  return (
    <View style={[styles.row, isPressed && styles.pressed]}>
      {leadingControl ? <View style={styles.control}>{leadingControl}</View> : null}
      {onPress ? (
        <Pressable
          role={role}
          aria-label={ariaLabel}
          aria-checked={isChecked}
          aria-busy={isLoading}
          disabled={isDisabled || isLoading}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={contentStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible aria-label={ariaLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {trailingControl ? <View style={styles.control}>{trailingControl}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.pressedOverlay },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  leadingInset: { paddingLeft: spacing.lg },
  trailingInset: { paddingRight: spacing.lg },
  disabled: { opacity: opacities.disabled },
  value: { maxWidth: '40%' },
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
}));
