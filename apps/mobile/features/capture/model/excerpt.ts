import { cleanLine } from '@/lib/validation';

const EXCERPT_LENGTH = 200;

/** The start of `text` on one line, so that a row neither lays out nor reads aloud 10,000 characters. */
export function formatExcerpt(text: string): string {
  return cleanLine(text.slice(0, EXCERPT_LENGTH));
}
