import type { Need, NeedKind, Note } from '@/lib/api/types';

import { splitText } from '../analysis/splitting';
import { analyzeWord, type Word } from '../analysis/words';
import { removeDuplicates } from '../collections';
import type { ContactRecord, Indexes } from '../contactRecords';
import { findBestConceptPair } from '../matching/scoring';
import { parseQuestion, type Question, type RetrievalRequest } from './question';
import { rankContacts, type RankedContact } from './ranking';

export type RetrievedCandidate = {
  contactId: string;
  /** From 0 to 1. From 0.5 upward the contact is an answer. */
  score: number;
  /** The needs and notes that bear on the question, best first. Empty if only the contact's own fields matched. */
  sentences: { id: string; kind: NeedKind | 'note' }[];
  /** The words of the first sentence that matched, as written. */
  matchedWords: string[];
};

const MAX_CANDIDATE_COUNT = 30;
const MAX_SENTENCE_COUNT = 5;
const MAX_MATCHED_WORD_COUNT = 20;
const MAX_MATCHED_WORD_LENGTH = 100;
/** A need that matched by concept outranks a sentence that shares this many words with the question. */
const CONCEPT_MATCH_WORD_COUNT = 2;

function hasStem(word: Word, stems: ReadonlySet<string>): boolean {
  return stems.has(word.stem) || (word.parts.length > 0 && word.parts.some(({ stem }) => stems.has(stem)));
}

function countStems(words: readonly Word[], stems: ReadonlySet<string>): number {
  return new Set(words.filter((word) => hasStem(word, stems)).map(({ stem }) => stem)).size;
}

function listQuestionStems({ words, termWords, place, synonyms }: Question): string[] {
  const subjectWords = [...words, ...termWords].filter((word) => word.isSubject);
  const searchedWords = subjectWords.length > 0 || place ? subjectWords : words;
  return [...searchedWords, ...[...synonyms.values()].flat(), ...(place ? [place] : [])].map(({ stem }) => stem);
}

function listConceptStems({ match }: RankedContact): readonly string[] {
  return (match && findBestConceptPair(match.reading, match.need.meaning)?.offer.stems) ?? [];
}

function rankSentences(
  record: ContactRecord,
  needKind: NeedKind,
  { match }: RankedContact,
  stems: ReadonlySet<string>,
): (Need | Note)[] {
  // Needs precede notes in `documents`, so the short sentence wins a tie with the note that contains it.
  return record.documents
    .flatMap(({ source, field, words }) => {
      if ('name' in source || (field !== needKind && field !== 'note')) return [];
      const conceptRelevance = source.id === match?.need.needId ? CONCEPT_MATCH_WORD_COUNT : 0;
      return { source, relevance: countStems(words, stems) + conceptRelevance };
    })
    .filter(({ relevance }) => relevance > 0)
    .sort((first, second) => second.relevance - first.relevance)
    .slice(0, MAX_SENTENCE_COUNT)
    .map(({ source }) => source);
}

function findMatchedWords(source: Need | Note, stems: ReadonlySet<string>): string[] {
  const words = splitText('text' in source ? source.text : source.sentence);
  const matched = words.filter((word) => word.length <= MAX_MATCHED_WORD_LENGTH && hasStem(analyzeWord(word), stems));
  return removeDuplicates(matched).slice(0, MAX_MATCHED_WORD_COUNT);
}

export function retrieveCandidates(indexes: Indexes, request: RetrievalRequest): RetrievedCandidate[] {
  const question = parseQuestion(indexes.wordIndex, request);
  const questionStems = listQuestionStems(question);
  return rankContacts(indexes, question, MAX_CANDIDATE_COUNT).map((ranked) => {
    const record = indexes.records.get(ranked.contactId);
    const stems = new Set([...questionStems, ...listConceptStems(ranked)]);
    const sources = record ? rankSentences(record, question.needKind, ranked, stems) : [];
    return {
      contactId: ranked.contactId,
      score: ranked.score,
      sentences: sources.map((source) => ({ id: source.id, kind: 'kind' in source ? source.kind : 'note' })),
      matchedWords: sources[0] ? findMatchedWords(sources[0], stems) : [],
    };
  });
}
