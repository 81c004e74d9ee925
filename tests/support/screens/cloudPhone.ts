import { randomUUID } from 'node:crypto';
import { gateCloudService } from '../../../dev/fakes/cloudGate';
import { saveDevice } from '../../../src/store/thunks/deviceThunks';
import { stopApp } from '../../../src/store/thunks/lifecycleThunks';
import { startCloudPair } from '../cloud/cloudApp';
import { createTestEmail, waitForSignInCode } from '../cloud/emulators';
import { openCloudService } from '../cloud/endpoints';
import '../dropStaleConnections';
import { createTestServices } from '../testServices';
import { fillField, pressButton } from './controls';
import { findDeviceCard } from './flows';
import type { PairedPhone } from './pairedPhone';
import { renderApp } from './renderApp';

/** Returns a signed-out phone that can reach the emulators. */
export function createCloudServices() {
  const services = createTestServices();
  const cloud = gateCloudService(openCloudService(), services.network);
  services.loadCloud = async () => cloud;
  services.push.token = randomUUID();
  return services;
}

/** Pairs a phone on a cellular network without the screens, and leaves the app closed. */
export async function pairCloudPhone({
  deviceSettings = {},
} = {}): Promise<PairedPhone> {
  const { services, cloud, companion, store, device } = await startCloudPair();
  await store.dispatch(saveDevice(device.id, deviceSettings));
  await store.dispatch(stopApp());
  services.loadCloud = async () => gateCloudService(cloud, services.network);
  return { services, companion, deviceId: device.id };
}

/** Shows the Devices tab with one computer, `Workstation`, that only the relay can reach. */
export async function renderCloudApp(): Promise<PairedPhone> {
  const phone = await pairCloudPhone();
  await renderApp(phone.services);
  await findDeviceCard('Workstation, Online, Cloud');
  return phone;
}

/** Starts on the sign-in screen. */
export async function submitEmail(email = createTestEmail()): Promise<string> {
  await fillField('Email address', email);
  await pressButton('Send code');
  return email;
}

/** Starts on the sign-in screen. */
export async function completeSignIn(): Promise<void> {
  const email = await submitEmail();
  await fillField('Sign-in code', await waitForSignInCode(email));
}
