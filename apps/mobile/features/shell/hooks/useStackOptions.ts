import { useAppTheme } from '@/lib/theme/ThemeProvider';

/** Screens draw their own headers. */
export function useStackOptions(): { headerShown: false; contentStyle: { backgroundColor: string } } {
  return { headerShown: false, contentStyle: { backgroundColor: useAppTheme().colors.background } };
}
