import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { nativeAddressBook } from '../nativeAddressBook';

let mockPeople = [];

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-contacts', () => {
  const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';

  function readDates({ hasMalformedDate, birthday }) {
    if (isAndroid && hasMalformedDate) throw new Error('Invalid date format');
    const anniversary = { label: 'anniversary', date: { month: 1, day: 1 } };
    return isAndroid && birthday ? [anniversary, { label: 'birthday', date: birthday }] : [anniversary];
  }

  class Contact {
    constructor(id) {
      const person = mockPeople[Number(id)];
      this.getDates = async () => readDates(person);
      if (!isAndroid) this.getBirthday = async () => person.birthday ?? null;
    }

    static async getAllDetails(fields, { limit, offset }) {
      if (fields.includes('dates')) mockPeople.forEach(readDates);
      return mockPeople
        .map((person, index) => ({ id: String(index), fullName: '', phones: [], emails: [], addresses: [], ...person }))
        .slice(offset, offset + limit);
    }
  }

  return {
    ContactField: { DATES: 'dates' },
    Contact,
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  };
});

function listEntries(people) {
  mockPeople = people;
  return nativeAddressBook.listEntries();
}

async function getBirthday(person) {
  const [entry] = await listEntries([{ fullName: 'Ida Brandt', ...person }]);
  return nativeAddressBook.getBirthday(entry.id);
}

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  requestPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeAddressBook.requestAccess()).toBe(expected);
});

it('reads the access without a prompt', async () => {
  requestPermissionsAsync.mockClear();
  getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeAddressBook.getAccess()).toBe('denied');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('lists the entries of every page', async () => {
  const people = Array.from({ length: 1201 }, (_value, index) => ({ fullName: `Person ${index}` }));

  expect(await listEntries(people)).toHaveLength(1201);
});

it('omits blank and repeated values', async () => {
  const phones = [{ number: '030 1234' }, { number: '030 1234' }, {}];

  const [entry] = await listEntries([
    { fullName: 'Ida', company: ' ', jobTitle: 'CTO', phones, addresses: [{}, { city: 'Bonn' }] },
  ]);

  expect(entry).toMatchObject({ company: null, role: 'CTO', phones: ['030 1234'], city: 'Bonn' });
});

it.each([
  [{ familyName: 'Okonkwo' }, ['Okonkwo']],
  [{ company: 'Kumo Labs' }, ['Kumo Labs']],
  [{ emails: [{ address: 'ida@example.org' }] }, ['ida@example.org']],
  [{ phones: [{ number: '030 1234' }] }, ['030 1234']],
  [{}, []],
])('names the entry %j that has no fullName', async (person, expectedNames) => {
  expect((await listEntries([person])).map((entry) => entry.name)).toEqual(expectedNames);
});

it('keeps entry ids stable within one installation', async () => {
  expect(await listEntries([{ fullName: 'Ida' }])).toEqual(await listEntries([{ fullName: 'Ida' }]));
});

it('uses different entry ids in another installation', async () => {
  const [firstEntry] = await listEntries([{ fullName: 'Ida' }]);
  await AsyncStorage.clear();

  const [secondEntry] = await listEntries([{ fullName: 'Ben' }]);

  expect(secondEntry.id).not.toBe(firstEntry.id);
});

it('reads a birthday with its year', async () => {
  expect(await getBirthday({ birthday: { month: 5, day: 14, year: 1985 } })).toEqual({ month: 5, day: 14, year: 1985 });
});

it.each([1604, null])('omits the birthday year %s', async (year) => {
  expect(await getBirthday({ birthday: { month: 11, day: 3, year } })).toStrictEqual({ month: 11, day: 3 });
});

it('has no birthday for an entry with a malformed date', async () => {
  expect(await getBirthday({ hasMalformedDate: true })).toBeNull();
});
