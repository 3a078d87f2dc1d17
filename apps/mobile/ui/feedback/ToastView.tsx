import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useContext, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { durations, radii, sizes, spacing } from '@/lib/theme/metrics';
import { PressTarget } from '@/ui/controls/PressTarget';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { useBottomPadding } from '@/ui/layout/useBottomPadding';
import { AppText } from '@/ui/text/AppText';

import { VisibleToastContext } from './ToastProvider';

const ICONS = { success: Check, error: CircleAlert, info: Info };
/** The height of the tab bar or of a footer button, plus a gap. */
const BOTTOM_CLEARANCE = Math.max(sizes.tabBar, sizes.control.large) + spacing.md;

export function ToastView({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  const visibleToast = useContext(VisibleToastContext);
  if (!visibleToast || (edge === 'top' && visibleToast.toast.isScreenOnly)) return null;

  const { message, variant = 'success', action } = visibleToast.toast;
  const position =
    edge === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: paddingBottom + BOTTOM_CLEARANCE + visibleToast.offset };
  return (
    <KeyboardStickyView
      enabled={edge === 'bottom'}
      offset={{ opened: keyboardOverlap }}
      style={[styles.anchor, position, !action && styles.passThrough]}
    >
      <Animated.View key={message} entering={FadeIn.duration(durations.normal)} style={styles.toast}>
        <LineIcon icon={ICONS[variant]} tone="toastForeground" />
        <AppText role="alert" tone="toastForeground" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PressTarget onPress={visibleToast.pressAction} style={styles.action}>
            <AppText variant="bodyStrong" tone="toastAction" align="right">
              {action.label}
            </AppText>
          </PressTarget>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: spacing.page, right: spacing.page },
  passThrough: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.control.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.toastBackground,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%' },
}));
