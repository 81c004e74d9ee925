import { decodeJwt } from 'jose';
import { randomUUID } from 'node:crypto';
import { INVALID_PUSH_TOKEN_PREFIX } from '../../../../dev/cloud/inbox';
import {
  mergeDocument,
  readDocument,
} from '../../../../tests/support/cloud/adminFirestore';
import {
  createAuthHeaders,
  exhaustRateLimit,
  postToCallable,
} from '../../../../tests/support/cloud/callables';
import { readInbox } from '../../../../tests/support/cloud/emulators';
import { generateIdentity } from '../../../../tests/support/cloud/endpoints';

function requestToken({ relaySecret }, headers) {
  return postToCallable('createCompanionToken', { relaySecret }, headers);
}

async function signInCompanion() {
  const identity = generateIdentity();
  const { result } = await requestToken(identity);
  const headers = await createAuthHeaders(result.customToken);
  return { companionId: identity.endpointId, headers };
}

describe('createCompanionToken', () => {
  test('issues the companion role and the id of relaySecret', async () => {
    const identity = generateIdentity();

    const { result } = await requestToken(identity);

    expect(decodeJwt(result.customToken).claims).toEqual({
      role: 'companion',
      endpointId: identity.endpointId,
    });
  });

  test('rejects a short relaySecret', async () => {
    const { error } = await requestToken({ relaySecret: 'AAAA' });

    expect(error).toMatchObject({
      status: 'INVALID_ARGUMENT',
      message: expect.stringContaining('relaySecret'),
    });
  });

  test('is rate-limited for each companion', async () => {
    const identity = generateIdentity();
    await exhaustRateLimit('tokensPerCompanion', identity.endpointId);

    const { error } = await requestToken(identity);

    expect(error.status).toBe('RESOURCE_EXHAUSTED');
  });

  test('is rate-limited for each client address', async () => {
    await exhaustRateLimit('tokensPerNetwork', '192.0.2.1');

    const { error } = await requestToken(generateIdentity(), {
      'x-forwarded-for': '192.0.2.1',
    });

    expect(error.status).toBe('RESOURCE_EXHAUSTED');
  });
});

test.each([
  ['syncEntitlement', { receipt: null }],
  ['deleteAccount', {}],
])('a companion cannot call %s', async (name, request) => {
  const { headers } = await signInCompanion();

  const { error } = await postToCallable(name, request, headers);

  expect(error.status).toBe('PERMISSION_DENIED');
});

describe('sendUnlockPush', () => {
  /** Stores a pending request from a new companion to a phone that lists it. */
  async function storeRequest({ envelope = {}, phone = {} } = {}) {
    const { companionId, headers } = await signInCompanion();
    const phoneId = generateIdentity().endpointId;
    const reqId = randomUUID();
    await mergeDocument(`phones/${phoneId}`, {
      ownerId: 'owner-uid',
      companionIds: [companionId],
      pushToken: 'device-token',
      pushPlatform: 'fcm',
      ...phone,
    });
    await mergeDocument(`envelopes/${reqId}`, {
      from: companionId,
      to: phoneId,
      ts: new Date(),
      ...envelope,
    });
    const sendPush = () => postToCallable('sendUnlockPush', { reqId }, headers);
    return { companionId, phoneId, reqId, sendPush };
  }

  async function readPushes(reqId) {
    const { pushes } = await readInbox();
    return pushes.filter(push => push.reqId === reqId);
  }

  test("sends only reqId to the recipient's token", async () => {
    const { reqId, sendPush } = await storeRequest();

    expect(await sendPush()).toEqual({ result: { isSent: true } });
    expect(await readPushes(reqId)).toEqual([
      { platform: 'fcm', token: 'device-token', reqId },
    ]);
  });

  test.each([
    ['is cancelled', { envelope: { state: 'cancelled' } }],
    ['has expired', { envelope: { ts: new Date(Date.now() - 60_000) } }],
    ['is from an unlisted companion', { phone: { companionIds: [] } }],
    [
      'is for a phone without a token',
      { phone: { pushToken: null, pushPlatform: null } },
    ],
  ])('sends nothing if the request %s', async (_description, overrides) => {
    const { reqId, sendPush } = await storeRequest(overrides);

    expect(await sendPush()).toEqual({ result: { isSent: false } });
    expect(await readPushes(reqId)).toEqual([]);
  });

  test("refuses another sender's envelope", async () => {
    const { sendPush } = await storeRequest({
      envelope: { from: generateIdentity().endpointId },
    });

    expect((await sendPush()).error.status).toBe('PERMISSION_DENIED');
  });

  test('removes a token that the platform reports as invalid', async () => {
    const { phoneId, sendPush } = await storeRequest({
      phone: { pushToken: `${INVALID_PUSH_TOKEN_PREFIX}token` },
    });

    await sendPush();

    expect(await readDocument(`phones/${phoneId}`)).toMatchObject({
      pushToken: null,
      pushPlatform: null,
    });
  });

  test('is rate-limited for each companion', async () => {
    const { companionId, sendPush } = await storeRequest();
    await exhaustRateLimit('pushesPerCompanion', companionId);

    expect((await sendPush()).error.status).toBe('RESOURCE_EXHAUSTED');
  });
});
