import type { Operation } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';
import type { RecordSet } from '@/lib/records/recordSet';
import type { NeedMatch, SearchIndex } from '@/lib/search/searchIndex';
import { saveChanges } from '@/lib/store/changes';
import { updateSearchIndex } from '@/lib/store/search';
import { selectRecords } from '@/lib/store/selectors';
import { outboxActions } from '@/lib/store/slices/outbox';
import type { AppThunk } from '@/lib/store/types';
import { writeOutbox } from '@/lib/store/writeOutbox';
import { processInSlices } from '@/lib/timeSlicing';

import { buildSuggestionOperations, pickBestMatches } from './suggestionOperations';
import { isOpenSuggestion } from './suggestions';

const MAX_MATCH_COUNT_PER_NEED = 25;
/** The suggestions that one batch creates fit into one change. */
const BATCH_SIZE = LIMITS.operationsPerChange / MAX_MATCH_COUNT_PER_NEED;

async function findNewMatches(index: SearchIndex, needIds: string[]): Promise<Map<string, NeedMatch>> {
  const matches: NeedMatch[] = [];
  await processInSlices(needIds, (needId) => matches.push(...index.findNeedMatches(needId, MAX_MATCH_COUNT_PER_NEED)));
  return pickBestMatches(matches);
}

/** A pair that is already suggested stays, even if it is no longer among a need's best, so this search has no limit. */
async function findReplacements(
  index: SearchIndex,
  records: RecordSet,
  needIds: string[],
): Promise<Map<string, NeedMatch | undefined>> {
  const changedNeedIds = new Set(needIds);
  const affectedSuggestions = records.introSuggestion
    .listValues()
    .filter(({ seekNeedId, offerNeedId }) => changedNeedIds.has(seekNeedId) || changedNeedIds.has(offerNeedId))
    .filter(isOpenSuggestion);

  const replacements = new Map<string, NeedMatch | undefined>();
  await processInSlices(affectedSuggestions, ({ id, firstContactId }) => {
    const needs = records.childrenByContactId.get(firstContactId)?.need ?? [];
    replacements.set(id, pickBestMatches(needs.flatMap((need) => index.findNeedMatches(need.id, Infinity))).get(id));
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

/** Updates the suggestions for every need in `outbox.unmatchedNeedIds`. After a rejection, the rest stays queued. */
export function matchNeeds(): AppThunk {
  return async (dispatch, getState) => {
    while (getState().outbox.unmatchedNeedIds.length > 0) {
      await dispatch(matchBatch(getState().outbox.unmatchedNeedIds.slice(0, BATCH_SIZE)));
    }
  };
}
