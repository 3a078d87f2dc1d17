import type { Middleware, Reducer, Store } from '@reduxjs/toolkit';
import { type PersistedState, type Persistor, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import type { KeyValueStorage } from '@/lib/device/keyValueStorage';

/** The version of every stored slice. Raising it requires a migration in `migrateStoredState`. */
const FORMAT_VERSION = 1;

async function migrateStoredState(state: PersistedState): Promise<PersistedState> {
  if (state && state._persist.version !== FORMAT_VERSION) {
    throw new Error(`Stored format version must be ${FORMAT_VERSION}, received ${state._persist.version}`);
  }
  return state;
}

/**
 * Wraps redux-persist, which by default overwrites stored data after a failed read and reports success after a
 * failed write.
 */
export class Persistence {
  private persistor?: Persistor;
  private readError?: unknown;
  private readonly writeErrorsByKey = new Map<string, Error>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Withholds a failed rehydration from the reducers. A slice that was never rehydrated is never written. */
  readonly middleware: Middleware = () => (next) => (action) => {
    const { type, err } = action as { type?: string; err?: unknown };
    if (type !== REHYDRATE || !err) return next(action);
    this.readError = err;
    return action;
  };

  persistSlice<State>(key: string, reducer: Reducer<State>, transientKeys: string[] = []): Reducer<State> {
    const config = {
      key,
      storage: this.storage,
      version: FORMAT_VERSION,
      migrate: migrateStoredState,
      blacklist: transientKeys,
      timeout: 0,
      writeFailHandler: (error: Error) => this.writeErrorsByKey.set(key, error),
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  /** Rejects when a stored slice cannot be read. */
  async rehydrateStore(store: Store): Promise<void> {
    await new Promise<void>((resolve) => {
      this.persistor = persistStore(store, null, resolve);
    });
    if (this.readError) throw this.readError;
    await this.persistor?.flush();
  }

  /** Runs `changeState`, and rejects unless the slice `key` was then written. */
  async writeSlice(key: string, changeState: () => void): Promise<void> {
    this.writeErrorsByKey.delete(key);
    changeState();
    await this.persistor?.flush();

    const error = this.writeErrorsByKey.get(key);
    if (error) throw error;
  }
}
