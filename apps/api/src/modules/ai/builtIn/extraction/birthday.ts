import type { Birthday } from '../../../../core/fields';
import { parseBirthday, skipDate } from '../text/dates';
import { isSentenceEnd, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { BIRTHDAY_CUES, BIRTHDAY_ITEMS } from '../vocabulary/dates';
import type { Note, Span } from './note';

export interface BirthdayClause extends Span {
  birthday: Birthday;
}

const MAX_DATE_DISTANCE = 5;
const MAX_DATE_LENGTH = 10;
const MAX_CUE_COUNT = 5;

/** Returns the date nearest to `cueIndex` in `direction`, within the sentence. */
function findDate(tokens: Token[], cueIndex: number, direction: 1 | -1): Span | undefined {
  for (let distance = 1; distance <= MAX_DATE_DISTANCE; distance += 1) {
    const start = cueIndex + distance * direction;
    if (start < 0 || isSentenceEnd(tokens[start])) return undefined;
    const end = Math.min(skipDate(tokens, start), start + MAX_DATE_LENGTH);
    const isDateStart = direction === 1 || skipDate(tokens, start - 1) < end || start === 0;
    const hasYear = tokens[end]?.key === ',' && /^\d{4}$/.test(tokens[end + 1]?.key ?? '');
    if (end > start && isDateStart) return { start, end: hasYear ? end + 2 : end };
  }
  return undefined;
}

function isRelativesBirthday(tokens: Token[], cueIndex: number): boolean {
  return tokens[cueIndex - 1]?.key === "'s" && CLAUSE_CUES.matchBefore(tokens, cueIndex - 1)?.value === 'family';
}

/** The date follows its cue ("born on 3 May") or, in German, precedes it ("hat am 3. Mai Geburtstag"). */
export function findBirthdayClause({ tokens }: Note, timeZone: string): BirthdayClause | undefined {
  for (const cue of BIRTHDAY_CUES.matchAll(tokens).slice(0, MAX_CUE_COUNT)) {
    if (isRelativesBirthday(tokens, cue.start) || BIRTHDAY_ITEMS.hasWord(tokens[cue.end])) continue;
    const dates = [findDate(tokens, cue.end - 1, 1), findDate(tokens, cue.start, -1)].filter((date) => !!date);
    // A date that touches the cue from the left is nearer than any on the right.
    if (dates[1]?.end === cue.start) dates.reverse();

    for (const date of dates) {
      const birthday = parseBirthday(tokens.slice(date.start, date.end), timeZone);
      if (birthday) return { birthday, start: Math.min(cue.start, date.start), end: Math.max(cue.end, date.end) };
    }
  }
  return undefined;
}
