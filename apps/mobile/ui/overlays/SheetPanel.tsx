import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { durations, radii, sizes, spacing } from '@/lib/theme/metrics';
import { useBottomPadding } from '@/ui/layout/useBottomPadding';
import { AppText } from '@/ui/text/AppText';

import { SheetScrollView } from './SheetScrollView';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface SheetPanelProps {
  /** A swipe down, a tap on the scrim, or Android Back. The sheet stays until `isOpen` is false. */
  onRequestClose(): void;
  title?: string;
  /** Fixed below the title, for a search input. */
  header?: ReactNode;
  footer?: ReactNode;
  /** `list` fills the screen's height and leaves scrolling and margins to `children`. */
  layout?: 'scroll' | 'list';
  children?: ReactNode;
}

export function SheetPanel({
  onRequestClose,
  title,
  header,
  footer,
  layout = 'scroll',
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { paddingBottom } = useBottomPadding();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  // react-native-modal's own swipe captures scrolling and cannot return when the owner refuses to close.
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      const shouldClose = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onRequestClose);
      dragOffset.set(withDelay(shouldClose ? durations.slow : 0, withTiming(0, { duration: durations.normal })));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onRequestClose}
      style={[styles.panel, layout === 'list' && styles.fill, { paddingBottom }, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Pressable
            role="button"
            aria-label={t('close')}
            hitSlop={spacing.md}
            onPress={() => onRequestClose()}
            style={styles.grabberTarget}
          >
            <View style={styles.grabber} />
          </Pressable>
          {title ? (
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.header}>
              {title}
            </AppText>
          ) : null}
        </View>
      </GestureDetector>
      {header ? <View style={styles.header}>{header}</View> : null}
      {layout === 'list' ? <View style={styles.fill}>{children}</View> : <SheetScrollView>{children}</SheetScrollView>}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // In the dark scheme the scrim alone does not separate the sheet from the page.
    boxShadow: `0 0 0 ${sizes.border.thin}px ${colors.pressedOverlay}`,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  grabberTarget: { alignSelf: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  grabber: { width: sizes.control.small, height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.border },
  header: { paddingHorizontal: spacing.page, marginBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.page },
}));
