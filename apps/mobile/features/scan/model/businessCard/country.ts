import type { CountryCode } from 'libphonenumber-js';

import type { CardLine } from './lines';

/** Postal code formats that occur in one country only. */
const POSTAL_CODE_PATTERNS: [CountryCode, RegExp][] = [
  ['US', /, [A-Z]{2} \d{5}(?:-\d{4})?$/],
  ['CA', /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/],
  ['GB', /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/],
  ['AU', /\b(?:ACT|NSW|QLD|TAS|VIC) \d{4}\b/],
  ['DE', /\bDE?-\d{5} /],
  ['AT', /\bAT?-\d{4} /],
  ['CH', /\bCH-\d{4} /],
];

export function findAddressCountry(lines: CardLine[]): CountryCode | undefined {
  return POSTAL_CODE_PATTERNS.find(([, pattern]) => lines.some((line) => pattern.test(line.text)))?.[0];
}
