import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDevice } from '@/lib/device/DeviceContext';
import type { DictationEndReason, DictationSession } from '@/lib/device/speechRecognizer';
import { useIsOverlayOpen } from '@/ui/overlays/OverlayLayers';

import { appendTranscript } from '../model/transcript';

const WAVEFORM_BAR_COUNT = 28;

export interface Recording {
  startedAt: number;
  /** The text after this index is interim and may still change. */
  finalLength: number;
  levels: number[];
}

interface Dictation {
  recording: Recording | null;
  /** Why the last recording ended, unless the user stopped it. */
  problem: Exclude<DictationEndReason, 'stopped'> | null;
  startRecording(initialText: string, onEnd?: () => void): void;
  stopRecording(): void;
}

/** Interim words go to `onChangeText` too, so a form that is saved mid-sentence keeps what it showed. */
export function useDictation(languageTag: string, onChangeText: (text: string) => void): Dictation {
  const { speechRecognizer } = useDevice();
  const pathname = usePathname();
  const isOverlayOpen = useIsOverlayOpen();
  const sessionRef = useRef<DictationSession | null>(null);
  const onChangeTextRef = useRef(onChangeText);
  const [recording, setRecording] = useState<Recording | null>(null);
  const [problem, setProblem] = useState<Dictation['problem']>(null);

  useEffect(() => {
    onChangeTextRef.current = onChangeText;
  });
  // Screens stay mounted behind other screens and sheets, where the stop button is out of reach.
  useEffect(() => () => sessionRef.current?.stop(), [pathname, isOverlayOpen]);

  function startRecording(initialText: string, onEnd?: () => void): void {
    if (sessionRef.current) return;
    let finalText = initialText;
    Keyboard.dismiss();
    setProblem(null);
    setRecording({ startedAt: Date.now(), finalLength: finalText.length, levels: Array(WAVEFORM_BAR_COUNT).fill(0) });

    sessionRef.current = speechRecognizer.startDictation(languageTag, {
      onInterimText: (text) => onChangeTextRef.current(appendTranscript(finalText, text)),
      onFinalText(text) {
        finalText = appendTranscript(finalText, text);
        onChangeTextRef.current(finalText);
        setRecording((current) => current && { ...current, finalLength: finalText.length });
      },
      onVolume: (level) =>
        setRecording((current) => current && { ...current, levels: [...current.levels.slice(1), level] }),
      onEnd(reason) {
        sessionRef.current = null;
        setRecording(null);
        setProblem(reason === 'stopped' ? null : reason);
        onEnd?.();
      },
    });
  }

  return { recording, problem, startRecording, stopRecording: () => sessionRef.current?.stop() };
}
