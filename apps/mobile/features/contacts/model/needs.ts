import type { Need } from '@/lib/api/types';
import { foldText } from '@/lib/search/folding';

function getSortKey({ active, kind, createdAt, id }: Need): string {
  return [active ? 0 : 1, kind === 'seek' ? 0 : 1, createdAt, id].join(' ');
}

/** Active before resolved, then seeks before offers, then oldest first. */
export function sortNeeds(needs: readonly Need[]): Need[] {
  return [...needs].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function getSentenceKey(sentence: string): string {
  return foldText(sentence)
    .replace(/[\s.,;:!?]+/g, ' ')
    .trim();
}

/** Ignores case, accents, spacing and punctuation. */
export function findNeedBySentence(needs: readonly Need[], sentence: string): Need | undefined {
  const sentenceKey = getSentenceKey(sentence);
  return needs.find((need) => getSentenceKey(need.sentence) === sentenceKey);
}
