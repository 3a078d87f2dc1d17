import { ExpoSpeechRecognitionModule as speechModule } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import { createNativeSpeechRecognizer } from '../nativeSpeechRecognizer';

jest.mock('expo-speech-recognition', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  emitter.addListener = (name, listener) => {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  };
  return { ExpoSpeechRecognitionModule: emitter };
});

let recognizer;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  AppState.addEventListener = jest.fn(() => ({ remove: jest.fn() }));
  Object.assign(speechModule.removeAllListeners(), {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['de-DE', 'en-AU', 'en-US'], installedLocales: ['en-AU', 'en-US'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    androidTriggerOfflineModelDownload: jest.fn(),
    start: jest.fn(() => speechModule.emit('start')),
    stop: jest.fn(() => speechModule.emit('end')),
    abort: jest.fn(),
  });
  recognizer = createNativeSpeechRecognizer();
});

const advanceTimers = () => jest.advanceTimersByTimeAsync(5000);
const emitResult = (transcript, isFinal) => speechModule.emit('result', { isFinal, results: [{ transcript }] });

async function emitErrorAndEnd(error) {
  speechModule.emit('error', { error });
  speechModule.emit('end');
  await advanceTimers();
}

async function startDictation(languageTag = 'en-US') {
  const listener = { onInterimText: jest.fn(), onFinalText: jest.fn(), onVolume: jest.fn(), onEnd: jest.fn() };
  const session = recognizer.startDictation(languageTag, listener);
  await advanceTimers();
  return { listener, session };
}

describe('availability', () => {
  it.each([
    ['en-US', 'available'],
    ['de-DE', 'languageNotInstalled'],
    ['fi-FI', 'unsupported'],
  ])('reports %s as %s', async (languageTag, expected) => {
    expect(await recognizer.getAvailability(languageTag)).toBe(expected);
  });

  it('is unsupported without on-device recognition', async () => {
    speechModule.supportsOnDeviceRecognition = () => false;

    expect(await recognizer.getAvailability('en-US')).toBe('unsupported');
  });

  it('requires API level 33 on Android only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

    expect(await recognizer.getAvailability('en-US')).toBe(Platform.OS === 'android' ? 'unsupported' : 'available');
  });

  it('downloads the closest supported locale', async () => {
    await recognizer.downloadLanguage('de-AT');

    expect(speechModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'de-DE' });
  });
});

describe('dictation', () => {
  it('requires on-device recognition in the closest installed locale', async () => {
    await startDictation('en-DE');

    expect(speechModule.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-US', requiresOnDeviceRecognition: true }),
    );
  });

  it('never starts in a language that is not installed', async () => {
    const { listener } = await startDictation('de-DE');

    expect(speechModule.start).not.toHaveBeenCalled();
    expect(listener.onEnd).toHaveBeenCalledWith('languageUnavailable');
  });

  it('reports a denied microphone permission', async () => {
    speechModule.requestMicrophonePermissionsAsync = async () => ({ granted: false });

    const { listener } = await startDictation();

    expect(listener.onEnd).toHaveBeenCalledWith('permissionDenied');
  });

  it('reports each final segment trimmed', async () => {
    const { listener } = await startDictation();

    emitResult('met', false);
    emitResult('met Ida', true);
    emitResult(' from Bonn', true);

    expect(listener.onFinalText.mock.calls).toEqual([['met Ida'], ['from Bonn']]);
  });

  it('commits interim text when stopping yields no final result', async () => {
    const { listener, session } = await startDictation();
    emitResult('met Ida', false);

    session.stop();
    await advanceTimers();

    expect(listener.onFinalText.mock.calls).toEqual([['met Ida']]);
    expect(listener.onEnd.mock.calls).toEqual([['stopped']]);
  });

  it.each(['no-speech', 'speech-timeout'])('restarts after %s', async (error) => {
    const { listener } = await startDictation();

    await emitErrorAndEnd(error);

    expect(speechModule.start).toHaveBeenCalledTimes(2);
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it.each([
    ['interrupted', 'interrupted'],
    ['audio-capture', 'failed'],
    ['service-not-allowed', Platform.OS === 'ios' ? 'languageUnavailable' : 'permissionDenied'],
  ])('keeps the text and ends after %s', async (error, expectedReason) => {
    const { listener } = await startDictation();
    emitResult('met Ida', false);

    await emitErrorAndEnd(error);

    expect(listener.onFinalText).toHaveBeenCalledWith('met Ida');
    expect(listener.onEnd.mock.calls).toEqual([[expectedReason]]);
  });

  it('ends when an error has no end event', async () => {
    speechModule.start.mockImplementation(() => speechModule.emit('error', { error: 'not-allowed' }));

    const { listener } = await startDictation();

    expect(listener.onEnd).toHaveBeenCalledWith('permissionDenied');
  });

  it('aborts the recognizer when it ignores stop', async () => {
    speechModule.stop = jest.fn();
    const { session } = await startDictation();

    session.stop();
    await advanceTimers();

    expect(speechModule.abort).toHaveBeenCalled();
  });

  it('ends when the app moves to the background', async () => {
    const { listener } = await startDictation();

    AppState.addEventListener.mock.lastCall[1]('background');
    await advanceTimers();

    expect(listener.onEnd).toHaveBeenCalledWith('interrupted');
  });

  it('does not open the microphone when stopped before the start', async () => {
    recognizer.startDictation('en-US', { onEnd: jest.fn() }).stop();
    await advanceTimers();

    expect(speechModule.start).not.toHaveBeenCalled();
  });

  it('sends results only to the latest session', async () => {
    const first = await startDictation();
    const second = await startDictation();

    emitResult('met Ida', true);

    expect(first.listener.onFinalText).not.toHaveBeenCalled();
    expect(second.listener.onFinalText).toHaveBeenCalledWith('met Ida');
  });

  it('scales the volume to the range 0 to 1', async () => {
    const { listener } = await startDictation();

    [-2, 5, 12].forEach((value) => speechModule.emit('volumechange', { value }));

    expect(listener.onVolume.mock.calls).toEqual([[0], [0.5], [1]]);
  });
});
