import { encodeFrame, encodeUtf8 } from '@unlatch/protocol';
import { duplexPair } from 'node:stream';
import { ManualClock } from '../../../../dev/fakes/manualClock';
import {
  pairOverTcp,
  sendLocalRequest,
  startTestDaemon,
  SYSTEM,
  UNPRIVILEGED,
} from '../../__tests__/support/daemonFixture';
import { connectToDaemon } from '../../platform/posix/socketClient';
import { DaemonClient } from '../daemonClient';
import { encodeLocalFrame } from '../localFrames';
import { MAX_IDLE_CLIENT_COUNT } from '../localServer';

const AUTHENTICATE = { type: 'authenticate', kind: 'sudo', user: 'testuser' };

let clock;
let daemon;

beforeEach(async () => {
  clock = new ManualClock();
  daemon = await startTestDaemon({ clock });
});

function openIdleClients(caller) {
  return Array.from({ length: 500 }, () =>
    daemon.connectLocalClient(caller).resume(),
  );
}

test.each([
  ['a malformed payload', encodeFrame(encodeUtf8('garbage'))],
  ['the length prefix of an oversized frame', Buffer.from('ffffffff', 'hex')],
])('%s gets an invalidInput error', async (_description, bytes) => {
  const socket = await connectToDaemon(daemon.stateDirectory);
  socket.write(bytes);
  await expect(new DaemonClient(socket).readResponse([])).rejects.toMatchObject(
    {
      code: 'invalidInput',
    },
  );
});

test('a request that arrives one byte at a time is served', async () => {
  const stream = daemon.connectLocalClient(SYSTEM);
  for (const byte of encodeLocalFrame({ type: 'getStatus' })) {
    stream.write(Buffer.of(byte));
  }
  const status = await new DaemonClient(stream).readResponse(['status']);
  expect(status.lanPort).toBe(daemon.lanPort);
});

test('a client with a partial request is disconnected after 5 s', async () => {
  const stream = daemon.connectLocalClient(SYSTEM).resume();
  stream.write(encodeLocalFrame(AUTHENTICATE).subarray(0, 10));
  await clock.advanceTime(5_000);
  expect(stream.readableEnded).toBe(true);
});

test('the idle timeout does not end a pending request', async () => {
  await pairOverTcp(daemon);
  await sendLocalRequest(daemon, SYSTEM, AUTHENTICATE).readResponse([
    'pending',
  ]);
  await clock.advanceTime(30_000);
  expect(daemon.getState().pendingRequestCount).toBe(1);
});

test('a connection runs only its first request', async () => {
  await pairOverTcp(daemon);
  sendLocalRequest(daemon, SYSTEM, AUTHENTICATE).sendRequest(AUTHENTICATE);
  await clock.advanceTime(0);
  expect(daemon.getState().pendingRequestCount).toBe(1);
});

test("the number of a caller's idle connections is bounded", async () => {
  const streams = openIdleClients(UNPRIVILEGED);
  await clock.advanceTime(0);
  expect(streams.filter(stream => !stream.readableEnded)).toHaveLength(
    MAX_IDLE_CLIENT_COUNT,
  );
});

test("one caller's idle connections do not displace another caller", async () => {
  const client = new DaemonClient(daemon.connectLocalClient(SYSTEM));
  openIdleClients(UNPRIVILEGED);
  client.sendRequest({ type: 'getStatus' });
  expect((await client.readResponse(['status'])).isPrivileged).toBe(true);
});

test('the client reports a daemon that does not respond', async () => {
  const [stream] = duplexPair();
  await expect(
    new DaemonClient(stream).readResponse(['ok'], 1),
  ).rejects.toMatchObject({
    code: 'daemonUnreachable',
  });
});
