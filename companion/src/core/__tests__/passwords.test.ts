import {
  MemoryComputer,
  PASSWORD,
  SSH_HOST,
  USER,
} from '../../__tests__/support/memoryComputer';
import { createDeferred } from '../../deferred';

const SSH_UNLOCK = { kind: 'ssh', host: 'deploy@server.example.com' };

let computer;
let phone;
let passwords;
let configureSequence;

beforeEach(async () => {
  computer = new MemoryComputer();
  phone = await computer.pairPhone();
  passwords = computer.companion.passwords;
  configureSequence = 0;
});

function configureSshHosts(sshHosts) {
  const sequence = ++configureSequence;
  return phone.requestResponse({
    type: 'configure',
    sequence,
    mode: 'wifi',
    sshHosts,
  });
}

async function readApprovedPassword(parameters?, approvingPhone = phone) {
  const unlock = computer.requestUnlock(parameters);
  await approvingPhone.approveNextRequest();
  return (await unlock.result).password;
}

describe('login password', () => {
  test('a new password is stored for every phone of the account', async () => {
    const secondPhone = await computer.pairPhone();
    await passwords.setLoginPassword(USER, 'changed');
    expect(await readApprovedPassword({}, secondPhone)).toBe('changed');
  });

  test('a password that the OS refuses is not stored', async () => {
    const expectedPairings = computer.getPairings();
    computer.platform.accountPassword = 'actual';
    await expect(
      passwords.setLoginPassword(USER, 'mistyped'),
    ).rejects.toMatchObject({
      code: 'passwordRefused',
    });
    expect(computer.getPairings()).toEqual(expectedPairings);
  });

  test('an account without a phone is refused before the password check', async () => {
    const verifyPassword = jest.spyOn(computer.platform, 'verifyPassword');
    await expect(
      passwords.setLoginPassword('otheruser', 'secret'),
    ).rejects.toMatchObject({
      code: 'notPaired',
    });
    expect(verifyPassword).not.toHaveBeenCalled();
  });

  test('a stale password raises no request', async () => {
    passwords.markPasswordStale(USER);
    expect(await computer.requestUnlock().result).toEqual({
      outcome: 'stalePassword',
    });
    expect(phone.link.frames).toEqual([]);
  });

  test('the status reports a stale password', async () => {
    passwords.markPasswordStale(USER);
    const status = await phone.requestResponse({ type: 'statusRequest' });
    expect(status.isPasswordStale).toBe(true);
  });

  test('storing the password again enables it', async () => {
    passwords.markPasswordStale(USER);
    await passwords.setLoginPassword(USER, 'changed');
    expect(await readApprovedPassword()).toBe('changed');
  });

  test('pairing another phone updates the password of the first', async () => {
    const session = await computer.startPairing({ password: 'changed' });
    const secondPhone = computer.connectPhone();
    await secondPhone.exchangeKeys(session.pairingCode);
    session.confirmOnComputer();
    await secondPhone.completePairing();
    expect(await readApprovedPassword()).toBe('changed');
  });

  test('a refusal of the previous password does not disable a newly stored one', async () => {
    const verification = createDeferred();
    jest
      .spyOn(computer.platform, 'verifyPassword')
      .mockReturnValueOnce(verification.promise);
    const verifiedResult = passwords.verifyUnlockResult(USER, {
      outcome: 'approved',
      password: PASSWORD,
    });
    await passwords.setLoginPassword(USER, 'changed');
    verification.resolve({ isValid: false });
    await verifiedResult;
    expect(computer.getPairings()[0].isPasswordStale).toBe(false);
  });
});

describe('SSH password of a listed host', () => {
  beforeEach(async () => {
    await configureSshHosts([SSH_HOST]);
    passwords.setSshPassword(USER, SSH_HOST, 'ssh-password');
  });

  test('an approval yields the password of that host', async () => {
    expect(await readApprovedPassword(SSH_UNLOCK)).toBe('ssh-password');
  });

  test('the status lists the host', async () => {
    const status = await phone.requestResponse({ type: 'statusRequest' });
    expect(status.sshHostIdsWithPassword).toEqual([SSH_HOST.id]);
  });

  test('the host name matches in any case, and is sent as the phone spells it', async () => {
    await configureSshHosts([{ ...SSH_HOST, hostname: 'Server.Example.com' }]);
    computer.requestUnlock({ kind: 'ssh', host: 'deploy@SERVER.example.com' });
    expect((await phone.readMessage()).host).toBe('deploy@Server.Example.com');
  });

  test.each([
    'root@server.example.com',
    'deploy@other.example.com',
    'deploy',
    undefined,
  ])('the host %s raises no request', async host => {
    const unlock = computer.requestUnlock({ kind: 'ssh', host });
    expect(await unlock.result).toEqual({ outcome: 'noCredential' });
  });

  test('a stale login password does not disable it', async () => {
    passwords.markPasswordStale(USER);
    expect(await readApprovedPassword(SSH_UNLOCK)).toBe('ssh-password');
  });

  test('removing the host deletes its password', async () => {
    await configureSshHosts([]);
    const [{ encryptedPasswords }] = computer.getPairings();
    expect(Object.keys(encryptedPasswords)).toEqual(['login:testuser']);
  });
});

describe('SSH password of an unlisted host', () => {
  test('it raises no request', () => {
    passwords.setSshPassword(USER, SSH_HOST, 'ssh-password');
    expect(computer.requestUnlock(SSH_UNLOCK).isRaised).toBe(false);
  });

  test('it works once the phone lists the host', async () => {
    passwords.setSshPassword(USER, SSH_HOST, 'ssh-password');
    await configureSshHosts([SSH_HOST]);
    expect(await readApprovedPassword(SSH_UNLOCK)).toBe('ssh-password');
  });

  test('the number of such passwords is bounded', () => {
    expect(() => {
      for (let index = 0; index < 100; index++) {
        const target = { user: 'deploy', hostname: `host-${index}` };
        passwords.setSshPassword(USER, target, 'ssh-password');
      }
    }).toThrow('Too many SSH passwords');
  });
});
