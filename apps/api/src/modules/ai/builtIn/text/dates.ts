import { TZDate } from '@date-fns/tz';
import { en as chronoEnglish, type ParsedComponents } from 'chrono-node';
import {
  addISOWeekYears,
  addMonths,
  addWeeks,
  endOfMonth,
  format,
  getISOWeek,
  isSameDay,
  isValid,
  max,
  setDate,
  setISOWeek,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { z } from 'zod';

import { type Birthday, birthdaySchema } from '../../../../core/fields';
import { CAPITALIZED_DATE_WORDS, DATE_CONNECTORS, DATE_WORDS, DEADLINE_WORDS } from '../vocabulary/dates';
import type { Token } from './tokens';

/** The middle of a leap year, so that 29 February without a year is a valid date. */
const BIRTHDAY_REFERENCE = new Date(2000, 6, 1, 12);

const MIDDLE_OF_MONTH = 15;

const DURATION_PATTERN = /(?:in )?\b(\d{1,3}) ?(d|days?|w|wks?|weeks?|mos?|mths?|months?)\b(?! ago)/;
const DURATION_UNITS: Record<string, string> = { d: 'days', w: 'weeks', m: 'months' };

/** "15", "15th", "15.1.", "2027-01-15" and "2wks" */
const NUMERIC_DATE_PATTERN = /^\d[\d./-]*(?:st|nd|rd|th|d|days?|w|wks?|weeks?|mos?|mths?)?$/;

export function isDateToken(token: Token | undefined): boolean {
  if (!token) return false;
  return DATE_WORDS.hasWord(token) || CAPITALIZED_DATE_WORDS.has(token.text) || NUMERIC_DATE_PATTERN.test(token.key);
}

/** True for a number in digits or in words. */
export function isNumberToken(token: Token | undefined): boolean {
  return token !== undefined && /^\d+$/.test(DATE_WORDS.matchAt([token], 0)?.value ?? token.key);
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

/** Returns the index of the "by" in "by Friday", or -1. */
export function findDeadlineIndex(tokens: Token[]): number {
  return tokens.findIndex((token, index) => DEADLINE_WORDS.hasWord(token) && skipDate(tokens, index) > index);
}

/** Spells out the month, since chrono-node reads "14.3." as a version number and "4/3" month first everywhere. */
function spellNumericDate(key: string, timeZone: string): string {
  const [, first, separator, second, year = ''] = /^(\d{1,2})([./])(\d{1,2})(?:[./](\d{2,4}))?$/.exec(key) ?? [];
  const isMonthFirst =
    Number(second) > 12 || (separator === '/' && timeZone.startsWith('America/') && Number(first) <= 12);
  const [day, month] = isMonthFirst ? [second, Number(first)] : [first, Number(second)];
  return month >= 1 && month <= 12 ? `${day} ${format(new Date(2000, month - 1), 'MMMM')} ${year}` : key;
}

/** "nineteen eighty five" arrives as "19 80 5". */
function joinSpokenYear(text: string): string {
  return text.replace(/\b19 ([2-9])0(?: ([1-9]))?\b/, (_match, tens: string, ones = '0') => `19${tens}${ones}`);
}

/** Shorthand drops the "in" of a duration and abbreviates its unit: "follow up 2wks". */
function completeDuration(text: string): string {
  return text.replace(
    DURATION_PATTERN,
    (_match, count: string, unit: string) => `in ${count} ${DURATION_UNITS[unit.charAt(0)]}`,
  );
}

/** chrono-node reads "Tuesday next week", but not "next week on Tuesday". */
function moveWeekdayFirst(text: string): string {
  return text.replace(/\bnext week (?:on |am )?(\w+day)\b/, '$1 next week');
}

function translateWord({ text, key }: Token, timeZone: string): string {
  const isGermanOrdinal = /^\d{1,2}\.$/.test(text);
  return isGermanOrdinal ? `${key}th` : (CAPITALIZED_DATE_WORDS.get(text) ?? spellNumericDate(key, timeZone));
}

function translateDateWords(tokens: Token[], timeZone: string): string {
  const words: string[] = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    const match = DATE_WORDS.matchAt(tokens, index);
    if (token && token.key !== 'the') words.push(match?.value ?? translateWord(token, timeZone));
    index = match?.end ?? index + 1;
  }
  return joinSpokenYear(words.join(' '));
}

/** "on the 20th", which chrono-node does not parse without a month. */
function parseDayOfMonth(text: string, reference: Date): Date | undefined {
  const day = Number(/\b(?:on|by|before|after|am|bis|zum|dem) (\d{1,2})(?:st|nd|rd|th)\b/.exec(text)?.[1]);
  const date = setDate(addMonths(startOfMonth(reference), day < reference.getDate() ? 1 : 0), day);
  return date.getDate() === day ? date : undefined;
}

/** "KW 5" is the Monday of that ISO week, or the reference date during it. */
function parseCalendarWeek(text: string, reference: Date): Date | undefined {
  const week = Number(/\bcalendar week (\d{1,2})\b/.exec(text)?.[1]);
  if (!week) return undefined;
  const dateInYear = addISOWeekYears(reference, week < getISOWeek(reference) ? 1 : 0);
  return max([startOfISOWeek(setISOWeek(dateInYear, week)), reference]);
}

/** "next month", "in March", "mid March" and "end of March" */
function findDateInMonth(text: string, month: ParsedComponents, reference: Date): Date {
  const isCurrentMonth = !month.isCertain('year') && month.get('month') === reference.getMonth() + 1;
  const date = isCurrentMonth ? reference : month.date();
  if (text.includes('end of')) return endOfMonth(date);
  return text.includes('middle') ? max([setDate(date, MIDDLE_OF_MONTH), reference]) : date;
}

function parseWithChrono(text: string, reference: Date): Date | undefined {
  const dates = chronoEnglish.parse(text, reference, { forwardDate: true }).map((result) => result.start);
  const date = dates.find((start) => start.isCertain('day') || start.isCertain('weekday'));
  const month = dates.find((start) => start.isCertain('month'));
  if (!date) return month ? findDateInMonth(text, month, reference) : undefined;
  // Said on a Wednesday, "on Wednesday" is a week away.
  const isTodaysWeekday = !date.isCertain('day') && isSameDay(date.date(), reference);
  return isTodaysWeekday && !text.includes('this ') ? addWeeks(reference, 1) : date.date();
}

/** Returns the calendar date that `tokens` name, counted forward from the capture's date in `timeZone`. */
export function parseDueDate(tokens: Token[], capturedAt: string, timeZone: string): string | undefined {
  const captureTime = new TZDate(capturedAt, timeZone);
  const reference = new Date(captureTime.getFullYear(), captureTime.getMonth(), captureTime.getDate(), 12);
  const text = translateDateWords(tokens.slice(Math.max(0, findDeadlineIndex(tokens))), timeZone);
  const dueDate =
    parseCalendarWeek(text, reference) ??
    parseWithChrono(moveWeekdayFirst(completeDuration(text)), reference) ??
    parseDayOfMonth(text, reference);
  return dueDate && isValid(dueDate) ? z.iso.date().safeParse(format(dueDate, 'yyyy-MM-dd')).data : undefined;
}

export function parseBirthday(tokens: Token[], timeZone: string): Birthday | undefined {
  const result = chronoEnglish
    .parse(translateDateWords(tokens, timeZone), BIRTHDAY_REFERENCE)
    .find(({ start, text }) => start.isCertain('day') && start.isCertain('month') && /^(?!in ).*\d/.test(text));
  if (!result) return undefined;

  const { start } = result;
  const year = start.isCertain('year') ? { year: start.get('year') } : {};
  return birthdaySchema.safeParse({ month: start.get('month'), day: start.get('day'), ...year }).data;
}
