import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { createServer } from 'node:http2';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../../dev/cloud/ports';
import { registerCleanup } from '../../../../tests/support/cleanup';
import { createApnsSender } from '../apnsSender';

const PUSH = { platform: 'apns', token: 'ab12cd34', reqId: 'request-id' };
const START_SECONDS = 1_800_000_000;
const MINUTE_MS = 60_000;

async function startApns({ status = 200, reason = undefined } = {}) {
  const keyPair = await generateKeyPair('ES256', { extractable: true });
  const apns = {
    publicKey: keyPair.publicKey,
    epochMs: START_SECONDS * 1000,
    requests: [],
    sessions: [],
    /** The number of requests that the server answers by dropping the connection. */
    dropCount: 0,
  };
  const server = createServer(async (request, response) => {
    apns.requests.push({ headers: request.headers, body: await text(request) });
    if (apns.dropCount > 0) {
      apns.dropCount -= 1;
      request.stream.session.destroy();
      return;
    }
    response.writeHead(status).end(reason && JSON.stringify({ reason }));
  }).on('session', session => apns.sessions.push(session));
  registerCleanup(() => {
    apns.sessions.forEach(session => session.destroy());
    server.close();
  });
  const sender = createApnsSender({
    origin: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    bundleId: 'app.unlatch.mobile',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: await exportPKCS8(keyPair.privateKey),
    clock: { getEpochMs: () => apns.epochMs },
  });
  return { apns, sender };
}

test('sends an immediate alert that expires after 60 s', async () => {
  const { apns, sender } = await startApns();

  await expect(sender.sendPush(PUSH)).resolves.toBe('sent');

  expect(apns.requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/ab12cd34',
    'apns-topic': 'app.unlatch.mobile',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(START_SECONDS + 60),
    'apns-collapse-id': 'request-id',
  });
});

test('sends only localization keys and reqId', async () => {
  const { apns, sender } = await startApns();

  await sender.sendPush(PUSH);

  expect(JSON.parse(apns.requests[0].body)).toEqual({
    aps: {
      alert: {
        'title-loc-key': 'unlock_request_title',
        'loc-key': 'unlock_request_body',
      },
      sound: 'default',
      'interruption-level': 'time-sensitive',
    },
    reqId: 'request-id',
  });
});

test('authenticates with an ES256 provider token', async () => {
  const { apns, sender } = await startApns();

  await sender.sendPush(PUSH);

  const jwt = apns.requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(jwt, apns.publicKey)).toEqual({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', iat: START_SECONDS },
  });
});

test.each([
  [20, 1],
  [59, 2],
])(
  'two pushes %i minutes apart use %i provider tokens',
  async (minuteCount, expectedTokenCount) => {
    const { apns, sender } = await startApns();

    await sender.sendPush(PUSH);
    apns.epochMs += minuteCount * MINUTE_MS;
    await sender.sendPush(PUSH);

    const tokens = apns.requests.map(request => request.headers.authorization);
    expect(new Set(tokens).size).toBe(expectedTokenCount);
  },
);

test('reuses the connection', async () => {
  const { apns, sender } = await startApns();

  await Promise.all([sender.sendPush(PUSH), sender.sendPush(PUSH)]);
  await sender.sendPush(PUSH);

  expect(apns.sessions).toHaveLength(1);
});

test('retries on a new connection when the first one drops', async () => {
  const { apns, sender } = await startApns();
  apns.dropCount = 1;

  await expect(sender.sendPush(PUSH)).resolves.toBe('sent');
  expect(apns.sessions).toHaveLength(2);
});

test('rejects when the retry drops too', async () => {
  const { apns, sender } = await startApns();
  apns.dropCount = 2;

  await expect(sender.sendPush(PUSH)).rejects.toBeDefined();
  expect(apns.requests).toHaveLength(2);
});

test.each([
  [400, 'BadDeviceToken'],
  [410, 'ExpiredToken'],
  [410, 'Unregistered'],
])('reports %i %s as an invalid token', async (status, reason) => {
  const { sender } = await startApns({ status, reason });

  await expect(sender.sendPush(PUSH)).resolves.toBe('invalidToken');
});

test.each([
  [400, 'DeviceTokenNotForTopic'],
  [403, 'InvalidProviderToken'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s, so that the token is kept', async (status, reason) => {
  const { sender } = await startApns({ status, reason });

  await expect(sender.sendPush(PUSH)).rejects.toThrow(reason);
});

test('sends no request for a token that is not hexadecimal', async () => {
  const { apns, sender } = await startApns();

  const result = await sender.sendPush({ ...PUSH, token: 'ab/../cd' });

  expect(result).toBe('invalidToken');
  expect(apns.requests).toEqual([]);
});
