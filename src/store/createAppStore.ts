import { configureStore, type Store } from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import { KeyVault } from '../services/keyVault';
import { RelayTransport } from '../services/transport/relayTransport';
import { rootReducer, type RootState } from './rootReducer';
import { unsavedStateChanged } from './slices/appSlice';
import { relayStatusChanged } from './slices/connectionsSlice';
import { StatePersistence } from './statePersistence';
import type { AppDispatch, Localizer, ThunkContext } from './thunkContext';
import { syncCloudAccess } from './thunks/relayThunks';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store performs no I/O until `startApp` is dispatched. */
export function createAppStore(
  services: AppServices,
  localizer: Localizer,
  preloadedState?: RootState,
): AppStore {
  const context: ThunkContext = {
    services,
    localizer,
    persistence: new StatePersistence(services.storage, hasUnsavedState =>
      store.dispatch(unsavedStateChanged(hasUnsavedState)),
    ),
    relay: new RelayTransport(services, {
      onStatusChange: status => store.dispatch(relayStatusChanged(status)),
      onWriteRefused: () => store.dispatch(syncCloudAccess()),
    }),
    vault: new KeyVault(services),
    linksByDeviceId: new Map(),
    expiryTimersByRequestId: new Map(),
    subscriptions: new Set(),
    pairingAttempt: null,
    isDeletingAccount: false,
    directUnlockScope: null,
    getStore: () => store,
  };
  const store: AppStore = configureStore({
    reducer: context.persistence.wrapReducer(rootReducer),
    preloadedState,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Immer freezes the state, and redux-persist's actions contain functions.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
