import { DEFAULT_RELAY_TIMING } from '@unlatch/relay';
import { readDocument } from '../../../../tests/support/cloud/adminFirestore';
import { createTestEmail } from '../../../../tests/support/cloud/emulators';
import {
  connectLinkedEndpoints,
  createTestEnvelope,
  generateIdentity,
  openCloudService,
  signInPhone,
} from '../../../../tests/support/cloud/endpoints';
import { startFaultProxy } from '../../../../tests/support/cloud/faultProxy';
import { waitUntil } from '../../../../tests/support/waitUntil';

const { relaySecret } = generateIdentity();
const { operationTimeoutMs } = DEFAULT_RELAY_TIMING.timeouts;

function expectCloudError(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: 'CloudError', code });
}

function readUserId(cloud) {
  return new Promise(resolve => cloud.onUserChange(resolve));
}

describe('sign-in', () => {
  test('reports the user to onUserChange', async () => {
    const { cloud, userId } = await signInPhone();

    expect(await readUserId(cloud)).toBe(userId);
  });

  test('reports a malformed address', () =>
    expectCloudError(
      openCloudService().requestSignInCode('owner', 'en'),
      'invalidEmail',
    ));

  test.each([
    ['malformed', '12', 'wrongCode'],
    ['never issued', '123456', 'expiredCode'],
  ])('reports a code that is %s', (_description, code, expectedError) =>
    expectCloudError(
      openCloudService().signIn(createTestEmail(), code, relaySecret),
      expectedError,
    ),
  );

  test('reports an unreachable server', async () => {
    const proxy = await startFaultProxy();
    const cloud = openCloudService({ address: proxy.address });
    proxy.resetConnections();

    await expectCloudError(
      cloud.requestSignInCode(createTestEmail(), 'en'),
      'unreachable',
    );
  });
});

describe('sign-out', () => {
  test("deletes the phone's document", async () => {
    const { cloud, endpointId } = await signInPhone();
    await cloud.registerPhone(endpointId, { companionIds: [], push: null });

    await cloud.signOut(endpointId);

    expect(await readDocument(`phones/${endpointId}`)).toBeUndefined();
  });

  test('ends the session while the relay is unreachable', async () => {
    const proxy = await startFaultProxy();
    const { cloud, clock, endpointId } = await signInPhone({
      address: proxy.address,
    });
    proxy.resetConnections();

    const signOut = cloud.signOut(endpointId);
    clock.advanceTime(operationTimeoutMs);
    await signOut;

    expect(await readUserId(cloud)).toBeNull();
  });
});

describe('sendEnvelope', () => {
  test('delivers the envelope with a server timestamp', async () => {
    const { phone, companion } = await connectLinkedEndpoints();
    const envelope = createTestEnvelope(phone, companion);

    await phone.cloud.sendEnvelope(envelope);

    await waitUntil(() => companion.received.length > 0);
    const { ts } = await readDocument(`envelopes/${envelope.reqId}`);
    expect(companion.received).toMatchObject([
      { ...envelope, ts: Math.floor(ts.toMillis()) },
    ]);
  });

  test('reports a write that the rules refuse', async () => {
    const phone = await signInPhone();
    const envelope = createTestEnvelope(phone, generateIdentity());

    await expectCloudError(phone.cloud.sendEnvelope(envelope), 'refused');
  });

  test('succeeds for an envelope that is already stored', async () => {
    const { phone, companion } = await connectLinkedEndpoints();
    const envelope = createTestEnvelope(phone, companion);
    await phone.cloud.sendEnvelope(envelope);

    await expect(phone.cloud.sendEnvelope(envelope)).resolves.toBeUndefined();
  });

  test('never delivers an offline write after its timeout', async () => {
    const proxy = await startFaultProxy();
    const { phone, companion } = await connectLinkedEndpoints({
      phoneAddress: proxy.address,
    });
    proxy.resetConnections();
    const offlineWrite = phone.cloud.sendEnvelope(
      createTestEnvelope(phone, companion),
    );
    phone.clock.advanceTime(operationTimeoutMs);
    await expectCloudError(offlineWrite, 'unreachable');
    await phone.waitForConnection(false);

    proxy.resumeForwarding();
    const laterEnvelope = createTestEnvelope(phone, companion);
    await phone.cloud.sendEnvelope(laterEnvelope);

    await waitUntil(() => companion.received.length > 0);
    expect(companion.received).toMatchObject([{ reqId: laterEnvelope.reqId }]);
  });
});

test('after an outage, the listener reports only the envelopes that it missed', async () => {
  const proxy = await startFaultProxy();
  const { phone, companion } = await connectLinkedEndpoints({
    phoneAddress: proxy.address,
  });
  const earlierEnvelope = createTestEnvelope(companion, phone);
  const missedEnvelope = createTestEnvelope(companion, phone);
  companion.relay.sendEnvelope(earlierEnvelope);
  await waitUntil(() => phone.received.length === 1);

  proxy.resetConnections();
  companion.relay.sendEnvelope(missedEnvelope);
  await phone.waitForConnection(false);
  proxy.resumeForwarding();
  await phone.waitForConnection(true);

  expect(phone.received).toMatchObject([
    { reqId: earlierEnvelope.reqId },
    { reqId: missedEnvelope.reqId },
  ]);
});
