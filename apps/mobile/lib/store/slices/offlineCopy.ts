import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_RECORD_SET, type RecordSet } from '@/lib/records/recordSet';

/** The pull position. The record store commits it together with the rows that led to it. */
export interface Checkpoint {
  cursor?: string;
  /** Null once the first sync is complete. */
  firstSync: { loadedCount: number; totalCount: number } | null;
}

export interface OfflineCopyState {
  records: RecordSet;
  checkpoint: Checkpoint;
}

export const EMPTY_OFFLINE_COPY: OfflineCopyState = {
  records: EMPTY_RECORD_SET,
  checkpoint: { firstSync: { loadedCount: 0, totalCount: 0 } },
};

export const offlineCopyReplaced = createAction<OfflineCopyState>('offlineCopy/replaced');

/** Not a slice: Immer would freeze every record on every change. */
export function reduceOfflineCopy(state = EMPTY_OFFLINE_COPY, action: UnknownAction): OfflineCopyState {
  return offlineCopyReplaced.match(action) ? action.payload : state;
}
