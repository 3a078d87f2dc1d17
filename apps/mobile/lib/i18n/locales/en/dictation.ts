export default {
  start: 'Dictate',
  stop: 'Stop dictating',
  listening: 'Listening…',
  problem: {
    interrupted: 'Dictation was interrupted. Your words so far are kept.',
    permissionDenied: 'Allow the microphone and speech recognition to dictate.',
    languageUnavailable: 'This phone can’t take dictation in this language. Pick another in Settings.',
    failed: 'Dictation stopped. Tap the microphone to continue.',
  },
} as const;
