import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { createApiClient } from '@/lib/api/client';
import { Transport } from '@/lib/api/transport';
import type { DataAdapters } from '@/lib/device/adapters';
import { loadOfflineCopy } from '@/lib/sync/offlineCopy';

import { Persistence } from './Persistence';
import { SearchIndexer } from './SearchIndexer';
import { restoreSession } from './session';
import { reduceOfflineCopy } from './slices/offlineCopy';
import { outboxSlice } from './slices/outbox';
import { searchStatusSlice } from './slices/searchStatus';
import { sessionActions, sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { stagedChangesSlice } from './slices/stagedChanges';
import { syncStatusSlice } from './slices/syncStatus';
import type { AppStore, Services } from './types';

function createStore(adapters: DataAdapters, persistence: Persistence): AppStore {
  const transport = new Transport({
    baseUrl: adapters.apiBaseUrl,
    httpAdapter: adapters.httpAdapter,
    onUnauthorized: (): void => {
      store.dispatch(sessionActions.tokenValidityChanged(false));
    },
  });
  const services: Services = {
    adapters,
    api: createApiClient(transport),
    transport,
    persistence,
    searchIndexer: new SearchIndexer(),
    outboxMutex: new Mutex(),
    syncMutex: new Mutex(),
  };
  const store = configureStore({
    reducer: combineReducers({
      session: persistence.persistSlice('session', sessionSlice.reducer, ['hasValidToken']),
      settings: persistence.persistSlice('settings', settingsSlice.reducer),
      outbox: persistence.persistSlice('outbox', outboxSlice.reducer),
      offlineCopy: reduceOfflineCopy,
      stagedChanges: stagedChangesSlice.reducer,
      syncStatus: syncStatusSlice.reducer,
      searchStatus: searchStatusSlice.reducer,
    }),
    // Both checks walk the whole state on every action, and the offline copy holds maps.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persistence.middleware),
  });
  return store;
}

/** Loads all local data. When any of it cannot be read, it rejects and leaves the stored data as it is. */
export async function openStore(adapters: DataAdapters): Promise<AppStore> {
  const persistence = new Persistence(adapters.keyValueStorage);
  const store = createStore(adapters, persistence);

  await persistence.rehydrateStore(store);
  await Promise.all([store.dispatch(restoreSession()), store.dispatch(loadOfflineCopy())]);
  return store;
}
