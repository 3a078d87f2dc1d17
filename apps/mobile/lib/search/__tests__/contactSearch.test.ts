import { buildNote } from '@/test/builders';

import { buildEntry, buildIndex } from './network';

const LENA = {
  name: 'Lena Kraus',
  company: 'Nordlicht GmbH',
  role: 'Steuerberaterin',
  homeCity: 'München',
  emails: ['lena@kanzlei-kraus.de'],
  phones: ['+49 (0)171 555 0142'],
  seeks: ['needs a logo'],
  note: 'keeps alpacas',
};

it.each([
  ['a name prefix', 'le'],
  ['both names in any order', 'kraus len'],
  ['the company', 'nordl'],
  ['the role', 'steuerber'],
  ['the city without its umlaut', 'muenchen'],
  ['the city in English', 'Munich'],
  ['the email address', 'lena@kanzlei-kraus.de'],
  ['the national form of the phone number', '0171 5550'],
  ['a need', 'logo'],
  ['a note', 'alpaca'],
  ['a phrase with function words', 'needs a logo'],
  ['a misspelling', 'nordlihct'],
])('finds a contact by %s', (_, query) => {
  const index = buildIndex([buildEntry(LENA), buildEntry({ name: 'Tom Berg' })]);

  expect(index.searchContacts(query)).toEqual(['Lena Kraus']);
});

it.each([
  ['remi', 'Rémi'],
  ['mueller', 'Müller'],
  ['muller', 'Müller'],
  ['weiss', 'Weiß'],
  ['soren', 'Søren'],
  ['will', 'Will'],
  ['王', '王伟'],
])('finds %s as %s', (query, name) => {
  expect(buildIndex([buildEntry({ name })]).searchContacts(query)).toEqual([name]);
});

it('requires every word of the query', () => {
  const index = buildIndex([buildEntry(LENA), buildEntry({ name: 'Lena Berg' })]);

  expect(index.searchContacts('lena berg')).toEqual(['Lena Berg']);
});

it('ranks a name above a mention in a note', () => {
  const index = buildIndex([buildEntry({ name: 'Tom Berg', note: 'friend of Lena' }), buildEntry(LENA)]);

  expect(index.searchContacts('lena')).toEqual(['Lena Kraus', 'Tom Berg']);
});

it('finds nobody for a blank query', () => {
  expect(buildIndex([buildEntry(LENA)]).searchContacts(' , ')).toEqual([]);
});

it('forgets the words of a deleted note', () => {
  const entry = buildEntry(LENA);
  const index = buildIndex([entry, { ...entry, notes: [] }]);

  expect(index.searchContacts('alpacas')).toEqual([]);
});

it('keeps a word that another note of the contact still has', () => {
  const entry = buildEntry(LENA);
  const secondNote = buildNote({ contactId: entry.contact.id, text: 'sold two alpacas' });
  const index = buildIndex([{ ...entry, notes: [...entry.notes, secondNote] }, entry]);

  expect(index.searchContacts('alpacas')).toEqual(['Lena Kraus']);
});

it('forgets a removed contact', () => {
  const index = buildIndex([buildEntry(LENA)]);

  index.removeContact('Lena Kraus');

  expect(index.searchContacts('lena')).toEqual([]);
});
