import { findNameMatches } from '@/features/contacts/model/duplicates';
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

export function matchPerson(contacts: ShardedMap<Contact>, identity: Identity, regionCode: string | null): PersonMatch {
  const candidates = findCandidates(contacts.listValues(), identity, regionCode);
  const { contactChoice } = identity;
  if (contactChoice !== null) {
    const contact = contactChoice === NEW_CONTACT ? undefined : contacts.get(contactChoice);
    return { contact, candidates, isAmbiguous: false };
  }
  const isAmbiguous = candidates.length > 1;
  return { contact: isAmbiguous ? undefined : candidates[0], candidates, isAmbiguous };
}
