import type { TextLine } from '@/lib/device/textRecognizer';

/** No card exceeds these. Text beyond them stays unassigned, which bounds the work of every rule. */
const MAX_LINE_COUNT = 60;
const MAX_LINE_LENGTH = 200;

export interface CardLine extends TextLine {
  /** The index in the recognizer's list. */
  index: number;
}

export interface CardField {
  value: string;
  lineIndexes: number[];
}

/** "K R A U S  &  C O" becomes "KRAUS & CO". */
function joinLetterSpacing(text: string): string {
  if (!/^(?:\S +){3,}\S$/u.test(text)) return text;
  return text.replace(/(?<=\p{L}) (?=\p{L})/gu, '');
}

function cleanText(text: string): string {
  const normalizedText = text
    .replace(/[®™*★\p{Cf}]/gu, '')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}]/gu, ' ')
    .trim();
  return joinLetterSpacing(normalizedText).replace(/ +/g, ' ');
}

export function cleanLines(lines: TextLine[]): CardLine[] {
  return lines
    .slice(0, MAX_LINE_COUNT)
    .map((line, index) => ({ ...line, index, text: line.text.length > MAX_LINE_LENGTH ? '' : cleanText(line.text) }))
    .filter((line) => line.text !== '' && line.text.length <= MAX_LINE_LENGTH);
}

/** Splits at the separators that cards print between items of one line. */
export function splitAtSeparators(text: string): string[] {
  return text
    .split(/[|·•●▪∙⋅]| \/\/ /)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}
