import { buildMagicPacket } from '@unlatch/protocol';
import {
  MemoryComputer,
  SSH_HOST,
} from '../../__tests__/support/memoryComputer';

const CONFIGURE = {
  type: 'configure',
  sequence: 1,
  mode: 'wifi',
  sshHosts: [SSH_HOST],
};
const START_UNLOCK = { type: 'startUnlock', sequence: 1 };
const WAKE = {
  type: 'wake',
  sequence: 1,
  macAddress: 'AA:BB:CC:DD:EE:FF',
  broadcastAddr: '127.255.255.255',
};

let computer;
let phone;

beforeEach(async () => {
  computer = new MemoryComputer();
  phone = await computer.pairPhone();
});

describe('configure', () => {
  test('stores the mode and the SSH hosts', async () => {
    await phone.requestResponse({ ...CONFIGURE, mode: 'cloud' });
    expect(computer.getPairings()).toMatchObject([
      { mode: 'cloud', sshHosts: [SSH_HOST] },
    ]);
  });

  test('its sequence is reported in the status', async () => {
    await phone.requestResponse({ ...CONFIGURE, sequence: 7 });
    const status = await phone.requestResponse({ type: 'statusRequest' });
    expect(status.configureSequence).toBe(7);
  });

  test('an older sequence is acknowledged but not applied', async () => {
    await phone.requestResponse({ ...CONFIGURE, sequence: 2 });
    const ack = await phone.requestResponse({ ...CONFIGURE, sshHosts: [] });
    expect(ack.error).toBeUndefined();
    expect(computer.getPairings()[0].sshHosts).toEqual([SSH_HOST]);
  });

  test('a failed write is reported, and the same sequence succeeds later', async () => {
    computer.store.isWriteFailing = true;
    expect((await phone.requestResponse(CONFIGURE)).error).toBe('sendFailed');
    computer.store.isWriteFailing = false;
    await phone.requestResponse(CONFIGURE);
    expect(computer.getPairings()[0].sshHosts).toEqual([SSH_HOST]);
  });
});

describe('wake', () => {
  test('sends the magic packet to the broadcast address', async () => {
    expect((await phone.requestResponse(WAKE)).error).toBeUndefined();
    expect(computer.sendMagicPacket).toHaveBeenCalledWith(
      buildMagicPacket(WAKE.macAddress),
      WAKE.broadcastAddr,
    );
  });

  test('a send error is acknowledged with sendFailed', async () => {
    computer.sendMagicPacket.mockRejectedValue(new Error('ENETUNREACH'));
    expect((await phone.requestResponse(WAKE)).error).toBe('sendFailed');
  });

  test('a repeat after a restart sends no second packet', async () => {
    await phone.requestResponse(WAKE);
    computer.restartAfterKill();
    await computer.connectPhone(phone).authenticateLink();
    await phone.requestResponse(WAKE);
    expect(computer.sendMagicPacket).toHaveBeenCalledTimes(1);
  });

  test('its sequence is independent of the other message types', async () => {
    await phone.requestResponse({ ...START_UNLOCK, sequence: 5 });
    await phone.requestResponse(WAKE);
    expect(computer.sendMagicPacket).toHaveBeenCalledTimes(1);
  });

  test('is not executed if its sequence cannot be saved', async () => {
    computer.store.isWriteFailing = true;
    expect((await phone.requestResponse(WAKE)).error).toBe('sendFailed');
    expect(computer.sendMagicPacket).not.toHaveBeenCalled();
  });
});

describe('startUnlock on an unlocked computer', () => {
  test('is acknowledged with notLocked', async () => {
    expect((await phone.requestResponse(START_UNLOCK)).error).toBe('notLocked');
  });

  test('a retry gets the same error', async () => {
    await phone.requestResponse(START_UNLOCK);
    expect((await phone.requestResponse(START_UNLOCK)).error).toBe('notLocked');
  });

  test('resends a pending request after the ack', async () => {
    computer.requestUnlock();
    const { reqId } = (await phone.readMessage()).envelope;
    expect((await phone.requestResponse(START_UNLOCK)).type).toBe('ack');
    expect((await phone.readMessage()).envelope.reqId).toBe(reqId);
  });
});

describe('startUnlock on a locked computer', () => {
  beforeEach(() => computer.platform.setLocked(true));

  test('raises a lock request after the ack', async () => {
    expect((await phone.requestResponse(START_UNLOCK)).type).toBe('ack');
    expect(await phone.readMessage()).toMatchObject({
      type: 'unlockRequest',
      kind: 'lock',
    });
  });

  test('an approval unlocks the session', async () => {
    await phone.requestResponse(START_UNLOCK);
    await phone.approveNextRequest();
    await computer.flushTasks();
    expect(computer.platform.isLocked).toBe(false);
  });

  test('a denial leaves the session locked', async () => {
    await phone.requestResponse(START_UNLOCK);
    await phone.denyRequest(await phone.readMessage());
    await computer.flushTasks();
    expect(computer.platform.isLocked).toBe(true);
  });

  test('a password that the OS refuses leaves the session locked', async () => {
    computer.platform.accountPassword = 'changed';
    await phone.requestResponse(START_UNLOCK);
    await phone.approveNextRequest();
    await computer.flushTasks();
    expect(computer.platform.isLocked).toBe(true);
  });

  test('a stale password is acknowledged with noCredential', async () => {
    computer.companion.passwords.markPasswordStale('testuser');
    expect((await phone.requestResponse(START_UNLOCK)).error).toBe(
      'noCredential',
    );
  });

  test('a repeat raises no second request', async () => {
    await phone.requestResponse(START_UNLOCK);
    await phone.denyRequest(await phone.readMessage());
    await phone.requestResponse(START_UNLOCK);
    await computer.flushTasks();
    expect(phone.link.frames).toEqual([]);
  });

  test('two concurrent commands raise one request', async () => {
    phone.sendMessage(START_UNLOCK);
    phone.sendMessage({ ...START_UNLOCK, sequence: 2 });
    await computer.flushTasks();
    expect(computer.getPendingUnlockCount()).toBe(1);
  });
});
