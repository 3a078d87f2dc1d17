import { analyzeWord, type Word } from '../analysis/words';
import { getLexicon } from '../taxonomy/lexicon';
import { countPostings, type WordIndex } from './wordIndex';

const MAX_CORRECTION_COUNT = 3;
const MIN_CORRECTED_LENGTH = 5;
/** In a longer question, an unknown short word is more often a correct word that no note happens to use. */
const MAX_SUBJECT_COUNT_FOR_SHORT_CORRECTIONS = 3;
const MIN_LONG_WORD_LENGTH = 9;

/** A cue or synonym, or its plural. Comparing stems would accept "cattering" as a form of "cat". */
export function isEverydayWord({ key }: Word): boolean {
  const { everydayKeys } = getLexicon();
  return everydayKeys.has(key) || everydayKeys.has(key.replace(/s$/, ''));
}

export function isUnknown(wordIndex: WordIndex, word: Word): boolean {
  return (
    word.isSubject &&
    !word.nameType &&
    word.terms.length === 0 &&
    !getLexicon().stemsByKey.has(word.key) &&
    !isEverydayWord(word) &&
    countPostings(wordIndex, word) === 0 &&
    (word.parts.length === 0 || word.parts.some((part) => isUnknown(wordIndex, part)))
  );
}

/** The nearest word of the contacts or the taxonomy. Among equally near words, the most frequent one. */
function correctWord(wordIndex: WordIndex, word: Word): Word {
  // Two edits turn many a correct word into a taxonomy term: "drowning" into "drawing".
  const termCorrections = getLexicon()
    .dictionary.findCorrections(word.key)
    .filter(({ distance }) => distance === 1 || word.key.length >= MIN_LONG_WORD_LENGTH);
  const corrections = [...wordIndex.dictionary.findCorrections(word.key), ...termCorrections]
    .map(({ key, distance }) => ({ word: analyzeWord(key), distance }))
    .sort(
      (first, second) =>
        first.distance - second.distance ||
        countPostings(wordIndex, second.word) - countPostings(wordIndex, first.word),
    );
  return corrections[0]?.word ?? word;
}

export function correctSpelling(wordIndex: WordIndex, words: readonly Word[]): Word[] {
  const isShort = words.filter((word) => word.isSubject).length <= MAX_SUBJECT_COUNT_FOR_SHORT_CORRECTIONS;
  const minLength = isShort ? MIN_CORRECTED_LENGTH : MIN_LONG_WORD_LENGTH;
  const misspelled = words
    .filter((word) => word.key.length >= minLength && isUnknown(wordIndex, word))
    .slice(0, MAX_CORRECTION_COUNT);
  return words.map((word) => (misspelled.includes(word) ? correctWord(wordIndex, word) : word));
}
