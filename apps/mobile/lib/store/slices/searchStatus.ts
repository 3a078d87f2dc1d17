import { createSlice } from '@reduxjs/toolkit';

import { offlineCopyReplaced } from './offlineCopy';

/** `revision` is 0 until the search index is built, and then grows with each change, so open searches run again. */
export const searchStatusSlice = createSlice({
  name: 'searchStatus',
  initialState: { revision: 0 },
  reducers: {
    searchIndexUpdated(state) {
      state.revision += 1;
    },
  },
  extraReducers(builder) {
    builder.addCase(offlineCopyReplaced, (state, { payload }) => {
      if (payload.checkpoint.firstSync) state.revision = 0;
    });
  },
});

export const { searchIndexUpdated } = searchStatusSlice.actions;
