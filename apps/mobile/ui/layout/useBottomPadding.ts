import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/lib/theme/metrics';

interface BottomPadding {
  /** Keeps the last element clear of the home indicator or navigation bar. */
  paddingBottom: number;
  /** The part of `paddingBottom` that an open keyboard may cover. */
  keyboardOverlap: number;
}

export function useBottomPadding(): BottomPadding {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
  return { paddingBottom, keyboardOverlap: paddingBottom - spacing.md };
}
