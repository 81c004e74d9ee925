import { MemoryComputer } from '../../__tests__/support/memoryComputer';
import { TestPhone } from '../../__tests__/support/testPhone';

let computer;
let relay;

beforeEach(() => {
  computer = new MemoryComputer();
  relay = computer.relay;
});

function createRelayPhone() {
  return new TestPhone().setLink(relay.link, computer.companion.companionId);
}

function configureMode(phone, mode) {
  return phone.requestResponse({
    type: 'configure',
    sequence: 1,
    mode,
    sshHosts: [],
  });
}

describe('pairing', () => {
  test('a local-only pairing and a Wi-Fi unlock never connect', async () => {
    await computer.pairPhone();
    computer.requestUnlock();
    await computer.flushTasks();
    expect(relay.connectCount).toBe(0);
  });

  test('the pairingId is offered until the pairing ends', async () => {
    const session = await computer.startPairing({ isLocalOnly: false });
    expect(relay).toMatchObject({
      isOpen: true,
      pairingOffer: session.pairingId,
    });
    session.abortSession('rejectedOnComputer');
    await computer.flushTasks();
    expect(relay).toMatchObject({ isOpen: false, pairingOffer: null });
  });

  test('a phone pairs through the relay on one connection', async () => {
    const session = await computer.startPairing({ isLocalOnly: false });
    relay.setOnline(true);
    const phone = createRelayPhone();
    await phone.exchangeKeys(session.pairingCode);
    session.confirmOnComputer();
    expect((await phone.completePairing('cloud')).type).toBe('ack');
    await computer.flushTasks();
    expect(relay).toMatchObject({ isOpen: true, connectCount: 1 });
  });

  test('a local-only pairing ignores the relay that another phone keeps open', async () => {
    await computer.pairCloudPhone();
    const session = await computer.startPairing({ isLocalOnly: true });
    createRelayPhone().sendCommit(session.pairingCode);
    expect(relay.pairingOffer).toBeNull();
    expect(relay.link.frames).toEqual([]);
  });
});

describe('mode', () => {
  test('switching to Cloud connects', async () => {
    await configureMode(await computer.pairPhone(), 'cloud');
    expect(relay.isOpen).toBe(true);
  });

  test('switching to Wi-Fi is acknowledged before the disconnect', async () => {
    const response = await configureMode(
      await computer.pairCloudPhone(),
      'wifi',
    );
    await computer.flushTasks();
    expect(response.type).toBe('ack');
    expect(relay.isOpen).toBe(false);
  });

  test('a stored Cloud pairing connects at startup', async () => {
    await computer.pairCloudPhone();
    computer.restartAfterKill();
    expect(relay.connectCount).toBe(2);
  });
});

describe('requests', () => {
  test('a Cloud phone approves through the relay', async () => {
    const phone = await computer.pairCloudPhone();
    const unlock = computer.requestUnlock();
    await phone.approveNextRequest();
    expect((await unlock.result).outcome).toBe('approved');
  });

  test('a request and its cancellation use both the relay and the local connection', async () => {
    const phone = await computer.pairPhone({ mode: 'cloud' });
    relay.setOnline(true);
    computer.requestUnlock().cancel();
    expect(relay.link.frames).toHaveLength(2);
    expect(relay.link.frames).toEqual(phone.link.frames);
  });

  test('a request that was pending during a switch to Cloud is cancelled on the relay', async () => {
    const phone = await computer.pairPhone();
    const unlock = computer.requestUnlock();
    await phone.readMessage();
    await configureMode(phone, 'cloud');
    relay.setOnline(true);
    unlock.cancel();
    expect(relay.link.frames.at(-1).state).toBe('cancelled');
  });

  test("a Wi-Fi phone's request does not use an open relay", async () => {
    const cloudPhone = await computer.pairCloudPhone();
    await computer.pairPhone();
    computer.requestUnlock();
    expect(relay.link.frames).toMatchObject([{ to: cloudPhone.phoneId }]);
  });

  test('a request raised offline is sent with its remaining time once online', async () => {
    const phone = await computer.pairCloudPhone();
    relay.setOnline(false);
    computer.requestUnlock();
    await computer.clock.advanceTime(15_000);
    relay.setOnline(true);
    const { expiresAt, sentAt } = await phone.readMessage();
    expect(expiresAt - sentAt).toBe(45_000);
  });
});

describe('first snapshot', () => {
  test.each([
    { type: 'startUnlock', sequence: 1 },
    {
      type: 'wake',
      sequence: 1,
      macAddress: 'AA:BB:CC:DD:EE:FF',
      broadcastAddr: '127.0.0.1',
    },
  ])('$type is ignored', async message => {
    const phone = await computer.pairCloudPhone();
    relay.isFirstSnapshot = true;
    phone.sendMessage(message);
    await computer.flushTasks();
    expect(relay.link.frames).toEqual([]);
  });

  test('unpair is executed', async () => {
    const phone = await computer.pairCloudPhone();
    relay.isFirstSnapshot = true;
    phone.sendMessage({ type: 'unpair' });
    expect(computer.getPairings()).toEqual([]);
  });
});

describe('unpairing a Cloud phone', () => {
  test('the relay closes after the unpair envelope is written', async () => {
    const phone = await computer.pairCloudPhone();
    computer.unpairPhone(phone);
    await computer.flushTasks();
    expect((await phone.readMessage()).type).toBe('unpair');
    expect(relay.isOpen).toBe(false);
  });

  test('an envelope stored while offline is written after a restart', async () => {
    const phone = await computer.pairCloudPhone();
    relay.setOnline(false);
    computer.unpairPhone(phone);
    computer.restartAfterKill();
    relay.setOnline(true);
    expect((await phone.readMessage()).type).toBe('unpair');
  });

  test('a failed write is retried when the relay is next online', async () => {
    const phone = await computer.pairCloudPhone();
    relay.unpairError = new Error('unreachable');
    computer.unpairPhone(phone);
    await computer.flushTasks();
    relay.unpairError = null;
    relay.setOnline(true);
    expect((await phone.readMessage()).type).toBe('unpair');
  });
});
