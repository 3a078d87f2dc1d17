import type { Birthday, Contact } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';
import { pickChangedFields } from '@/lib/records/changedFields';
import { getOrCreate } from '@/lib/search/collections';
import { foldText } from '@/lib/search/folding';

import { sortContacts } from './alphabet';
import type { ContactEdits } from './contactFields';
import { getCachedNameWords, includesAllWords, listNameWords } from './names';
import { getPhoneSuffix, isSamePhone } from './phoneNumbers';

/** Strongest evidence first. */
const DUPLICATE_REASONS = ['deviceContactId', 'email', 'phone', 'name'] as const;

type DuplicateReason = (typeof DUPLICATE_REASONS)[number];
type Identity = Pick<Contact, 'name'> & Partial<Pick<Contact, 'deviceContactId' | 'emails' | 'phones'>>;

export interface Duplicate {
  contact: Contact;
  reason: DuplicateReason;
}

export interface DuplicateIndex {
  regionCode: string | null;
  contactsByKey: Map<string, Contact[]>;
}

/**
 * The contacts that `name` can refer to, from A to Z. A full name that exists matches only itself; otherwise every
 * name that contains all of its words matches.
 */
export function findNameMatches(contacts: readonly Contact[], name: string): Contact[] {
  const words = listNameWords(name);
  if (words.length === 0) return [];
  const matches = sortContacts(contacts.filter((contact) => includesAllWords(getCachedNameWords(contact), words)));
  const exactMatches = matches.filter((contact) => getCachedNameWords(contact).length === words.length);
  return words.length > 1 && exactMatches.length > 0 ? exactMatches : matches;
}

function getEmailKey(email: string): string {
  return foldText(email.trim());
}

function listKeys(identity: Identity): Record<DuplicateReason, string[]> {
  const { deviceContactId, emails = [], phones = [] } = identity;
  return {
    deviceContactId: [deviceContactId ?? ''],
    email: emails.map(getEmailKey),
    phone: phones.map(getPhoneSuffix),
    name: [getCachedNameWords(identity).join(' ')],
  };
}

export function addToDuplicateIndex({ contactsByKey }: DuplicateIndex, contact: Contact): void {
  const keys = listKeys(contact);
  for (const reason of DUPLICATE_REASONS) {
    for (const key of keys[reason]) {
      if (key !== '') getOrCreate(contactsByKey, `${reason}:${key}`, () => []).push(contact);
    }
  }
}

/** Build it once for any number of `findDuplicates` calls. `regionCode` is the result of `getRegionCode`. */
export function createDuplicateIndex(contacts: readonly Contact[], regionCode: string | null): DuplicateIndex {
  const index: DuplicateIndex = { regionCode, contactsByKey: new Map() };
  for (const contact of contacts) addToDuplicateIndex(index, contact);
  return index;
}

/** Each contact that may be the same person, once, with the strongest evidence first. */
export function findDuplicates({ contactsByKey, regionCode }: DuplicateIndex, identity: Identity): Duplicate[] {
  function sharesPhone(contact: Contact): boolean {
    return contact.phones.some((phone) => identity.phones?.some((other) => isSamePhone(phone, other, regionCode)));
  }

  const keys = listKeys(identity);
  const duplicatesById = new Map<string, Duplicate>();
  for (const reason of DUPLICATE_REASONS) {
    for (const contact of keys[reason].flatMap((key) => contactsByKey.get(`${reason}:${key}`) ?? [])) {
      if (duplicatesById.has(contact.id) || (reason === 'phone' && !sharesPhone(contact))) continue;
      duplicatesById.set(contact.id, { contact, reason });
    }
  }
  return [...duplicatesById.values()];
}

function mergeLists(
  current: string[],
  incoming: string[],
  isSame: (first: string, second: string) => boolean,
): string[] {
  const merged = [...current];
  for (const value of incoming) {
    if (!merged.some((existing) => isSame(existing, value))) merged.push(value);
  }
  return merged.slice(0, LIMITS.contactListLength);
}

function mergeBirthday(current: Birthday | null, incoming: Birthday | null | undefined): Birthday | null {
  if (!incoming) return current;
  const isSameDay = current?.month === incoming.month && current.day === incoming.day;
  return isSameDay && (incoming.year ?? current.year) === current.year ? current : incoming;
}

/** The fields of an update that adds `incoming` to `contact`. It never blanks a field or shortens the name. */
export function mergeContactFields(contact: Contact, incoming: ContactEdits, regionCode: string | null): ContactEdits {
  const { name = '', phones = [], emails = [] } = incoming;
  return pickChangedFields<ContactEdits>(contact, {
    name: includesAllWords(getCachedNameWords(contact), listNameWords(name)) ? contact.name : name,
    company: incoming.company || contact.company,
    role: incoming.role || contact.role,
    phones: mergeLists(contact.phones, phones, (first, second) => isSamePhone(first, second, regionCode)),
    emails: mergeLists(contact.emails, emails, (first, second) => getEmailKey(first) === getEmailKey(second)),
    homeCity: incoming.homeCity || contact.homeCity,
    familyLocation: incoming.familyLocation || contact.familyLocation,
    birthday: mergeBirthday(contact.birthday, incoming.birthday),
    cardImagePath: incoming.cardImagePath || contact.cardImagePath,
    deviceContactId: incoming.deviceContactId || contact.deviceContactId,
  });
}
