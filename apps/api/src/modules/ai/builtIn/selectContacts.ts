import type { SelectContactsInput, SelectContactsOutput } from '../schemas';

const MIN_ANSWER_SCORE = 0.5;
const MAX_RESULT_COUNT = 10;

/** Selects by retrieval score. The reason is null, so that the app words it in the user's language. */
export function selectContacts({ candidates }: SelectContactsInput): SelectContactsOutput {
  const results = candidates
    .filter((candidate) => candidate.score >= MIN_ANSWER_SCORE)
    .toSorted((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ contactId, sentences }) => ({ contactId, sentenceId: sentences[0]?.id ?? null, reason: null }));
  return { results };
}
