import { cleanBirthday, cleanEntry } from '../cleanEntry';
import { buildEntry } from './buildEntry';

const NOW = new Date('2027-01-10T12:00:00Z');

describe('cleanEntry', () => {
  it('turns line breaks and control characters into spaces', () => {
    expect(cleanEntry(buildEntry({ company: ' Roth\n& Weiß\0' })).company).toBe('Roth & Weiß');
  });

  it('cuts a long line without leaving half of an emoji', () => {
    expect(cleanEntry(buildEntry({ name: `${'a'.repeat(299)}😀` })).name).toBe('a'.repeat(299));
  });

  it('keeps the first 50 phones', () => {
    const phones = Array.from({ length: 60 }, (_value, index) => `+49 30 5550${index}`);

    expect(cleanEntry(buildEntry({ phones })).phones).toEqual(phones.slice(0, 50));
  });

  it('uses the company when nothing is left of the name', () => {
    expect(cleanEntry(buildEntry({ name: '\u0007', company: 'Kumo Labs' })).name).toBe('Kumo Labs');
  });

  it('returns null for an entry without any text', () => {
    expect(cleanEntry(buildEntry({ name: '\u0007' }))).toBeNull();
  });
});

describe('cleanBirthday', () => {
  it.each([[{ month: 5, day: 14, year: 1985 }], [{ month: 2, day: 29 }]])('keeps %j', (birthday) => {
    expect(cleanBirthday(birthday, NOW)).toEqual(birthday);
  });

  it.each([
    [11, 3, 1604],
    [11, 3, 85],
    [11, 3, 2090],
    [2, 29, 1985],
  ])('drops the year of month %i, day %i, year %i', (month, day, year) => {
    expect(cleanBirthday({ month, day, year }, NOW)).toEqual({ month, day });
  });

  it.each([[{ month: 2, day: 30 }], [{ month: 0, day: 0, year: 1985 }]])('drops %j', (birthday) => {
    expect(cleanBirthday(birthday, NOW)).toBeNull();
  });
});
