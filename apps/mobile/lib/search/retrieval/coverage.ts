import type { NeedKind } from '@/lib/api/types';

import type { Word } from '../analysis/words';
import type { Indexes } from '../contactRecords';
import type { Synonyms } from './synonyms';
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
/** Contacts are collected from the rarest words until there are this many. Commoner words only add to their scores. */
const MAX_CONTACT_COUNT = 150;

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
  synonyms: Synonyms;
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

function createLookup({ records, wordIndex }: Indexes, word: Word, options: CoverageOptions): WordLookup {
  const synonyms = options.synonyms.get(word) ?? [];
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
