import { generateNonce } from '@unlatch/protocol';
import {
  MemoryComputer,
  PASSWORD,
} from '../../__tests__/support/memoryComputer';
import { nodeCrypto } from '../../nodeCrypto';
import { MAX_CACHED_OUTCOME_COUNT } from '../unlock/outcomeCache';

let computer;
let phone;
let unlock;
let request;

beforeEach(async () => {
  computer = new MemoryComputer();
  phone = await computer.pairPhone();
  unlock = computer.requestUnlock();
  request = await phone.readMessage();
});

function sendWrongUnlockKey() {
  const wrongKey = nodeCrypto.generateRandomBytes(32);
  return phone.requestResponse(phone.createReply(request, wrongKey));
}

describe('approval', () => {
  test('a reply yields the stored password', async () => {
    await phone.approveRequest(request);
    expect(await unlock.result).toEqual({
      outcome: 'approved',
      password: PASSWORD,
    });
  });

  test('the ack names the envelope of the reply and has no error', async () => {
    const { reqId } = phone.sendMessage(phone.createReply(request));
    expect(await phone.readMessage()).toEqual({
      type: 'ack',
      reqId,
      envelope: expect.anything(),
    });
  });

  test('a password stored while the request is pending is the one that is returned', async () => {
    await computer.companion.passwords.setLoginPassword('testuser', 'changed');
    await phone.approveRequest(request);
    expect((await unlock.result).password).toBe('changed');
  });

  test('a password disabled while the request is pending is not returned', async () => {
    computer.companion.passwords.markPasswordStale('testuser');
    expect((await phone.approveRequest(request)).error).toBe('noCredential');
    expect(await unlock.result).toEqual({ outcome: 'noCredential' });
  });
});

test.each(['denied', 'biometricsFailed', 'noEntitlement'])(
  'a denial with reason %s is the outcome',
  async reason => {
    expect((await phone.denyRequest(request, reason)).error).toBeUndefined();
    expect(await unlock.result).toEqual({ outcome: reason });
  },
);

test.each([
  ['reqId', { reqId: nodeCrypto.generateUuid() }],
  ['nonce', { nonce: generateNonce(nodeCrypto) }],
])('a reply with an unknown %s changes nothing', async (_field, overrides) => {
  const ack = await phone.approveRequest(request, overrides);
  expect(ack.error).toBe('unknownRequest');
  expect(computer.getPendingUnlockCount()).toBe(1);
});

describe('invalid keys', () => {
  test('a wrong unlock key fails the unlock', async () => {
    expect((await sendWrongUnlockKey()).error).toBe('invalidKey');
    expect(await unlock.result).toEqual({ outcome: 'invalidKey' });
  });

  test('the channel key without the pairing key cannot approve', async () => {
    phone.keys.pairingKey = phone.keys.channelKey;
    expect((await phone.approveRequest(request)).error).toBe('invalidKey');
  });

  test('the encrypted key of one request does not approve another', async () => {
    const { unlockKey } = phone.createReply(request);
    computer.requestUnlock();
    const ack = await phone.approveRequest(await phone.readMessage(), {
      unlockKey,
    });
    expect(ack.error).toBe('invalidKey');
  });

  test('an empty encrypted key is invalid', async () => {
    const ack = await phone.approveRequest(request, { unlockKey: '' });
    expect(ack.error).toBe('invalidKey');
  });
});

describe('delayed replies', () => {
  test('a delay of 3 s is accepted', async () => {
    await computer.clock.advanceTime(3_000);
    await phone.approveRequest(request, { remainingMs: 60_000 });
    expect((await unlock.result).outcome).toBe('approved');
  });

  test("a longer delay gets staleReply with the companion's remaining time", async () => {
    await computer.clock.advanceTime(3_001);
    const ack = await phone.approveRequest(request, { remainingMs: 60_000 });
    expect(ack).toMatchObject({ error: 'staleReply', remainingMs: 56_999 });
  });

  test('a corrected retry after staleReply is accepted', async () => {
    await computer.clock.advanceTime(10_000);
    const ack = await phone.approveRequest(request, { remainingMs: 60_000 });
    await phone.approveRequest(request, { remainingMs: ack.remainingMs });
    expect((await unlock.result).outcome).toBe('approved');
  });

  test('staleness is checked before decryption', async () => {
    await computer.clock.advanceTime(10_000);
    expect((await sendWrongUnlockKey()).error).toBe('staleReply');
  });

  test('a reply past the deadline is refused even before the expiry timer fires', async () => {
    jest.spyOn(computer.clock, 'getMonotonicMs').mockReturnValue(60_000);
    expect((await phone.approveRequest(request)).error).toBe('expired');
    expect(await unlock.result).toEqual({ outcome: 'expired' });
  });
});

describe('replies to an ended request', () => {
  test.each([
    ['an approval', undefined, () => phone.approveRequest(request)],
    ['Deny', 'cancelled', () => phone.denyRequest(request)],
    [
      'failed biometrics',
      'cancelled',
      () => phone.denyRequest(request, 'biometricsFailed'),
    ],
    ['an invalid key', 'invalidKey', sendWrongUnlockKey],
    ['expiry', 'expired', () => computer.clock.advanceTime(60_000)],
  ])(
    'after %s the ack error is %s',
    async (_cause, expectedError, endRequest) => {
      await endRequest();
      expect((await phone.approveRequest(request)).error).toBe(expectedError);
    },
  );

  test('after a cancellation the ack error is cancelled', async () => {
    unlock.cancel();
    await phone.readMessage();
    expect((await phone.approveRequest(request)).error).toBe('cancelled');
  });

  test('the nonce is checked before the outcome', async () => {
    await phone.approveRequest(request);
    const ack = await phone.approveRequest(request, {
      nonce: generateNonce(nodeCrypto),
    });
    expect(ack.error).toBe('unknownRequest');
  });

  test('the outcome is checked before staleness', async () => {
    await phone.approveRequest(request);
    await computer.clock.advanceTime(10_000);
    const ack = await phone.approveRequest(request, { remainingMs: 60_000 });
    expect(ack.error).toBeUndefined();
  });

  test('the outcome is retained for 2 minutes', async () => {
    await phone.approveRequest(request);
    await computer.clock.advanceTime(120_000);
    expect((await phone.approveRequest(request)).error).toBeUndefined();
    await computer.clock.advanceTime(1);
    expect((await phone.approveRequest(request)).error).toBe('unknownRequest');
  });

  test('the number of retained outcomes is bounded', async () => {
    await phone.approveRequest(request);
    for (let index = 0; index < MAX_CACHED_OUTCOME_COUNT; index++) {
      computer.requestUnlock().cancel();
    }
    phone.link.frames = [];
    expect((await phone.approveRequest(request)).error).toBe('unknownRequest');
  });
});
