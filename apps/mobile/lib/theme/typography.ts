import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import type { TextStyle } from 'react-native';

/** The argument for `useFonts`. */
export const fontAssets = { SourceSans3_400Regular, SourceSans3_600SemiBold, SourceSans3_700Bold };

// Each weight is its own family, because Android ignores fontWeight for fonts loaded at run time.
const REGULAR = 'SourceSans3_400Regular';
const SEMIBOLD = 'SourceSans3_600SemiBold';
const BOLD = 'SourceSans3_700Bold';

export const typography = {
  display: { fontFamily: BOLD, fontSize: 40, lineHeight: 48, letterSpacing: -0.6 },
  tabTitle: { fontFamily: BOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.4 },
  name: { fontFamily: BOLD, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28 },
  lead: { fontFamily: REGULAR, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: REGULAR, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 23 },
  secondary: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 17 },
  tiny: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Values for `maxFontSizeMultiplier`: `content` for text that can wrap, `chrome` for bars and badges. */
export const maxFontScale = { content: 2, chrome: 1.3 } as const;
