import { findWordRanges, type TextRange } from '@/lib/search/highlights';
import { cleanText } from '@/lib/validation';

/** The share of an excerpt that precedes its first match. */
const LEADING_SHARE = 0.25;

/** The start of the range that has the most ranges within `spanLength` characters after it. */
function findDensestOffset(ranges: TextRange[], spanLength: number): number {
  let densest = { offset: 0, rangeCount: 0 };
  for (const { start } of ranges) {
    const rangeCount = ranges.filter((other) => other.start >= start && other.end <= start + spanLength).length;
    if (rangeCount > densest.rangeCount) densest = { offset: start, rangeCount };
  }
  return densest.offset;
}

/** At most `maxLength` characters around `words`, cut between words. An ellipsis marks each cut. */
export function extractExcerpt(text: string, words: readonly string[], maxLength: number): string {
  if (text.length <= maxLength) return text;

  const leadingLength = Math.floor(maxLength * LEADING_SHARE);
  const matchOffset = findDensestOffset(findWordRanges(text, words), maxLength - leadingLength);
  const start = Math.max(0, Math.min(matchOffset - leadingLength, text.length - maxLength));
  const end = start + maxLength;

  let excerpt = text.slice(start, end);
  if (start > 0) excerpt = `…${excerpt.replace(/^\S*\s+/, '')}`;
  if (end < text.length) excerpt = `${excerpt.replace(/\s+\S*$/, '')}…`;
  // Text without spaces is cut anywhere, also inside a surrogate pair.
  return cleanText(excerpt);
}
