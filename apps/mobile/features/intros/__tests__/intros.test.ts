import { createServer, openSignedInPhone } from '@/test/phone';

import { buildIntroDraft, DRAFT_MODES, getShortNames } from '../model/introDraft';
import { pickBestIntros, selectIntros, splitIntros } from '../model/intros';
import { buildPair } from './pairs';

async function loadIntros(...pairs) {
  const phone = await openSignedInPhone(createServer());
  await phone.save(...pairs.flatMap(({ operations }) => operations));
  return selectIntros(phone.store.getState());
}

it('picks the highest scores, best first', async () => {
  const intros = await loadIntros(...[0.75, 0.95, 0.7, 0.85, 0.8].map((score) => buildPair({ suggestion: { score } })));

  expect(pickBestIntros(intros, 3).map(({ suggestion }) => suggestion.score)).toEqual([0.95, 0.85, 0.8]);
});

it('ranks colleagues last, however their company is spelled', async () => {
  const intros = await loadIntros(
    buildPair({ seeker: { company: 'Müller AG' }, offerer: { company: 'mueller ag' }, suggestion: { score: 1 } }),
    buildPair({ suggestion: { score: 0.7 } }),
  );

  expect(pickBestIntros(intros, 2).map(({ suggestion }) => suggestion.score)).toEqual([0.7, 1]);
});

it.each([
  ['2027-01-17T08:59:00Z', 'postponed'],
  ['2027-01-17T09:00:00Z', 'current'],
])('at %s lists a suggestion that is postponed until 09:00 as %s', async (time, section) => {
  const intros = await loadIntros(
    buildPair({ suggestion: { state: 'later', laterUntil: '2027-01-17T09:00:00.000Z' } }),
  );

  expect(splitIntros(intros, new Date(time))[section]).toHaveLength(1);
});

it.each(DRAFT_MODES)('names the topic and quotes no note in the %s draft', (mode) => {
  const draft = buildIntroDraft(buildPair(), mode, 'Mara Lindqvist', 'en');

  expect(draft).toMatch(/design/);
  expect(draft).not.toMatch(/new app|startups/);
});

it.each([
  ['Jonas Weber', 'Priya Nair', ['Jonas', 'Priya']],
  ['Anna Roth', 'Anna Weiß', ['Anna Roth', 'Anna Weiß']],
  ['Dr. Weber', 'Drew Nair', ['Dr. Weber', 'Drew']],
])('shortens %s and %s to %j', (seekerName, offererName, expected) => {
  const pair = buildPair({ seeker: { name: seekerName }, offerer: { name: offererName } });

  expect(Object.values(getShortNames(pair))).toEqual(expected);
});
