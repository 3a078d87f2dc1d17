import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { i18n, type Locale } from './i18n';
import { resources } from './resources';

export type LocalePreference = 'system' | Locale;

function findSupportedLocale(languageCodes: (string | null)[]): Locale {
  return languageCodes.find((code): code is Locale => code !== null && code in resources) ?? 'en';
}

/** `system` resolves to the first supported language in the phone's list, or to English. */
export function resolveLocale(preference: LocalePreference): Locale {
  if (preference !== 'system') return preference;
  return findSupportedLocale(getLocales().map((locale) => locale.languageCode));
}

/** The language on screen. Change it with `i18n.changeLanguage`. */
export function useLocale(): Locale {
  return findSupportedLocale([useTranslation('common', { i18n }).i18n.language]);
}

/** The country in the phone's settings, such as "DE". It decides how a national phone number is read. */
export function getRegionCode(): string | null {
  return getLocales()[0].regionCode;
}
