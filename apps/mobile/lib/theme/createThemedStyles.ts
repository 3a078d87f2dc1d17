import { StyleSheet } from 'react-native';

import { colorsByScheme, type Colors } from './colors';
import { useAppTheme } from './ThemeProvider';

/** Builds a style sheet once per color scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useThemedStyles() {
    return stylesByScheme[useAppTheme().colorScheme];
  };
}
