import type { TextRecognizer } from '@/lib/device/textRecognizer';

import type { FakeControls } from './fakeControls';
import { SAMPLE_CARD_LINES } from './sampleCard';

export function createFakeTextRecognizer(controls: FakeControls): TextRecognizer {
  return {
    async recognizeLines() {
      if (controls.recognitionResult === 'failure')
        throw new Error('recognizeLines failed: recognitionResult is failure');
      return controls.recognitionResult === 'card' ? SAMPLE_CARD_LINES : [];
    },
  };
}
