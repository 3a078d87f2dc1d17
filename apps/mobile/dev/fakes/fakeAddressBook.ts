import type { AddressBook } from '@/lib/device/addressBook';

import type { FakeControls } from './fakeControls';
import { getSampleBirthday, getSampleEntry } from './sampleAddressBook';

const LIMITED_ACCESS_STEP = 3;

export function createFakeAddressBook(controls: FakeControls): AddressBook {
  let sharedEntryCount = LIMITED_ACCESS_STEP;

  return {
    requestAccess: async () => controls.addressBookAccess,
    getAccess: async () => controls.addressBookAccess,
    async extendLimitedAccess() {
      sharedEntryCount += LIMITED_ACCESS_STEP;
    },
    async listEntries() {
      const { addressBookAccess, addressBookSize } = controls;
      if (addressBookAccess === 'denied') throw new Error('listEntries failed: addressBookAccess is denied');
      const length = addressBookAccess === 'limited' ? Math.min(sharedEntryCount, addressBookSize) : addressBookSize;
      return Array.from({ length }, (_value, index) => getSampleEntry(index));
    },
    getBirthday: async (entryId) => getSampleBirthday(entryId),
  };
}
