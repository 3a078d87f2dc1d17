import { definePhrases, PhraseTable } from '../text/PhraseTable';
import { CARDINAL_WORDS, ORDINAL_WORDS } from './numbers';

/** Maps German, spoken and abbreviated date words to the English that chrono-node parses. */
export const DATE_WORDS = new PhraseTable<string>({
  ...CARDINAL_WORDS,
  ...ORDINAL_WORDS,
  today:
    'today, tonight, 2day, in an hour, in einer stunde, heut, cob, this morning|afternoon|evening, eod, end of day, heute, heute morgen|abend|nachmittag',
  tomorrow:
    'tomorrow, first thing tomorrow, in the morning, tomorrow morning|afternoon|evening|night, tmrw, tmr, tmw, tomo, tmrow, tomorow, tommorow, tommorrow, 2moro, 2mrw, morgen, morgen früh|vormittag|mittag|nachmittag|abend',
  'in 2 days': 'day after tomorrow, übermorgen',
  'in 1 week': 'in a week, in einer woche, in about|like|around a week, a week from now|today, this time next week',
  'in 2 weeks': 'in a fortnight, übernächste woche, week after next',
  'in 1 month': 'in a month, in einem monat, in about|like|around a month, a month from now|today',
  'in 6 months': 'in half a year, in einem halben jahr',
  'this friday':
    'this week|wk, diese|dieser woche, before the weekend, vor dem wochenende, end of wk, end of the|this week, end of week, eow, ende der|dieser woche',
  'monday next week': 'early next week|wk, start|beginning of next week, anfang nächster|kommender woche',
  'wednesday next week': 'mid next week|wk, middle of next week, mitte nächster|kommender woche',
  'friday next week': 'end of next week|wk, late next week|wk, ende nächster|kommender woche',
  'end of the month':
    'end of the|this month, end of month, month end, month-end, eom, ende des|dieses monats, monatsende',
  'end of': 'end of, end, late, ende',
  middle: 'middle of, mid, mid-, mitte',
  next: 'next, nxt, nä., nächste|nächsten|nächster|nächstes, kommende|kommender',
  by: 'no later than',
  morning: 'morning, früh, vormittag, vormittags',
  afternoon: 'afternoon, nachmittag, nachmittags',
  evening: 'evening, abend, abends',
  'calendar week': 'kw, cw, kalenderwoche',
  days: 'day, days, days time, tag, tage, tagen',
  week: 'week, wk, woche',
  weeks: "weeks, weeks time, weeks ' time, wks, wochen",
  month: 'month, mth, monat',
  months: 'months, mths, mos, monate, monaten',
  year: 'year, jahr',
  weekend: 'weekend, wknd, wochenende',
  monday: 'monday, mon, montag, mo, after the weekend, nach dem wochenende, montagmorgen, montagfrüh',
  tuesday: 'tuesday, tue, tues, dienstag, di',
  wednesday: 'wednesday, wed, weds, mittwoch, mi',
  thursday: 'thursday, thu, thur, thurs, donnerstag, bis|am do',
  friday: 'friday, fri, freitag, fr',
  saturday: 'saturday, sat, samstag, sonnabend, sa',
  sunday: 'sunday, sun, sonntag',
  january: 'january, jan, januar, jänner',
  february: 'february, feb, februar',
  march: 'march, mar, märz, mrz',
  april: 'april, apr',
  may: 'may, mai',
  june: 'june, jun, juni',
  july: 'july, jul, juli',
  august: 'august, aug',
  september: 'september, sep, sept',
  october: 'october, oct, oktober, okt',
  november: 'november, nov',
  december: 'december, dec, dezember, dez',
  '24 december': 'christmas eve, heiligabend',
  '1 january': "new year 's day, neujahr",
  '25 december': 'christmas day',
  '31 december': "new year 's eve, silvester",
});

/** Abbreviations that are ordinary words in lowercase. */
export const CAPITALIZED_DATE_WORDS = new Map([
  ['Do', 'thursday'],
  ['Wo', 'weeks'],
  ['Wo.', 'weeks'],
]);

/** The date after one of these is the due date, whichever other date the task names. */
export const DEADLINE_WORDS = definePhrases('by, before, deadline, bis, spätestens, frist');

/** Words that join the parts of a date, or lead into one. */
export const DATE_CONNECTORS = definePhrases(`
  on, the, of, in, within, deadline, frist, due, around, after, coming, later, sometime, latest, start, beginning, innerhalb, ab
  by, before, until, this, early, am, bis, den, dem, zum, spätestens, diese, diesen, kommenden, anfang
  at, from, about, like, etwa, ca., gegen, +, nach, for, für`);

/** After a task, these make a date its deadline. The date in "she needs a flat by March" is none. */
export const TASK_DEADLINE_CUES = definePhrases('deadline, frist, it|them|that|this|do by|before, es|das bis');

/** In a task, these stand for the date that was named before it. */
export const DATE_REFERENCES = definePhrases('then, that day, on the day, dann, an dem tag');

/** After "birthday", these name a thing whose date is not the birthday. */
export const BIRTHDAY_ITEMS = definePhrases('present, gift, card, cake, party, dinner, drinks');

export const BIRTHDAY_CUES = definePhrases(`
  birthday, bday, b-day, b'day, bd, born, b., dob, date of birth, turns, turning
  geburtstag, geb., geboren, geburtsdatum, gebtag`);
