import { MemoryComputer } from '../../__tests__/support/memoryComputer';

let computer;
let unlock;
let firstPhone;
let secondPhone;
let firstRequest;
let secondRequest;

beforeEach(async () => {
  computer = new MemoryComputer();
  firstPhone = await computer.pairPhone();
  secondPhone = await computer.pairPhone();
  unlock = computer.requestUnlock();
  firstRequest = await firstPhone.readMessage();
  secondRequest = await secondPhone.readMessage();
});

test('each phone gets a request with its own id', () => {
  expect(firstRequest.envelope.reqId).not.toBe(secondRequest.envelope.reqId);
});

test('the phone of another account gets no request', async () => {
  const otherPhone = await computer.pairPhone({ user: 'otheruser' });
  computer.requestUnlock();
  expect(otherPhone.link.frames).toEqual([]);
});

test("a phone cannot deny another phone's request", async () => {
  const ack = await secondPhone.denyRequest(firstRequest);
  expect(ack.error).toBe('unknownRequest');
  expect(computer.getPendingUnlockCount()).toBe(1);
});

test.each(['approveRequest', 'denyRequest'])(
  "%s on one phone cancels only the other phone's request",
  async method => {
    await firstPhone[method](firstRequest);
    expect(firstPhone.link.frames).toEqual([]);
    expect(secondPhone.link.frames).toEqual([
      { ...secondRequest.envelope, state: 'cancelled' },
    ]);
  },
);

test('the later of two approvals gets cancelled', async () => {
  await firstPhone.approveRequest(firstRequest);
  await secondPhone.readMessage();
  const ack = await secondPhone.approveRequest(secondRequest);
  expect(ack.error).toBe('cancelled');
});

test.each([
  [
    'biometricsFailed',
    () => firstPhone.denyRequest(firstRequest, 'biometricsFailed'),
  ],
  [
    'noEntitlement',
    () => firstPhone.denyRequest(firstRequest, 'noEntitlement'),
  ],
  [
    'invalidKey',
    () => firstPhone.approveRequest(firstRequest, { unlockKey: '' }),
  ],
  ['unpair', () => firstPhone.sendMessage({ type: 'unpair' })],
])(
  'after %s on one phone, the other can approve',
  async (_cause, endFirstRequest) => {
    await endFirstRequest();
    await secondPhone.approveRequest(secondRequest);
    expect((await unlock.result).outcome).toBe('approved');
  },
);

test('the unlock fails when no request is pending', async () => {
  await firstPhone.denyRequest(firstRequest, 'noEntitlement');
  await secondPhone.denyRequest(secondRequest, 'biometricsFailed');
  expect(await unlock.result).toEqual({ outcome: 'biometricsFailed' });
});
