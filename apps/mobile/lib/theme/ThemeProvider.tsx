import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export type AppearancePreference = 'system' | ColorScheme;

interface ThemeValue {
  colorScheme: ColorScheme;
  colors: Colors;
}

interface ThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

const ColorSchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>{children}</ColorSchemeContext>
  );
}

export function useAppTheme(): ThemeValue {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: colorsByScheme[colorScheme] };
}
