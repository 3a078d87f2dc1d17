import type { Birthday } from '@/lib/api/types';

/** Null without a year, and for a birthday in the future. */
export function calculateAge({ month, day, year }: Birthday, now: Date): number | null {
  if (year === undefined) return null;
  const currentMonth = now.getMonth() + 1;
  const isBeforeBirthday = currentMonth < month || (currentMonth === month && now.getDate() < day);
  const age = now.getFullYear() - year - (isBeforeBirthday ? 1 : 0);
  return age >= 0 ? age : null;
}
