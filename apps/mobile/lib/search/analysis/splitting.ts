import { getNameKey } from '../folding';

const WORD_OR_PUNCTUATION = /[\p{L}\p{N}\p{M}]+(?:&[\p{L}\p{N}]+)?|[,;:.!?()\n&–—]/gu;
/** Longer words are truncated, which bounds the work per word. */
const MAX_KEY_LENGTH = 48;

/** The words and clause punctuation of `text`, as written. */
export function splitText(text: string): string[] {
  return text.match(WORD_OR_PUNCTUATION) ?? [];
}

export function getWordKey(word: string): string {
  return word === '\n' ? '.' : getNameKey(word.slice(0, MAX_KEY_LENGTH));
}
