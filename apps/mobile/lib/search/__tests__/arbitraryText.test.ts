import fc from 'fast-check';

import { findMatchHighlights } from '../highlights';
import { deriveTopic } from '../topics';
import { buildEntry, buildIndex, buildSentenceNeed } from './network';

const OPTIONS = { seed: 20270110, numRuns: 150 };
const WORDS = 'needs sucht for in and who tax piano Klavierlehrer teach Berlin Spanish constructor __proto__ 0171 \n ,';
const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...WORDS.split(' ')), fc.string({ unit: 'binary' })), { maxLength: 12 })
  .map((words) => words.join(' '));

it('derives a non-empty topic of one line and at most 300 characters', () => {
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 1, max: 50 }), (text, count) => {
      expect(deriveTopic(text.repeat(count), 'seek')).toMatch(/^\S.{0,299}$/);
    }),
    OPTIONS,
  );
});

it('highlights ordered, separate ranges inside the sentence', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { seek } = findMatchHighlights(buildSentenceNeed('seek', text), buildSentenceNeed('offer', text));
      const offsets = [0, ...seek.flatMap(({ start, end }) => [start, end]), text.length];

      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    OPTIONS,
  );
});

it('scores every candidate between 0 and 1', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, question) => {
      const index = buildIndex([buildEntry({ name: 'Ida', role: text, homeCity: text, offers: [text] })]);
      const candidates = index.retrieveCandidates({ question, searchTerms: [text], needKind: 'offer' });

      expect(candidates.filter(({ score }) => !(score > 0 && score <= 1))).toEqual([]);
    }),
    OPTIONS,
  );
});

it('searches an updated contact like one that was indexed once', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (oldText, newText, query) => {
      const entry = buildEntry({ name: 'Ida', company: newText, seeks: [newText] });
      const updatedIndex = buildIndex([buildEntry({ name: 'Ida', company: oldText, offers: [oldText] }), entry]);

      expect(updatedIndex.searchContacts(query)).toEqual(buildIndex([entry]).searchContacts(query));
    }),
    OPTIONS,
  );
});
