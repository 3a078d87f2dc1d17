import type {
  DictationEndReason,
  DictationListener,
  DictationSession,
  SpeechRecognizer,
} from '@/lib/device/speechRecognizer';

import type { DictationSegment, FakeControls } from './fakeControls';

/** The fake speaks one word per tick. */
const TICK_MS = 100;
const SILENCE_LEVEL = 0.03;

type Tick = { type: 'interim' | 'final'; text: string } | { type: 'silence' };

function convertSegmentToTicks({ text, pauseMs }: DictationSegment): Tick[] {
  const words = text.split(' ');
  return [
    ...words.map((_word, index): Tick => ({ type: 'interim', text: words.slice(0, index + 1).join(' ') })),
    { type: 'final', text },
    ...Array.from({ length: Math.ceil(pauseMs / TICK_MS) }, (): Tick => ({ type: 'silence' })),
  ];
}

function playScript(controls: FakeControls, listener: DictationListener): (reason: DictationEndReason) => void {
  const failure = controls.dictationFailure;
  const ticks = controls.dictationScript.flatMap(convertSegmentToTicks);
  const timer = setInterval(playTick, TICK_MS);
  let interimText = '';
  let hasEnded = false;

  function endSession(reason: DictationEndReason): void {
    if (hasEnded) return;
    hasEnded = true;
    clearInterval(timer);
    if (interimText) listener.onFinalText(interimText);
    listener.onEnd(reason);
  }

  function playTick(): void {
    if (failure === 'permissionDenied' || failure === 'languageUnavailable') return endSession(failure);
    const tick = ticks.shift() ?? { type: 'silence' };
    interimText = tick.type === 'interim' ? tick.text : '';
    listener.onVolume(tick.type === 'silence' ? SILENCE_LEVEL : 0.3 + (tick.text.length % 7) / 10);
    if (tick.type === 'interim') return listener.onInterimText(tick.text);
    if (tick.type === 'final') listener.onFinalText(tick.text);
    if (failure) endSession(failure);
  }

  return endSession;
}

export function createFakeSpeechRecognizer(controls: FakeControls): SpeechRecognizer {
  let endActiveSession: ((reason: DictationEndReason) => void) | undefined;

  return {
    getAvailability: async () => controls.dictationAvailability,
    async downloadLanguage() {
      controls.dictationAvailability = 'available';
    },
    startDictation(_languageTag, listener): DictationSession {
      endActiveSession?.('stopped');
      const endSession = playScript(controls, listener);
      endActiveSession = endSession;
      return { stop: () => endSession('stopped') };
    },
  };
}
