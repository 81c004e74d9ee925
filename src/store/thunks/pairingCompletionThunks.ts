import { createEnvelope } from '../../services/companion/secureChannel';
import type { DeviceKeys } from '../../services/keyVault';
import type { PairingAttempt } from '../../services/pairing/pairingAttempt';
import { PairingError } from '../../services/pairing/pairingError';
import { sendPairComplete } from '../../services/pairing/pairingHandshake';
import { LanTransport } from '../../services/transport/lanTransport';
import type { Transport } from '../../services/transport/transport';
import type { Device, PendingUnpair } from '../../types/device';
import { checkSuccess } from '../../utils/async';
import type { RootState } from '../rootReducer';
import {
  getLanTarget,
  selectDevice,
  selectIsOnline,
} from '../selectors/deviceSelectors';
import { noticeShown } from '../slices/appSlice';
import {
  unconfirmedDeviceDiscarded,
  unconfirmedDeviceStored,
} from '../slices/outboxSlice';
import { devicePaired } from '../slices/sharedActions';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { openCompanionLink } from './connectionThunks';
import { pollWhile } from './observerThunks';
import { saveState } from './saveThunks';
import { createPendingUnpair } from './unpairThunks';

function discardDevice(
  device: Device,
  pendingUnpair?: PendingUnpair,
): AsyncAppThunk {
  return async (dispatch, _getState, { vault }) => {
    dispatch(
      unconfirmedDeviceDiscarded({
        channelKeyRef: device.channelKeyRef,
        pendingUnpair,
      }),
    );
    await dispatch(saveState());
    // The next launch deletes keys that no device refers to.
    await checkSuccess(vault.deleteDeviceKeys(device));
  };
}

/**
 * Stores the keys and the device before `pairComplete` is sent, so that a pairing which the
 * companion has stored survives the app's termination. Leaves nothing if it throws.
 */
export function storeUnconfirmedDevice(
  attempt: PairingAttempt,
  device: Device,
  keys: DeviceKeys,
): AsyncAppThunk {
  return async (dispatch, _getState, { localizer, vault }) => {
    try {
      const { status } = await vault.storeDeviceKeys(
        device,
        keys,
        localizer.getBiometricPrompt('pair', device.name),
      );
      if (status !== 'stored') {
        throw new PairingError(
          status === 'unavailable'
            ? 'biometricsUnavailable'
            : 'biometricsFailed',
        );
      }
      attempt.assertNotAborted();
      dispatch(unconfirmedDeviceStored(device));
      if (!(await dispatch(saveState()))) {
        throw new PairingError('saveFailed');
      }
    } catch (error) {
      await dispatch(discardDevice(device));
      throw error;
    } finally {
      keys.pairingKey.fill(0);
      keys.unlockKey.fill(0);
    }
  };
}

/** Sends `pairComplete`, then adds the unconfirmed `device` or discards it. Resolves whether it is paired. */
export function completePairing(
  device: Device,
  channelKey: Uint8Array,
  transport: Transport,
): AsyncAppThunk<boolean> {
  return async (dispatch, getState, { services, vault }) => {
    const { phoneId } = await vault.getIdentity();
    const credentials = {
      phoneId,
      companionId: device.companionId,
      key: channelKey,
    };
    const isAcknowledged = await sendPairComplete(
      services,
      transport,
      credentials,
    );
    const previousDevice = selectDevice(getState(), device.id);
    if (
      getState().outbox.unconfirmedDevice?.channelKeyRef !==
      device.channelKeyRef
    ) {
      // A concurrent recovery, a later pairing or Delete all data has already decided.
      return previousDevice?.channelKeyRef === device.channelKeyRef;
    }
    if (
      !isAcknowledged &&
      previousDevice &&
      !selectIsOnline(getState(), device.id)
    ) {
      // The companion may hold either pairing, so both sets of keys stay until one of them works.
      return false;
    }
    if (!isAcknowledged) {
      // The companion may have stored the pairing although its `ack` was lost.
      const envelope = createEnvelope(services, credentials, {
        type: 'unpair',
      });
      await dispatch(
        discardDevice(
          device,
          createPendingUnpair(getState(), device, envelope),
        ),
      );
      return false;
    }
    dispatch(devicePaired(device));
    dispatch(openCompanionLink(device, phoneId, channelKey));
    const isSaved = await dispatch(saveState());
    if (previousDevice && isSaved) {
      await checkSuccess(vault.deleteDeviceKeys(previousDevice));
    }
    return true;
  };
}

function resumeInterruptedPairing(): AsyncAppThunk {
  return async (dispatch, getState, { services, relay, vault }) => {
    const device = getState().outbox.unconfirmedDevice;
    if (!device) {
      return;
    }
    const channelKey = await vault.readChannelKey(device);
    let isPaired = false;
    if (channelKey) {
      const lan = new LanTransport(services, {
        getTarget: () => getLanTarget(device),
      });
      isPaired = await dispatch(
        completePairing(
          device,
          channelKey,
          device.mode === 'cloud' ? relay : lan,
        ),
      );
      lan.disconnect();
    } else {
      await dispatch(discardDevice(device));
    }
    if (!isPaired && !selectDevice(getState(), device.id)) {
      dispatch(
        noticeShown({ code: 'pairingInterrupted', deviceName: device.name }),
      );
    }
  };
}

function selectHasInterruptedPairing({
  app,
  outbox,
  pairing,
}: RootState): boolean {
  const isPairing =
    pairing.step === 'connecting' || pairing.step === 'comparing';
  return app.isForeground && outbox.unconfirmedDevice !== null && !isPairing;
}

/** Repeats the last step of a pairing that a termination or a lost connection interrupted. */
export function startPairingRecovery(): AppThunk {
  return dispatch =>
    dispatch(
      pollWhile(selectHasInterruptedPairing, () =>
        dispatch(resumeInterruptedPairing()),
      ),
    );
}
