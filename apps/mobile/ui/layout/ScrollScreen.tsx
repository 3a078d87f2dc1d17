import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme/metrics';

import { PlainScreen, type PlainScreenProps } from './PlainScreen';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends PlainScreenProps {
  /** Enables pull-to-refresh; the indicator shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  /** Extra height that stays visible between the focused input and the keyboard, for a button below the input. */
  keyboardClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls within the page margins and keeps the focused input above the keyboard and the footer. */
export function ScrollScreen({
  header,
  footer,
  onRefresh,
  keyboardClearance = 0,
  contentStyle,
  children,
}: ScrollScreenProps): ReactElement {
  const { paddingBottom } = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  const measuredFooter = footer ? (
    <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </View>
  ) : null;

  return (
    <PlainScreen header={header} footer={measuredFooter}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight + spacing.xxl : 0) + keyboardClearance + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : paddingBottom }, contentStyle]}
        refreshControl={refreshControl}
      >
        {children}
      </KeyboardAwareScrollView>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.page },
  footer: { gap: spacing.sm },
});
