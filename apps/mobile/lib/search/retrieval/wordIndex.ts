import type { Word } from '../analysis/words';
import { getOrCreate } from '../collections';
import { createDictionary, type Dictionary } from '../dictionary';

export const FIELDS = [
  'name',
  'profile',
  'homeCity',
  'familyLocation',
  'offer',
  'seek',
  'resolvedSeek',
  'note',
] as const;
export type Field = (typeof FIELDS)[number];

/** How often a term occurs in one field, by contact id. */
export type Postings = ReadonlyMap<string, number>;

export type WordIndex = {
  /** Keys of all words that were ever added. */
  dictionary: Dictionary;
  /** Adds the words to the contact's field if `change` is 1, and removes them if it is -1. */
  update(contactId: string, field: Field, words: readonly Word[], change: 1 | -1): void;
  getPostings(field: Field, word: Word): Postings;
};

const NO_POSTINGS: Postings = new Map();

/** These fields hold names of people and companies, which are no compounds and have no function words. */
export function isProperNameField(field: Field): boolean {
  return field === 'name' || field === 'profile';
}

/** Names are not stemmed, since Martin is no form of Marten. */
function getTerm(field: Field, word: Word): string {
  return field === 'name' ? word.key : word.stem;
}

function createMap<Value>(): Map<string, Value> {
  return new Map();
}

export function createWordIndex(): WordIndex {
  const dictionary = createDictionary();
  const termsByField = new Map<Field, Map<string, Map<string, number>>>();

  function update(contactId: string, field: Field, words: readonly Word[], change: 1 | -1): void {
    const terms = getOrCreate(termsByField, field, createMap<Map<string, number>>);
    for (const word of words) {
      dictionary.add(word.key);
      const term = getTerm(field, word);
      const postings = getOrCreate(terms, term, createMap<number>);
      const count = (postings.get(contactId) ?? 0) + change;
      if (count > 0) postings.set(contactId, count);
      else if (postings.size > 1) postings.delete(contactId);
      else terms.delete(term);
      if (word.parts.length > 0 && !isProperNameField(field)) update(contactId, field, word.parts, change);
    }
  }

  return {
    dictionary,
    update,
    getPostings: (field, word) => termsByField.get(field)?.get(getTerm(field, word)) ?? NO_POSTINGS,
  };
}

export function countPostings(wordIndex: WordIndex, word: Word): number {
  return FIELDS.reduce((count, field) => count + wordIndex.getPostings(field, word).size, 0);
}
