import {
  createDuplicateIndex,
  type DuplicateIndex,
  findDuplicates,
  findNameMatches,
} from '@/features/contacts/model/duplicates';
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

const duplicateIndexByTable = new WeakMap<ShardedMap<Contact>, DuplicateIndex>();

function findAddressMatches(contacts: ShardedMap<Contact>, identity: Identity, regionCode: string | null): Contact[] {
  const { phone, email } = identity;
  if (!phone && !email) return [];
  const index = duplicateIndexByTable.get(contacts) ?? createDuplicateIndex(contacts.listValues(), regionCode);
  duplicateIndexByTable.set(contacts, index);
  const duplicates = findDuplicates(index, { name: '', phones: phone ? [phone] : [], emails: email ? [email] : [] });
  return duplicates.map(({ contact }) => contact);
}

/** A contact that matches by name and also by phone or email rules out those that match only one way. */
function findCandidates(contacts: ShardedMap<Contact>, identity: Identity, regionCode: string | null): Contact[] {
  const addressMatches = findAddressMatches(contacts, identity, regionCode);
  const nameMatches = findNameMatches(contacts.listValues(), identity.name ?? '');
  const doubleMatches = addressMatches.filter((contact) => nameMatches.includes(contact));
  return doubleMatches.length > 0 ? doubleMatches : [...addressMatches, ...nameMatches];
}

export function matchPerson(contacts: ShardedMap<Contact>, identity: Identity, regionCode: string | null): PersonMatch {
  const candidates = findCandidates(contacts, identity, regionCode);
  const { contactChoice } = identity;
  if (contactChoice !== null) {
    const contact = contactChoice === NEW_CONTACT ? undefined : contacts.get(contactChoice);
    return { contact, candidates, isAmbiguous: false };
  }
  const isAmbiguous = candidates.length > 1;
  return { contact: isAmbiguous ? undefined : candidates[0], candidates, isAmbiguous };
}
