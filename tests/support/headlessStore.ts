// Uses no Jest global, so that benchmarks can import it.
import type { ConnectionMode } from '@unlatch/protocol';
import assert from 'node:assert';
import type { AppServices } from '../../src/services/appServices';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import {
  selectDevice,
  selectIsOnline,
} from '../../src/store/selectors/deviceSelectors';
import type { Localizer } from '../../src/store/thunkContext';
import {
  confirmPairing,
  pairDevice,
} from '../../src/store/thunks/pairingThunks';
import type { Device } from '../../src/types/device';
import { parseScannedText } from '../../src/validation/pairingInput';
import { waitUntil } from './waitUntil';

const LOCALIZER: Localizer = {
  getLanguage: () => 'en',
  getBiometricPrompt: (purpose, deviceName) => ({
    title: `${purpose} ${deviceName}`,
    cancelLabel: 'Cancel',
  }),
};

export function createHeadlessStore(services: AppServices): AppStore {
  return createAppStore(services, LOCALIZER);
}

/** Scans `pairingUri` and confirms on the phone. The caller confirms on the computer. */
export async function pairByUri(
  store: AppStore,
  pairingUri: string,
  mode: ConnectionMode = 'wifi',
): Promise<Device> {
  const scan = parseScannedText(pairingUri);
  assert(scan.status === 'valid', `pairingUri has the status ${scan.status}`);
  const pairingEnd = store.dispatch(pairDevice(scan.target, mode));
  await waitUntil(() => store.getState().pairing.step !== 'connecting');
  store.dispatch(confirmPairing());
  await pairingEnd;

  const { pairing } = store.getState();
  if (pairing.step !== 'paired') {
    throw new Error(`Pairing ended in the state ${JSON.stringify(pairing)}`);
  }
  if (mode === 'wifi') {
    await waitUntil(() => selectIsOnline(store.getState(), pairing.deviceId));
  }
  const device = selectDevice(store.getState(), pairing.deviceId);
  assert(device, `The store has no device ${pairing.deviceId}`);
  return device;
}

/** Resolves the id of the oldest pending request. */
export async function waitForPendingRequest(store: AppStore): Promise<string> {
  await waitUntil(() => store.getState().sheet.queue.length > 0);
  const [entry] = store.getState().sheet.queue;
  assert(entry, 'sheet.queue is empty');
  return entry.requestId;
}
