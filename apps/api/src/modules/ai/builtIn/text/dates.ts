import { TZDate } from '@date-fns/tz';
import { en as chronoEnglish, type ParsedResult } from 'chrono-node';
import { format } from 'date-fns';

import { type Birthday, birthdaySchema } from '../../../../core/fields';
import { DATE_CONNECTORS, DATE_WORDS } from '../vocabulary/dates';
import type { Token } from './tokens';

/** The middle of a leap year, so that 29 February without a year is a valid date. */
const BIRTHDAY_REFERENCE = new Date(2000, 6, 1, 12);

export function isDateToken(token: Token | undefined): boolean {
  return token !== undefined && (DATE_WORDS.hasWord(token) || /^\d[\d./-]*(?:st|nd|rd|th)?$/.test(token.key));
}

/** Returns the end of the date expression at `start` ("by next Friday"), or `start` when there is none. */
export function skipDate(tokens: Token[], start: number): number {
  let end = start;
  for (let index = start; index < tokens.length && index - end <= 2;) {
    const phraseEnd = DATE_WORDS.matchAt(tokens, index)?.end ?? (isDateToken(tokens[index]) ? index + 1 : undefined);
    if (phraseEnd === undefined && !DATE_CONNECTORS.hasWord(tokens[index])) break;
    end = phraseEnd ?? end;
    index = phraseEnd ?? index + 1;
  }
  return end;
}

/** chrono-node reads "14.3." as a version number, and "14/3" by region. ISO order and month names are unambiguous. */
function spellDottedDate(key: string): string {
  const [, day, month, year = ''] = /^(\d{1,2})\.(0?[1-9]|1[0-2])(?:\.(\d{2,4}))?$/.exec(key) ?? [];
  return day ? `${day} ${format(new Date(2000, Number(month) - 1), 'MMMM')} ${year}` : key;
}

function translateDateWords(tokens: Token[]): string {
  const words: string[] = [];
  for (let index = 0; index < tokens.length;) {
    const match = DATE_WORDS.matchAt(tokens, index);
    const key = tokens[index]?.key ?? '';
    if (key !== 'the') words.push(match?.value ?? spellDottedDate(key));
    index = match?.end ?? index + 1;
  }
  return words.join(' ');
}

function parseDates(tokens: Token[], reference: Date, timeZone: string, forwardDate: boolean): ParsedResult[] {
  const parser = timeZone.startsWith('America/') ? chronoEnglish.casual : chronoEnglish.GB;
  return parser.parse(translateDateWords(tokens), reference, { forwardDate });
}

/** Returns the first calendar date that `tokens` name, counted forward from the capture's date in `timeZone`. */
export function parseDueDate(tokens: Token[], capturedAt: string, timeZone: string): string | undefined {
  const captureTime = new TZDate(capturedAt, timeZone);
  const reference = new Date(captureTime.getFullYear(), captureTime.getMonth(), captureTime.getDate(), 12);
  const result = parseDates(tokens, reference, timeZone, true).find(({ start }) =>
    (['day', 'weekday', 'month'] as const).some((component) => start.isCertain(component)),
  );
  const dueDate = result?.start.date();
  return dueDate && dueDate.getFullYear() <= 9999 ? format(dueDate, 'yyyy-MM-dd') : undefined;
}

export function parseBirthday(tokens: Token[], timeZone: string): Birthday | undefined {
  const result = parseDates(tokens, BIRTHDAY_REFERENCE, timeZone, false).find(
    ({ start, text }) => start.isCertain('day') && start.isCertain('month') && /^(?!in ).*\d/.test(text),
  );
  if (!result) return undefined;

  const { start } = result;
  const year = start.isCertain('year') ? { year: start.get('year') } : {};
  return birthdaySchema.safeParse({ month: start.get('month'), day: start.get('day'), ...year }).data;
}
