import { analyzeText } from '../analysis/meaning';
import { splitText } from '../analysis/splitting';
import { analyzeWord } from '../analysis/words';
import { DOMAINS } from '../taxonomy/domains';
import { getLexicon, prepareTaxonomy } from '../taxonomy/lexicon';

const DEFINITIONS = DOMAINS.flatMap((domain) => Object.entries(domain));
const IDS = DEFINITIONS.map(([id]) => id);
const TERMS = DEFINITIONS.flatMap(([, { en, de, terms, weakTerms, problemTerms }]) =>
  [en, de, terms, weakTerms, problemTerms].flatMap((list) => list?.split(/,\s*/) ?? []),
);

it('completes a partly prepared taxonomy on first use', () => {
  prepareTaxonomy().next();

  expect(getLexicon().concepts.size).toBe(DEFINITIONS.length);
});

it('defines each id once', () => {
  expect(IDS.filter((id, index) => IDS.indexOf(id) !== index)).toEqual([]);
});

it('defines each parent before its specialities', () => {
  const misplaced = DEFINITIONS.filter(([, { parent }], index) => parent && !IDS.slice(0, index).includes(parent));

  expect(misplaced).toEqual([]);
});

it('has no term that shrinks to one word without its function words', () => {
  const shrunk = TERMS.filter((term) => {
    const words = splitText(term).map(analyzeWord);
    return words.filter((word) => !word.functionClass).length < Math.min(2, Math.max(1, words.length));
  });

  expect(shrunk).toEqual([]);
});

it('gives each strong word to one concept', () => {
  const strongTerms = [...getLexicon().wordTerms.values()].map((terms) =>
    terms.filter((term) => term.strength === 'strong'),
  );
  const shared = strongTerms.flatMap((terms) =>
    terms.filter((term) => terms.some((other) => other.keys[0] === term.keys[0] && other.concept !== term.concept)),
  );

  expect(shared.map(({ keys }) => keys[0])).toEqual([]);
});

it('recognizes each concept by both of its labels', () => {
  const unrecognized = DEFINITIONS.flatMap(([id, { en, de }]) =>
    [en, de].filter((label) => !analyzeText(label, 'offer').concepts.some(({ concept }) => concept.id === id)),
  );

  expect(unrecognized).toEqual([]);
});
