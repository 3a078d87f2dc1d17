import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import type { DictationAvailability } from '@/lib/device/speechRecognizer';
import { useLocale } from '@/lib/i18n/locale';
import { useAppSelector } from '@/lib/store/hooks';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { DEFAULT_DICTATION_LANGUAGES } from '../model/dictationLanguages';

interface DictationSupport {
  languageTag: string;
  /** Undefined until the recognizer has answered. */
  availability: DictationAvailability | undefined;
  checkAvailability(): void;
}

export function useDictationSupport(): DictationSupport {
  const { speechRecognizer } = useDevice();
  const locale = useLocale();
  const languageTag =
    useAppSelector((state) => state.settings.dictationLanguage) ?? DEFAULT_DICTATION_LANGUAGES[locale];
  const [availability, setAvailability] = useState<DictationAvailability>();

  const checkAvailability = useCallback(() => {
    speechRecognizer.getAvailability(languageTag).then(setAvailability, () => setAvailability('unsupported'));
  }, [speechRecognizer, languageTag]);

  useEffect(checkAvailability, [checkAvailability]);
  // A language can be installed in the phone's settings while the app is in the background.
  useForegroundEffect(checkAvailability);

  return { languageTag, availability, checkAvailability };
}
