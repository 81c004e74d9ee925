import { ProtocolError, type ConnectionMode } from '@unlatch/protocol';
import type { BiometricStatus } from '../../services/keychainService';
import { PairingAttempt } from '../../services/pairing/pairingAttempt';
import { PairingError } from '../../services/pairing/pairingError';
import { runHandshake } from '../../services/pairing/pairingHandshake';
import type { PairingFailure, PairingTarget } from '../../types/pairing';
import { cleanDisplayName, truncateName } from '../../validation/displayName';
import { createPairedDevice, getComputerName } from '../pairedDevice';
import { selectCanAddDevice, selectDevice } from '../selectors/deviceSelectors';
import {
  codeConfirmed,
  pairingStepChanged,
  type PairingState,
} from '../slices/pairingSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { recordError } from './crashThunks';
import {
  completePairing,
  storeUnconfirmedDevice,
} from './pairingCompletionThunks';
import { openPairingRoute } from './pairingRouteThunks';
import { refreshBiometricStatus } from './phoneStatusThunks';

const FAILURE_BY_AVAILABILITY: Record<
  BiometricStatus['availability'],
  PairingFailure | null
> = {
  available: null,
  notEnrolled: 'biometricsNotEnrolled',
  lockedOut: 'biometricsFailed',
  unavailable: 'biometricsUnavailable',
};

function checkBiometrics(): AsyncAppThunk<PairingFailure | null> {
  return async (dispatch, getState) => {
    await dispatch(refreshBiometricStatus());
    return FAILURE_BY_AVAILABILITY[getState().app.biometrics.availability];
  };
}

/** Reports what would make pairing fail, before the owner sets up the computer. */
export function checkPairingPreconditions(
  isExistingDevice: boolean,
): AsyncAppThunk<PairingFailure | null> {
  return async (dispatch, getState) => {
    const failure =
      isExistingDevice || selectCanAddDevice(getState())
        ? await dispatch(checkBiometrics())
        : 'deviceLimit';
    if (failure) {
      dispatch(pairingStepChanged({ step: 'failed', failure }));
    }
    return failure;
  };
}

/** A cancelled or replaced attempt no longer changes the screen. */
function showStep(attempt: PairingAttempt, step: PairingState): AppThunk {
  return (dispatch, _getState, { pairingAttempt }) => {
    if (pairingAttempt === attempt) {
      dispatch(pairingStepChanged(step));
    }
  };
}

function runAttempt(
  attempt: PairingAttempt,
  target: PairingTarget,
  mode: ConnectionMode,
): AsyncAppThunk {
  return async (dispatch, getState, { services, vault }) => {
    const biometricFailure = await dispatch(checkBiometrics());
    if (biometricFailure) {
      throw new PairingError(biometricFailure);
    }
    const route = await dispatch(openPairingRoute(attempt, target, mode));
    const [{ phoneId }, phoneName] = await Promise.all([
      vault.getIdentity(),
      services.phone.getPhoneName(),
    ]);
    const { offer, keys } = await runHandshake(services, {
      attempt,
      route,
      mode,
      phoneId,
      phoneName:
        truncateName(cleanDisplayName(phoneName)) || services.phone.platform,
      pairingCode: target.pairingCode,
      onConfirmationCode: (receivedOffer, confirmationCode, deadlineMs) =>
        dispatch(
          showStep(attempt, {
            step: 'comparing',
            computerName: getComputerName(receivedOffer),
            os: receivedOffer.os,
            confirmationCode,
            deadlineMs,
            isConfirmed: false,
          }),
        ),
    });

    const device = createPairedDevice(services, getState().devices, {
      target,
      route,
      offer,
      mode,
    });
    const hasDuplicateName =
      !selectDevice(getState(), device.id) &&
      device.name !== getComputerName(offer);
    await dispatch(storeUnconfirmedDevice(attempt, device, keys));
    if (
      !(await dispatch(
        completePairing(device, keys.channelKey, route.transport),
      ))
    ) {
      throw new PairingError('connectionLost');
    }
    dispatch(
      showStep(attempt, {
        step: 'paired',
        deviceId: device.id,
        hasDuplicateName,
      }),
    );
  };
}

/** Transports throw PairingError and an invalid offer throws ProtocolError; other errors come from the keychain. */
function getFailure(error: unknown): PairingError['failure'] {
  if (error instanceof PairingError) {
    return error.failure;
  }
  return error instanceof ProtocolError ? 'codeRejected' : 'saveFailed';
}

/** Runs one pairing to its end. `state.pairing` shows the progress and the result. */
export function pairDevice(
  target: PairingTarget,
  mode: ConnectionMode,
): AsyncAppThunk {
  return async (dispatch, _getState, context) => {
    const attempt = new PairingAttempt();
    context.pairingAttempt?.abort('cancelled');
    context.pairingAttempt = attempt;
    dispatch(showStep(attempt, { step: 'connecting' }));
    try {
      await dispatch(runAttempt(attempt, target, mode));
    } catch (error) {
      if (!(error instanceof PairingError)) {
        void dispatch(recordError(error));
      }
      const failure = getFailure(error);
      if (failure !== 'cancelled') {
        dispatch(
          showStep(attempt, {
            step: 'failed',
            failure,
            computerAddress: target.hosts[0],
          }),
        );
      }
    } finally {
      attempt.releaseResources();
    }
  };
}

export function confirmPairing(): AppThunk {
  return (dispatch, getState, { pairingAttempt }) => {
    if (getState().pairing.step === 'comparing') {
      dispatch(codeConfirmed());
      pairingAttempt?.confirmCode();
    }
  };
}

export function rejectPairing(): AppThunk {
  return (_dispatch, _getState, { pairingAttempt }) =>
    pairingAttempt?.abort('mismatch');
}

export function cancelPairing(): AppThunk {
  return (dispatch, _getState, context) => {
    context.pairingAttempt?.abort('cancelled');
    context.pairingAttempt = null;
    dispatch(pairingStepChanged({ step: 'idle' }));
  };
}
