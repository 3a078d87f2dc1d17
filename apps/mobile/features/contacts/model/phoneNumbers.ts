import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Short enough to lie within the subscriber number, which every spelling of a number shares. */
const SUFFIX_LENGTH = 6;

/** Equal for all spellings of a number, and far cheaper than parsing it. */
export function getPhoneSuffix(phone: string): string {
  return phone.replace(/\D/g, '').slice(-SUFFIX_LENGTH);
}

function normalizePhone(phone: string, regionCode: string | null): string {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const spelling = phone.replace(/^\s*00/, '+');
  return parsePhoneNumberFromString(spelling, defaultCountry)?.number ?? spelling.replace(/\D/g, '');
}

/** A number without a country code is read as a number of `regionCode`. */
export function isSamePhone(first: string, second: string, regionCode: string | null): boolean {
  if (first === second) return true;
  const suffix = getPhoneSuffix(first);
  if (suffix === '' || suffix !== getPhoneSuffix(second)) return false;
  return normalizePhone(first, regionCode) === normalizePhone(second, regionCode);
}
