import { buildEmptyContactFields, type ContactEdits } from '@/features/contacts/model/contactFields';
import { mergeContactFields } from '@/features/contacts/model/duplicates';
import type { Birthday, Contact, Operation } from '@/lib/api/types';
import type { AddressBookEntry } from '@/lib/device/addressBook';
import { pickChangedFields } from '@/lib/records/changedFields';
import { processInSlices } from '@/lib/timeSlicing';

import { cleanBirthday } from './cleanEntry';
import { ContactMatcher, isUnnamed } from './ContactMatcher';

/** A result of `cleanEntry` with its birthday. */
export interface SelectedEntry extends AddressBookEntry {
  birthday: Birthday | null;
}

export interface PlannedChange {
  /** The entries that are this one person. */
  entryIds: string[];
  /** Empty when the existing contact already has every value. */
  operations: Operation[];
}

interface PlanOptions {
  regionCode: string | null;
  now: Date;
  generateId(): string;
}

interface MergedPerson {
  entryIds: string[];
  /** Undefined for a new person. */
  storedContact: Contact | undefined;
  contact: Contact;
}

function convertToEdits(entry: SelectedEntry, now: Date): ContactEdits {
  const { id, name, company, role, phones, emails, city } = entry;
  const birthday = cleanBirthday(entry.birthday, now);
  const edits = { company, role, phones, emails, homeCity: city, birthday, deviceContactId: id };
  // A company, email or phone that stands in for the name must not replace a real one.
  return isUnnamed(entry) || name === company ? edits : { ...edits, name };
}

function buildOperations({ storedContact, contact }: MergedPerson): Operation[] {
  const { id, updatedAt: _updatedAt, ...fields } = contact;
  if (!storedContact) return [{ action: 'create', type: 'contact', id, fields }];
  const edits = pickChangedFields<ContactEdits>(storedContact, fields);
  return Object.keys(edits).length > 0 ? [{ action: 'update', type: 'contact', id, fields: edits }] : [];
}

/** One change per person. Every entry belongs to exactly one of them. */
export async function planImport(
  entries: readonly SelectedEntry[],
  contacts: readonly Contact[],
  { regionCode, now, generateId }: PlanOptions,
): Promise<PlannedChange[]> {
  const matcher = await ContactMatcher.create(contacts, regionCode);
  const emptyContact = { ...buildEmptyContactFields('import', now), updatedAt: now.toISOString() };
  const peopleById = new Map<string, MergedPerson>();

  await processInSlices(entries, (entry) => {
    const match = matcher.findContact(entry);
    const base = match ?? { ...emptyContact, id: generateId(), name: entry.name };
    const person = peopleById.get(base.id) ?? { entryIds: [], storedContact: match, contact: base };
    person.entryIds.push(entry.id);
    person.contact = { ...base, ...mergeContactFields(base, convertToEdits(entry, now), regionCode) };
    peopleById.set(base.id, person);
    matcher.putContact(person.contact);
  });

  const plan: PlannedChange[] = [];
  await processInSlices(peopleById.values(), (person) => {
    plan.push({ entryIds: person.entryIds, operations: buildOperations(person) });
  });
  return plan;
}
