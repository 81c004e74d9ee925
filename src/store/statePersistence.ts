import { freeze, type Reducer, type Store } from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import type { KeyValueStorage } from '../services/appServices';
import { checkSuccess } from '../utils/async';
import type { RootState } from './rootReducer';
import {
  checkStoredState,
  STORED_STATE_VERSION,
  storedStateSchema,
  type StoredStateStatus,
} from './storedState';

export const STORAGE_KEY = 'unlatch';
/** Keeps serialization off the path from a request to its reply. */
const WRITE_THROTTLE_MS = 50;

/**
 * redux-persist with two corrections: it would replace state that it failed to read with the
 * initial state, and it would drop a failed write silently.
 */
export class StatePersistence {
  private readonly storage: KeyValueStorage;
  private readonly onUnsavedChange: (hasUnsavedState: boolean) => void;
  private readonly config: PersistConfig<RootState>;
  private validatedState: PersistedState;
  private persistor: Persistor | null = null;
  private unsavedValue: string | null = null;

  constructor(
    storage: KeyValueStorage,
    onUnsavedChange: (hasUnsavedState: boolean) => void,
  ) {
    this.storage = storage;
    this.onUnsavedChange = onUnsavedChange;
    this.config = {
      key: STORAGE_KEY,
      keyPrefix: '',
      version: STORED_STATE_VERSION,
      whitelist: Object.keys(storedStateSchema.shape),
      throttle: WRITE_THROTTLE_MS,
      timeout: 0,
      getStoredState: async () => this.validatedState,
      storage: {
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        setItem: (_key, value: string) => this.writeValue(value),
      },
    };
  }

  wrapReducer(reducer: Reducer<RootState>): Reducer<RootState> {
    // Hides the `_persist` field, which only redux-persist reads.
    return persistReducer(
      this.config,
      reducer,
    ) as unknown as Reducer<RootState>;
  }

  /** Rehydrates `store` and starts saving its changes, unless the stored state is unusable. */
  async loadState(store: Store): Promise<StoredStateStatus> {
    if (this.persistor) {
      return 'ready';
    }
    let storedState: object | undefined;
    try {
      storedState = await getStoredState(this.config);
    } catch {
      return 'unreadableData';
    }
    const status = checkStoredState(storedState);
    if (status === 'ready') {
      // Immer skips frozen subtrees when it finalizes a change.
      this.validatedState = freeze(storedState, true) as PersistedState;
      await new Promise<void>(resolve => {
        this.persistor = persistStore(store, null, resolve);
      });
    }
    return status;
  }

  /** Writes pending changes now, and resolves whether storage holds the current state. */
  async flushState(): Promise<boolean> {
    await this.persistor?.flush();
    if (this.unsavedValue !== null) {
      await this.writeValue(this.unsavedValue);
    }
    return this.unsavedValue === null;
  }

  async deleteState(): Promise<void> {
    await this.persistor?.flush();
    await this.storage.removeItem(STORAGE_KEY);
    this.setUnsavedValue(null);
  }

  private async writeValue(value: string): Promise<void> {
    const isWritten = await checkSuccess(
      this.storage.setItem(STORAGE_KEY, value),
    );
    this.setUnsavedValue(isWritten ? null : value);
  }

  private setUnsavedValue(value: string | null): void {
    const hasChanged = (value === null) !== (this.unsavedValue === null);
    this.unsavedValue = value;
    if (hasChanged) {
      this.onUnsavedChange(value !== null);
    }
  }
}
