import type { RecordOf, RecordType, SyncPage } from '@/lib/api/types';
import type { RecordRow } from '@/lib/device/recordStore';
import { applyPage } from '@/lib/records/applyChanges';
import { EMPTY_RECORD_SET, RECORD_TYPES, type RecordSet } from '@/lib/records/recordSet';
import { RecordSetEditor } from '@/lib/records/RecordSetEditor';
import { type Checkpoint, offlineCopyReplaced } from '@/lib/store/slices/offlineCopy';
import type { AppThunk } from '@/lib/store/types';
import { yieldToEventLoop } from '@/lib/timeSlicing';

const LOAD_BATCH_SIZE = 2000;

export function loadOfflineCopy(): AppThunk {
  return async (dispatch, _getState, { adapters: { recordStore } }) => {
    const checkpointJson = await recordStore.readCheckpoint();
    if (checkpointJson === null) return;

    const editor = new RecordSetEditor(EMPTY_RECORD_SET);
    for (const type of RECORD_TYPES) {
      await recordStore.readRows(type, LOAD_BATCH_SIZE, async (jsonRows) => {
        for (const json of jsonRows) editor.putRecord(type, JSON.parse(json) as RecordOf<RecordType>);
        if (jsonRows.length === LOAD_BATCH_SIZE) await yieldToEventLoop();
      });
    }
    dispatch(offlineCopyReplaced({ records: editor.build(), checkpoint: JSON.parse(checkpointJson) as Checkpoint }));
  };
}

function advanceCheckpoint({ firstSync }: Checkpoint, page: SyncPage, rowCount: number): Checkpoint {
  if (!firstSync || !page.hasMore) return { cursor: page.cursor, firstSync: null };
  return {
    cursor: page.cursor,
    firstSync: { loadedCount: firstSync.loadedCount + rowCount, totalCount: page.totalCount ?? firstSync.totalCount },
  };
}

/**
 * Removes a suggestion with its contact instead of by its own tombstone, which can arrive a page earlier. In between,
 * a queued creation of the same pair would show a dismissed suggestion again.
 */
function listDeletions(records: RecordSet, page: SyncPage): SyncPage['deletions'] {
  const deletions = page.deletions.filter(({ type }) => type !== 'introSuggestion');
  const suggestionIds = deletions.flatMap(({ type, id }) =>
    type === 'contact' ? (records.suggestionIdsByContactId.get(id) ?? []) : [],
  );
  return [...deletions, ...suggestionIds.map((id) => ({ type: 'introSuggestion' as const, id }))];
}

/** Stores a pulled page, and only then shows it. */
export function commitPage(page: SyncPage): AppThunk {
  return async (dispatch, getState, { adapters: { recordStore } }) => {
    const { records, checkpoint: previousCheckpoint } = getState().offlineCopy;
    const rows: RecordRow[] = RECORD_TYPES.flatMap((type) =>
      page.records[type].map((record) => ({ type, id: record.id, json: JSON.stringify(record) })),
    );
    if (rows.length + page.deletions.length === 0 && !previousCheckpoint.firstSync) return;

    const checkpoint = advanceCheckpoint(previousCheckpoint, page, rows.length);
    const deletions = listDeletions(records, page);
    await recordStore.commitRows({ rows, deletions, checkpoint: JSON.stringify(checkpoint) });
    dispatch(offlineCopyReplaced({ records: applyPage(records, { ...page, deletions }), checkpoint }));
  };
}
