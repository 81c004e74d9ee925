import { derivePairingId, type ConnectionMode } from '@unlatch/protocol';
import { CloudError } from '../../services/cloudService';
import type { PairingAttempt } from '../../services/pairing/pairingAttempt';
import { PairingError } from '../../services/pairing/pairingError';
import {
  openLanRoute,
  type PairingRoute,
} from '../../services/pairing/pairingRoute';
import type { PairingTarget } from '../../types/pairing';
import { checkSuccess } from '../../utils/async';
import type { RootState } from '../rootReducer';
import {
  selectCanAddDevice,
  selectIsOnLocalNetwork,
} from '../selectors/deviceSelectors';
import type { AsyncAppThunk } from '../thunkContext';
import { registerPhone, syncServerEntitlement } from './relayThunks';

/** Pairing a listed computer again needs no free slot. */
function assertWithinDeviceLimit(state: RootState, companionId: string): void {
  if (
    !selectCanAddDevice(state) &&
    !state.devices.some(device => device.companionId === companionId)
  ) {
    throw new PairingError('deviceLimit');
  }
}

function openRelayRoute(
  attempt: PairingAttempt,
  target: PairingTarget,
): AsyncAppThunk<PairingRoute> {
  return async (dispatch, getState, { services, relay }) => {
    if (!getState().account) {
      throw new PairingError('relayUnreachable');
    }
    if (!(await attempt.waitUnlessAborted(dispatch(syncServerEntitlement())))) {
      throw new PairingError('noEntitlement');
    }
    const cloud = await relay.getCloud();
    const companionId =
      target.companionId ??
      (await attempt.waitUnlessAborted(
        cloud.findPairingOffer(
          derivePairingId(services.crypto, target.pairingCode),
        ),
      ));
    if (companionId === null) {
      throw new PairingError('codeNotFound');
    }
    assertWithinDeviceLimit(getState(), companionId);
    attempt.relayCompanionId = companionId;
    attempt.addCleanup(() => {
      attempt.relayCompanionId = null;
      void checkSuccess(dispatch(registerPhone()));
    });
    await attempt.waitUnlessAborted(dispatch(registerPhone()));
    return { companionId, transport: relay };
  };
}

/** Finds the companion that shows the target's code. Rejects with PairingError. */
export function openPairingRoute(
  attempt: PairingAttempt,
  target: PairingTarget,
  mode: ConnectionMode,
): AsyncAppThunk<PairingRoute> {
  return async (dispatch, getState, { services }) => {
    if (mode === 'cloud') {
      return dispatch(openRelayRoute(attempt, target)).catch(error => {
        throw error instanceof CloudError
          ? new PairingError('relayUnreachable')
          : error;
      });
    }
    const route = await openLanRoute(
      services,
      attempt,
      target,
      selectIsOnLocalNetwork(getState()),
    );
    assertWithinDeviceLimit(getState(), route.companionId);
    return route;
  };
}
