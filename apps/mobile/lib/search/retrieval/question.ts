import type { NeedKind } from '@/lib/api/types';

import { analyzeMeaning, analyzeText, findMainConcept, type Meaning } from '../analysis/meaning';
import { WEIGHT } from '../analysis/weights';
import { analyzeWord, analyzeWords, listParts, type Word } from '../analysis/words';
import { removeDuplicates } from '../collections';
import { isJobConcept } from '../taxonomy/concepts';
import { getLexicon } from '../taxonomy/lexicon';
import { correctSpelling, isEverydayWord, isUnknown } from './spelling';
import { findSynonyms, NO_SYNONYMS, type Synonyms } from './synonyms';
import { countPostings, type Field, type WordIndex } from './wordIndex';

export type RetrievalRequest = { question: string; searchTerms: readonly string[]; needKind: NeedKind };

/**
 * - `recollection` describes a remembered person: "The one with the hat".
 * - `problem` describes a situation, and leaves open who could help: "The ceiling drips".
 * - `request` asks for something: "Who fixes roofs?", "I need a roofer".
 */
type QuestionForm = 'recollection' | 'problem' | 'request';

export type Question = {
  needKind: NeedKind;
  /** The question's own meaning. */
  meaning: Meaning;
  /** The meaning of each search term. */
  termMeanings: readonly Meaning[];
  /** The words to look up, without function words and `place`. */
  words: readonly Word[];
  termWords: readonly Word[];
  /** Empty unless the question can be about a remembered detail. */
  synonyms: Synonyms;
  /** Where the contact, or the contact's family, has to be. */
  place: Word | undefined;
  placeField: 'homeCity' | 'familyLocation';
  form: QuestionForm;
  /** The question asks for a job to be done, or for who seeks one. */
  isService: boolean;
};

const MAX_WORD_COUNT = 80;
/** Fewer words are keywords. */
const MIN_PROBLEM_WORD_COUNT = 4;

const DEFINITE_ARTICLES = ['the', 'der', 'die'];
/** Attach a description to the noun before them: "the baker who…", "der Bäcker mit…". "man" is a German function word. */
const DESCRIPTION_LINKS = ['one', 'man', 'who', 'whose', 'with', 'from', 'i', 'mit', 'vom', 'aus', ','];
const DIRECTION_WORDS = ['to', 'nach'];
const CLOSING_PLACE = /\b(?:in|near) (\p{Lu}\p{Ll}+)\??$/u;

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

/** In "what is Sarah's email?", only the name identifies the contact. */
function removeFieldWords(wordIndex: WordIndex, words: readonly Word[]): readonly Word[] {
  const others = words.filter(({ key }) => !getLexicon().fieldWords.has(key));
  const subjects = others.filter(({ isSubject }) => isSubject);
  const isAboutName = subjects.length > 0 && subjects.every((word) => wordIndex.getPostings('name', word).size > 0);
  return isAboutName ? others : words;
}

/** A name with a possessive s, as German and hasty English write it: "Sarahs". */
function resolvePossessive(wordIndex: WordIndex, word: Word): Word {
  if (
    !word.isSubject ||
    !word.key.endsWith('s') ||
    word.terms.length > 0 ||
    wordIndex.getPostings('name', word).size > 0
  )
    return word;
  const name = analyzeWord(word.key.slice(0, -1));
  return wordIndex.getPostings('name', name).size > 0 ? name : word;
}

/** A compound that no contact has and no word list knows is looked up by its parts. */
function listLookupWords(wordIndex: WordIndex, words: readonly Word[]): Word[] {
  const isName = (word: Word): boolean => word.key.length > 2 && wordIndex.getPostings('name', word).size > 0;
  const contentWords = words.filter((word) => word.functionClass === undefined || (words.length <= 2 && isName(word)));
  const isWhole = (word: Word): boolean => countPostings(wordIndex, word) > 0 || isEverydayWord(word);
  return removeDuplicates(contentWords.flatMap((word) => (isWhole(word) ? word : listParts(word))));
}

/** "The one with the hat" and "The tall banker" describe a person. "The boiler is broken" describes a need. */
function describesPerson(words: readonly Word[], meaning: Meaning): boolean {
  const { recollectionWords } = getLexicon();
  if (words.some(({ key }) => recollectionWords.has(key))) return true;
  if (!DEFINITE_ARTICLES.includes(words[0]?.key ?? '')) return false;
  const link = words.slice(1).find(({ functionClass }) => functionClass !== undefined);
  return link ? DESCRIPTION_LINKS.includes(link.key) : findMainConcept(meaning) === undefined;
}

function classifyQuestion(words: readonly Word[], meaning: Meaning): QuestionForm {
  if (describesPerson(words, meaning)) return 'recollection';
  const main = findMainConcept(meaning);
  const isNamed = main?.weight === WEIGHT.primary && (isJobConcept(main.concept) || meaning.serviceTypes.length > 0);
  const isRequested = isNamed && words.some(({ functionClass }) => functionClass === 'request');
  const isSentence = words.length >= MIN_PROBLEM_WORD_COUNT && !getLexicon().requestOpeners.has(words[0]?.key ?? '');
  return isSentence && !isRequested ? 'problem' : 'request';
}

/** False for a description of a person, and for "I'm in Lisbon next week, who could I have coffee with?". */
function asksForService(meaning: Meaning, needKind: NeedKind, form: QuestionForm): boolean {
  const main = findMainConcept(meaning);
  if (needKind === 'seek') return true;
  if (form === 'recollection' || main === undefined) return false;
  // "Who plays the tuba?" can ask for a remembered detail.
  return (
    meaning.serviceTypes.some((type) => type !== 'companionship') ||
    (main.weight === WEIGHT.primary && isJobConcept(main.concept))
  );
}

/** Whoever ships a container "to Hamburg" need not live there. */
function isDestination(place: Word, words: readonly Word[], meaning: Meaning): boolean {
  const main = findMainConcept(meaning);
  const isRemoteJob = main?.weight === WEIGHT.primary && isJobConcept(main.concept) && !main.concept.isLocal;
  return isRemoteJob && DIRECTION_WORDS.includes(words[words.indexOf(place) - 1]?.key ?? '');
}

export function parseQuestion(wordIndex: WordIndex, { question, searchTerms, needKind }: RetrievalRequest): Question {
  const { familyWords, recollectionWords } = getLexicon();
  const typedWords = analyzeWords(question)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => resolvePossessive(wordIndex, word));
  const words = correctSpelling(wordIndex, removeFieldWords(wordIndex, typedWords));
  const meaning = analyzeMeaning(words, 'seek');
  const form = classifyQuestion(words, meaning);
  // In a description, a place is one more detail: where they met, or where the person went.
  const namedPlace = form === 'recollection' ? undefined : findPlace(wordIndex, words, question);
  const place = namedPlace && !isDestination(namedPlace, words, meaning) ? namedPlace : undefined;
  const isAboutFamily = meaning.subjectStems.length <= 2 && words.some(({ key }) => familyWords.has(key));
  const isService = asksForService(meaning, needKind, form);
  const lookupWords = listLookupWords(wordIndex, words).filter(
    (word) => word !== place && !recollectionWords.has(word.key),
  );
  return {
    needKind,
    meaning,
    termMeanings: searchTerms.map((term) => ({ ...analyzeText(term, 'seek'), languages: meaning.languages })),
    words: lookupWords,
    synonyms: isService || form === 'problem' ? NO_SYNONYMS : findSynonyms(wordIndex, lookupWords, meaning),
    termWords: listLookupWords(wordIndex, searchTerms.flatMap(analyzeWords).slice(0, MAX_WORD_COUNT)),
    place,
    placeField: isAboutFamily ? 'familyLocation' : 'homeCity',
    form,
    isService,
  };
}
