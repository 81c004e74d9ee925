import { DEFAULT_RELAY_TIMING } from '@unlatch/relay';
import { randomBytes } from 'node:crypto';
import { readDocument } from '../../../../tests/support/cloud/adminFirestore';
import { exhaustRateLimit } from '../../../../tests/support/cloud/callables';
import {
  readInbox,
  waitForPush,
} from '../../../../tests/support/cloud/emulators';
import {
  connectCompanion,
  connectLinkedEndpoints,
  createTestEnvelope,
  generateIdentity,
} from '../../../../tests/support/cloud/endpoints';
import { startFaultProxy } from '../../../../tests/support/cloud/faultProxy';
import { waitUntil } from '../../../../tests/support/waitUntil';

const { timeouts } = DEFAULT_RELAY_TIMING;

const readEnvelope = ({ reqId }) => readDocument(`envelopes/${reqId}`);
const waitForDeletion = envelope =>
  waitUntil(async () => (await readEnvelope(envelope)) === undefined);

describe('an unlock request', () => {
  test('is pushed once, although the daemon sends it again', async () => {
    const { phone, companion } = await connectLinkedEndpoints();
    const envelope = createTestEnvelope(companion, phone);

    companion.relay.sendUnlockRequest(envelope);
    companion.relay.sendUnlockRequest(envelope);
    await waitForPush(phone.pushToken);
    const laterEnvelope = createTestEnvelope(companion, phone);
    companion.relay.sendUnlockRequest(laterEnvelope);

    await waitUntil(async () => {
      const { pushes } = await readInbox();
      expect(
        pushes.filter(({ token }) => token === phone.pushToken),
      ).toMatchObject([
        { reqId: envelope.reqId },
        { reqId: laterEnvelope.reqId },
      ]);
    });
  });

  test('can be cancelled while its write is pending', async () => {
    const { phone, companion } = await connectLinkedEndpoints();
    const envelope = createTestEnvelope(companion, phone);

    companion.relay.sendUnlockRequest(envelope);
    companion.relay.cancelUnlockRequest(envelope);

    await waitUntil(() =>
      expect(phone.received.at(-1)).toMatchObject({
        reqId: envelope.reqId,
        state: 'cancelled',
      }),
    );
  });
});

describe('cleanup', () => {
  async function sendStatusAndUnpair() {
    const { phone, companion } = await connectLinkedEndpoints();
    const envelope = createTestEnvelope(companion, phone);
    const unpairEnvelope = createTestEnvelope(companion, phone, {
      type: 'unpair',
    });
    companion.relay.sendEnvelope(envelope);
    await companion.relay.sendUnpair(unpairEnvelope);
    await waitUntil(() => phone.received.length === 2);
    return { phone, companion, envelope, unpairEnvelope };
  }

  test('deletes envelopes after their lifetime, except unpair', async () => {
    const { companion, envelope, unpairEnvelope } = await sendStatusAndUnpair();

    companion.clock.advanceTime(timeouts.envelopeLifetimeMs);

    await waitForDeletion(envelope);
    await companion.relay.close();
    expect(await readEnvelope(unpairEnvelope)).toBeDefined();
  });

  test("deletes an earlier process's envelopes, except unpair", async () => {
    const { companion, envelope, unpairEnvelope } = await sendStatusAndUnpair();
    await companion.relay.close();

    const restartedCompanion = connectCompanion({ identity: companion });

    await waitForDeletion(envelope);
    await restartedCompanion.relay.close();
    expect(await readEnvelope(unpairEnvelope)).toBeDefined();
  });
});

test('a pairing offer is published after sign-in and deleted by close', async () => {
  const { relay, endpointId } = connectCompanion();
  const pairingId = randomBytes(16).toString('hex');
  const readOffer = () => readDocument(`pairingOffers/${pairingId}`);

  relay.setPairingOffer(pairingId);
  await waitUntil(async () => (await readOffer())?.companionId === endpointId);
  await relay.close();

  await waitUntil(async () => expect(await readOffer()).toBeUndefined());
});

test('close completes a pending write', async () => {
  const { phone, companion } = await connectLinkedEndpoints();

  companion.relay.sendEnvelope(createTestEnvelope(companion, phone));
  await companion.relay.close();

  await waitUntil(() => expect(phone.received).toHaveLength(1));
});

test('sendUnpair resolves if the phone no longer lists the companion', async () => {
  const companion = connectCompanion();
  await companion.waitForStatus('online');
  const envelope = createTestEnvelope(companion, generateIdentity(), {
    type: 'unpair',
  });

  await expect(companion.relay.sendUnpair(envelope)).resolves.toBeUndefined();
});

test('only envelopes stored before the connection are marked as its first snapshot', async () => {
  const { phone, companion } = await connectLinkedEndpoints();
  await companion.relay.close();
  await phone.cloud.sendEnvelope(createTestEnvelope(phone, companion));

  const { received, waitForStatus } = connectCompanion({ identity: companion });
  await waitForStatus('online');
  await phone.cloud.sendEnvelope(createTestEnvelope(phone, companion));

  await waitUntil(() => received.length === 2);
  expect(received).toMatchObject([
    { isFromFirstSnapshot: true },
    { isFromFirstSnapshot: false },
  ]);
});

describe('recovery', () => {
  test('signs in once the network is available', async () => {
    const proxy = await startFaultProxy();
    proxy.resetConnections();
    const companion = connectCompanion({ address: proxy.address });
    await companion.waitForStatus('offline');

    proxy.resumeForwarding();
    await companion.waitForStatus('online');

    expect(companion.statuses).toEqual(['offline', 'online']);
  });

  test('signs in once a rate limit has ended', async () => {
    const identity = generateIdentity();
    await exhaustRateLimit('tokensPerCompanion', identity.endpointId);
    const companion = connectCompanion({ identity });
    await companion.waitForStatus('offline');

    await exhaustRateLimit('tokensPerCompanion', identity.endpointId, 0);
    companion.clock.advanceTime(timeouts.refusalRetryDelayMs);
    await companion.waitForStatus('online');

    expect(companion.statuses).toEqual(['offline', 'online']);
  });

  describe('from a stalled connection', () => {
    async function connectAndStall() {
      const proxy = await startFaultProxy();
      const endpoints = await connectLinkedEndpoints({
        companionAddress: proxy.address,
      });
      const { phone, companion } = endpoints;
      // A completed write shows that the operations which follow a connect have ended.
      await companion.relay.sendUnpair(
        createTestEnvelope(companion, phone, { type: 'unpair' }),
      );
      proxy.stallOpenConnections();
      return endpoints;
    }

    test('delivers a write over a new connection', async () => {
      const { phone, companion } = await connectAndStall();
      const envelope = createTestEnvelope(companion, phone);

      companion.relay.sendEnvelope(envelope);

      await waitUntil(() =>
        expect(phone.received.at(-1).reqId).toBe(envelope.reqId),
      );
    });

    test('restores an idle listener after the keep-alive read', async () => {
      const { phone, companion } = await connectAndStall();
      await phone.cloud.sendEnvelope(createTestEnvelope(phone, companion));

      companion.clock.advanceTime(timeouts.keepAliveIntervalMs);

      await waitUntil(() => expect(companion.received).toHaveLength(1));
    });
  });
});
