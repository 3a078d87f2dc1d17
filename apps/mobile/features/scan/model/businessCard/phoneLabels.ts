import type { CardLine } from './lines';
import { FAX_LABELS, PHONE_LABELS, REGISTRY_LABELS } from './vocabulary/labels';
import { listWords } from './words';

/** `other` is text that is no known label, such as a street name. */
export type LabelKind = 'phone' | 'fax' | 'registry' | 'other' | 'none';

const COMBINED_LABEL = /(?:t[eé]l|phone|fon)\w*\.? ?[/&+] ?fax/i;

export function classifyLabel(text: string): LabelKind {
  const words = listWords(text);
  const lastWord = words.at(-1);
  if (lastWord === undefined) return 'none';
  if (PHONE_LABELS.has(lastWord) || COMBINED_LABEL.test(text)) return 'phone';
  if (words.slice(-2).some((word) => FAX_LABELS.has(word))) return 'fax';
  if (words.some((word) => REGISTRY_LABELS.has(word))) return 'registry';
  return PHONE_LABELS.has(words.at(-2) ?? '') ? 'phone' : 'other';
}

/** A label in a column of its own arrives as a separate line. */
export function findLabelToTheLeft({ frame }: CardLine, lines: CardLine[]): string {
  if (!frame) return '';
  const labelLine = lines.find(
    (other) =>
      other.frame &&
      other.frame.left < frame.left &&
      Math.abs(other.frame.top - frame.top) < frame.height / 2 &&
      /^\p{L}+[.:]*$/u.test(other.text),
  );
  return labelLine?.text ?? '';
}
