import {
  addToDuplicateIndex,
  createDuplicateIndex,
  type DuplicateIndex,
  findDuplicates,
} from '@/features/contacts/model/duplicates';
import { getCachedNameWords, getShortName, includesAllWords, listNameWords } from '@/features/contacts/model/names';
import type { Contact } from '@/lib/api/types';
import type { AddressBookEntry } from '@/lib/device/addressBook';
import { getNameKey } from '@/lib/search/folding';
import { processInSlices } from '@/lib/timeSlicing';

type Person = Pick<Contact, 'name' | 'company' | 'phones' | 'emails'>;

/** An entry without a name is listed under its email or phone. */
export function isUnnamed({ name, phones, emails }: Person): boolean {
  return emails.includes(name) || phones.includes(name);
}

function isEitherSubset(firstWords: string[], secondWords: string[]): boolean {
  return includesAllWords(firstWords, secondWords) || includesAllWords(secondWords, firstWords);
}

function hasCompatibleName(first: Person, second: Person): boolean {
  return isUnnamed(first) || isUnnamed(second) || isEitherSubset(getCachedNameWords(first), getCachedNameWords(second));
}

function hasSameFirstName(first: Person, second: Person): boolean {
  return getNameKey(getShortName(first.name)) === getNameKey(getShortName(second.name));
}

/** For two people with the same name and no phone or email in common. */
function hasConflictingDetails(first: Person, second: Person): boolean {
  return (
    (first.phones.length > 0 && second.phones.length > 0) ||
    (first.emails.length > 0 && second.emails.length > 0) ||
    !isEitherSubset(listNameWords(first.company ?? ''), listNameWords(second.company ?? ''))
  );
}

/** "Anna" is too little evidence to give an existing Anna this entry's phone or email. */
function canMatchByName(entry: Person): boolean {
  return getCachedNameWords(entry).length > 1 || entry.phones.length + entry.emails.length === 0;
}

/**
 * Finds the contact that an entry updates. An import merges without a question per person, and a wrong merge overwrites
 * data, so doubtful evidence yields no match.
 */
export class ContactMatcher {
  private readonly index: DuplicateIndex;
  /** The index also keeps earlier versions of a contact. */
  private readonly latestContactsById = new Map<string, Contact>();
  /** Spares a re-import the comparison of names and phones. */
  private readonly contactIdsByEntryId = new Map<string, string>();

  private constructor(regionCode: string | null) {
    this.index = createDuplicateIndex([], regionCode);
  }

  static async create(contacts: readonly Contact[], regionCode: string | null): Promise<ContactMatcher> {
    const matcher = new ContactMatcher(regionCode);
    await processInSlices(contacts, (contact) => matcher.putContact(contact));
    return matcher;
  }

  putContact(contact: Contact): void {
    this.latestContactsById.set(contact.id, contact);
    if (contact.deviceContactId !== null) this.contactIdsByEntryId.set(contact.deviceContactId, contact.id);
    addToDuplicateIndex(this.index, contact);
  }

  findContact(entry: AddressBookEntry): Contact | undefined {
    const linkedContactId = this.contactIdsByEntryId.get(entry.id);
    if (linkedContactId !== undefined) return this.latestContactsById.get(linkedContactId);

    const nameMatches: Contact[] = [];
    for (const duplicate of findDuplicates(this.index, entry)) {
      const contact = this.latestContactsById.get(duplicate.contact.id) ?? duplicate.contact;
      if (duplicate.reason === 'name') {
        if (!hasConflictingDetails(contact, entry)) nameMatches.push(contact);
        continue;
      }
      // Families and offices share numbers and mailboxes, so the names must agree too. A surname can change.
      if (hasCompatibleName(contact, entry)) return contact;
      if (duplicate.reason === 'email' && hasSameFirstName(contact, entry)) return contact;
    }
    return nameMatches.length === 1 && canMatchByName(entry) ? nameMatches[0] : undefined;
  }
}
