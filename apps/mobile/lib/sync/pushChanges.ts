import type { Change, ChangeResult } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';
import { getTimeZone } from '@/lib/store/drafts';
import { type Draft, outboxActions } from '@/lib/store/slices/outbox';
import type { AppThunk } from '@/lib/store/types';
import { writeOutbox } from '@/lib/store/writeOutbox';

import { pullChanges } from './pullChanges';
import { recoverRejectedText } from './rejectedText';

/** Small enough to upload on a weak connection within the request timeout. */
const MAX_BATCH_CHARACTERS = 200_000;

function takeBatch(changes: Change[]): Change[] {
  const batch: Change[] = [];
  let characterCount = 0;
  for (const change of changes.slice(0, LIMITS.changesPerBatch)) {
    characterCount += JSON.stringify(change).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS) break;
    batch.push(change);
  }
  return batch;
}

function buildReturnedDrafts(batch: Change[], results: ChangeResult[]): Draft[] {
  const resultsByChangeId = new Map(results.map((result) => [result.changeId, result]));
  return batch.flatMap((change) => {
    const result = resultsByChangeId.get(change.id);
    if (!result) throw new Error(`The push response has no result for change ${change.id}`);

    const text = result.rejection && recoverRejectedText(change, result.rejection);
    if (!text) return [];
    const { id, updatedAt: capturedAt } = change;
    return [{ id, text, capturedAt, timeZone: getTimeZone(), origin: 'rejectedChange', contactId: null }];
  });
}

/**
 * Sends the oldest changes. They leave the queue only after a pull has brought their results, so screens never fall
 * back to an older value. After a failure they are sent again, which the server recognizes as a replay.
 */
export function pushNextBatch(): AppThunk {
  return async (dispatch, getState, { api, outboxMutex }) => {
    // The mutex excludes a change whose write is pending and may still be undone.
    const batch = await outboxMutex.runExclusive(() => takeBatch(getState().outbox.changes));
    const { results } = await api.pushChanges({ changes: batch });
    const returnedDrafts = buildReturnedDrafts(batch, results);

    await dispatch(pullChanges());
    await dispatch(writeOutbox(outboxActions.changesSettled({ changeCount: batch.length, returnedDrafts })));
  };
}
