import {
  MemoryComputer,
  PASSWORD,
} from '../../__tests__/support/memoryComputer';

let computer;
let phone;

beforeEach(async () => {
  computer = new MemoryComputer();
  phone = await computer.pairPhone();
});

describe('content', () => {
  test('a request carries the kind, the account, the command and the origin', async () => {
    const fields = {
      kind: 'sudo',
      command: 'apt upgrade',
      remoteHost: 'laptop',
    };
    computer.requestUnlock(fields);
    expect(await phone.readMessage()).toMatchObject({
      type: 'unlockRequest',
      user: 'testuser',
      ...fields,
    });
  });

  test.each(['nonce', 'publicKey'])(
    'each request has a new %s',
    async field => {
      computer.requestUnlock();
      computer.requestUnlock();
      const firstRequest = await phone.readMessage();
      const secondRequest = await phone.readMessage();
      expect(secondRequest[field]).not.toBe(firstRequest[field]);
    },
  );

  test('a long command is truncated visibly to 1,024 characters', async () => {
    computer.requestUnlock({ command: 'x'.repeat(5000) });
    expect((await phone.readMessage()).command).toBe(`${'x'.repeat(1023)}…`);
  });

  test('an empty remoteHost is omitted', async () => {
    computer.requestUnlock({ remoteHost: '' });
    expect(await phone.readMessage()).not.toHaveProperty('remoteHost');
  });

  test('no request is raised for an account without a phone', async () => {
    const unlock = computer.requestUnlock({ user: 'otheruser' });
    expect(await unlock.result).toEqual({ outcome: 'noCredential' });
    expect(phone.link.frames).toEqual([]);
  });

  test('the account name is compared as the platform normalizes it', () => {
    computer.platform.normalizeUser = user => user.toLowerCase();
    expect(computer.requestUnlock({ user: 'TestUser' }).isRaised).toBe(true);
  });
});

describe('expiry', () => {
  test('a request is pending for exactly 60 s', async () => {
    const unlock = computer.requestUnlock();
    await computer.clock.advanceTime(59_999);
    expect(computer.getPendingUnlockCount()).toBe(1);
    await computer.clock.advanceTime(1);
    expect(await unlock.result).toEqual({ outcome: 'expired' });
  });

  test('expiry sends nothing', async () => {
    computer.requestUnlock();
    await phone.readMessage();
    await computer.clock.advanceTime(60_000);
    expect(phone.link.frames).toEqual([]);
  });

  test('a resend keeps the id and advances sentAt by the elapsed time', async () => {
    computer.requestUnlock();
    const request = await phone.readMessage();
    await computer.clock.advanceTime(20_000);
    await computer.connectPhone(phone).authenticateLink();
    expect(await phone.readMessage()).toMatchObject({
      envelope: { reqId: request.envelope.reqId },
      expiresAt: request.expiresAt,
      sentAt: request.expiresAt - 40_000,
    });
  });

  test.each([-12, 12])(
    'a wall-clock jump of %i hours does not change the remaining time',
    async hours => {
      computer.requestUnlock();
      computer.clock.shiftWallClock(hours * 3_600_000);
      await computer.clock.advanceTime(20_000);
      await computer.connectPhone(phone).authenticateLink();
      const { expiresAt, sentAt } = await phone.readMessage();
      expect(expiresAt - sentAt).toBe(40_000);
    },
  );
});

describe('cancellation', () => {
  test('the phone receives the same envelope with state cancelled', async () => {
    const unlock = computer.requestUnlock();
    const { envelope } = await phone.readMessage();
    unlock.cancel();
    expect(phone.link.frames).toEqual([{ ...envelope, state: 'cancelled' }]);
  });

  test.each(['cancelHotkey', 'suspend'])(
    '%s cancels every pending unlock',
    async event => {
      const results = [
        computer.requestUnlock().result,
        computer.requestUnlock().result,
      ];
      computer.platform.events.emit(event);
      expect(await Promise.all(results)).toEqual([
        { outcome: 'cancelled' },
        { outcome: 'cancelled' },
      ]);
    },
  );

  test('the hotkey is watched only while a request is pending', () => {
    const getWatcherCount = () =>
      computer.platform.events.listenerCount('cancelHotkey');
    expect(getWatcherCount()).toBe(0);
    const firstUnlock = computer.requestUnlock();
    const secondUnlock = computer.requestUnlock();
    firstUnlock.cancel();
    expect(getWatcherCount()).toBe(1);
    secondUnlock.cancel();
    expect(getWatcherCount()).toBe(0);
  });

  test('stopping tells the phone before the connection closes', async () => {
    computer.requestUnlock();
    await phone.readMessage();
    await computer.companion.stop();
    expect(phone.link.frames).toMatchObject([{ state: 'cancelled' }]);
  });
});

describe('flood limits', () => {
  function raiseUnlocks(count) {
    return Array.from({ length: count }, () => computer.requestUnlock());
  }

  test('the ninth pending unlock of a user is refused', async () => {
    expect(raiseUnlocks(8).every(unlock => unlock.isRaised)).toBe(true);
    expect(await computer.requestUnlock().result).toEqual({
      outcome: 'rateLimited',
    });
  });

  test("one user's pending unlocks do not limit another user", async () => {
    await computer.pairPhone({ user: 'otheruser' });
    raiseUnlocks(8);
    expect(computer.requestUnlock({ user: 'otheruser' }).isRaised).toBe(true);
  });

  test('Deny refuses new requests for 2 s', async () => {
    computer.requestUnlock();
    await phone.denyRequest(await phone.readMessage());
    await computer.clock.advanceTime(1_999);
    expect(await computer.requestUnlock().result).toEqual({
      outcome: 'rateLimited',
    });
    await computer.clock.advanceTime(1);
    expect(computer.requestUnlock().isRaised).toBe(true);
  });

  test('a burst of refusals adds one log entry', () => {
    raiseUnlocks(100);
    expect(
      computer.logEntries.filter(({ event }) => event === 'unlockRefused'),
    ).toHaveLength(1);
  });

  test('failed biometrics start no cooldown', async () => {
    computer.requestUnlock();
    await phone.denyRequest(await phone.readMessage(), 'biometricsFailed');
    expect(computer.requestUnlock().isRaised).toBe(true);
  });
});

describe('side effects', () => {
  test('an unlock does not write the state', async () => {
    const { writeCount } = computer.store;
    computer.requestUnlock();
    await phone.approveNextRequest();
    expect(computer.store.writeCount).toBe(writeCount);
  });

  test('no timer remains after an unlock', async () => {
    computer.requestUnlock();
    await phone.approveNextRequest();
    expect(computer.clock.pendingTimerCount).toBe(0);
  });

  test('the log has the request and its outcome, without the command or the password', async () => {
    computer.requestUnlock({ command: `mysql -p${PASSWORD}` });
    await phone.approveNextRequest();
    const fields = { kind: 'sudo', user: 'testuser' };
    expect(computer.logEntries.slice(-2)).toEqual([
      { event: 'unlockRequested', ...fields },
      {
        event: 'unlockEnded',
        ...fields,
        outcome: 'approved',
        phoneName: 'Test phone',
      },
    ]);
  });

  test('a password typed as the account name is not logged', () => {
    computer.requestUnlock({ user: PASSWORD });
    expect(JSON.stringify(computer.logEntries)).not.toContain(PASSWORD);
  });
});
