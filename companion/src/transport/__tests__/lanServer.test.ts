import { encodeFrame, encodeLanFrame, encodeUtf8 } from '@unlatch/protocol';
import fc from 'fast-check';
import { ManualClock } from '../../../../dev/fakes/manualClock';
import {
  pairOverTcp,
  reconnectPhone,
  startTestDaemon,
} from '../../__tests__/support/daemonFixture';
import { openTcpLink } from '../../__tests__/support/phoneLink';
import { readLogLines } from '../../log/logFiles';
import { MAX_MALFORMED_FRAME_COUNT } from '../lanServer';

const MALFORMED_FRAME = encodeFrame(encodeUtf8('{'));
const STATUS_REQUEST = { type: 'statusRequest' };

let clock;
let daemon;
let phone;

beforeEach(async () => {
  clock = new ManualClock();
  daemon = await startTestDaemon({ clock });
  phone = await pairOverTcp(daemon);
});

function encodeJsonFrame(value) {
  return encodeFrame(encodeUtf8(JSON.stringify(value)));
}

async function expectClose(link) {
  await link.waitForClose();
  expect(link.frames).toEqual([]);
}

test.each([
  ['the length prefix of an oversized frame', Buffer.from('00008001', 'hex')],
  ['an HTTP request', 'GET / HTTP/1.1\r\n\r\n'],
  [
    'repeated malformed frames',
    Buffer.concat(Array(MAX_MALFORMED_FRAME_COUNT + 1).fill(MALFORMED_FRAME)),
  ],
])('the connection is closed at once after %s', async (_description, bytes) => {
  const link = await openTcpLink(daemon.lanPort);
  link.socket.write(bytes);
  await expectClose(link);
});

test('a partial frame does not extend the handshake timeout', async () => {
  const link = await openTcpLink(daemon.lanPort);
  link.socket.write(MALFORMED_FRAME.subarray(0, 4));
  await clock.advanceTime(5_000);
  await expectClose(link);
});

test('a single malformed frame is ignored', async () => {
  phone.link.socket.write(MALFORMED_FRAME);
  expect((await phone.requestResponse(STATUS_REQUEST)).type).toBe('status');
});

test('a peer that sends requests but does not read is disconnected', async () => {
  const { socket } = phone.link;
  const frame = encodeLanFrame(phone.createEnvelope(STATUS_REQUEST));
  const batch = Buffer.concat(Array(500).fill(frame));
  socket.pause();
  while (!socket.destroyed) {
    await new Promise(resolve =>
      socket.write(batch, () => setImmediate(resolve)),
    );
  }
  await expectClose(phone.link);
});

test('a paired phone connects after 200 idle connections', async () => {
  for (let index = 0; index < 200; index++) {
    await openTcpLink(daemon.lanPort);
  }
  expect((await reconnectPhone(phone, daemon.lanPort)).type).toBe('status');
});

test('a request reaches a new connection while the old one is silently dead', async () => {
  phone.link.socket.pause();
  await reconnectPhone(phone, daemon.lanPort);
  const { result } = daemon.raiseRequest({ kind: 'lock' });
  await phone.approveNextRequest();
  expect((await result).outcome).toBe('approved');
});

test('a connection reset leaves the request pending for the next connection', async () => {
  const { result } = daemon.raiseRequest({ kind: 'lock' });
  phone.link.socket.resetAndDestroy();
  await reconnectPhone(phone, daemon.lanPort);
  await phone.approveNextRequest();
  expect((await result).outcome).toBe('approved');
});

test('a newer protocol version is logged with the side to update', async () => {
  phone.link.socket.write(encodeJsonFrame({ v: 2 }));
  await phone.requestResponse(STATUS_REQUEST);
  await daemon.stop();
  expect(await readLogLines(daemon.stateDirectory)).toContainEqual(
    expect.stringContaining('Update Unlatch on this computer.'),
  );
});

test('arbitrary input from an unauthenticated peer gets no response', async () => {
  await daemon.startPairing();
  const envelope = phone.createEnvelope(STATUS_REQUEST);
  const mutatedEnvelopes = fc
    .tuple(
      fc.constantFrom(...Object.keys(envelope), 'state', 'type'),
      fc.jsonValue(),
    )
    .map(([field, value]) => encodeJsonFrame({ ...envelope, [field]: value }));
  const chunks = fc.oneof(
    fc.uint8Array(),
    fc.uint8Array().map(encodeFrame),
    fc.jsonValue().map(encodeJsonFrame),
    mutatedEnvelopes,
  );
  await fc.assert(
    fc.asyncProperty(fc.array(chunks), async input => {
      const link = await openTcpLink(daemon.lanPort);
      link.socket.end(Buffer.concat(input));
      await expectClose(link);
    }),
    { seed: 1, numRuns: 300 },
  );
});
