import { definePhrases, PhraseTable } from '../text/PhraseTable';

const NUMBER_WORDS = {
  1: 'one, first, erste|ersten|erster',
  2: 'two, second, a couple of, a couple, couple of, zwei, zweite|zweiten|zweiter',
  3: 'three, third, a few, drei, ein paar, dritte|dritten|dritter',
  4: 'four, fourth, vier, vierte|vierten|vierter',
  5: 'five, fifth, fünf, fünfte|fünften|fünfter',
  6: 'six, sixth, sechs, sechste|sechsten|sechster',
  7: 'seven, seventh, sieben, siebte|siebten|siebter',
  8: 'eight, eighth, acht, achte|achten|achter',
  9: 'nine, ninth, neun, neunte|neunten|neunter',
  10: 'ten, tenth, zehn, zehnte|zehnten|zehnter',
  11: 'eleven, eleventh, elf, elfte|elften|elfter',
  12: 'twelve, twelfth, zwölf, zwölfte|zwölften|zwölfter',
  13: 'thirteenth, dreizehnten|dreizehnter',
  14: 'fourteen, fourteenth, vierzehn, vierzehnten|vierzehnter',
  15: 'fifteenth, fünfzehnten|fünfzehnter',
  16: 'sixteenth, sechzehnten|sechzehnter',
  17: 'seventeenth, siebzehnten|siebzehnter',
  18: 'eighteenth, achtzehnten|achtzehnter',
  19: 'nineteen, nineteenth, neunzehnten|neunzehnter',
  20: 'twentieth, zwanzigsten|zwanzigster',
  21: 'twenty first, twenty-first, einundzwanzigsten|einundzwanzigster',
  22: 'twenty second, twenty-second, zweiundzwanzigsten|zweiundzwanzigster',
  23: 'twenty third, twenty-third, dreiundzwanzigsten|dreiundzwanzigster',
  24: 'twenty fourth, twenty-fourth, vierundzwanzigsten|vierundzwanzigster',
  25: 'twenty fifth, twenty-fifth, fünfundzwanzigsten|fünfundzwanzigster',
  26: 'twenty sixth, twenty-sixth, sechsundzwanzigsten|sechsundzwanzigster',
  27: 'twenty seventh, twenty-seventh, siebenundzwanzigsten|siebenundzwanzigster',
  28: 'twenty eighth, twenty-eighth, achtundzwanzigsten|achtundzwanzigster',
  29: 'twenty ninth, twenty-ninth, neunundzwanzigsten|neunundzwanzigster',
  30: 'thirty, thirtieth, dreißigsten|dreißigster',
  31: 'thirty first, thirty-first, einunddreißigsten|einunddreißigster',
  40: 'forty',
  50: 'fifty',
  60: 'sixty',
  70: 'seventy',
  80: 'eighty',
  90: 'ninety',
};

/** Maps German, spoken and abbreviated date words to the English that chrono-node parses. */
export const DATE_WORDS = new PhraseTable<string>({
  ...NUMBER_WORDS,
  today: 'today, tonight, this morning|afternoon|evening, eod, end of day, heute, heute morgen|abend|nachmittag',
  tomorrow: 'tomorrow, tmrw, tmr, tmw, tomo, 2moro, morgen, morgen früh',
  'in 2 days': 'day after tomorrow, übermorgen',
  'in 1 week': 'in a week, in einer woche',
  'in 2 weeks': 'in a fortnight, übernächste woche, week after next',
  'in 1 month': 'in a month, in einem monat',
  'this friday': 'this week|wk, diese woche, end of the|this week, end of week, eow, ende der|dieser woche',
  'end of the month': 'end of the|this month, end of month, eom, ende des monats, monatsende',
  'end of': 'end of, late, ende',
  middle: 'middle of, mid, mitte',
  next: 'next, nxt, nächste|nächsten|nächster|nächstes, kommende',
  days: 'day, days, tag, tage, tagen',
  week: 'week, wk, woche',
  weeks: 'weeks, wks, wochen',
  month: 'month, monat',
  months: 'months, mths, mos, monate, monaten',
  year: 'year, jahr',
  weekend: 'weekend, wknd, wochenende',
  monday: 'monday, mon, montag, mo',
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
  ['Wo.', 'weeks'],
]);

/** The date after one of these is the due date, whichever other date the task names. */
export const DEADLINE_WORDS = definePhrases('by, before, bis, spätestens');

/** Words that join the parts of a date, or lead into one. */
export const DATE_CONNECTORS = definePhrases(`
  on, the, of, in, by, before, until, this, early, am, bis, den, dem, zum, spätestens, diese, diesen, kommenden, anfang
  morning, afternoon, evening, früh, vormittag, nachmittag`);

/** After "birthday", these name a thing whose date is not the birthday. */
export const BIRTHDAY_ITEMS = definePhrases('present, gift, card, cake, party, dinner, drinks');

export const BIRTHDAY_CUES = definePhrases(`
  birthday, bday, b-day, b'day, bd, born, b., dob, date of birth, turns, turning
  geburtstag, geb., geboren, geburtsdatum, gebtag`);
