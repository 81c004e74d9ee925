import {
  deriveEndpointId,
  encryptEnvelope,
  KEY_BYTES,
  type Message,
} from '@unlatch/protocol';
import { DEFAULT_RELAY_TIMING } from '@unlatch/relay';
import { randomBytes, randomUUID } from 'node:crypto';
import { nodeCrypto } from '../../../companion/src/nodeCrypto';
import { createEmulatorCloudService } from '../../../dev/cloud/emulatorCloudService';
import { createEmulatorRelayConnector } from '../../../dev/cloud/emulatorRelay';
import { OffsetClock } from '../../../dev/fakes/offsetClock';
import { createDevReceipt } from '../../../dev/functions/devReceipt';
import { registerCleanup } from '../cleanup';
import { waitUntil } from '../waitUntil';
import {
  createTestEmail,
  getCloudAddress,
  waitForSignInCode,
} from './emulators';

export const HOUR_MS = 60 * 60 * 1000;

export function generateIdentity() {
  const secretBytes = randomBytes(KEY_BYTES);
  return {
    secretBytes,
    relaySecret: secretBytes.toString('base64'),
    endpointId: deriveEndpointId(nodeCrypto, secretBytes),
  };
}

export function createActiveReceipt(purchaseId = randomUUID()) {
  return createDevReceipt({ purchaseId, expiresAt: Date.now() + HOUR_MS });
}

export function createTestEnvelope(
  sender: { endpointId: string },
  recipient: { endpointId: string },
  message: Message = { type: 'statusRequest' },
) {
  const header = {
    from: sender.endpointId,
    to: recipient.endpointId,
    reqId: randomUUID(),
    ts: 0,
  };
  return encryptEnvelope(nodeCrypto, randomBytes(KEY_BYTES), header, message);
}

export function openCloudService({
  address = getCloudAddress(),
  ...options
} = {}) {
  const cloud = createEmulatorCloudService(address, options);
  registerCleanup(() => cloud.close());
  return cloud;
}

/** A signed-in CloudService without the app around it. */
export async function signInPhone({
  email = createTestEmail(),
  ...options
} = {}) {
  const { relaySecret, endpointId } = generateIdentity();
  const clock = new OffsetClock();
  const cloud = openCloudService({ clock, ...options });
  await cloud.requestSignInCode(email, 'en');
  const code = await waitForSignInCode(email);
  const userId = await cloud.signIn(email, code, relaySecret);
  return { cloud, clock, email, userId, endpointId };
}

/** A RelayTransport without the daemon around it. */
export function connectCompanion({
  address = getCloudAddress(),
  identity = generateIdentity(),
} = {}) {
  const clock = new OffsetClock();
  const received = [];
  const statuses = [];
  const connectRelay = createEmulatorRelayConnector(address, {
    ...DEFAULT_RELAY_TIMING,
    clock,
  });
  const relay = connectRelay({
    relaySecret: identity.secretBytes,
    companionId: identity.endpointId,
    logger: { logEvent() {} },
    onEnvelope: (envelope, isFromFirstSnapshot) =>
      received.push({ ...envelope, isFromFirstSnapshot }),
    onStatusChange: status => statuses.push(status.state),
  });
  registerCleanup(() => relay.close());
  return {
    ...identity,
    relay,
    clock,
    received,
    statuses,
    waitForStatus: state => waitUntil(() => statuses.at(-1) === state),
  };
}

function subscribePhone({ cloud, endpointId }) {
  const received = [];
  const connectionStates = [];
  cloud.subscribeToEnvelopes(endpointId, {
    onEnvelope: envelope => received.push(envelope),
    onConnectionChange: isConnected => connectionStates.push(isConnected),
  });
  return {
    received,
    connectionStates,
    waitForConnection: isConnected =>
      waitUntil(() => connectionStates.at(-1) === isConnected),
  };
}

/** A listening, entitled phone and the online companion that it lists. */
export async function connectLinkedEndpoints({
  phoneAddress = getCloudAddress(),
  companionAddress = getCloudAddress(),
  pushToken = randomUUID(),
} = {}) {
  const companion = connectCompanion({ address: companionAddress });
  const session = await signInPhone({ address: phoneAddress });
  await session.cloud.syncEntitlement(createActiveReceipt());
  await session.cloud.registerPhone(session.endpointId, {
    companionIds: [companion.endpointId],
    push: { token: pushToken, platform: 'apns' },
  });
  const phone = { ...session, ...subscribePhone(session), pushToken };
  await phone.waitForConnection(true);
  await companion.waitForStatus('online');
  return { phone, companion };
}
