import { createSlice } from '@reduxjs/toolkit';

/** `revision` grows whenever the search index has changed, so that open searches run again. */
export const searchStatusSlice = createSlice({
  name: 'searchStatus',
  initialState: { revision: 0 },
  reducers: {
    searchIndexUpdated(state) {
      state.revision += 1;
    },
  },
});

export const { searchIndexUpdated } = searchStatusSlice.actions;
