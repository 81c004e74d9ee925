import { encodeBase64 } from '@unlatch/protocol';
import { MemoryComputer } from '../../__tests__/support/memoryComputer';

let computer;
let phone;

beforeEach(async () => {
  computer = new MemoryComputer();
  phone = await computer.pairPhone();
});

describe('from the phone', () => {
  test('unpair as the first message of a connection deletes the pairing, without a response', () => {
    computer.connectPhone(phone).sendMessage({ type: 'unpair' });
    expect(computer.getPairings()).toEqual([]);
    expect(phone.link.frames).toEqual([]);
  });

  test('a connection that only delivers unpair is closed at once', () => {
    computer.connectPhone(phone).sendMessage({ type: 'unpair' });
    expect(phone.link.isClosed).toBe(true);
  });

  test('the pending unlock is cancelled', async () => {
    const unlock = computer.requestUnlock();
    phone.sendMessage({ type: 'unpair' });
    expect(await unlock.result).toEqual({ outcome: 'cancelled' });
  });

  test('the unpair of an earlier pairing does not delete a new one', async () => {
    const oldEnvelope = phone.createEnvelope({ type: 'unpair' });
    await computer.pairPhone({ phone });
    phone.link.sendFrame(oldEnvelope);
    expect(computer.getPairings()).toHaveLength(1);
  });

  test('a failed write is logged', async () => {
    computer.store.isWriteFailing = true;
    phone.sendMessage({ type: 'unpair' });
    await computer.flushTasks();
    expect(computer.logEntries).toContainEqual({
      event: 'messageFailed',
      type: 'unpair',
      error: 'The disk is full.',
    });
  });
});

describe('from the computer', () => {
  test('a connected phone is told at once', async () => {
    computer.unpairPhone(phone);
    expect((await phone.readMessage()).type).toBe('unpair');
  });

  test('a phone that was unreachable is told when it connects', async () => {
    phone.link.close();
    computer.unpairPhone(phone);
    computer.restartAfterKill();
    const response = await computer.connectPhone(phone).authenticateLink();
    expect(response.type).toBe('unpair');
  });

  test('no key remains in the state', () => {
    computer.unpairPhone(phone);
    const stateJson = JSON.stringify(computer.store.getState());
    expect(stateJson).not.toContain(encodeBase64(phone.keys.channelKey));
    expect(stateJson).not.toContain(encodeBase64(phone.keys.pairingKey));
  });

  test("the phone's connection is closed after the handshake timeout", async () => {
    computer.unpairPhone(phone);
    await computer.clock.advanceTime(5_000);
    expect(phone.link.isClosed).toBe(true);
  });

  test('pairing again discards the stored unpair envelope', async () => {
    computer.unpairPhone(phone);
    await computer.pairPhone({ phone });
    expect(computer.store.getState().unpairNotices).toEqual([]);
  });

  test('a duplicate message does not interrupt pairing again', async () => {
    computer.unpairPhone(phone);
    const { session } = await computer.exchangeKeys(phone);
    phone.sendReveal();
    session.confirmOnComputer();
    expect((await phone.completePairing()).type).toBe('ack');
  });

  test('after a failed write, the phone is not told', () => {
    computer.store.isWriteFailing = true;
    expect(() => computer.unpairPhone(phone)).toThrow('The disk is full.');
    expect(phone.link.frames).toEqual([]);
  });
});
