import type { NeedKind } from '@/lib/api/types';

import { analyzeMeaning, analyzeText, findMainConcept, type Meaning } from '../analysis/meaning';
import { WEIGHT } from '../analysis/weights';
import { analyzeWord, analyzeWords, listParts, type Word } from '../analysis/words';
import { removeDuplicates } from '../collections';
import { isJobConcept } from '../taxonomy/concepts';
import { getLexicon } from '../taxonomy/lexicon';
import { countPostings, type Field, type WordIndex } from './wordIndex';

export type RetrievalRequest = { question: string; searchTerms: readonly string[]; needKind: NeedKind };

export type Question = {
  needKind: NeedKind;
  /** The question's own meaning. */
  meaning: Meaning;
  /** The meaning of each search term. */
  termMeanings: readonly Meaning[];
  /** The words to look up, without function words and `place`. */
  words: readonly Word[];
  termWords: readonly Word[];
  /** Where the contact, or the contact's family, has to be. */
  place: Word | undefined;
  placeField: 'homeCity' | 'familyLocation';
  /** The question describes a remembered person instead of a need. */
  isRecollection: boolean;
};

const MAX_WORD_COUNT = 80;
const MAX_CORRECTION_COUNT = 3;
const MIN_CORRECTED_LENGTH = 5;
/** In a longer question, an unknown short word is more often a correct word that no note happens to use. */
const MAX_SUBJECT_COUNT_FOR_SHORT_CORRECTIONS = 3;
const MIN_LONG_WORD_LENGTH = 9;

const DEFINITE_ARTICLES = ['the', 'der', 'die'];
const DIRECTION_WORDS = ['to', 'nach'];
const CLOSING_PLACE = /\b(?:in|near) (\p{Lu}\p{Ll}+)\??$/u;

function isUnknown(wordIndex: WordIndex, word: Word): boolean {
  return (
    word.isSubject &&
    !word.nameType &&
    word.terms.length === 0 &&
    !getLexicon().stemsByKey.has(word.key) &&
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

function correctSpelling(wordIndex: WordIndex, words: readonly Word[]): Word[] {
  const isShort = words.filter((word) => word.isSubject).length <= MAX_SUBJECT_COUNT_FOR_SHORT_CORRECTIONS;
  const minLength = isShort ? MIN_CORRECTED_LENGTH : MIN_LONG_WORD_LENGTH;
  const misspelled = words
    .filter((word) => word.key.length >= minLength && isUnknown(wordIndex, word))
    .slice(0, MAX_CORRECTION_COUNT);
  return words.map((word) => (misspelled.includes(word) ? correctWord(wordIndex, word) : word));
}

/** A listed city, a place that some contact has, or an unknown capitalized word in a closing "in …". */
function findPlace(wordIndex: WordIndex, words: readonly Word[], question: string): Word | undefined {
  const countContacts = (field: Field, word: Word): number => wordIndex.getPostings(field, word).size;
  const isCity = (word: Word): boolean => word.nameType === 'city' && countContacts('name', word) === 0;
  const isContactPlace = (word: Word, index: number): boolean =>
    words[index - 1]?.functionClass === 'preposition' &&
    countContacts('homeCity', word) + countContacts('familyLocation', word) > 0;
  const closingWord = analyzeWord(CLOSING_PLACE.exec(question.trim())?.[1] ?? '.');
  const isUnlistedPlace = (word: Word): boolean =>
    word === closingWord && isUnknown(wordIndex, word) && word.parts.length === 0;
  return words.find(isCity) ?? words.find(isContactPlace) ?? words.find(isUnlistedPlace);
}

/** A compound that no contact has is looked up by its parts. */
function listLookupWords(wordIndex: WordIndex, words: readonly Word[]): Word[] {
  const isName = (word: Word): boolean => word.key.length > 2 && wordIndex.getPostings('name', word).size > 0;
  const contentWords = words.filter((word) => word.functionClass === undefined || (words.length <= 2 && isName(word)));
  return removeDuplicates(
    contentWords.flatMap((word) => (countPostings(wordIndex, word) > 0 ? word : listParts(word))),
  );
}

/** "Who did I meet…" and "The one with the hat" describe a person. "The boiler is broken" describes a need. */
function describesPerson(words: readonly Word[], meaning: Meaning): boolean {
  if (words.some(({ key }) => getLexicon().recollectionWords.has(key))) return true;
  return DEFINITE_ARTICLES.includes(words[0]?.key ?? '') && findMainConcept(meaning) === undefined;
}

/** Whoever ships a container "to Hamburg" need not live there. */
function isDestination(place: Word, words: readonly Word[], meaning: Meaning): boolean {
  const main = findMainConcept(meaning);
  const isRemoteJob = main?.weight === WEIGHT.primary && isJobConcept(main.concept) && !main.concept.isLocal;
  return isRemoteJob && DIRECTION_WORDS.includes(words[words.indexOf(place) - 1]?.key ?? '');
}

export function parseQuestion(wordIndex: WordIndex, { question, searchTerms, needKind }: RetrievalRequest): Question {
  const { familyWords, recollectionWords } = getLexicon();
  const words = correctSpelling(wordIndex, analyzeWords(question).slice(0, MAX_WORD_COUNT));
  const meaning = analyzeMeaning(words, 'seek');
  const isRecollection = describesPerson(words, meaning);
  // In a description, a place is one more detail: where they met, or where the person went.
  const namedPlace = isRecollection ? undefined : findPlace(wordIndex, words, question);
  const place = namedPlace && !isDestination(namedPlace, words, meaning) ? namedPlace : undefined;
  const isAboutFamily = meaning.subjectStems.length <= 2 && words.some(({ key }) => familyWords.has(key));
  return {
    needKind,
    meaning,
    termMeanings: searchTerms.map((term) => ({ ...analyzeText(term, 'seek'), languages: meaning.languages })),
    words: listLookupWords(wordIndex, words).filter((word) => word !== place && !recollectionWords.has(word.key)),
    termWords: listLookupWords(wordIndex, searchTerms.flatMap(analyzeWords).slice(0, MAX_WORD_COUNT)),
    place,
    placeField: isAboutFamily ? 'familyLocation' : 'homeCity',
    isRecollection,
  };
}
