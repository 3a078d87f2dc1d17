import { interpretMessage } from '../apps/api/src/modules/ai/builtIn/interpretMessage';
import { createBaseline, createContactDocument } from './baseline';
import type { Metric } from './metric';
import { createEntries, indexEntries, type LabelledNetwork, type LabelledQuestion } from './network';

type FindContactIds = (question: LabelledQuestion) => string[];

const ANSWER_THRESHOLD = 0.5;

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

function measureRecall({ questions }: LabelledNetwork, findContactIds: FindContactIds, resultCount: number): number {
  const answerable = questions.filter(({ expectedContactIds }) => expectedContactIds.length > 0);
  return calculateMean(
    answerable.map((question) => {
      const contactIds = findContactIds(question).slice(0, resultCount);
      return calculateMean(question.expectedContactIds.map((id) => Number(contactIds.includes(id))));
    }),
  );
}

function measureNoMatchAccuracy({ questions }: LabelledNetwork, findContactIds: FindContactIds): number {
  const unanswerable = questions.filter(({ category }) => category === 'noMatch');
  return calculateMean(unanswerable.map((question) => Number(findContactIds(question).length === 0)));
}

function interpretQuestion(text: string): ReturnType<typeof interpretMessage> {
  return interpretMessage({ text, previousQuestion: null, locale: 'en' });
}

export function evaluateSearch(network: LabelledNetwork): Metric[] {
  const entries = createEntries(network, 'derived');
  const index = indexEntries(entries);
  const indexWithTopics = indexEntries(createEntries(network, 'labelled'));
  const baseline = createBaseline(entries.map(createContactDocument));

  const findShown: FindContactIds = ({ text }) => {
    const request = interpretQuestion(text);
    // A question that the built-in route mistakes for something to save gets no answer.
    const candidates = request.intent === 'search' ? index.retrieveCandidates(request) : [];
    return candidates.filter(({ score }) => score >= ANSWER_THRESHOLD).map(({ contactId }) => contactId);
  };
  // The labelled terms stand for the answer of a provider that read the message as a search.
  const findCandidates: FindContactIds = ({ text, searchTerms }) =>
    indexWithTopics
      .retrieveCandidates({ question: text, searchTerms, needKind: interpretQuestion(text).needKind })
      .map(({ contactId }) => contactId);
  const findWithBaseline: FindContactIds = ({ text }) => baseline.search(text).map(({ id }) => String(id));

  return [
    { name: 'search_recall_at_5', value: measureRecall(network, findShown, 5) },
    { name: 'search_recall_at_30_with_terms', value: measureRecall(network, findCandidates, 30) },
    { name: 'search_no_match_accuracy', value: measureNoMatchAccuracy(network, findShown) },
    { name: 'minisearch_search_recall_at_5', value: measureRecall(network, findWithBaseline, 5) },
    { name: 'minisearch_search_no_match_accuracy', value: measureNoMatchAccuracy(network, findWithBaseline) },
  ];
}
