import type { Contact, FieldsOf } from '@/lib/api/types';

export type ContactFields = FieldsOf<'contact'>;

/** The fields that an update may carry. */
export type ContactEdits = Partial<Omit<ContactFields, 'source' | 'createdAt'>>;

/** The fields that the user edits in the form. */
export type ContactDetails = Omit<ContactFields, 'cardImagePath' | 'deviceContactId' | 'source' | 'createdAt'>;

export const EMPTY_CONTACT_DETAILS: ContactDetails = {
  name: '',
  company: null,
  role: null,
  phones: [],
  emails: [],
  homeCity: null,
  familyLocation: null,
  birthday: null,
};

export function buildEmptyContactFields(source: Contact['source'], now: Date): ContactFields {
  return { ...EMPTY_CONTACT_DETAILS, cardImagePath: null, deviceContactId: null, source, createdAt: now.toISOString() };
}

/** "CTO, Veldwerk" */
export function formatPosition({ role, company }: Pick<Contact, 'role' | 'company'>): string {
  return [role, company].filter(Boolean).join(', ');
}

/** "CTO, Veldwerk · Utrecht" */
export function formatContactSubtitle(contact: Pick<Contact, 'role' | 'company' | 'homeCity'>): string {
  return [formatPosition(contact), contact.homeCity].filter(Boolean).join(' · ');
}
