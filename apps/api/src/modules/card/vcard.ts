import VCard from 'vcard-creator';

import type { Birthday } from '../../core/fields';
import { splitName } from './names';

export const VCARD_MEDIA_TYPE = 'text/vcard';

/** vCard 3.0 has no date without a year; address books read this year as "unknown". */
const UNKNOWN_YEAR = 1604;
const MAX_FILE_NAME_LENGTH = 60;

interface VCardFields {
  name: string;
  role: string | null;
  company: string | null;
  phones: string[];
  emails: string[];
  website?: string | null;
  homeCity?: string | null;
  birthday?: Birthday | null;
}

// vcard-creator writes phones, emails and URLs unescaped, so a line break in one would start a new property.
function removeControlCharacters(value: string): string {
  return value.replace(/\p{Cc}/gu, '');
}

/** A semicolon separates nothing in a single value, and parsers that follow RFC 6350 would keep its backslash. */
function escapeSingleValue(value: string): string {
  return removeControlCharacters(value).replace(/[\\,]/g, '\\$&');
}

function addBirthday(vcard: VCard, { year, month, day }: Birthday): void {
  vcard.addCustomProperty({
    name: 'BDAY',
    params: year ? '' : `X-APPLE-OMIT-YEAR=${UNKNOWN_YEAR}`,
    value: new Date(Date.UTC(year ?? UNKNOWN_YEAR, month - 1, day)).toISOString().slice(0, 10),
  });
}

export function buildVCard({ name, role, company, phones, emails, website, homeCity, birthday }: VCardFields): string {
  const vcard = new VCard().addCustomProperty({ name: 'FN', value: escapeSingleValue(name) }).addName(splitName(name));
  if (role) vcard.addCustomProperty({ name: 'TITLE', value: escapeSingleValue(role) });
  if (company) vcard.addCompany({ name: company });
  for (const phone of phones) vcard.addPhoneNumber({ number: escapeSingleValue(phone) });
  for (const email of emails) vcard.addEmail({ address: escapeSingleValue(email) });
  if (website) vcard.addUrl({ url: removeControlCharacters(website) });
  if (homeCity) vcard.addAddress({ locality: homeCity, type: ['home'] });
  if (birthday) addBirthday(vcard, birthday);
  return vcard.toString();
}

/** Keeps letters and digits only, so that a name can add no directory, extension or direction override. */
export function getVCardFileName(name: string): string {
  const characters = name.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? 'contact';
  return `${[...characters].slice(0, MAX_FILE_NAME_LENGTH).join('')}.vcf`;
}
