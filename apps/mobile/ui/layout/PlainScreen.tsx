import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/metrics';

import { useBottomPadding } from './useBottomPadding';

export interface PlainScreenProps {
  header?: ReactNode;
  /** Fixed at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The page without margins or scrolling, for content that brings its own. */
export function PlainScreen({ header, footer, children }: PlainScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { paddingBottom, keyboardOverlap } = useBottomPadding();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }} style={[styles.footer, { paddingBottom }]}>
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
}));
