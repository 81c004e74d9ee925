import { formatPairingCode } from '@unlatch/protocol';
import { startTestDaemon } from '../../__tests__/support/daemonFixture';
import { FakeRelay } from '../../__tests__/support/fakeRelay';
import { expectExit, runCli, startCliPairing } from './cliFixture';

let relay;
let daemon;

beforeEach(async () => {
  relay = new FakeRelay();
  daemon = await startTestDaemon({ connectRelay: relay.connectRelay });
});

function startPairing(input, extraArguments?) {
  return startCliPairing(daemon.stateDirectory, input, extraArguments);
}

async function expectPairReject(phone) {
  const message = await phone.readMessage(phone.keys.handshakeKey);
  expect(message.type).toBe('pairReject');
}

test('a password and y on standard input pair the phone', async () => {
  const { cli, phone } = await startPairing('secret\ny\n');
  await phone.completePairing();
  await expectExit(cli.waitForExit(), 0, 'Paired with Test phone.');
});

test('the password is stored exactly, without the line ending', async () => {
  const { phone } = await startPairing(' pä=ss 🔑 \r\nYes\r\n');
  await phone.completePairing();
  await phone.authenticateLink();
  const { result } = daemon.raiseRequest({ kind: 'login' });
  await phone.approveNextRequest();
  expect((await result).password).toBe(' pä=ss 🔑 ');
});

test('the pairing code is printed as text and as a QR code', async () => {
  const { cli, phone } = await startPairing('secret\n');
  await cli.waitForOutput(/█{30}/);
  expect(cli.output).toContain(formatPairingCode(phone.pairingCode));
});

test("the printed confirmation code is the phone's", async () => {
  const { cli, phone } = await startPairing('secret\n');
  expect(await cli.waitForOutput(/Confirmation code: (\d{6})/)).toBe(
    phone.keys.confirmationCode,
  );
});

test('n rejects the pairing', async () => {
  const { cli, phone } = await startPairing('secret\nn\n');
  await expectPairReject(phone);
  await expectExit(cli.waitForExit(), 1, 'nothing was saved');
});

test('the end of standard input rejects the pairing', async () => {
  const { cli, phone } = await startPairing('secret\n');
  cli.child.stdin.end();
  await expectPairReject(phone);
});

test('a rejection on the phone ends the command while it waits for input', async () => {
  const { cli, phone } = await startPairing('secret\n');
  await cli.waitForOutput(/Confirmation code/);
  phone.sendMessage({ type: 'pairReject' }, phone.keys.handshakeKey);
  await expectExit(cli.waitForExit(), 1, 'cancelled on the phone');
});

test.each([
  [[], 1],
  [['--local'], 0],
])(
  'with the arguments %j, the relay is connected %i times',
  async (extraArguments, connectCount) => {
    await startPairing('secret\n', extraArguments);
    expect(relay.connectCount).toBe(connectCount);
  },
);

test('an empty password exits with 2', () =>
  expectExit(
    runCli(daemon.stateDirectory, ['pair']),
    2,
    'first line of standard input',
  ));

test('a refused password exits with 6', async () => {
  daemon.changeAccountPassword('actual');
  await expectExit(
    runCli(daemon.stateDirectory, ['pair'], 'mistyped\n'),
    6,
    'not the password',
  );
});
