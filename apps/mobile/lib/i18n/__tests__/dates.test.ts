import { formatBirthday, formatDay, formatShortAge, formatTimeAgo } from '../dates';

const NOW = new Date(2027, 0, 13, 14, 30);

it.each([
  [new Date(2027, 0, 13, 14, 31), 'Now'],
  [new Date(2027, 0, 13, 14, 10), '20m'],
  [new Date(2027, 0, 13, 12, 0), '2h'],
  [new Date(2027, 0, 11, 9, 0), 'Mon'],
  [new Date(2027, 0, 6, 18, 0), '6 Jan'],
  [new Date(2026, 10, 2), '2 Nov 2026'],
])('formats the short age of %s as %s', (date, expected) => {
  expect(formatShortAge(date, NOW, 'en')).toBe(expected);
});

it.each([
  ['en', '20 min ago'],
  ['de', 'vor 20 Min.'],
])('formats elapsed minutes in %s', (locale, expected) => {
  expect(formatTimeAgo(new Date(2027, 0, 13, 14, 10), NOW, locale)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 12, 23, 59), 'en', 'Yesterday'],
  [new Date(2027, 0, 14, 0, 0), 'de', 'Morgen'],
  [new Date(2027, 0, 15), 'en', 'Fri 15 Jan'],
  [new Date(2027, 0, 15), 'de', 'Fr., 15. Jan.'],
  [new Date(2028, 0, 15), 'en', '15 Jan 2028'],
])('formats the day %s in %s as %s', (date, locale, expected) => {
  expect(formatDay(date, NOW, locale)).toBe(expected);
});

it('keeps 29 February for a birthday without a year', () => {
  expect(formatBirthday({ month: 2, day: 29 }, 'en')).toBe('29 February');
});

it('includes the year of a birthday when it is known', () => {
  expect(formatBirthday({ month: 3, day: 14, year: 1988 }, 'de')).toBe('14. März 1988');
});
