import type { Highlight } from '@/ui/text/splitHighlights';

import type { CaptureValues } from './captureForm';

/** Unlike `toLowerCase` alone, this keeps every offset: "İ" would become two code units. */
function convertToLowercase(text: string): string {
  return text.replaceAll('İ', 'I').toLowerCase();
}

/** A need that was reworded and no longer occurs in `text` has no highlight. */
export function findNeedHighlights(text: string, needs: CaptureValues['needs']): Highlight[] {
  const lowercaseText = convertToLowercase(text);
  return needs.flatMap(({ kind, sentence }) => {
    const lowercaseSentence = convertToLowercase(sentence.trim());
    const start = lowercaseText.indexOf(lowercaseSentence);
    return start === -1 ? [] : [{ start, end: start + lowercaseSentence.length, kind }];
  });
}
