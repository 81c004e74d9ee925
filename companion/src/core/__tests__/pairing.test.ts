import { parsePairingUri } from '@unlatch/protocol';
import { MemoryComputer } from '../../__tests__/support/memoryComputer';
import { TestPhone } from '../../__tests__/support/testPhone';
import { nodeCrypto } from '../../nodeCrypto';

let computer;

beforeEach(() => {
  computer = new MemoryComputer();
});

describe('pairing code', () => {
  test('the URI carries the code, the id, the port and the addresses', async () => {
    const session = await computer.startPairing();
    const uri = computer.companion.pairing.formatUri(session);
    expect(parsePairingUri(uri).payload).toEqual({
      pairingCode: session.pairingCode,
      companionId: computer.companion.companionId,
      lanPort: 47820,
      addresses: ['127.0.0.1'],
    });
  });

  test('a password that the OS refuses yields no code', async () => {
    computer.platform.accountPassword = 'another password';
    await expect(computer.startPairing()).rejects.toMatchObject({
      code: 'passwordRefused',
    });
  });

  test('pairCommit is answered with the name and OS of the computer', async () => {
    const session = await computer.startPairing();
    const phone = computer.connectPhone();
    phone.sendCommit(session.pairingCode);
    expect(await phone.readMessage(phone.codeKey)).toMatchObject({
      type: 'pairOffer',
      name: 'Test computer',
      os: 'linux',
    });
  });

  test('a wrong code gets no response and does not consume the code', async () => {
    const session = await computer.startPairing();
    const phone = computer.connectPhone();
    phone.sendCommit('0000000000000000');
    phone.sendCommit(session.pairingCode);
    expect((await phone.readMessage(phone.codeKey)).type).toBe('pairOffer');
  });

  test('the first pairCommit consumes the code', async () => {
    const session = await computer.startPairing();
    computer.connectPhone().sendCommit(session.pairingCode);
    const secondPhone = computer.connectPhone();
    secondPhone.sendCommit(session.pairingCode);
    expect(secondPhone.link.frames).toEqual([]);
  });

  test('an unused code expires after 5 minutes', async () => {
    const session = await computer.startPairing();
    await computer.clock.advanceTime(300_000);
    const phone = computer.connectPhone();
    phone.sendCommit(session.pairingCode);
    expect(phone.link.frames).toEqual([]);
    expect(await session.result).toEqual({ outcome: 'codeExpired' });
  });

  test('a code used in its last second still gets the full pairing timeout', async () => {
    const session = await computer.startPairing();
    await computer.clock.advanceTime(299_000);
    const phone = computer.connectPhone();
    await phone.exchangeKeys(session.pairingCode);
    await computer.clock.advanceTime(59_000);
    session.confirmOnComputer();
    await phone.completePairing();
    expect(await session.result).toEqual({ outcome: 'paired' });
  });
});

describe('key exchange', () => {
  test('both sides derive the same confirmation code', async () => {
    const { session, phone } = await computer.exchangeKeys();
    expect(await session.confirmation).toEqual({
      confirmationCode: phone.keys.confirmationCode,
      phoneName: 'Test phone',
    });
  });

  test('a revealed key that differs from the commitment ends the pairing', async () => {
    const session = await computer.startPairing();
    const phone = computer.connectPhone();
    phone.sendCommit(session.pairingCode);
    phone.keyPair = nodeCrypto.generateKeyPair();
    phone.sendReveal();
    expect(await session.result).toEqual({ outcome: 'invalidReveal' });
  });

  test('a low-order public key ends the pairing', async () => {
    const session = await computer.startPairing();
    const phone = computer.connectPhone();
    phone.keyPair.publicKey = new Uint8Array(32);
    phone.sendCommit(session.pairingCode);
    phone.sendReveal();
    expect(await session.result).toEqual({ outcome: 'invalidReveal' });
  });

  test('pairCommit fixes the phoneId', async () => {
    const session = await computer.startPairing();
    const phone = computer.connectPhone();
    phone.sendCommit(session.pairingCode);
    const otherPhone = computer.connectPhone(new TestPhone('Other phone'));
    otherPhone.codeKey = phone.codeKey;
    otherPhone.keyPair = phone.keyPair;
    otherPhone.sendReveal();
    phone.sendReveal();
    expect((await session.confirmation).phoneName).toBe('Test phone');
  });

  test('control characters in the phone name are replaced', async () => {
    await computer.pairPhone({ phone: new TestPhone('A\u001B[2J\n\u202EB') });
    expect(computer.getPairings()[0].phoneName).toBe('A�[2J��B');
  });
});

describe('confirmation', () => {
  test('no grant is sent before the computer confirms', async () => {
    const { phone } = await computer.exchangeKeys();
    phone.sendConfirm();
    expect(phone.link.frames).toEqual([]);
  });

  test('no grant is sent before the phone confirms', async () => {
    const { session, phone } = await computer.exchangeKeys();
    session.confirmOnComputer();
    expect(phone.link.frames).toEqual([]);
  });

  test('the grant follows when the computer confirms last', async () => {
    const { session, phone } = await computer.exchangeKeys();
    phone.sendConfirm();
    session.confirmOnComputer();
    await phone.readGrant();
    expect(phone.unlockKey).toHaveLength(32);
  });

  test('a confirmation before the code exists does not count', async () => {
    const session = await computer.startPairing();
    session.confirmOnComputer();
    const phone = computer.connectPhone();
    await phone.exchangeKeys(session.pairingCode);
    phone.sendConfirm();
    expect(phone.link.frames).toEqual([]);
  });

  test('pairConfirm under codeKey is ignored', async () => {
    const { session, phone } = await computer.exchangeKeys();
    session.confirmOnComputer();
    phone.sendMessage({ type: 'pairConfirm', mode: 'wifi' }, phone.codeKey);
    expect(phone.link.frames).toEqual([]);
  });

  test('pairReject from the phone ends the pairing', async () => {
    const { session, phone } = await computer.exchangeKeys();
    phone.sendMessage({ type: 'pairReject' }, phone.keys.handshakeKey);
    expect(await session.result).toEqual({ outcome: 'rejectedOnPhone' });
  });

  test('a rejection on the computer sends pairReject', async () => {
    const { session, phone } = await computer.exchangeKeys();
    session.abortSession('rejectedOnComputer');
    const message = await phone.readMessage(phone.keys.handshakeKey);
    expect(message.type).toBe('pairReject');
  });

  test('a new pairing aborts the previous one', async () => {
    const { session } = await computer.exchangeKeys();
    const nextSession = await computer.startPairing();
    expect(await session.result).toEqual({ outcome: 'superseded' });
    expect(computer.companion.pairing.getSession()).toBe(nextSession);
  });
});
