import type { Locale } from '@/lib/api/types';

/** Each language under its own name, by BCP 47 tag. */
export const DICTATION_LANGUAGE_NAMES: Record<string, string> = {
  'de-DE': 'Deutsch',
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  'es-ES': 'Español',
  'fr-FR': 'Français',
  'it-IT': 'Italiano',
};

export const DEFAULT_DICTATION_LANGUAGES: Record<Locale, string> = { en: 'en-US', de: 'de-DE' };
