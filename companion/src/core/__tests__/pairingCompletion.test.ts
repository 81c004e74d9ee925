import { encodeBase64, encodeUtf8 } from '@unlatch/protocol';
import {
  MemoryComputer,
  PASSWORD,
} from '../../__tests__/support/memoryComputer';

let computer;
let session;
let phone;

beforeEach(async () => {
  computer = new MemoryComputer();
  ({ session, phone } = await computer.exchangeKeys());
});

async function receiveGrant(mode?) {
  session.confirmOnComputer();
  phone.sendConfirm(mode);
  await phone.readGrant();
}

test('nothing is stored before pairComplete', async () => {
  await receiveGrant();
  expect(computer.getPairings()).toEqual([]);
});

test('pairComplete before the grant is ignored', () => {
  phone.sendMessage({ type: 'pairComplete' });
  expect(computer.getPairings()).toEqual([]);
});

test('pairComplete stores the pairing with the confirmed mode', async () => {
  await receiveGrant('cloud');
  phone.sendMessage({ type: 'pairComplete' });
  expect(computer.getPairings()).toMatchObject([
    { phoneId: phone.phoneId, user: 'testuser', mode: 'cloud' },
  ]);
});

test('the ack names the pairComplete envelope', async () => {
  await receiveGrant();
  const { reqId } = phone.sendMessage({ type: 'pairComplete' });
  expect(await phone.readMessage()).toMatchObject({ type: 'ack', reqId });
});

test('the stored state contains neither the password nor the unlock key', async () => {
  await receiveGrant();
  await phone.requestResponse({ type: 'pairComplete' });
  const stateJson = JSON.stringify(computer.store.getState());
  expect(stateJson).not.toContain(PASSWORD);
  expect(stateJson).not.toContain(encodeBase64(encodeUtf8(PASSWORD)));
  expect(stateJson).not.toContain(encodeBase64(phone.unlockKey));
});

test('pairComplete more than 60 s after pairCommit stores nothing', async () => {
  await receiveGrant();
  await computer.clock.advanceTime(60_000);
  phone.sendMessage({ type: 'pairComplete' });
  expect(await session.result).toEqual({ outcome: 'timedOut' });
  expect(computer.getPairings()).toEqual([]);
});

test.each([-12, 12])(
  'a wall-clock jump of %i hours does not affect pairing',
  async hours => {
    await receiveGrant();
    computer.clock.shiftWallClock(hours * 3_600_000);
    await computer.clock.advanceTime(1_000);
    phone.sendMessage({ type: 'pairComplete' });
    expect(await session.result).toEqual({ outcome: 'paired' });
  },
);

test('a failed state write sends pairReject instead of the ack', async () => {
  await receiveGrant();
  computer.store.isWriteFailing = true;
  phone.sendMessage({ type: 'pairComplete' });
  const message = await phone.readMessage(phone.keys.handshakeKey);
  expect(message.type).toBe('pairReject');
  expect(phone.link.frames).toEqual([]);
});

test('a failed state write reports its cause', async () => {
  await receiveGrant();
  computer.store.isWriteFailing = true;
  phone.sendMessage({ type: 'pairComplete' });
  expect(await session.result).toEqual({
    outcome: 'stateWriteFailed',
    message: 'The disk is full.',
  });
});

test('a repeated pairComplete is acknowledged on a new connection', async () => {
  await receiveGrant();
  phone.sendMessage({ type: 'pairComplete' });
  computer.connectPhone(phone);
  const response = await phone.requestResponse({ type: 'pairComplete' });
  expect(response.type).toBe('ack');
});

test('pairing the same phone again replaces its pairing', async () => {
  await computer.pairPhone({ phone });
  await computer.pairPhone({ phone });
  expect(computer.getPairings()).toMatchObject([
    { channelKey: encodeBase64(phone.keys.channelKey) },
  ]);
});

test('pairing the same phone again cancels its pending request', async () => {
  await computer.pairPhone({ phone });
  const unlock = computer.requestUnlock();
  await computer.pairPhone({ phone });
  expect(await unlock.result).toEqual({ outcome: 'cancelled' });
});

test('an abandoned second pairing leaves the first one unchanged', async () => {
  await computer.pairPhone({ phone });
  const expectedPairings = computer.getPairings();
  ({ session } = await computer.exchangeKeys(phone));
  await receiveGrant();
  session.abortSession('rejectedOnComputer');
  expect(computer.getPairings()).toEqual(expectedPairings);
});
