import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Change } from '@/lib/api/types';

/** Changes that screens already show but that stay out of the queue while Undo is offered. */
export const stagedChangesSlice = createSlice({
  name: 'stagedChanges',
  initialState: [] as Change[],
  reducers: {
    changeStaged: (state, { payload }: PayloadAction<Change>) => [...state, payload],
    changeUnstaged: (state, { payload: changeId }: PayloadAction<string>) => state.filter(({ id }) => id !== changeId),
    stagedChangesCleared: () => [],
  },
});

export const stagedChangesActions = stagedChangesSlice.actions;
