import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactDate,
  type ContactsPermissionResponse,
  type PartialContactDetails,
} from 'expo-contacts';
import { Platform } from 'react-native';

import type { AddressBook, AddressBookAccess, AddressBookEntry } from '../addressBook';
import { ensureInstallationId } from './installation';

const PAGE_SIZE = 500;
/** Apple writes this year into a birthday that has none, and it reaches Android through synced accounts. */
const PLACEHOLDER_YEAR = 1604;
const ID_SEPARATOR = '/';

/** Dates are absent because on Android one malformed date rejects the whole page. */
const ENTRY_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

function removeBlanks(values: (string | null | undefined)[]): string[] {
  return [...new Set(values.map((value) => value?.trim() ?? ''))].filter((value) => value !== '');
}

function findFirstText(values: (string | null | undefined)[]): string | null {
  return removeBlanks(values)[0] ?? null;
}

function convertEntry(
  details: PartialContactDetails<typeof ENTRY_FIELDS>,
  installationId: string,
): AddressBookEntry | null {
  const phones = removeBlanks(details.phones.map((phone) => phone.number));
  const emails = removeBlanks(details.emails.map((email) => email.address));
  const joinedName = removeBlanks([details.givenName, details.familyName]).join(' ');
  const name = findFirstText([details.fullName, joinedName, details.company, ...emails, ...phones]);
  if (name === null) return null;

  return {
    // Android numbers its contacts from 1, so two phones of one account use the same ids for different people.
    id: `${installationId}${ID_SEPARATOR}${details.id}`,
    name,
    company: findFirstText([details.company]),
    role: findFirstText([details.jobTitle]),
    phones,
    emails,
    city: findFirstText(details.addresses.map((address) => address.city)),
  };
}

async function readBirthDate(contact: Contact): Promise<ContactDate | null | undefined> {
  if (Platform.OS === 'ios') return contact.getBirthday();
  // Android has no birthday field, and getDates rejects when another app has stored a malformed date.
  const dates = await contact.getDates().catch(() => []);
  return dates.find(({ label }) => label === 'birthday')?.date;
}

function convertPermission({ granted, accessPrivileges }: ContactsPermissionResponse): AddressBookAccess {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

export const nativeAddressBook: AddressBook = {
  requestAccess: async () => convertPermission(await requestPermissionsAsync()),
  getAccess: async () => convertPermission(await getPermissionsAsync()),

  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },

  async listEntries() {
    const installationId = await ensureInstallationId();
    const entries: AddressBookEntry[] = [];
    for (let offset = 0; ; offset += PAGE_SIZE) {
      const page = await Contact.getAllDetails(ENTRY_FIELDS, { limit: PAGE_SIZE, offset });
      if (page.length === 0) return entries;
      entries.push(...page.flatMap((details) => convertEntry(details, installationId) ?? []));
    }
  },

  async getBirthday(entryId) {
    const contactId = entryId.slice(entryId.indexOf(ID_SEPARATOR) + 1);
    const date = await readBirthDate(new Contact(contactId));
    if (!date) return null;
    const { month, day, year } = date;
    return year && year > PLACEHOLDER_YEAR ? { month, day, year } : { month, day };
  },
};
