import type { TextLine } from '@/lib/device/textRecognizer';

import { findCity } from './businessCard/city';
import { findCompany } from './businessCard/company';
import { findEmails, findOnlineIdentity } from './businessCard/emails';
import { cleanLines } from './businessCard/lines';
import { findName } from './businessCard/name';
import { findPhones } from './businessCard/phones';
import { findRole } from './businessCard/role';
import { listSegments } from './businessCard/segments';

export interface BusinessCard {
  name: string | null;
  company: string | null;
  role: string | null;
  /** In E.164 format, or as printed when the country is unknown. Fax numbers are left out. */
  phones: string[];
  emails: string[];
  city: string | null;
  /** The lines that contributed to no field, in their original order. */
  unassignedLines: string[];
}

/** `region` is the phone's ISO 3166 country code, which applies to numbers without a country prefix. */
export function parseBusinessCard(lines: TextLine[], region: string | undefined): BusinessCard {
  const cardLines = cleanLines(lines);
  const emails = findEmails(cardLines);
  const phones = findPhones(cardLines, region);
  const city = findCity(cardLines);
  const identity = findOnlineIdentity(cardLines);

  const segments = listSegments(cardLines, city);
  const name = findName(segments, identity);
  const role = findRole(segments, name, identity);
  const company = findCompany(segments, name, role, identity);

  const assignedIndexes = new Set(
    [name, role, company, city, ...emails, ...phones].flatMap((field) => field?.lineIndexes ?? []),
  );
  return {
    name: name?.value ?? null,
    company: company?.value ?? null,
    role: role?.value ?? null,
    phones: [...new Set(phones.map((phone) => phone.value))],
    emails: [...new Set(emails.map((email) => email.value))],
    city: city?.value ?? null,
    unassignedLines: lines
      .filter((_line, index) => !assignedIndexes.has(index))
      .map((line) => line.text.trim())
      .filter((text) => text !== ''),
  };
}
