import type { Need } from '@/lib/api/types';
import { foldText } from '@/lib/search/folding';

function getSortKey({ active, kind, createdAt, id }: Need): string {
  return [active ? 0 : 1, kind === 'seek' ? 0 : 1, createdAt, id].join(' ');
}

/** Active before resolved, then seeks before offers, then oldest first. */
export function sortNeeds(needs: readonly Need[]): Need[] {
  return [...needs].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Equal for two needs that say the same. It ignores case, accents, spacing and closing punctuation. */
export function getNeedKey({ kind, sentence }: Pick<Need, 'kind' | 'sentence'>): string {
  const words = foldText(sentence).match(/[^\s.,;!?]+/g) ?? [];
  return `${kind} ${words.join(' ')}`;
}
