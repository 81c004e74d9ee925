import type { ConnectionMode } from '@unlatch/protocol';
import type {
  DevCompanion,
  DevCompanionOptions,
} from '../../dev/companion/devCompanionTypes';
import type { AppServices } from '../../src/services/appServices';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import {
  selectDevice,
  selectIsOnline,
} from '../../src/store/selectors/deviceSelectors';
import type { Localizer } from '../../src/store/thunkContext';
import { startApp, stopApp } from '../../src/store/thunks/lifecycleThunks';
import {
  confirmPairing,
  pairDevice,
} from '../../src/store/thunks/pairingThunks';
import type { Device } from '../../src/types/device';
import { parseScannedText } from '../../src/validation/pairingInput';
import { registerCleanup } from './cleanup';
import { startTestCompanion } from './testCompanion';
import { createTestServices } from './testServices';
import { waitUntil } from './waitUntil';

const LOCALIZER: Localizer = {
  getLanguage: () => 'en',
  getBiometricPrompt: (purpose, deviceName) => ({
    title: `${purpose} ${deviceName}`,
    cancelLabel: 'Cancel',
  }),
};

/** Starts the real store and thunks without screens. Dispatch `stopApp` to close the app before the test ends. */
export async function startHeadlessApp(
  services: AppServices,
): Promise<AppStore> {
  const store = createAppStore(services, LOCALIZER);
  registerCleanup(() => store.dispatch(stopApp()));
  await store.dispatch(startApp());
  return store;
}

/** Scans `pairingUri` and confirms on the phone. The caller confirms on the computer. */
export async function pairByUri(
  store: AppStore,
  pairingUri: string,
  mode: ConnectionMode = 'wifi',
): Promise<Device> {
  const { target } = parseScannedText(pairingUri);
  const pairingEnd = store.dispatch(pairDevice(target, mode));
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
  return selectDevice(store.getState(), pairing.deviceId);
}

export async function pairWithCompanion(
  store: AppStore,
  companion: DevCompanion,
  mode: ConnectionMode = 'wifi',
): Promise<Device> {
  const { uri } = await companion.startPairing({
    isLocalOnly: mode === 'wifi',
  });
  companion.confirmPairing();
  if (mode === 'cloud') {
    await waitUntil(() => companion.getState().relay === 'online');
  }
  return pairByUri(store, uri, mode);
}

/** Starts a headless app that is paired and connected with a new companion over Wi-Fi. */
export async function startPairedApp(
  services = createTestServices(),
  companionOptions?: DevCompanionOptions,
) {
  const companion = await startTestCompanion(services, companionOptions);
  const store = await startHeadlessApp(services);
  const device = await pairWithCompanion(store, companion);
  return { services, companion, store, device };
}

/** Resolves the id of the oldest pending request. */
export async function waitForPendingRequest(store: AppStore): Promise<string> {
  await waitUntil(() => store.getState().sheet.queue.length > 0);
  return store.getState().sheet.queue[0].requestId;
}
