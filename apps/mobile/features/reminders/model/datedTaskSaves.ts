import type { Change } from '@/lib/api/types';
import type { AppStore } from '@/lib/store/types';
import { watchState } from '@/lib/store/watchState';

function hasDatedTask({ operations }: Change): boolean {
  return operations.some(
    (operation) => operation.type === 'task' && operation.action !== 'delete' && Boolean(operation.fields.dueAt),
  );
}

/**
 * Calls `handleSave` whenever this phone queues a task with a due date. Synced tasks never enter the queue, and changes
 * from an earlier launch are ignored. Returns the function that unsubscribes.
 */
export function watchDatedTaskSaves(store: AppStore, handleSave: () => void): () => void {
  let knownChanges = new Set(store.getState().outbox.changes);
  return watchState(
    store,
    (state) => state.outbox.changes,
    (changes) => {
      const hasNewDatedTask = changes.some((change) => !knownChanges.has(change) && hasDatedTask(change));
      knownChanges = new Set(changes);
      if (hasNewDatedTask) handleSave();
    },
  );
}
