import { array, type InferType, mixed, object } from 'yup';

import type { Birthday } from '@/lib/api/types';
import { i18n } from '@/lib/i18n/i18n';
import { convertBirthdayToDate } from '@/lib/i18n/dates';
import { optionalEmail, optionalLine, optionalPhone, requireLine } from '@/lib/validation';

import { type ContactDetails, EMPTY_CONTACT_DETAILS } from './contactFields';

const MIN_BIRTH_YEAR = 1900;

export type ListFieldName = 'phones' | 'emails';
export type TextFieldName = Exclude<keyof ContactDetails, 'birthday'>;

export function isValidBirthday(birthday: Birthday | null, now: Date): boolean {
  if (birthday?.year === undefined) return true;
  return birthday.year >= MIN_BIRTH_YEAR && convertBirthdayToDate(birthday).setHours(0) <= now.getTime();
}

/** `useFieldArray` needs objects, so each phone and email is wrapped in one. */
export const contactFormSchema = object({
  name: requireLine(() => i18n.t('contacts:form.nameRequired')),
  role: optionalLine,
  company: optionalLine,
  phones: array(object({ value: optionalPhone })).required(),
  emails: array(object({ value: optionalEmail })).required(),
  homeCity: optionalLine,
  familyLocation: optionalLine,
  birthday: mixed<Birthday>()
    .nullable()
    .defined()
    .test(
      'isInRange',
      () => i18n.t('contacts:form.birthdayOutOfRange', { year: MIN_BIRTH_YEAR }),
      (birthday) => isValidBirthday(birthday, new Date()),
    ),
});

export type ContactFormValues = InferType<typeof contactFormSchema>;

/** An empty list shows one blank field. */
function wrapEntries(values: string[]): ContactFormValues[ListFieldName] {
  return (values.length > 0 ? values : ['']).map((value) => ({ value }));
}

function unwrapEntries(entries: ContactFormValues[ListFieldName]): string[] {
  return [...new Set(entries.flatMap(({ value }) => value ?? []))];
}

/** Blank fields start as empty strings, so that typing and deleting again leaves the form unchanged. */
export function convertToFormValues(details: ContactDetails): ContactFormValues {
  return {
    name: details.name,
    role: details.role ?? '',
    company: details.company ?? '',
    phones: wrapEntries(details.phones),
    emails: wrapEntries(details.emails),
    homeCity: details.homeCity ?? '',
    familyLocation: details.familyLocation ?? '',
    birthday: details.birthday,
  };
}

/** `values` must have passed `contactFormSchema`. */
export function convertToDetails(values: ContactFormValues): ContactDetails {
  return { ...values, phones: unwrapEntries(values.phones), emails: unwrapEntries(values.emails) };
}

/** The details of a person whom the user searched for in vain, by name, email or phone. */
export function convertQueryToDetails(query: string): ContactDetails {
  if (query.includes('@')) return { ...EMPTY_CONTACT_DETAILS, emails: [query] };
  if (/^[\d\s+()./-]+$/.test(query)) return { ...EMPTY_CONTACT_DETAILS, phones: [query] };
  const name = query.replace(/(^|\s)\p{Ll}/gu, (initial) => initial.toUpperCase());
  return { ...EMPTY_CONTACT_DETAILS, name: query === query.toLowerCase() ? name : query };
}
