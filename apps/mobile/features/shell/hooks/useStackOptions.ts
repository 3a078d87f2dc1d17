import { useTheme } from '@/lib/theme/ThemeProvider';

/** Screens draw their own headers. */
export function useStackOptions(): { headerShown: false; contentStyle: { backgroundColor: string } } {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.background } };
}
