import { filterCandidates, listCandidates } from '../candidates';
import { buildEntry } from './buildEntry';

const ENTRIES = [
  { name: 'Søren Weiß', company: 'Nordlys' },
  { name: 'Rémi Müller', phones: ['+49 228 555 0117'] },
  { name: 'Łucja Kaya', emails: ['studio@kaya.example'] },
  { name: '山田太郎' },
].map(buildEntry);

it('sorts from A to Z regardless of accents', async () => {
  const candidates = await listCandidates(ENTRIES);

  expect(candidates.map(({ name }) => name)).toEqual(['Łucja Kaya', 'Rémi Müller', 'Søren Weiß', '山田太郎']);
});

it.each([
  ['remi', 'Rémi Müller'],
  ['mueller', 'Rémi Müller'],
  ['MULLER  Ré', 'Rémi Müller'],
  ['0228 555', 'Rémi Müller'],
  ['weiss', 'Søren Weiß'],
  ['soren', 'Søren Weiß'],
  ['nord', 'Søren Weiß'],
  ['studio@kaya', 'Łucja Kaya'],
  ['太郎', '山田太郎'],
])('finds only one person for %j', async (query, name) => {
  const candidates = await listCandidates(ENTRIES);

  expect(filterCandidates(candidates, query)).toMatchObject([{ name }]);
});
