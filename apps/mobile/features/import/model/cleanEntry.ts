import { isValidBirthday } from '@/features/contacts/model/contactForm';
import type { Birthday } from '@/lib/api/types';
import type { AddressBookEntry } from '@/lib/device/addressBook';
import { convertBirthdayToDate } from '@/lib/i18n/dates';
import { LIMITS } from '@/lib/limits';
import { cleanLine, cleanText } from '@/lib/validation';

function truncateLine(text: string | null): string | null {
  if (!text) return null;
  const line = cleanLine(text);
  // The cut can leave a trailing space or half of a surrogate pair.
  return (line.length > LIMITS.lineLength ? cleanText(line.slice(0, LIMITS.lineLength)) : line) || null;
}

function truncateList(values: string[]): string[] {
  return [...new Set(values.flatMap((value) => truncateLine(value) ?? []))].slice(0, LIMITS.contactListLength);
}

/** The entry within the server's limits, or null when no text is left to name it by. */
export function cleanEntry(entry: AddressBookEntry): AddressBookEntry | null {
  const company = truncateLine(entry.company);
  const phones = truncateList(entry.phones);
  const emails = truncateList(entry.emails);
  const name = truncateLine(entry.name) ?? company ?? emails[0] ?? phones[0];
  if (name === undefined) return null;
  return {
    id: entry.id,
    name,
    company,
    role: truncateLine(entry.role),
    phones,
    emails,
    city: truncateLine(entry.city),
  };
}

function isExistingDate(birthday: Birthday): boolean {
  const date = convertBirthdayToDate(birthday);
  return date.getMonth() + 1 === birthday.month && date.getDate() === birthday.day;
}

/** Drops an impossible year, such as the placeholder 1604, and keeps the day. */
export function cleanBirthday(birthday: Birthday | null, now: Date): Birthday | null {
  if (!birthday) return null;
  if (isValidBirthday(birthday, now) && isExistingDate(birthday)) return birthday;
  const dayOfYear = { month: birthday.month, day: birthday.day };
  return isExistingDate(dayOfYear) ? dayOfYear : null;
}
