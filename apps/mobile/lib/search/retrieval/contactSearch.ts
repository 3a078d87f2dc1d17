import { analyzeWord, analyzeWords, type Word } from '../analysis/words';
import { getOrCreate } from '../collections';
import { extractPhoneDigits, type Indexes } from '../contactRecords';
import { countPostings, FIELDS, type Field, type Postings, type WordIndex } from './wordIndex';

const FIELD_SCORES: Record<Field, number> = {
  name: 16,
  profile: 8,
  homeCity: 8,
  offer: 6,
  familyLocation: 4,
  seek: 4,
  resolvedSeek: 2,
  note: 2,
};
const WHOLE_WORD_BONUS = 1;
/** One or two letters begin a word in nearly every note, so they are looked up in the contact's own fields only. */
const MIN_SENTENCE_PREFIX_LENGTH = 3;
const CONTACT_FIELDS: readonly Field[] = ['name', 'profile', 'homeCity'];
const MAX_QUERY_WORD_COUNT = 12;
const PHONE_QUERY = /^[\d\s+()./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

type Scores = Map<string, number>;

/** The indexed words that begin with `word`, or else those that are spelled like it. */
function expandWord(wordIndex: WordIndex, word: Word): Word[] {
  const completions = [word, ...wordIndex.dictionary.findCompletions(word.key).map(analyzeWord)];
  if (word.functionClass || completions.some((completion) => countPostings(wordIndex, completion) > 0)) {
    return completions;
  }
  return wordIndex.dictionary.findCorrections(word.key).map(({ key }) => analyzeWord(key));
}

/** Adds the word's score to each contact of `previous` that has the word, and drops the others. */
function scoreWord(wordIndex: WordIndex, word: Word, previous: Scores | undefined): Scores {
  const fields = word.key.length < MIN_SENTENCE_PREFIX_LENGTH ? CONTACT_FIELDS : FIELDS;
  const postingScores = new Map<Postings, number>();
  for (const expansion of expandWord(wordIndex, word)) {
    for (const field of fields) {
      const bonus = expansion.key === word.key ? WHOLE_WORD_BONUS : 0;
      getOrCreate(postingScores, wordIndex.getPostings(field, expansion), () => FIELD_SCORES[field] + bonus);
    }
  }
  const scores: Scores = new Map();
  for (const [postings, score] of [...postingScores].sort((first, second) => second[1] - first[1])) {
    postings.forEach((_, contactId) => {
      const previousScore = previous ? previous.get(contactId) : 0;
      if (previousScore !== undefined && !scores.has(contactId)) scores.set(contactId, previousScore + score);
    });
  }
  return scores;
}

/** Scores are small integers, so grouping by score is faster than sorting thousands of contacts. */
function rankContacts(scores: Scores): string[] {
  const contactIdsByScore: string[][] = [];
  scores.forEach((score, contactId) => (contactIdsByScore[score] ??= []).push(contactId));
  return contactIdsByScore.reverse().flat();
}

function searchWords(wordIndex: WordIndex, query: string): string[] {
  const words = analyzeWords(query)
    .filter(({ key }) => /[\p{L}\p{N}]/u.test(key))
    .slice(0, MAX_QUERY_WORD_COUNT);
  // Sentences are indexed without function words, so those count only in a query that has no other word.
  const contentWords = words.filter((word) => word.functionClass === undefined);
  let scores: Scores | undefined;
  for (const word of contentWords) scores = scoreWord(wordIndex, word, scores);
  for (const word of words.filter(({ functionClass }) => functionClass !== undefined)) {
    const narrowedScores = scoreWord(wordIndex, word, scores);
    const isBeingTyped = word === words.at(-1) && narrowedScores.size > 0;
    if (isBeingTyped || contentWords.length === 0) scores = narrowedScores;
  }
  return scores ? rankContacts(scores) : [];
}

function searchPhones({ records }: Indexes, query: string): string[] {
  // Without its leading zeros, a national or 00-prefixed number is a substring of the international one.
  const digits = extractPhoneDigits(query).replace(/^0+/, '');
  if (digits.length < MIN_PHONE_DIGIT_COUNT) return [];
  const contactIds: string[] = [];
  records.forEach(({ phoneDigits }, contactId) => {
    if (phoneDigits.includes(digits)) contactIds.push(contactId);
  });
  return contactIds;
}

/** Ids of the contacts that have every word of `query`, as a prefix or misspelled, best first. */
export function searchContacts(indexes: Indexes, query: string): string[] {
  const contactIds = searchWords(indexes.wordIndex, query);
  return PHONE_QUERY.test(query) ? [...new Set([...searchPhones(indexes, query), ...contactIds])] : contactIds;
}
