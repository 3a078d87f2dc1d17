import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { i18n, type Locale } from './i18n';

export interface BirthdayParts {
  /** From 1 to 12. */
  month: number;
  day: number;
  year?: number;
}

/** Stands in for an unknown year, so that 29 February exists. */
const LEAP_YEAR = 2000;
const DAYS_PER_WEEK = 7;

const DATE_FNS_LOCALES = { en: enGB, de };

const PATTERNS = {
  time: { en: 'HH:mm', de: 'HH:mm' },
  weekday: { en: 'EEE', de: 'EEEEEE' },
  weekdayAndDay: { en: 'EEE d MMM', de: 'EEE, d. MMM' },
  day: { en: 'd MMM', de: 'd. MMM' },
  dayAndYear: { en: 'd MMM yyyy', de: 'd. MMM yyyy' },
  longDay: { en: 'd MMMM', de: 'd. MMMM' },
  longDayAndYear: { en: 'd MMMM yyyy', de: 'd. MMMM yyyy' },
};

function formatPattern(date: Date, patternName: keyof typeof PATTERNS, locale: Locale): string {
  return format(date, PATTERNS[patternName][locale], { locale: DATE_FNS_LOCALES[locale] });
}

/** "14:20" */
export function formatTime(date: Date, locale: Locale): string {
  return formatPattern(date, 'time', locale);
}

/** "Yesterday", "Today", "Tomorrow", "Fri 15 Jan", or "15 Jan 2028" in another year. */
export function formatDay(date: Date, now: Date, locale: Locale): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === -1) return i18n.t('date.yesterday', { lng: locale });
  if (dayOffset === 0) return i18n.t('date.today', { lng: locale });
  if (dayOffset === 1) return i18n.t('date.tomorrow', { lng: locale });
  return formatPattern(date, isSameYear(date, now) ? 'weekdayAndDay' : 'dayAndYear', locale);
}

/** "Now", "20m", "2h", "Mon", "15 Jan", or "15 Jan 2025" in another year. */
export function formatShortAge(date: Date, now: Date, locale: Locale): string {
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  if (minuteCount < 1) return i18n.t('date.now', { lng: locale });
  if (hourCount < 1) return i18n.t('date.minutes', { lng: locale, count: minuteCount });
  if (hourCount < 24) return i18n.t('date.hours', { lng: locale, count: hourCount });
  if (differenceInCalendarDays(now, date) < DAYS_PER_WEEK) return formatPattern(date, 'weekday', locale);
  return formatPattern(date, isSameYear(date, now) ? 'day' : 'dayAndYear', locale);
}

/** "Just now", "20 min ago", "2 h ago", then the result of `formatDay`. */
export function formatTimeAgo(date: Date, now: Date, locale: Locale): string {
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  if (minuteCount < 1) return i18n.t('date.justNow', { lng: locale });
  if (hourCount < 1) return i18n.t('date.minutesAgo', { lng: locale, count: minuteCount });
  if (hourCount < 24) return i18n.t('date.hoursAgo', { lng: locale, count: hourCount });
  return formatDay(date, now, locale);
}

/** Noon in the phone's time zone, so that no UTC offset or clock change moves the day. */
export function convertBirthdayToDate({ month, day, year }: BirthdayParts): Date {
  return new Date(year ?? LEAP_YEAR, month - 1, day, 12);
}

/** "14 March" or "14 March 1988" */
export function formatBirthday(birthday: BirthdayParts, locale: Locale): string {
  return formatPattern(convertBirthdayToDate(birthday), birthday.year ? 'longDayAndYear' : 'longDay', locale);
}
