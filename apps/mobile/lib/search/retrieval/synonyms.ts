import type { Meaning } from '../analysis/meaning';
import { analyzeWord, type Word } from '../analysis/words';
import { getLexicon } from '../taxonomy/lexicon';
import { countPostings, type WordIndex } from './wordIndex';

/** The other words that contacts have for each word of a question. */
export type Synonyms = ReadonlyMap<Word, readonly Word[]>;

export const NO_SYNONYMS: Synonyms = new Map();
const MAX_SYNONYM_COUNT = 6;

/** From the synonym list, and from the concept that the word names alone or in a phrase: "cargo bike", "Lastenrad". */
function listSynonyms({ stem, terms }: Word, { concepts }: Meaning): Word[] {
  const isHint = terms.some(({ strength }) => strength !== 'strong');
  const conceptKeys = concepts.flatMap(({ concept, stems }) => {
    const isNamed = stems.includes(stem) && (!isHint || stems.length > 1);
    return isNamed ? concept.wordKeys : [];
  });
  return [...(getLexicon().synonyms.get(stem) ?? []), ...conceptKeys].map(analyzeWord);
}

export function findSynonyms(wordIndex: WordIndex, words: readonly Word[], meaning: Meaning): Synonyms {
  return new Map(
    words.map((word) => {
      const synonyms = new Map(listSynonyms(word, meaning).map((synonym) => [synonym.stem, synonym]));
      // In "the opera singer", a note about the opera must not count for both words.
      for (const { stem } of words) synonyms.delete(stem);
      const indexed = [...synonyms.values()].filter((synonym) => countPostings(wordIndex, synonym) > 0);
      return [word, indexed.slice(0, MAX_SYNONYM_COUNT)];
    }),
  );
}
