import { addDays } from 'date-fns/addDays';

import type { IntroSuggestion, Operation } from '@/lib/api/types';
import type { RecordSet } from '@/lib/records/recordSet';

/** Marks a suggestion whose pair no longer matches. Suggestions are deleted only with a contact. */
export const NO_MATCH_SCORE = 0;
export const POSTPONEMENT_DAY_COUNT = 7;

export function isOpenSuggestion({ state }: IntroSuggestion): boolean {
  return state === 'new' || state === 'later';
}

export function hasCurrentMatch(suggestion: IntroSuggestion, needs: RecordSet['need']): boolean {
  if (suggestion.score === NO_MATCH_SCORE) return false;
  const seek = needs.get(suggestion.seekNeedId);
  const offer = needs.get(suggestion.offerNeedId);
  return seek?.kind === 'seek' && seek.active && offer?.kind === 'offer' && offer.active;
}

/** When a postponed suggestion returns to Home, or null if it is not postponed at `now`. */
export function getReturnDate({ state, laterUntil }: IntroSuggestion, now: Date): Date | null {
  const returnDate = state === 'later' && laterUntil ? new Date(laterUntil) : null;
  return returnDate && returnDate > now ? returnDate : null;
}

export function buildPostponement(id: string, now: Date): Operation {
  const laterUntil = addDays(now, POSTPONEMENT_DAY_COUNT).toISOString();
  return { action: 'update', type: 'introSuggestion', id, fields: { state: 'later', laterUntil } };
}

export function buildDecision(id: string, state: 'dismissed' | 'introduced'): Operation {
  return { action: 'update', type: 'introSuggestion', id, fields: { state } };
}
