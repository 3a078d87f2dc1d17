import { Mutex } from 'async-mutex';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState } from 'react-native';

import type { DictationEndReason, DictationListener, SpeechRecognizer } from '../speechRecognizer';
import { findSpeechLocale } from './speechLocales';
import { runRecognition } from './speechRecognitionRun';

/** Android can emit `end` twice. The delay keeps the second event from ending the next run. */
const START_DELAY_MS = 100;

async function restartUntilStopped(
  locale: string,
  listener: DictationListener,
  stopSignal: AbortSignal,
): Promise<DictationEndReason> {
  while (true) {
    await new Promise((resolve) => setTimeout(resolve, START_DELAY_MS));
    if (stopSignal.aborted) return 'stopped';
    const result = await runRecognition(locale, listener, stopSignal);
    if (stopSignal.aborted) return 'stopped';
    if (result !== 'silence') return result;
  }
}

async function runSession(
  languageTag: string,
  listener: DictationListener,
  stopController: AbortController,
): Promise<DictationEndReason> {
  const locale = await findSpeechLocale(languageTag);
  if (!locale?.isInstalled) return 'languageUnavailable';
  // The speech permission of iOS covers recognition on Apple's servers, which the app never uses.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  if (!granted) return 'permissionDenied';

  // Subscribed after the permission request, because Android's dialog moves the app to the background.
  let wasInterrupted = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'background' || stopController.signal.aborted) return;
    wasInterrupted = true;
    stopController.abort();
  });
  const reason = await restartUntilStopped(locale.tag, listener, stopController.signal).finally(() =>
    subscription.remove(),
  );
  return wasInterrupted ? 'interrupted' : reason;
}

export function createNativeSpeechRecognizer(): SpeechRecognizer {
  // The module's events carry no session id, so a session starts only after the previous one has ended.
  const mutex = new Mutex();
  let activeStopController: AbortController | undefined;

  return {
    async getAvailability(languageTag) {
      const locale = await findSpeechLocale(languageTag);
      if (!locale) return 'unsupported';
      return locale.isInstalled ? 'available' : 'languageNotInstalled';
    },

    async downloadLanguage(languageTag) {
      const locale = await findSpeechLocale(languageTag);
      if (!locale) throw new Error(`No on-device speech model exists for languageTag ${languageTag}`);
      // iOS lists every supported locale as installed.
      if (!locale.isInstalled)
        await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: locale.tag });
    },

    startDictation(languageTag, listener) {
      activeStopController?.abort();
      const stopController = new AbortController();
      activeStopController = stopController;
      mutex
        .runExclusive(() => runSession(languageTag, listener, stopController))
        .then(
          (reason) => listener.onEnd(reason),
          () => listener.onEnd('failed'),
        );
      return { stop: () => stopController.abort() };
    },
  };
}
