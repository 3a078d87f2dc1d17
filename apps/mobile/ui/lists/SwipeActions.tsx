import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { sizes, spacing } from '@/lib/theme/metrics';
import { maxFontScale } from '@/lib/theme/typography';
import { PressTarget } from '@/ui/controls/PressTarget';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface SwipeActionsProps {
  /** Hidden from screen readers, so the row must also offer them in a menu. */
  actions: SwipeAction[];
  children: ReactNode;
}

export function SwipeActions({ actions, children }: SwipeActionsProps): ReactElement {
  const styles = useStyles();

  function renderAction(action: SwipeAction, swipeable: SwipeableMethods): ReactElement {
    const tone = action.isDestructive ? 'destructiveForeground' : 'seek';
    return (
      <PressTarget
        key={action.label}
        tabIndex={-1}
        onPress={() => {
          swipeable.close();
          action.onPress();
        }}
        style={[styles.action, action.isDestructive && styles.destructive]}
      >
        <LineIcon icon={action.icon} tone={tone} />
        <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={maxFontScale.chrome}>
          {action.label}
        </AppText>
      </PressTarget>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.foreground}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          {actions.map((action) => renderAction(action, swipeable))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  foreground: { backgroundColor: colors.cardBackground },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: sizes.touchTarget + spacing.xxl,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.seekBackground,
  },
  destructive: { backgroundColor: colors.destructive },
}));
