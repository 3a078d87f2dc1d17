import { readFileSync } from 'node:fs';

const recognizerSource = readFileSync(
  require.resolve('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift'),
  'utf8',
);

it('refuses to start on iOS when the locale has no on-device model', () => {
  expect(recognizerSource).toMatch(
    /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{\s+errorHandler\(.+\)\s+reset\(andEmitEnd: true\)\s+return/,
  );
});

it('sets requiresOnDeviceRecognition on every iOS request', () => {
  expect(recognizerSource).toContain('\n    request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition');
});
