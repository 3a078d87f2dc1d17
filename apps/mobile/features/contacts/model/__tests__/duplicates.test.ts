import { buildContact } from '@/test/builders';

import {
  addToDuplicateIndex,
  createDuplicateIndex,
  findDuplicates,
  findNameMatches,
  mergeContactFields,
} from '../duplicates';

function listMatchingNames(names, query) {
  const contacts = names.map((name) => buildContact({ name }));
  return findNameMatches(contacts, query).map(({ name }) => name);
}

function listReasons(fields, identity) {
  const index = createDuplicateIndex([buildContact(fields)], 'DE');
  return findDuplicates(index, { name: 'Someone Else', ...identity }).map(({ reason }) => reason);
}

describe('findNameMatches', () => {
  it.each([
    ['remi', 'Rémi'],
    ['mueller', 'Müller'],
    ['muller', 'Müller'],
    ['weiss', 'Weiß'],
    ['soren', 'Søren'],
  ])('matches %s with %s', (query, expectedName) => {
    expect(listMatchingNames(['Rémi', 'Müller', 'Weiß', 'Søren'], query)).toEqual([expectedName]);
  });

  it('returns every candidate for a first name', () => {
    const names = ['Lena Vogel', 'Lena', 'Helena Roth', 'Lena Kraus'];

    expect(listMatchingNames(names, 'Lena')).toEqual(['Lena', 'Lena Kraus', 'Lena Vogel']);
  });

  it('prefers the exact full name to longer names', () => {
    expect(listMatchingNames(['Lena Maria Kraus', 'Lena Kraus'], 'Lena Kraus')).toEqual(['Lena Kraus']);
  });

  it('ignores titles, word order and punctuation', () => {
    expect(listMatchingNames(['Dr. Lena O’Neill'], "o'neill,  lena")).toEqual(['Dr. Lena O’Neill']);
  });

  it('does not match a different surname', () => {
    expect(listMatchingNames(['Lena Kraus'], 'Lena Vogel')).toEqual([]);
  });

  it('matches nobody for a blank name', () => {
    expect(listMatchingNames(['Lena Kraus'], '  ')).toEqual([]);
  });
});

describe('findDuplicates', () => {
  it.each(['0341 5550142', '+49 (0)341 555-0142', '0049 341 555 01 42', '(0341) 555/0142'])(
    'recognizes the phone spelling %s',
    (phone) => {
      expect(listReasons({ phones: ['+49 341 5550142'] }, { phones: [phone] })).toEqual(['phone']);
    },
  );

  it('distinguishes numbers that differ only in the area code', () => {
    expect(listReasons({ phones: ['0341 5550142'] }, { phones: ['030 5550142'] })).toEqual([]);
  });

  it('ignores case and accents in emails', () => {
    expect(listReasons({ emails: ['remi@brun.example'] }, { emails: ['Rémi@Brun.example'] })).toEqual(['email']);
  });

  it('ignores case and umlaut spellings in names', () => {
    expect(listReasons({ name: 'Jörg Müller' }, { name: 'joerg MUELLER' })).toEqual(['name']);
  });

  it('does not report a shared first name', () => {
    expect(listReasons({ name: 'Lena Kraus' }, { name: 'Lena' })).toEqual([]);
  });

  it('reports a contact once, with its strongest reason', () => {
    const identity = { name: 'Ida Brandt', deviceContactId: 'phone/7', emails: ['ida@brandt.example'] };

    expect(listReasons(identity, identity)).toEqual(['deviceContactId']);
  });

  it('finds a contact that was added to the index later', () => {
    const index = createDuplicateIndex([], null);
    const contact = buildContact();

    addToDuplicateIndex(index, contact);

    expect(findDuplicates(index, { name: contact.name })).toEqual([{ contact, reason: 'name' }]);
  });
});

describe('mergeContactFields', () => {
  it('never blanks a field', () => {
    const contact = buildContact({ role: 'CTO', phones: ['030 123456'], birthday: { month: 3, day: 14 } });

    expect(mergeContactFields(contact, buildContact(), 'DE')).toEqual({});
  });

  it('returns only the fields that change', () => {
    const contact = buildContact({ role: 'CTO', homeCity: 'Bonn' });

    expect(mergeContactFields(contact, { role: 'CEO', homeCity: 'Bonn' }, 'DE')).toEqual({ role: 'CEO' });
  });

  it('adds a new number but not another spelling of a known one', () => {
    const contact = buildContact({ phones: ['+49 341 5550142'] });

    expect(mergeContactFields(contact, { phones: ['0341 5550142', '0171 2345678'] }, 'DE')).toEqual({
      phones: ['+49 341 5550142', '0171 2345678'],
    });
  });

  it('keeps the birth year when the same day arrives without one', () => {
    const contact = buildContact({ birthday: { month: 3, day: 14, year: 1988 } });

    expect(mergeContactFields(contact, { birthday: { month: 3, day: 14 } }, 'DE')).toEqual({});
  });

  it('does not shorten the name', () => {
    expect(mergeContactFields(buildContact({ name: 'Lena Kraus' }), { name: 'lena' }, 'DE')).toEqual({});
  });

  it('keeps at most 50 emails', () => {
    const emails = Array.from({ length: 50 }, (_, index) => `lena${index}@kraus.example`);

    expect(mergeContactFields(buildContact({ emails }), { emails: ['new@kraus.example'] }, 'DE')).toEqual({});
  });
});
