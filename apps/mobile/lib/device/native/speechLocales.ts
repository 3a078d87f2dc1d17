import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Older Android versions treat offline recognition as a hint and can send audio to a server. */
const MIN_ANDROID_API_LEVEL = 33;
const DEFAULT_LOCALES = ['en-US', 'de-DE'];

export interface SpeechLocale {
  tag: string;
  isInstalled: boolean;
}

function getLanguage(languageTag: string): string {
  return languageTag.replace(/[-_].*/, '');
}

/** A phone's own tag, such as `en-DE`, often has no model, so another locale of the language is accepted. */
function findClosestLocale(locales: string[], languageTag: string): string | undefined {
  const candidates = locales.filter((locale) => getLanguage(locale) === getLanguage(languageTag));
  return [languageTag, ...DEFAULT_LOCALES].find((locale) => candidates.includes(locale)) ?? candidates[0];
}

/** Null when this phone cannot recognize the language on the device. */
export async function findSpeechLocale(languageTag: string): Promise<SpeechLocale | null> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;

  // Android rejects when its recognition service cannot list its languages.
  const support = await ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => null);
  if (!support) return null;

  const installedTag = findClosestLocale(support.installedLocales, languageTag);
  const tag = installedTag ?? findClosestLocale(support.locales, languageTag);
  return tag ? { tag, isInstalled: tag === installedTag } : null;
}
