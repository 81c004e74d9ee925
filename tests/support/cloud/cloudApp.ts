import { randomUUID } from 'node:crypto';
import type { DevCompanionOptions } from '../../../dev/companion/devCompanionTypes';
import { createEmulatorRelayConnector } from '../../../dev/cloud/emulatorRelay';
import type { AppStore } from '../../../src/store/createAppStore';
import { selectRequest } from '../../../src/store/selectors/requestSelectors';
import {
  requestSignInCode,
  signIn,
} from '../../../src/store/thunks/accountThunks';
import { approveRequest } from '../../../src/store/thunks/approvalThunks';
import {
  pairWithCompanion,
  startHeadlessApp,
  waitForPendingRequest,
} from '../headlessApp';
import { startTestCompanion } from '../testCompanion';
import { createTestServices, type TestServices } from '../testServices';
import { waitUntil } from '../waitUntil';
import {
  createTestEmail,
  getCloudAddress,
  waitForSignInCode,
} from './emulators';
import { openCloudService } from './endpoints';

function waitForRelayStatus(store: AppStore, status: string) {
  return waitUntil(() => store.getState().connections.relayStatus === status);
}

/** Starts a headless app on a cellular network and signs it in. Its session survives an app restart. */
export async function startSignedInApp({
  address = getCloudAddress(),
  services = createTestServices(),
} = {}) {
  const cloud = openCloudService({ address });
  services.loadCloud = async () => cloud;
  services.push.token = randomUUID();
  services.network.setType('cellular');
  const store = await startHeadlessApp(services);
  const email = createTestEmail();
  await store.dispatch(requestSignInCode(email));
  await store.dispatch(signIn(email, await waitForSignInCode(email)));
  await waitForRelayStatus(store, 'connected');
  return { cloud, services, store };
}

export function startCloudCompanion(
  services: TestServices,
  {
    address = getCloudAddress(),
    ...options
  }: DevCompanionOptions & { address?: string } = {},
) {
  return startTestCompanion(services, {
    connectRelay: createEmulatorRelayConnector(address),
    ...options,
  });
}

/** Starts an app and a companion that are paired in Cloud mode and share no local network. */
export async function startCloudPair({
  phoneOptions = {},
  companionOptions = {},
} = {}) {
  const app = await startSignedInApp(phoneOptions);
  const companion = await startCloudCompanion(app.services, companionOptions);
  const device = await pairWithCompanion(app.store, companion, 'cloud');
  return { ...app, companion, device };
}

/** Raises a request and approves it. Resolves the final state on each side. */
export async function approveUnlock({ store, companion }) {
  const { result } = companion.raiseRequest({ kind: 'sudo' });
  const requestId = await waitForPendingRequest(store);
  await store.dispatch(approveRequest(requestId));
  return {
    phoneState: selectRequest(store.getState(), requestId).state,
    computerOutcome: (await result).outcome,
  };
}

export const APPROVED = { phoneState: 'approved', computerOutcome: 'approved' };
