import type { ContactEdits } from '@/features/contacts/model/contactFields';
import { mergeContactFields } from '@/features/contacts/model/duplicates';
import { getCachedNameWords, includesAllWords, listNameWords } from '@/features/contacts/model/names';
import type { Birthday, Contact } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';

import type { CaptureValues } from './captureForm';
import type { PersonMatch } from './personMatch';

export function isDifferentText(storedText: string, text: string): boolean {
  return storedText.toLowerCase() !== text.toLowerCase();
}

export function isDifferentBirthday(contact: Contact, birthday: Birthday): boolean {
  return 'birthday' in mergeContactFields(contact, { birthday }, null);
}

/** True for "Lena Kraus" and the contact "Lena". No other name replaces a contact's name. */
export function isFullerName(contact: Contact, name: string): boolean {
  const storedWords = getCachedNameWords(contact);
  const words = listNameWords(name);
  return words.length > storedWords.length && includesAllWords(words, storedWords);
}

export function buildContactEdits(contact: Contact, values: CaptureValues, regionCode: string | null): ContactEdits {
  const { name, phone, email, birthday } = values;

  function pickText(field: 'role' | 'company' | 'homeCity' | 'familyLocation'): string | null {
    const text = values[field];
    return text && isDifferentText(contact[field] ?? '', text) ? text : null;
  }

  const incoming = {
    name: name && isFullerName(contact, name) ? name : contact.name,
    role: pickText('role'),
    company: pickText('company'),
    homeCity: pickText('homeCity'),
    familyLocation: pickText('familyLocation'),
    phones: phone ? [phone] : [],
    emails: email ? [email] : [],
    birthday,
  };
  return mergeContactFields(contact, incoming, regionCode);
}

/** The field that prevents Save for a reason that depends on the matched contact. */
export function findBlockingField(
  { contact }: PersonMatch,
  { name, phone, email }: CaptureValues,
): 'name' | 'phone' | 'email' | undefined {
  if (!contact) return name ? undefined : 'name';
  if (exceedsList(contact.phones, phone)) return 'phone';
  return exceedsList(contact.emails, email) ? 'email' : undefined;
}

function exceedsList(entries: string[], entry: string | null): boolean {
  return entry !== null && entries.length >= LIMITS.contactListLength && !entries.includes(entry);
}
