import { MemoryComputer } from '../../__tests__/support/memoryComputer';
import { openMemoryLink } from '../../__tests__/support/phoneLink';
import { TestPhone } from '../../__tests__/support/testPhone';
import {
  MAX_ANONYMOUS_CONNECTION_COUNT,
  MAX_CONNECTIONS_PER_PHONE,
} from '../lanConnectionPool';

const FLOOD_CONNECTION_COUNT = 500;

let computer;
let phone;

beforeEach(async () => {
  computer = new MemoryComputer();
  phone = await computer.pairPhone();
});

function openIdleLinks(getAddress) {
  return Array.from({ length: FLOOD_CONNECTION_COUNT }, (_, index) =>
    openMemoryLink(computer.companion, getAddress(index)),
  );
}

describe('handshake', () => {
  test('each connection starts with a hello that has a new challenge', () => {
    const { hello } = openMemoryLink(computer.companion);
    const { companionId } = computer.companion;
    expect(hello).toMatchObject({ v: 1, type: 'hello', companionId });
    expect(hello.challenge).not.toBe(phone.link.hello.challenge);
  });

  test('a statusRequest that repeats the challenge gets the status', async () => {
    const { challenge } = computer.connectPhone(phone).link.hello;
    const { reqId } = phone.sendMessage({ type: 'statusRequest', challenge });
    expect(await phone.readMessage()).toEqual({
      type: 'status',
      reqId,
      addresses: ['127.0.0.1'],
      lanPort: 47820,
      macAddress: '02:00:5E:10:00:01',
      broadcastAddr: '127.0.0.1',
      configureSequence: 0,
      isPasswordStale: false,
      sshHostIdsWithPassword: [],
      envelope: expect.anything(),
    });
  });

  test('a statusRequest with the challenge of another connection is ignored', () => {
    const { challenge } = phone.link.hello;
    computer
      .connectPhone(phone)
      .sendMessage({ type: 'statusRequest', challenge });
    expect(phone.link.frames).toEqual([]);
  });

  test.each([
    { type: 'statusRequest' },
    { type: 'startUnlock', sequence: 1 },
    { type: 'configure', sequence: 1, mode: 'cloud', sshHosts: [] },
  ])('$type is ignored before the handshake', async message => {
    computer.connectPhone(phone).sendMessage(message);
    await computer.flushTasks();
    expect(phone.link.frames).toEqual([]);
  });

  test('a connection gets no request before the handshake', () => {
    computer.connectPhone(phone);
    computer.requestUnlock();
    expect(phone.link.frames).toEqual([]);
  });

  test('a repeated pairComplete does not authenticate the connection', async () => {
    await computer
      .connectPhone(phone)
      .requestResponse({ type: 'pairComplete' });
    computer.requestUnlock();
    expect(phone.link.frames).toEqual([]);
  });

  test('pending requests follow the first status', async () => {
    computer.requestUnlock();
    const firstMessage = await computer.connectPhone(phone).authenticateLink();
    const secondMessage = await phone.readMessage();
    expect([firstMessage.type, secondMessage.type]).toEqual([
      'status',
      'unlockRequest',
    ]);
  });

  test('a later status does not resend pending requests', async () => {
    computer.requestUnlock();
    await phone.readMessage();
    await phone.requestResponse({ type: 'statusRequest' });
    expect(phone.link.frames).toEqual([]);
  });

  test('a connection without a handshake is closed after 5 s', async () => {
    const link = openMemoryLink(computer.companion);
    await computer.clock.advanceTime(4_999);
    expect(link.isClosed).toBe(false);
    await computer.clock.advanceTime(1);
    expect(link.isClosed).toBe(true);
  });

  test('the connection of an abandoned pairing is closed', async () => {
    const { phone: newPhone } = await computer.exchangeKeys();
    await computer.clock.advanceTime(65_000);
    expect(newPhone.link.isClosed).toBe(true);
  });

  test('an authenticated connection stays open', async () => {
    await computer.clock.advanceTime(3_600_000);
    expect(phone.link.isClosed).toBe(false);
  });
});

describe('envelopes that are dropped', () => {
  test.each([
    ['for another companion', 'companionId'],
    ['from an unknown sender', 'phoneId'],
  ])('an envelope %s gets no response', (_description, idField) => {
    phone[idField] = new TestPhone().phoneId;
    phone.sendMessage({ type: 'statusRequest' });
    expect(phone.link.frames).toEqual([]);
  });

  test('an unknown message type leaves the connection usable', async () => {
    phone.sendMessage({ type: 'futureMessage' });
    const response = await phone.requestResponse({ type: 'statusRequest' });
    expect(response.type).toBe('status');
  });
});

describe('connection floods', () => {
  test('the number of unauthenticated connections is bounded', () => {
    const links = openIdleLinks(index => `peer-${index}`);
    expect(links.filter(link => !link.isClosed)).toHaveLength(
      MAX_ANONYMOUS_CONNECTION_COUNT,
    );
  });

  test('a flood does not close an authenticated connection', () => {
    openIdleLinks(index => `peer-${index}`);
    expect(phone.link.isClosed).toBe(false);
  });

  test('a flood does not close the connection of a pairing', async () => {
    const { phone: newPhone } = await computer.exchangeKeys();
    openIdleLinks(index => `peer-${index}`);
    expect(newPhone.link.isClosed).toBe(false);
  });

  test('a flood from one address does not interrupt the handshake of another', async () => {
    computer.connectPhone(phone);
    openIdleLinks(() => 'peer');
    expect((await phone.authenticateLink()).type).toBe('status');
  });

  test('a phone connects after a flood from its own address', async () => {
    openIdleLinks(() => 'phone');
    const response = await computer.connectPhone(phone).authenticateLink();
    expect(response.type).toBe('status');
  });

  test("a phone's oldest connection is closed when it has too many", async () => {
    const oldestLink = phone.link;
    for (let index = 0; index < MAX_CONNECTIONS_PER_PHONE; index++) {
      await computer.connectPhone(phone).authenticateLink();
    }
    expect(oldestLink.isClosed).toBe(true);
  });
});
