import type { NeedKind } from '@/lib/api/types';

import { analyzeWord, type Word } from '../analysis/words';
import type { Indexes } from '../contactRecords';
import { getLexicon } from '../taxonomy/lexicon';
import { countPostings, type Field, type WordIndex } from './wordIndex';

const SEARCHED_FIELDS: Record<NeedKind, readonly Field[]> = {
  offer: ['name', 'profile', 'homeCity', 'familyLocation', 'offer', 'note'],
  seek: ['name', 'seek'],
};
/** The weight of a word such as "founder" or "small", relative to a subject word that is as rare. */
const GENERIC_WORD_WEIGHT = 0.25;
/** The weight of a word that no contact has. Low enough to forgive one paraphrase in a long description. */
const ABSENT_WORD_WEIGHT = 0.65;
const SYNONYM_SCORE = 0.9;
const MAX_SYNONYM_COUNT = 6;
/** Contacts are collected from the rarest words until there are this many. Commoner words only add to their scores. */
const MAX_CONTACT_COUNT = 250;

type Coverage = {
  /** The contacts that have the rarest words. */
  findContactIds(isEligible: (contactId: string) => boolean): string[];
  /** The IDF-weighted share of the words that the contact has, from 0 to 1. */
  scoreContact(contactId: string): number;
  /** How many of the words the contact has, without generic ones. */
  countSpecificWords(contactId: string): number;
};

type CoverageOptions = {
  needKind: NeedKind;
  usesSynonyms: boolean;
  /** Stems that count fully although they are generic: "look after" in "look after my cat". */
  termStems: readonly string[];
};

type WordLookup = {
  weight: number;
  isSpecific: boolean;
  postings: ReadonlyMap<string, number>[];
  scoreWord(contactId: string): number;
};

/** A note repeats the seeks that were taken from it, and someone who seeks a thing does not have it. */
function createWordTest(wordIndex: WordIndex, word: Word, needKind: NeedKind): (contactId: string) => boolean {
  const fields = SEARCHED_FIELDS[needKind];
  const ownPostings = fields
    .filter((field) => field !== 'note')
    .map((field) => wordIndex.getPostings(field, word))
    .filter((postings) => postings.size > 0);
  const notes = fields.includes('note') ? wordIndex.getPostings('note', word) : undefined;
  const seeks = wordIndex.getPostings('seek', word);
  const resolvedSeeks = wordIndex.getPostings('resolvedSeek', word);
  return (contactId) => {
    for (const postings of ownPostings) if (postings.has(contactId)) return true;
    return notes !== undefined && notes.has(contactId) && !seeks.has(contactId) && !resolvedSeeks.has(contactId);
  };
}

/** Other words for the same detail, from the synonym list and from the word's concept. */
export function listSynonyms({ stem, terms }: Word): Word[] {
  const conceptKeys = terms.flatMap(({ concept, strength }) => (strength === 'strong' ? concept.wordKeys : []));
  return [...(getLexicon().synonyms.get(stem) ?? []), ...conceptKeys].map(analyzeWord);
}

/** The synonyms of `word` that some contact has, with one word per stem. */
function findIndexedSynonyms(wordIndex: WordIndex, word: Word): Word[] {
  const synonyms = new Map(listSynonyms(word).map((synonym) => [synonym.stem, synonym]));
  synonyms.delete(word.stem);
  return [...synonyms.values()].filter((synonym) => countPostings(wordIndex, synonym) > 0).slice(0, MAX_SYNONYM_COUNT);
}

function createLookup({ records, wordIndex }: Indexes, word: Word, options: CoverageOptions): WordLookup {
  const synonyms = options.usesSynonyms ? findIndexedSynonyms(wordIndex, word) : [];
  const count = countPostings(wordIndex, word) || synonyms.length;
  const idf = Math.log(2 + records.size / Math.max(1, count));
  const isServiceWord = word.serviceType !== undefined && word.serviceType !== 'companionship';
  const isName = word.nameType !== undefined || wordIndex.getPostings('name', word).size > 0;
  const isSpecific = word.isSubject || isServiceWord || isName || options.termStems.includes(word.stem);
  const hasWord = createWordTest(wordIndex, word, options.needKind);
  const synonymTests = synonyms.map((synonym) => createWordTest(wordIndex, synonym, options.needKind));
  return {
    weight: idf * (isSpecific ? 1 : GENERIC_WORD_WEIGHT) * (count > 0 ? 1 : ABSENT_WORD_WEIGHT),
    isSpecific,
    postings: [word, ...synonyms].flatMap((variant) =>
      SEARCHED_FIELDS[options.needKind].map((field) => wordIndex.getPostings(field, variant)),
    ),
    scoreWord(contactId) {
      if (hasWord(contactId)) return 1;
      for (const hasSynonym of synonymTests) if (hasSynonym(contactId)) return SYNONYM_SCORE;
      return 0;
    },
  };
}

export function createCoverage(indexes: Indexes, words: readonly Word[], options: CoverageOptions): Coverage {
  const lookups = words
    .map((word) => createLookup(indexes, word, options))
    .sort((first, second) => second.weight - first.weight);
  const totalWeight = lookups.reduce((sum, { weight }) => sum + weight, 0);

  function scoreContact(contactId: string): number {
    let weight = 0;
    for (const lookup of lookups) weight += lookup.weight * lookup.scoreWord(contactId);
    return weight > 0 ? weight / totalWeight : 0;
  }

  function countSpecificWords(contactId: string): number {
    return lookups.filter(({ isSpecific, scoreWord }) => isSpecific && scoreWord(contactId) > 0).length;
  }

  function findContactIds(isEligible: (contactId: string) => boolean): string[] {
    const contactIds = new Set<string>();
    for (const { postings, scoreWord } of lookups) {
      for (const fieldPostings of postings) {
        for (const contactId of fieldPostings.keys()) {
          if (contactIds.size >= MAX_CONTACT_COUNT) return [...contactIds];
          if (isEligible(contactId) && scoreWord(contactId) > 0) contactIds.add(contactId);
        }
      }
    }
    return [...contactIds];
  }

  return { findContactIds, scoreContact, countSpecificWords };
}
