export type DictationAvailability = 'available' | 'languageNotInstalled' | 'unsupported';

export type DictationEndReason = 'stopped' | 'interrupted' | 'permissionDenied' | 'languageUnavailable' | 'failed';

export interface DictationListener {
  /** Replaces the previous interim text. */
  onInterimText(text: string): void;
  /** A finished, trimmed segment to append. It replaces the interim text. */
  onFinalText(text: string): void;
  /** Input level from 0 to 1. */
  onVolume(level: number): void;
  /** Called once, after the last `onFinalText`. */
  onEnd(reason: DictationEndReason): void;
}

export interface DictationSession {
  stop(): void;
}

/** On-device speech recognition. `languageTag` is a BCP 47 tag such as `de-DE`. */
export interface SpeechRecognizer {
  getAvailability(languageTag: string): Promise<DictationAvailability>;
  downloadLanguage(languageTag: string): Promise<void>;
  /** Runs through silence until `stop`. Starting a session ends the previous one. */
  startDictation(languageTag: string, listener: DictationListener): DictationSession;
}
