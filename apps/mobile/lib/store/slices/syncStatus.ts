import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncStatusState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Consecutive failed runs. */
  failureCount: number;
}

const initialState: SyncStatusState = { isOnline: true, isSyncing: false, failureCount: 0 };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      if (isOnline !== state.isOnline) state.failureCount = 0;
      state.isOnline = isOnline;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncEnded(state, { payload }: PayloadAction<{ isSuccess: boolean }>) {
      state.isSyncing = false;
      state.failureCount = payload.isSuccess ? 0 : state.failureCount + 1;
    },
  },
});

export const syncStatusActions = syncStatusSlice.actions;
