import type { IntroSuggestion, Operation } from '@/lib/api/types';
import type { RecordSet } from '@/lib/records/recordSet';
import type { NeedMatch } from '@/lib/search/searchIndex';

import { hasCurrentMatch, isOpenSuggestion, NO_MATCH_SCORE } from './suggestions';

type MatchFields = Pick<IntroSuggestion, 'seekNeedId' | 'offerNeedId' | 'score'>;

function sortContactIds({ seekContactId, offerContactId }: NeedMatch): [string, string] {
  return seekContactId < offerContactId ? [seekContactId, offerContactId] : [offerContactId, seekContactId];
}

/** The best of `matches` for each unordered pair of contacts, by suggestion id. */
export function pickBestMatches(matches: NeedMatch[]): Map<string, NeedMatch> {
  const bestMatches = new Map<string, NeedMatch>();
  for (const match of matches) {
    const suggestionId = sortContactIds(match).join('_');
    if (match.score > (bestMatches.get(suggestionId)?.score ?? 0)) bestMatches.set(suggestionId, match);
  }
  return bestMatches;
}

function buildCreation(id: string, match: NeedMatch): Operation {
  const [firstContactId, secondContactId] = sortContactIds(match);
  const { seekNeedId, offerNeedId, score } = match;
  const fields = { firstContactId, secondContactId, seekNeedId, offerNeedId, score, laterUntil: null };
  return { action: 'create', type: 'introSuggestion', id, fields: { ...fields, state: 'new' } };
}

/** It carries no `state`, so it cannot undo a decision that another phone made. */
function buildMove(suggestion: IntroSuggestion, { seekNeedId, offerNeedId, score }: MatchFields): Operation[] {
  const isUnchanged =
    suggestion.seekNeedId === seekNeedId && suggestion.offerNeedId === offerNeedId && suggestion.score === score;
  if (isUnchanged) return [];
  return [{ action: 'update', type: 'introSuggestion', id: suggestion.id, fields: { seekNeedId, offerNeedId, score } }];
}

interface MatchingResult {
  /** The best match of a saved need, by suggestion id. */
  newMatches: Map<string, NeedMatch>;
  /** For each suggestion that rests on a changed need: the best match of its pair, or undefined if none is left. */
  replacements: Map<string, NeedMatch | undefined>;
}

export function buildSuggestionOperations(
  records: RecordSet,
  { newMatches, replacements }: MatchingResult,
): Operation[] {
  return [...new Set([...newMatches.keys(), ...replacements.keys()])].flatMap((id) => {
    const suggestion = records.introSuggestion.get(id);
    const match = newMatches.get(id);
    if (!suggestion) return match ? [buildCreation(id, match)] : [];
    if (!isOpenSuggestion(suggestion)) return [];
    if (replacements.has(id)) {
      return buildMove(suggestion, replacements.get(id) ?? { ...suggestion, score: NO_MATCH_SCORE });
    }
    const isImprovement = match && (match.score > suggestion.score || !hasCurrentMatch(suggestion, records.need));
    return isImprovement ? buildMove(suggestion, match) : [];
  });
}
