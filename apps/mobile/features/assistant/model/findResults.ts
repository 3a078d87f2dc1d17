import type { AiClient, InterpretMessageOutput } from '@/lib/ai/types';
import type { AssistantResult, Candidate, Locale } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';
import type { RecordSet } from '@/lib/records/recordSet';
import { findWordRanges } from '@/lib/search/highlights';
import type { RetrievedCandidate } from '@/lib/search/retrieval/candidates';
import { updateSearchIndex } from '@/lib/store/search';
import { selectRecords } from '@/lib/store/selectors';
import type { AppThunk } from '@/lib/store/types';
import { cleanLine } from '@/lib/validation';

import { extractExcerpt } from './excerpt';
import { findSentence, getSentenceText, type Sentence } from './sentences';

/** With 30 candidates, a request quotes at most about 22,000 characters. */
const MAX_SENTENCE_COUNT = 3;
const MAX_SENTENCE_LENGTH = 240;
const MAX_MATCHED_WORD_COUNT = 20;

function buildCandidate(records: RecordSet, retrieved: RetrievedCandidate, words: string[]): Candidate[] {
  const contact = records.contact.get(retrieved.contactId);
  if (!contact) return [];

  const sentences = retrieved.sentences.slice(0, MAX_SENTENCE_COUNT).flatMap(({ id, kind }) => {
    const sentence = findSentence(records, id);
    return sentence ? { id, kind, text: extractExcerpt(getSentenceText(sentence), words, MAX_SENTENCE_LENGTH) } : [];
  });
  const { id: contactId, name, role, company, homeCity, familyLocation } = contact;
  return [{ contactId, name, role, company, homeCity, familyLocation, score: retrieved.score, sentences }];
}

/** The parts of `sentence` that `words` match. The provider may quote another sentence than retrieval ranked first. */
function listMatchedWords(sentence: Sentence | undefined, words: string[]): string[] {
  const text = sentence ? getSentenceText(sentence) : '';
  const phrases = findWordRanges(text, words).map(({ start, end }) => cleanLine(text.slice(start, end)));
  return [...new Set(phrases)].filter(({ length }) => length <= LIMITS.lineLength).slice(0, MAX_MATCHED_WORD_COUNT);
}

/** Retrieves candidates on the phone and lets the AI route choose among them. */
export function findResults(
  aiClient: AiClient,
  request: InterpretMessageOutput,
  locale: Locale,
): AppThunk<Promise<AssistantResult[]>> {
  return async (dispatch, getState) => {
    const retrievedCandidates = (await dispatch(updateSearchIndex())).retrieveCandidates(request);
    const records = selectRecords(getState());

    function listWords(contactId: string): string[] {
      const retrieved = retrievedCandidates.find((candidate) => candidate.contactId === contactId);
      return [...(retrieved?.matchedWords ?? []), ...request.searchTerms];
    }

    const candidates = retrievedCandidates.flatMap((retrieved) =>
      buildCandidate(records, retrieved, listWords(retrieved.contactId)),
    );
    if (candidates.length === 0) return [];

    const { output } = await aiClient.selectContacts({ question: request.question, candidates, locale });
    return output.results.map(({ contactId, sentenceId, reason }) => ({
      contactId,
      sentenceId,
      reason: cleanLine(reason ?? '') || null,
      matchedWords: listMatchedWords(findSentence(records, sentenceId), listWords(contactId)),
    }));
  };
}
