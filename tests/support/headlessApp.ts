import type { ConnectionMode } from '@unlatch/protocol';
import type {
  DevCompanion,
  DevCompanionOptions,
} from '../../dev/companion/devCompanionTypes';
import type { AppServices } from '../../src/services/appServices';
import type { AppStore } from '../../src/store/createAppStore';
import { startApp, stopApp } from '../../src/store/thunks/lifecycleThunks';
import type { Device } from '../../src/types/device';
import { registerCleanup } from './cleanup';
import { createHeadlessStore, pairByUri } from './headlessStore';
import { startTestCompanion } from './testCompanion';
import { createTestServices } from './testServices';
import { waitUntil } from './waitUntil';

export { pairByUri, waitForPendingRequest } from './headlessStore';

/** Starts the real store and thunks without screens. Dispatch `stopApp` to close the app before the test ends. */
export async function startHeadlessApp(
  services: AppServices,
): Promise<AppStore> {
  const store = createHeadlessStore(services);
  registerCleanup(() => store.dispatch(stopApp()));
  await store.dispatch(startApp());
  return store;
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
