import type { Change, Operation } from '@/lib/api/types';

import { selectRecords } from './selectors';
import { outboxActions, type QueuedChanges } from './slices/outbox';
import { stagedChangesActions } from './slices/stagedChanges';
import type { AppThunk } from './types';
import { appendToOutbox } from './writeOutbox';

/** Stamps the change later than every record that it edits, so that it wins even when this phone's clock is slow. */
function buildChange(operations: Operation[]): AppThunk<Change> {
  return (_dispatch, getState, { adapters }) => {
    const records = selectRecords(getState());
    const earliestTimes = operations.map(({ type, id }) => {
      const record = records[type].get(id);
      return record ? Date.parse(record.updatedAt) + 1 : 0;
    });
    const updatedAt = new Date(Math.max(adapters.getCurrentTime().getTime(), ...earliestTimes)).toISOString();
    return { id: adapters.generateId(), updatedAt, operations };
  };
}

/** Queues one change per list of operations, in one write. Empty lists are skipped. */
export function saveChanges(operationLists: Operation[][], options: Omit<QueuedChanges, 'changes'> = {}): AppThunk {
  return (dispatch) => {
    const changes = operationLists
      .filter((operations) => operations.length > 0)
      .map((operations) => dispatch(buildChange(operations)));
    return dispatch(appendToOutbox(outboxActions.changesQueued({ ...options, changes })));
  };
}

/** Queues one user action and resolves once it is stored. After a rejection, nothing has changed. */
export function saveChange(operations: Operation[], options?: Omit<QueuedChanges, 'changes'>): AppThunk {
  return saveChanges([operations], options);
}

export interface StagedChange {
  commit(): Promise<void>;
  undo(): void;
}

/** Shows a change that the server could not reverse, such as a deletion, without queueing it yet. */
export function stageChange(operations: Operation[]): AppThunk<StagedChange> {
  return (dispatch, getState) => {
    const change = dispatch(buildChange(operations));
    dispatch(stagedChangesActions.changeStaged(change));

    function undo(): void {
      dispatch(stagedChangesActions.changeUnstaged(change.id));
    }

    async function commit(): Promise<void> {
      if (!getState().stagedChanges.includes(change)) return;
      await dispatch(saveChange(operations)).finally(undo);
    }

    return { commit, undo };
  };
}
