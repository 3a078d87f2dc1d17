import type { Need } from '@/lib/api/types';
import { splitText } from '@/lib/search/analysis/splitting';
import { analyzeWord } from '@/lib/search/analysis/words';

import { createBaseline } from './baseline';
import type { Metric } from './metric';
import { createEntries, indexEntries, type LabelledNetwork, type TopicSource } from './network';

type Pair = { seekId: string; offerId: string; score: number };
type PairScores = { precision: number; recall: number; f1: number };

function scorePairs({ introPairs }: LabelledNetwork, pairs: readonly Pair[]): PairScores {
  const labels = new Map(introPairs.map(({ seekId, offerId, label }) => [`${seekId} ${offerId}`, label]));
  const predicted = pairs.map(({ seekId, offerId }) => labels.get(`${seekId} ${offerId}`));
  const predictedCount = predicted.filter((label) => label !== 'borderline').length;
  const correctCount = predicted.filter((label) => label === 'match').length;
  const expectedCount = introPairs.filter(({ label }) => label === 'match').length;
  return {
    precision: correctCount / Math.max(1, predictedCount),
    recall: correctCount / Math.max(1, expectedCount),
    f1: (2 * correctCount) / Math.max(1, predictedCount + expectedCount),
  };
}

function findPairs(network: LabelledNetwork, topicSource: TopicSource): Pair[] {
  const index = indexEntries(createEntries(network, topicSource));
  return network.contacts
    .flatMap(({ seeks }) => seeks)
    .flatMap(({ id }) => index.findNeedMatches(id, network.contacts.length))
    .map(({ seekNeedId, offerNeedId, score }) => ({ seekId: seekNeedId, offerId: offerNeedId, score }));
}

/** Without this, "for" and "looking" would pair nearly every seek with every offer. */
function removeStopWords(sentence: string): string {
  return splitText(sentence)
    .filter((word) => analyzeWord(word).isSubject)
    .join(' ');
}

function findBaselinePairs(needs: readonly Need[]): Pair[] {
  const contactIds = new Map(needs.map(({ id, contactId }) => [id, contactId]));
  const offers = needs.filter(({ kind }) => kind === 'offer');
  const baseline = createBaseline(offers.map(({ id, sentence }) => ({ id, text: removeStopWords(sentence) })));
  return needs
    .filter(({ kind }) => kind === 'seek')
    .flatMap((seek) =>
      baseline
        .search(removeStopWords(seek.sentence), { filter: ({ id }) => contactIds.get(id) !== seek.contactId })
        .map(({ id, score }) => ({ seekId: seek.id, offerId: String(id), score })),
    );
}

/** MiniSearch scores have no fixed scale, so the baseline gets the threshold that is best for this data. */
function scoreBaseline(network: LabelledNetwork): PairScores {
  const pairs = findBaselinePairs(createEntries(network, 'labelled').flatMap(({ needs }) => needs));
  const thresholds = new Set(pairs.map(({ score }) => score));
  return [...thresholds]
    .map((threshold) =>
      scorePairs(
        network,
        pairs.filter(({ score }) => score >= threshold),
      ),
    )
    .reduce((best, scores) => (scores.f1 > best.f1 ? scores : best), scorePairs(network, []));
}

export function evaluateIntros(network: LabelledNetwork): Metric[] {
  const fromSentences = scorePairs(network, findPairs(network, 'derived'));
  const baseline = scoreBaseline(network);
  return [
    { name: 'intro_f1', value: fromSentences.f1 },
    { name: 'intro_precision', value: fromSentences.precision },
    { name: 'intro_recall', value: fromSentences.recall },
    { name: 'intro_f1_with_topics', value: scorePairs(network, findPairs(network, 'labelled')).f1 },
    { name: 'minisearch_intro_f1', value: baseline.f1 },
    { name: 'minisearch_intro_precision', value: baseline.precision },
  ];
}
