import { allDataDeleted } from '../slices/sharedActions';
import type { AsyncAppThunk } from '../thunkContext';
import { signOut } from './accountThunks';
import { startApp } from './lifecycleThunks';
import { waitForState } from './observerThunks';
import { cancelPairing } from './pairingThunks';
import { unpairDevice } from './unpairThunks';

/**
 * Tells the reachable companions, signs out, and empties the keychain and the storage.
 * The entitlement stays in memory, because it belongs to the store account.
 * Resolves false if an item could not be deleted.
 */
export function deleteAllData(): AsyncAppThunk<boolean> {
  return async (dispatch, getState, { services, persistence, vault }) => {
    dispatch(cancelPairing());
    await Promise.all(
      getState().devices.map(({ id }) => dispatch(unpairDevice(id))),
    );
    await dispatch(
      waitForState(
        state => state.outbox.pendingUnpairs.length === 0,
        services.timeouts.handshakeTimeoutMs,
      ),
    );
    await dispatch(signOut());
    dispatch(allDataDeleted());
    const deletions = await Promise.allSettled([
      vault.deleteAllItems(),
      persistence.deleteState(),
    ]);
    if (getState().app.launchStatus !== 'ready') {
      await dispatch(startApp());
    }
    return deletions.every(({ status }) => status === 'fulfilled');
  };
}
