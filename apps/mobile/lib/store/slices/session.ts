import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, ServerFeatures } from '@/lib/api/types';

export interface SessionState {
  /** The account that all local data belongs to. It stays when the session expires. */
  account: Account | null;
  features: ServerFeatures | null;
  hasValidToken: boolean;
}

const initialState: SessionState = { account: null, features: null, hasValidToken: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged(state, { payload }: PayloadAction<Account | null>) {
      state.account = payload;
    },
    featuresLoaded(state, { payload }: PayloadAction<ServerFeatures>) {
      state.features = payload;
    },
    tokenValidityChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasValidToken = payload;
    },
  },
});

export const sessionActions = sessionSlice.actions;
