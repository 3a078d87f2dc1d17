import { expect, it } from 'vitest';

import { selectContacts } from '../selectContacts';

function selectByScores(scores: number[]) {
  const candidates = scores.map((score, index) => ({
    contactId: `contact-${index}`,
    name: 'Ida',
    role: null,
    company: null,
    homeCity: null,
    familyLocation: null,
    score,
    sentences: ['best', 'other'].map((id) => ({ id, kind: 'offer' as const, text: 'designer' })),
  }));
  return selectContacts({ question: 'Who designs?', candidates, locale: 'en' }).results;
}

it('keeps the candidates from a score of 0.5, best first', () => {
  expect(selectByScores([0.5, 0.49, 0.9]).map((result) => result.contactId)).toEqual(['contact-2', 'contact-0']);
});

it('returns at most 10 results', () => {
  expect(selectByScores(Array(12).fill(0.8))).toHaveLength(10);
});

it('quotes the first sentence and gives no reason', () => {
  expect(selectByScores([0.8])).toEqual([{ contactId: 'contact-0', sentenceId: 'best', reason: null }]);
});
