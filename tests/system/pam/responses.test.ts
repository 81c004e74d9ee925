import { encodeFrame, encodeUtf8 } from '@unlatch/protocol';
import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { encodeLocalFrame } from '../../../companion/src/local/localFrames';
import { PASSWORD, USER } from '../support/installation';
import { runPamClient } from '../support/pamClient';
import { releaseResources } from '../support/resources';
import {
  APPROVAL,
  DENIAL,
  PENDING,
  ScriptedDaemon,
  startSanitizedComputer,
  VERDICT,
} from '../support/scriptedDaemon';

const daemon = new ScriptedDaemon();
let computer;

beforeAll(async () => {
  computer = await startSanitizedComputer(daemon);
});
afterAll(releaseResources);

async function expectTypedPasswordFallback() {
  const { output, statuses } = await runPamClient(computer, {
    service: 'sudo',
    responses: [PASSWORD],
  });
  expect(output).toContain('Password:');
  expect(statuses).toEqual(['success']);
}

describe('the typed password works after', () => {
  test.each([
    ['a disconnect', Buffer.alloc(0)],
    ['an empty frame', encodeFrame(Buffer.alloc(0))],
    ['a truncated frame', encodeLocalFrame(APPROVAL).subarray(0, -1)],
    ['a frame without a terminator', encodeFrame(encodeUtf8('type=result'))],
    [
      'an oversized frame',
      encodeLocalFrame({ ...APPROVAL, message: 'x'.repeat(30_000) }),
    ],
    ['the largest length prefix', Buffer.alloc(4, 0xff)],
    [
      'an error',
      encodeLocalFrame({
        type: 'error',
        code: 'internalError',
        message: 'Failed.',
      }),
    ],
    ['an approval without a password', encodeLocalFrame(VERDICT)],
    ['a disconnect during the wait', encodeLocalFrame(PENDING)],
  ])('%s', async (_description, responseBytes) => {
    daemon.setHandler(socket => socket.end(responseBytes));

    await expectTypedPasswordFallback();
  });

  test('no response', async () => {
    daemon.setResponses();

    await expectTypedPasswordFallback();
  });
});

test('a request that exceeds the frame size is not sent', async () => {
  daemon.setResponses(PENDING, APPROVAL);

  await runPamClient(computer, {
    service: 'sudo',
    environment: `PAM_RHOST=${'x'.repeat(9000)}`,
  });

  expect(daemon.requests).toEqual([]);
});

test('a response that arrives one byte at a time is accepted', async () => {
  daemon.setHandler(async socket => {
    for (const byte of encodeLocalFrame(APPROVAL)) {
      socket.write(Uint8Array.of(byte));
      await setImmediate();
    }
  });

  const { statuses } = await runPamClient(computer, { service: 'sudo' });

  expect(statuses).toEqual(['success']);
});

test('a message is shown as text, not as a format string', async () => {
  daemon.setResponses(PENDING, { ...DENIAL, message: '100%s %n denied' });

  const { output } = await runPamClient(computer, { service: 'sudo' });

  expect(output).toContain('100%s %n denied');
});

test('the outcome noCredential shows no message', async () => {
  daemon.setResponses({ ...DENIAL, outcome: 'noCredential' });

  const { output } = await runPamClient(computer, { service: 'sudo' });

  expect(output).not.toContain(DENIAL.message);
});

test('a verdict is valid for one attempt only', async () => {
  daemon.setResponses(PENDING, VERDICT);

  const { statuses } = await runPamClient(computer, {
    service: 'swaylock',
    caller: USER,
    environment: 'ATTEMPT_COUNT=2',
    responses: ['', 'mistyped'],
  });

  expect(statuses).toEqual(['success', 'failure']);
});

test('no random sequence of fields without an approval unlocks a locker', async () => {
  const fragmentArbitrary = fc.oneof(
    fc
      .constantFrom(
        'type=result\0',
        'type=pending\0',
        'outcome=',
        'outcome=approve\0',
        'message=',
        'password=',
        '=',
        '\0',
      )
      .map(encodeUtf8),
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragmentArbitrary), async fragments => {
      const frame = encodeFrame(
        Buffer.concat([...fragments, Uint8Array.of(0)]),
      );
      daemon.setHandler(socket => socket.end(frame));

      const { statuses } = await runPamClient(computer, {
        service: 'swaylock',
        caller: USER,
        responses: [''],
      });

      expect(statuses).toEqual(['failure']);
    }),
    { seed: 1, numRuns: 60 },
  );
});
