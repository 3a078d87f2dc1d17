import type { Birthday } from '@/lib/api/types';

export type AddressBookAccess = 'granted' | 'limited' | 'denied';

export interface AddressBookEntry {
  /** Unique to this installation, so it serves as `deviceContactId` unchanged. */
  id: string;
  /** Never empty: an entry without a person's name takes its company, email or phone. */
  name: string;
  company: string | null;
  role: string | null;
  phones: string[];
  emails: string[];
  city: string | null;
}

export interface AddressBook {
  requestAccess(): Promise<AddressBookAccess>;
  /** Never prompts. On Android a prompt causes a foreground event, so a foreground handler must not request. */
  getAccess(): Promise<AddressBookAccess>;
  /** Lets the user share more entries under `limited` access. */
  extendLimitedAccess(): Promise<void>;
  listEntries(): Promise<AddressBookEntry[]>;
  getBirthday(entryId: string): Promise<Birthday | null>;
}
