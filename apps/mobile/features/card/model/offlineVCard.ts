import VCard from 'vcard-creator';

import type { OwnCardFields } from '@/lib/api/types';

/** A QR code could hold 2,331 bytes, but its modules would be too small to scan from a phone's screen. */
const MAX_BYTE_COUNT = 1000;

/** vcard-creator also escapes semicolons, and some address books keep that backslash in a single value. */
function escapeText(text: string): string {
  return text.replaceAll('\\', '\\\\').replaceAll(',', '\\,');
}

/** The card as vCard 3.0 text for a QR code, or null when it is too long for one. */
export function buildOfflineVCard({ name, role, company, phone, email, website }: OwnCardFields): string | null {
  const [, givenName = name, familyName = ''] = /^(.+) (\S+)$/.exec(name) ?? [];
  const vcard = new VCard();

  vcard.addCustomProperty({ name: 'FN', value: escapeText(name) });
  vcard.addName({ givenName, familyName });
  if (company) vcard.addCompany({ name: company });
  if (role) vcard.addCustomProperty({ name: 'TITLE', value: escapeText(role) });
  if (email) vcard.addEmail({ address: escapeText(email) });
  if (phone) vcard.addPhoneNumber({ number: escapeText(phone) });
  if (website) vcard.addUrl({ url: website });

  const text = vcard.toString();
  return new TextEncoder().encode(text).length <= MAX_BYTE_COUNT ? text : null;
}
