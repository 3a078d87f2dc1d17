import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { ApiClient } from '@/lib/api/client';
import type { Transport } from '@/lib/api/transport';
import type { Change } from '@/lib/api/types';
import type { DataAdapters } from '@/lib/device/adapters';

import type { Persistence } from './Persistence';
import type { SearchIndexer } from './SearchIndexer';
import type { OfflineCopyState } from './slices/offlineCopy';
import type { OutboxState } from './slices/outbox';
import type { SessionState } from './slices/session';
import type { SettingsState } from './slices/settings';
import type { SyncStatusState } from './slices/syncStatus';

export interface RootState {
  session: SessionState;
  settings: SettingsState;
  outbox: OutboxState;
  offlineCopy: OfflineCopyState;
  stagedChanges: Change[];
  syncStatus: SyncStatusState;
  searchStatus: { revision: number };
}

/** The third argument of every thunk. */
export interface Services {
  adapters: DataAdapters;
  api: ApiClient;
  transport: Transport;
  persistence: Persistence;
  searchIndexer: SearchIndexer;
  /** Held while the outbox in memory may differ from the stored one. */
  outboxMutex: Mutex;
  /** Held during a sync run and while local data is cleared. */
  syncMutex: Mutex;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
