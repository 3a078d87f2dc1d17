import type { Locale, Need, NeedKind } from '@/lib/api/types';

import { describeMeaning } from './analysis/description';
import { analyzeText, findMainConcept } from './analysis/meaning';
import { analyzeNeed } from './analysis/needs';

/** A short directory-style phrase for `Need.topic`. It is English wherever the taxonomy knows the subject. */
export function deriveTopic(sentence: string, kind: NeedKind): string {
  return describeMeaning(sentence, analyzeText(sentence, kind), 'en');
}

/** Completes "you two should talk about ___" with at most three words of the private sentence. */
export function getTopicLabel(need: Pick<Need, 'sentence' | 'topic' | 'kind'>, locale: Locale): string {
  const meaning = analyzeNeed(need);
  if (findMainConcept(meaning)) return describeMeaning(need.sentence, meaning, locale);
  // Outside the taxonomy only the sentence can supply German words, and only the topic English ones.
  const text = locale === 'en' ? need.topic : need.sentence;
  return describeMeaning(text, analyzeText(text, need.kind), locale);
}
