import type { Locale, Need, NeedKind } from '@/lib/api/types';

import { describeMeaning, FALLBACK_LABELS, findCertainConcept } from './analysis/description';
import { analyzeText } from './analysis/meaning';
import { analyzeNeed } from './analysis/needs';

/** A short directory-style phrase for `Need.topic`. It is English wherever the taxonomy knows the subject. */
export function deriveTopic(sentence: string, kind: NeedKind): string {
  return describeMeaning(sentence, analyzeText(sentence, kind), 'en');
}

/** Completes "you two should talk about ___". A subject outside the taxonomy has no German label, so it keeps its topic. */
export function getTopicLabel(need: Pick<Need, 'sentence' | 'topic' | 'kind'>, locale: Locale): string {
  const meaning = analyzeNeed(need);
  if (findCertainConcept(meaning)) return describeMeaning(need.sentence, meaning, locale);
  return need.topic === FALLBACK_LABELS.en ? FALLBACK_LABELS[locale] : need.topic;
}
