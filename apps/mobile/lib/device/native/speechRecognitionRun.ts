import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { DictationEndReason, DictationListener } from '../speechRecognizer';

/** How long to wait for the `end` event, which iOS omits after a setup error. */
const END_TIMEOUT_MS = 2000;
const VOLUME_INTERVAL_MS = 100;
/** The module reports volume from -2 to 10; values below 0 are inaudible. */
const MAX_VOLUME = 10;

export type RunResult = 'silence' | Exclude<DictationEndReason, 'stopped'>;

const RESULTS_BY_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, RunResult>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  interrupted: 'interrupted',
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'languageUnavailable',
  // On iOS this code means that the language model is missing or that dictation is switched off.
  'service-not-allowed': Platform.OS === 'ios' ? 'languageUnavailable' : 'permissionDenied',
};

/** Runs the native recognizer once, until it ends by itself or `stopSignal` aborts. */
export function runRecognition(
  locale: string,
  listener: DictationListener,
  stopSignal: AbortSignal,
): Promise<RunResult> {
  return new Promise((resolve) => {
    let interimText = '';
    let hasStarted = false;
    let errorResult: RunResult | undefined;
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    /** A run can end without a final result, so pending interim text counts as final. */
    function commitText(finalText: string): void {
      const text = finalText || interimText;
      interimText = '';
      if (text) listener.onFinalText(text);
    }

    function finishRun(): void {
      clearTimeout(endTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      stopSignal.removeEventListener('abort', requestStop);
      commitText('');
      resolve(errorResult ?? (hasStarted ? 'silence' : 'failed'));
    }

    function startEndTimer(): void {
      endTimer ??= setTimeout(() => {
        finishRun();
        ExpoSpeechRecognitionModule.abort();
      }, END_TIMEOUT_MS);
    }

    function requestStop(): void {
      startEndTimer();
      ExpoSpeechRecognitionModule.stop();
    }

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('start', () => {
        hasStarted = true;
      }),
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        const text = results[0]?.transcript.trim() ?? '';
        if (isFinal) return commitText(text);
        if (!text) return;
        interimText = text;
        listener.onInterimText(text);
      }),
      ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) => {
        listener.onVolume(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        errorResult ??= RESULTS_BY_ERROR[error] ?? 'failed';
        startEndTimer();
      }),
      ExpoSpeechRecognitionModule.addListener('end', finishRun),
    ];
    stopSignal.addEventListener('abort', requestStop);

    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    });
  });
}
