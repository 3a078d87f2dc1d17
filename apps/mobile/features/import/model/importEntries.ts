import type { AddressBook, AddressBookEntry } from '@/lib/device/addressBook';
import { LIMITS } from '@/lib/limits';
import { saveChanges } from '@/lib/store/changes';
import { selectRecords } from '@/lib/store/selectors';
import type { AppStore, AppThunk, RootState } from '@/lib/store/types';
import { measureStoredBytes } from '@/lib/store/writeOutbox';
import { runSync, selectCanSync } from '@/lib/sync/runSync';
import { yieldToEventLoop } from '@/lib/timeSlicing';

import { planImport, type PlannedChange, type SelectedEntry } from './planImport';

const BIRTHDAY_BATCH_SIZE = 100;
const CHUNK_BYTES = 80_000;
/** No chunk is queued beyond this size, which keeps the rest of the outbox free for captures and edits. */
const MAX_OUTBOX_BYTES = LIMITS.outboxBytes - 500_000;

export interface ImportProgress {
  /** `waiting` lasts while the outbox is full and cannot be sent. */
  stage: 'reading' | 'saving' | 'waiting';
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  status: 'completed' | 'cancelled' | 'failed';
  /** Whatever the status, these changes are stored. */
  savedChanges: PlannedChange[];
}

interface ImportOptions {
  addressBook: Pick<AddressBook, 'getBirthday'>;
  regionCode: string | null;
  signal: AbortSignal;
  store: Pick<AppStore, 'getState' | 'subscribe'>;
  onProgress(progress: ImportProgress): void;
}

async function readBirthdays(entries: AddressBookEntry[], options: ImportOptions): Promise<SelectedEntry[]> {
  const { addressBook, signal, onProgress } = options;
  const selectedEntries: SelectedEntry[] = [];
  for (let offset = 0; offset < entries.length && !signal.aborted; offset += BIRTHDAY_BATCH_SIZE) {
    onProgress({ stage: 'reading', completedCount: offset, totalCount: entries.length });
    const batch = entries.slice(offset, offset + BIRTHDAY_BATCH_SIZE).map(async (entry) => ({
      ...entry,
      // The read rejects for an entry that was deleted after it was listed, which must not stop the import.
      birthday: await addressBook.getBirthday(entry.id).catch(() => null),
    }));
    selectedEntries.push(...(await Promise.all(batch)));
    await yieldToEventLoop();
  }
  return selectedEntries;
}

function takeChunk(plan: PlannedChange[], offset: number): PlannedChange[] {
  const chunk: PlannedChange[] = [];
  let byteCount = 0;
  for (const change of plan.slice(offset, offset + LIMITS.changesPerBatch)) {
    chunk.push(change);
    byteCount += measureStoredBytes(change.operations);
    if (byteCount >= CHUNK_BYTES) break;
  }
  return chunk;
}

function hasOutboxCapacity({ outbox }: RootState): boolean {
  return measureStoredBytes(outbox) < MAX_OUTBOX_BYTES;
}

/** Resolves once automatic sync has freed capacity in the outbox, or on cancellation. */
function waitForOutboxCapacity({ store, signal }: ImportOptions): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      const state = store.getState();
      // A switch of accounts also empties the outbox, but without a valid token.
      if (selectCanSync(state) && hasOutboxCapacity(state)) stopWaiting();
    });
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

function savePlan(plan: PlannedChange[], options: ImportOptions): AppThunk<Promise<ImportResult>> {
  const { signal, onProgress } = options;
  return async (dispatch, getState) => {
    const savedChanges: PlannedChange[] = [];
    while (savedChanges.length < plan.length) {
      onProgress({ stage: 'saving', completedCount: savedChanges.length, totalCount: plan.length });
      await yieldToEventLoop();

      // Syncing between chunks keeps the outbox small. After a failure, each attempt may cost a request timeout.
      const canSyncQuickly = savedChanges.length > 0 && getState().syncStatus.failureCount === 0;
      if (canSyncQuickly || !hasOutboxCapacity(getState())) await dispatch(runSync());
      if (!signal.aborted && !hasOutboxCapacity(getState())) {
        onProgress({ stage: 'waiting', completedCount: savedChanges.length, totalCount: plan.length });
        await waitForOutboxCapacity(options);
      }
      if (signal.aborted) return { status: 'cancelled', savedChanges };

      const chunk = takeChunk(plan, savedChanges.length);
      try {
        await dispatch(saveChanges(chunk.map(({ operations }) => operations)));
      } catch {
        return { status: 'failed', savedChanges };
      }
      savedChanges.push(...chunk);
    }
    return { status: 'completed', savedChanges };
  };
}

/** Creates or updates one contact per person. `entries` are results of `cleanEntry`. */
export function importEntries(entries: AddressBookEntry[], options: ImportOptions): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { adapters }) => {
    const selectedEntries = await readBirthdays(entries, options);
    if (options.signal.aborted) return { status: 'cancelled', savedChanges: [] };

    const plan = await planImport(selectedEntries, selectRecords(getState()).contact.listValues(), {
      regionCode: options.regionCode,
      now: adapters.getCurrentTime(),
      generateId: adapters.generateId,
    });
    return dispatch(savePlan(plan, options));
  };
}

export function countCreatedContacts(changes: PlannedChange[]): number {
  return changes.filter(({ operations }) => operations[0]?.action === 'create').length;
}
