import { useLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import { i18n } from '@/lib/i18n/i18n';
import { type LocalePreference, resolveLocale } from '@/lib/i18n/locale';
import { type AppearancePreference, ThemeProvider, useAppTheme } from '@/lib/theme/ThemeProvider';
import { KitProvider } from '@/ui/KitProvider';

interface AppFrameProps {
  appearance?: AppearancePreference;
  language?: LocalePreference;
  children: ReactNode;
}

function SystemChrome(): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}

/** Replaces the splash screen and gives its children the theme, the language and the kit's hosts. */
export function AppFrame({ appearance = 'system', language = 'system', children }: AppFrameProps): ReactElement {
  const { systemAppearance } = useDevice();
  // Android keeps the app running when the phone's language changes.
  const systemLanguageTags = useLocales()
    .map(({ languageTag }) => languageTag)
    .join();

  useLayoutEffect(() => void i18n.changeLanguage(resolveLocale(language)), [language, systemLanguageTags]);
  useLayoutEffect(() => systemAppearance.setAppearance(appearance), [systemAppearance, appearance]);
  useEffect(() => void hideAsync(), []);

  return (
    <ThemeProvider appearance={appearance}>
      <SystemChrome />
      <KitProvider>{children}</KitProvider>
    </ThemeProvider>
  );
}
