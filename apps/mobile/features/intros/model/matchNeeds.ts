import type { IntroSuggestion, Operation } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';
import type { RecordSet } from '@/lib/records/recordSet';
import { getOrCreate } from '@/lib/search/collections';
import type { NeedMatch, SearchIndex } from '@/lib/search/searchIndex';
import { saveChanges } from '@/lib/store/changes';
import { updateSearchIndex } from '@/lib/store/search';
import { selectIsFirstSyncComplete, selectRecords } from '@/lib/store/selectors';
import { outboxActions } from '@/lib/store/slices/outbox';
import type { AppThunk, RootState } from '@/lib/store/types';
import { writeOutbox } from '@/lib/store/writeOutbox';
import { processInSlices } from '@/lib/timeSlicing';

import { buildSuggestionOperations, pickBestMatches } from './suggestionOperations';
import { isOpenSuggestion } from './suggestions';

const MAX_MATCH_COUNT_PER_NEED = 25;
/** The suggestions that one batch creates fit into one change. */
const BATCH_SIZE = LIMITS.operationsPerChange / MAX_MATCH_COUNT_PER_NEED;

/** About 200 kB of suggestions. */
const MAX_QUEUED_SUGGESTION_COUNT = 400;

function countQueuedSuggestions({ outbox }: RootState): number {
  return outbox.changes.reduce(
    (count, { operations }) => count + (operations[0]?.type === 'introSuggestion' ? operations.length : 0),
    0,
  );
}

/**
 * Matching waits for the first sync, before which a need would be compared with only a part of the account. It also
 * waits behind many unsynced suggestions, which would otherwise fill the outbox and leave no room for captures.
 */
export function selectIsMatchingDue(state: RootState): boolean {
  return (
    state.outbox.unmatchedNeedIds.length > 0 &&
    selectIsFirstSyncComplete(state) &&
    countQueuedSuggestions(state) < MAX_QUEUED_SUGGESTION_COUNT
  );
}

async function findNewMatches(index: SearchIndex, needIds: string[]): Promise<Map<string, NeedMatch>> {
  const matches: NeedMatch[] = [];
  await processInSlices(needIds, (needId) => matches.push(...index.findNeedMatches(needId, MAX_MATCH_COUNT_PER_NEED)));
  return pickBestMatches(matches);
}

/** A deleted need no longer names its contact, so any suggestion may rest on it. */
function listCandidateSuggestions(records: RecordSet, needIds: string[]): IntroSuggestion[] {
  const needs = needIds.flatMap((id) => records.need.get(id) ?? []);
  if (needs.length < needIds.length) return records.introSuggestion.listValues();

  const suggestionIds = new Set(
    needs.flatMap(({ contactId }) => records.suggestionIdsByContactId.get(contactId) ?? []),
  );
  return [...suggestionIds].flatMap((id) => records.introSuggestion.get(id) ?? []);
}

/** A pair that is already suggested stays, even if it is no longer among a need's best, so this search has no limit. */
async function findReplacements(
  index: SearchIndex,
  records: RecordSet,
  needIds: string[],
): Promise<Map<string, NeedMatch | undefined>> {
  const changedNeedIds = new Set(needIds);
  const affectedSuggestions = listCandidateSuggestions(records, needIds)
    .filter(({ seekNeedId, offerNeedId }) => changedNeedIds.has(seekNeedId) || changedNeedIds.has(offerNeedId))
    .filter(isOpenSuggestion);

  function findContactMatches(contactId: string): Map<string, NeedMatch> {
    const needs = records.childrenByContactId.get(contactId)?.need ?? [];
    return pickBestMatches(needs.flatMap((need) => index.findNeedMatches(need.id, Infinity)));
  }

  const matchesByContactId = new Map<string, Map<string, NeedMatch>>();
  const replacements = new Map<string, NeedMatch | undefined>();
  await processInSlices(affectedSuggestions, ({ id, firstContactId, secondContactId, seekNeedId, offerNeedId }) => {
    // One search from the changed need's contact serves all its pairs. A deleted need no longer names that contact.
    const otherNeed = records.need.get(changedNeedIds.has(seekNeedId) ? offerNeedId : seekNeedId);
    const contactId = otherNeed?.contactId === firstContactId ? secondContactId : firstContactId;
    replacements.set(id, getOrCreate(matchesByContactId, contactId, () => findContactMatches(contactId)).get(id));
  });
  return replacements;
}

/** The server rejects an update whose contact another phone deleted, so each update is a change of its own. */
function groupIntoChanges(operations: Operation[]): Operation[][] {
  const creations = operations.filter(({ action }) => action === 'create');
  const updates = operations.filter(({ action }) => action === 'update');
  return [creations, ...updates.map((update) => [update])];
}

function matchBatch(needIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    const matchedNeeds = selectRecords(getState()).need;
    const index = await dispatch(updateSearchIndex());
    const newMatches = await findNewMatches(index, needIds);
    const replacements = await findReplacements(index, selectRecords(getState()), needIds);

    const operations = buildSuggestionOperations(selectRecords(getState()), { newMatches, replacements });
    await dispatch(saveChanges(groupIntoChanges(operations), { matchedNeedIds: needIds }));

    // A need that was edited during the awaits above has left the queue with the result for its old sentence.
    const currentNeeds = selectRecords(getState()).need;
    const editedNeedIds = needIds.filter((id) => currentNeeds.get(id)?.updatedAt !== matchedNeeds.get(id)?.updatedAt);
    if (editedNeedIds.length > 0) await dispatch(writeOutbox(outboxActions.needsReceived(editedNeedIds)));
  };
}

/** Updates the suggestions for the needs in `outbox.unmatchedNeedIds`. After a rejection, the rest stays queued. */
export function matchNeeds(): AppThunk {
  return async (dispatch, getState) => {
    while (selectIsMatchingDue(getState())) {
      await dispatch(matchBatch(getState().outbox.unmatchedNeedIds.slice(0, BATCH_SIZE)));
    }
  };
}
