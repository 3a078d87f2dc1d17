import type { NeedKind } from '@/lib/api/types';

import { buildEntry, buildIndex } from './network';

const ENTRIES = [
  { name: 'Lena Kraus', homeCity: 'Leipzig', offers: ['tax advisor'], seeks: ['looking for a designer'] },
  { name: 'Omar Haddad', homeCity: 'Berlin', familyLocation: 'Lagos', offers: ['graphic designer'] },
  { name: 'Ida Brandt', homeCity: 'München', role: 'UX-Designerin', note: 'wore a yellow bow tie on the night train' },
  { name: 'Mateo Quiroga', homeCity: 'Görlitz', company: 'Parcelnest', offers: ['Physiotherapeut'] },
  { name: 'Jan Behrens', offers: ['Dachdecker'], note: 'mit rotem Vollbart, hat einen Dackel' },
  { name: 'Ute Lorenz', offers: ['moves companies to Microsoft 365'] },
  { name: 'Edda Pryce', offers: ['tunes pianos'], seeks: ['needs a dentist'] },
].map(buildEntry);

function retrieveCandidates(question, needKind: NeedKind = 'offer', searchTerms: string[] = []) {
  return buildIndex(ENTRIES).retrieveCandidates({ question, searchTerms, needKind });
}

function findAnswers(question, needKind?: NeedKind, searchTerms?: string[]) {
  const candidates = retrieveCandidates(question, needKind, searchTerms);
  return candidates.filter(({ score }) => score >= 0.5).map(({ contactId }) => contactId);
}

it.each([
  ['a related need', 'Who can help with bookkeeping?', 'Lena Kraus'],
  ['a problem', 'My shoulder hurts, who should I call?', 'Mateo Quiroga'],
  ['a need in a city', 'Do I know a designer in Berlin?', 'Omar Haddad'],
  ['a role in a city of another language', 'designer in Munich', 'Ida Brandt'],
  ['a home city', 'Wer wohnt in Leipzig?', 'Lena Kraus'],
  ['a small home town', 'Who lives in Goerlitz?', 'Mateo Quiroga'],
  ['a planned visit', "I'm in Berlin next week, who could I have coffee with?", 'Omar Haddad'],
  ['a family location', 'Whose family is in Lagos?', 'Omar Haddad'],
  ['a need with a destination', 'I am moving to Berlin and need a tax advisor', 'Lena Kraus'],
  ['a name', 'What does Lena do?', 'Lena Kraus'],
  ['a name and a field', "What's Lena's email?", 'Lena Kraus'],
  ['a name with a possessive s', 'Wie ist Idas Nummer?', 'Ida Brandt'],
  ['a misspelled company', 'Who works at Parselnest?', 'Mateo Quiroga'],
  ['a misspelled profession', 'Who is a fysiotherapist?', 'Mateo Quiroga'],
  ['a remembered detail', 'The woman with the yellow bow tie', 'Ida Brandt'],
  ['a remembered detail in the other language', 'The man with the beard', 'Jan Behrens'],
  ['the general word for a remembered detail', 'The one with the dog', 'Jan Behrens'],
  ['symptoms in everyday words', 'A stain spreads in the bedroom whenever it pours', 'Jan Behrens'],
  ['a problem that mentions another city', 'Our flat in Berlin has a stain since the storm', 'Jan Behrens'],
  ['the second job that an offer names', 'Who does IT support?', 'Ute Lorenz'],
])('answers a question by %s', (_, question, name) => {
  expect(findAnswers(question)).toEqual([name]);
});

it.each([
  ['only a seek mentions the subject', 'Do I know a dentist?'],
  ['the service type differs', 'Who teaches piano?'],
  ['the provider lives elsewhere', 'Is there a tax advisor in Berlin?'],
  ['the provider lives outside an unlisted town', 'Is there a tax advisor in Pirmasens?'],
  ['nobody lives in the city', 'Who do I know in Singapore?'],
  ['a description shares only one word', 'The astronaut I met on the yellow submarine'],
  ['a requested job only shares its cues with an offer', 'Do I know a plumber?'],
  ['a description names another special case', 'The one with the poodle'],
])('answers with nobody when %s', (_, question) => {
  expect(findAnswers(question)).toEqual([]);
});

it('answers a question from an offer that only has the cues of a concept', () => {
  const index = buildIndex([buildEntry({ name: 'Ute Lorenz', offers: ['keeps the accused out of prison'] })]);

  const [candidate] = index.retrieveCandidates({ question: 'criminal lawyer', searchTerms: [], needKind: 'offer' });

  expect(candidate?.score).toBeGreaterThanOrEqual(0.5);
});

it('answers who is looking for something with the seekers only', () => {
  expect(findAnswers('Who is looking for a designer?', 'seek')).toEqual(['Lena Kraus']);
});

it('answers who is looking for something broad with the seekers of its kinds', () => {
  const index = buildIndex([buildEntry({ name: 'Mia Roth', seeks: ['raising a pre-seed for her climate startup'] })]);

  const [candidate] = index.retrieveCandidates({
    question: 'who is looking for money',
    searchTerms: [],
    needKind: 'seek',
  });

  expect(candidate?.score).toBeGreaterThanOrEqual(0.5);
});

it('finds a contact through a search term', () => {
  expect(findAnswers('That pile of paper scares me', 'offer', ['bookkeeping'])).toEqual(['Lena Kraus']);
});

it('quotes the matching offer with its matched words', () => {
  const [candidate] = retrieveCandidates('Who can help with bookkeeping?');

  expect(candidate).toMatchObject({ matchedWords: ['tax', 'advisor'] });
  expect(candidate?.sentences[0]).toEqual({ id: ENTRIES[0]?.needs[1].id, kind: 'offer' });
});

it('quotes no sentence when only a field of the contact matched', () => {
  expect(retrieveCandidates('Who lives in Leipzig?')).toMatchObject([{ sentences: [], matchedWords: [] }]);
});

it('returns at most 30 candidates', () => {
  const entries = Array.from({ length: 40 }, (_, index) => buildEntry({ name: `Name ${index}`, offers: ['plumber'] }));

  expect(
    buildIndex(entries).retrieveCandidates({ question: 'plumber', searchTerms: [], needKind: 'offer' }),
  ).toHaveLength(30);
});
