import type { NeedKind } from '@/lib/api/types';

import type { Word } from '../analysis/words';
import type { Indexes } from '../contactRecords';
import { countPostings, type Field, type WordIndex } from './wordIndex';

const SEARCHED_FIELDS: Record<NeedKind, readonly Field[]> = {
  offer: ['name', 'profile', 'homeCity', 'familyLocation', 'offer', 'note'],
  seek: ['name', 'seek'],
};
/** The weight of a word such as "founder" or "small", relative to a subject word that is as rare. */
const GENERIC_WORD_WEIGHT = 0.25;
/** The weight of a word that no contact has. Low enough to forgive one paraphrase in a long description. */
const ABSENT_WORD_WEIGHT = 0.65;
/** Contacts are collected from the rarest words until there are this many. Commoner words only add to their scores. */
const MAX_CONTACT_COUNT = 250;

type Coverage = {
  /** The contacts that have the rarest words. */
  findContactIds(isEligible: (contactId: string) => boolean): string[];
  /** The IDF-weighted share of the words that the contact has, from 0 to 1. */
  scoreContact(contactId: string): number;
};

type WordLookup = { weight: number; postings: ReadonlyMap<string, number>[]; hasWord(contactId: string): boolean };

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

function createLookup({ records, wordIndex }: Indexes, word: Word, needKind: NeedKind): WordLookup {
  const count = countPostings(wordIndex, word);
  const idf = Math.log(2 + records.size / Math.max(1, count));
  const isServiceWord = word.serviceType !== undefined && word.serviceType !== 'companionship';
  const isSpecific =
    word.isSubject || isServiceWord || word.nameType !== undefined || wordIndex.getPostings('name', word).size > 0;
  return {
    weight: idf * (isSpecific ? 1 : GENERIC_WORD_WEIGHT) * (count > 0 ? 1 : ABSENT_WORD_WEIGHT),
    postings: SEARCHED_FIELDS[needKind].map((field) => wordIndex.getPostings(field, word)),
    hasWord: createWordTest(wordIndex, word, needKind),
  };
}

export function createCoverage(indexes: Indexes, words: readonly Word[], needKind: NeedKind): Coverage {
  const lookups = words
    .map((word) => createLookup(indexes, word, needKind))
    .sort((first, second) => second.weight - first.weight);
  const totalWeight = lookups.reduce((sum, { weight }) => sum + weight, 0);

  function scoreContact(contactId: string): number {
    let weight = 0;
    for (const lookup of lookups) if (lookup.hasWord(contactId)) weight += lookup.weight;
    return weight > 0 ? weight / totalWeight : 0;
  }

  function findContactIds(isEligible: (contactId: string) => boolean): string[] {
    const contactIds = new Set<string>();
    for (const { postings, hasWord } of lookups) {
      for (const fieldPostings of postings) {
        for (const contactId of fieldPostings.keys()) {
          if (contactIds.size >= MAX_CONTACT_COUNT) return [...contactIds];
          if (isEligible(contactId) && hasWord(contactId)) contactIds.add(contactId);
        }
      }
    }
    return [...contactIds];
  }

  return { findContactIds, scoreContact };
}
