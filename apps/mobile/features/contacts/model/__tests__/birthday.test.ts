import { calculateAge } from '../birthday';

const BIRTHDAY = { month: 5, day: 14, year: 1985 };

it('keeps the age until the day before the birthday ends', () => {
  expect(calculateAge(BIRTHDAY, new Date(2027, 4, 13, 23, 59))).toBe(41);
});

it('increments the age when the birthday starts', () => {
  expect(calculateAge(BIRTHDAY, new Date(2027, 4, 14))).toBe(42);
});

it('has no age without a year', () => {
  expect(calculateAge({ month: 11, day: 3 }, new Date(2027, 4, 14))).toBeNull();
});
