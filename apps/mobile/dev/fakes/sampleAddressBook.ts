import type { Birthday } from '@/lib/api/types';
import type { AddressBookEntry } from '@/lib/device/addressBook';

type SamplePerson = Partial<AddressBookEntry> & { name: string; birthday?: Birthday };

const SAMPLE_PEOPLE: SamplePerson[] = [
  { name: 'Amélie Brun', company: 'Atelier Brun', role: 'Illustrator', emails: ['amelie@brun.example'], city: 'Lyon' },
  {
    name: 'Ben Sato',
    company: 'Kumo Labs',
    role: 'CTO',
    emails: ['ben@kumo.example'],
    birthday: { month: 5, day: 14, year: 1985 },
  },
  { name: 'Carla Ruiz', phones: ['+34 600 000 017'], city: 'Valencia' },
  {
    name: 'Dev Fernandes',
    company: 'Harbour Legal',
    role: 'Solicitor',
    phones: ['+44 7700 900123'],
    birthday: { month: 11, day: 3 },
  },
  { name: 'Elif Nowak', emails: ['elif@example.org'] },
  { name: 'Finn MacLeod', company: 'Isle Coffee', role: 'Owner', phones: ['+44 7700 900456'], city: 'Glasgow' },
  { name: 'Greta Aho', company: 'Aho Architects', role: 'Architect', emails: ['greta@aho.example'], city: 'Helsinki' },
  { name: 'Ida Brandt', phones: ['+49 228 555 0117'], emails: ['ida@brandt.example'], city: 'Bonn' },
  { name: 'Okonkwo', phones: ['+1 202 555 0148'] },
  { name: 'Pinewood Joinery', company: 'Pinewood Joinery', phones: ['+44 20 7946 0321'] },
];

const GIVEN_NAMES =
  'Aino Bruno Chiara Dmitri Esra Felix Gita Hugo Imani Jonas Keiko Łucja Maja Nils Ömer Priya Rémi Søren Tariq Zoe'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Abara Berg Costa Dahl Eze Fischer Gupta Horvat Ito Jansen Kaya Lund Müller Novak Olsen Park Quist Rossi Silva Tanaka Ueda Vogel Weiß Yilmaz Zeller'.split(
    ' ',
  );

/** The first 10,000 indexes yield distinct names. */
function generatePerson(index: number): SamplePerson {
  const pairCount = GIVEN_NAMES.length * FAMILY_NAMES.length;
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
  const familyName = FAMILY_NAMES[Math.floor(index / GIVEN_NAMES.length) % FAMILY_NAMES.length];
  const middleInitial = String.fromCharCode('A'.charCodeAt(0) + Math.floor(index / pairCount));
  return { name: `${givenName} ${middleInitial}. ${familyName}`, emails: [`person${index}@example.org`] };
}

export function getSampleEntry(index: number): AddressBookEntry {
  const person = SAMPLE_PEOPLE[index] ?? generatePerson(index);
  const { name, company = null, role = null, phones = [], emails = [], city = null } = person;
  return { id: String(index), name, company, role, phones, emails, city };
}

export function getSampleBirthday(entryId: string): Birthday | null {
  return SAMPLE_PEOPLE[Number(entryId)]?.birthday ?? null;
}
