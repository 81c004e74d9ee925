import type { DevCompanion } from '../../../dev/companion/devCompanionTypes';
import { stopApp } from '../../../src/store/thunks/lifecycleThunks';
import { saveDevice } from '../../../src/store/thunks/deviceThunks';
import { pairWithCompanion, startHeadlessApp } from '../headlessApp';
import { startTestCompanion } from '../testCompanion';
import { createTestServices, type TestServices } from '../testServices';
import { findDeviceCard } from './flows';
import { renderApp } from './renderApp';

export interface PairedPhone {
  services: TestServices;
  companion: DevCompanion;
  deviceId: string;
}

/** Pairs a new companion over Wi-Fi without the screens, and leaves the app closed. */
export async function pairPhone({
  services = createTestServices(),
  deviceSettings = {},
  ...companionOptions
} = {}): Promise<PairedPhone> {
  const companion = await startTestCompanion(services, companionOptions);
  const store = await startHeadlessApp(services);
  const device = await pairWithCompanion(store, companion);
  await store.dispatch(saveDevice(device.id, deviceSettings));
  await store.dispatch(stopApp());
  return { services, companion, deviceId: device.id };
}

/** Shows the Devices tab with one Wi-Fi computer, `Workstation`, online. */
export async function renderPairedApp(
  options?: Parameters<typeof pairPhone>[0],
): Promise<PairedPhone> {
  const phone = await pairPhone(options);
  await renderApp(phone.services);
  await findDeviceCard('Workstation, Online');
  return phone;
}
