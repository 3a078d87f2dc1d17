import { sortContacts } from '@/features/contacts/model/alphabet';
import { findNameMatches } from '@/features/contacts/model/duplicates';
import { getCachedNameWords, includesAllWords, listNameWords } from '@/features/contacts/model/names';
import { isSamePhone } from '@/features/contacts/model/phoneNumbers';
import type { Contact } from '@/lib/api/types';
import type { ShardedMap } from '@/lib/records/ShardedMap';

import { type CaptureValues, NEW_CONTACT } from './captureForm';

type Identity = Pick<CaptureValues, 'name' | 'phone' | 'email' | 'contactChoice'>;

export interface PersonMatch {
  /** The contact that Save updates. Without one, Save creates a contact. */
  contact: Contact | undefined;
  candidates: Contact[];
  /** Several contacts match, and the user has not picked. */
  isAmbiguous: boolean;
  /** The candidates have only a part of the name, so they are offered and none is preselected. */
  isPartial: boolean;
}

/** One pass costs far less than a `DuplicateIndex`, which each saved contact would invalidate. */
function findAddressMatches(contacts: Contact[], { phone, email }: Identity, regionCode: string | null): Contact[] {
  if (!phone && !email) return [];
  const emailKey = email?.trim().toLowerCase();
  return contacts.filter(
    ({ phones, emails }) =>
      (emailKey && emails.some((stored) => stored.toLowerCase() === emailKey)) ||
      (phone && phones.some((stored) => isSamePhone(stored, phone, regionCode))),
  );
}

/** A contact that matches by name and also by phone or email rules out those that match only one way. */
function findCandidates(contacts: Contact[], identity: Identity, regionCode: string | null): Contact[] {
  const addressMatches = findAddressMatches(contacts, identity, regionCode);
  const nameMatches = findNameMatches(contacts, identity.name ?? '');
  const doubleMatches = addressMatches.filter((contact) => nameMatches.includes(contact));
  return doubleMatches.length > 0 ? doubleMatches : [...addressMatches, ...nameMatches];
}

/** The contacts whose whole name is a part of `name`, such as "Lena" for "Lena Kraus". */
function findPartialMatches(contacts: Contact[], name: string): Contact[] {
  const words = listNameWords(name);
  return sortContacts(contacts.filter((contact) => includesAllWords(words, getCachedNameWords(contact))));
}

export function matchPerson(contacts: ShardedMap<Contact>, identity: Identity, regionCode: string | null): PersonMatch {
  const { name, contactChoice } = identity;
  const allContacts = contacts.listValues();
  const matches = findCandidates(allContacts, identity, regionCode);
  const candidates = matches.length > 0 ? matches : findPartialMatches(allContacts, name ?? '');
  if (contactChoice !== null) {
    const contact = contactChoice === NEW_CONTACT ? undefined : contacts.get(contactChoice);
    return { contact, candidates, isAmbiguous: false, isPartial: false };
  }
  const isAmbiguous = matches.length > 1;
  const isPartial = matches.length === 0 && candidates.length > 0;
  return { contact: isAmbiguous ? undefined : matches[0], candidates, isAmbiguous, isPartial };
}
