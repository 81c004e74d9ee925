import { encodeLocalFrame } from '../../../companion/src/local/localFrames';
import { PASSWORD, USER } from '../support/installation';
import { startPairedComputer } from '../support/pairedComputer';
import { releaseResources } from '../support/resources';

const SYSTEM_SOCKET_PATH = '/run/unlatch/system.sock';
const USER_SOCKET_PATH = `/run/unlatch/user-$(id -u ${USER}).sock`;
const SUDO_REQUEST = encodeLocalFrame({
  type: 'authenticate',
  kind: 'sudo',
  user: USER,
});

let computer;
let phone;

beforeAll(async () => {
  ({ computer, phone } = await startPairedComputer());
  await computer.runScript('useradd otheruser');
});
afterAll(releaseResources);

/** Returns everything that the daemon sends to `caller`. */
function sendSudoRequest(socketPath, caller) {
  return computer.runScript(
    `node -e "
      const socket = net.connect('${socketPath}');
      socket.write(Buffer.from([${SUDO_REQUEST.join()}]));
      socket.pipe(process.stdout);"`,
    caller,
  );
}

test('root receives the password after an approval', async () => {
  const response = sendSudoRequest(SYSTEM_SOCKET_PATH, 'root');
  await phone.approveNextRequest();

  expect(await response).toContain(`password=${PASSWORD}`);
});

test('an unprivileged process receives only a verdict', async () => {
  const response = sendSudoRequest(USER_SOCKET_PATH, USER);
  await phone.approveNextRequest();

  expect(await response).toContain('outcome=approved');
  expect(await response).not.toContain(PASSWORD);
});

test('the request of an unprivileged process is shown as a lock screen', async () => {
  const response = sendSudoRequest(USER_SOCKET_PATH, USER);
  const request = await phone.approveNextRequest();
  await response;

  expect(request.kind).toBe('lock');
});

test('an unprivileged process cannot connect to the system socket', async () => {
  await expect(sendSudoRequest(SYSTEM_SOCKET_PATH, USER)).rejects.toThrow(
    'EACCES',
  );
});

test("an account cannot connect to another account's socket", async () => {
  await expect(sendSudoRequest(USER_SOCKET_PATH, 'otheruser')).rejects.toThrow(
    'EACCES',
  );
});

test('an unprivileged process cannot open the state directory', async () => {
  await expect(computer.runScript('ls /var/lib/unlatch', USER)).rejects.toThrow(
    'Permission denied',
  );
});

test('the CLI tells an account without a phone how to pair', async () => {
  await expect(
    computer.runScript('unlatch phones', 'otheruser'),
  ).rejects.toThrow('Run "sudo unlatch pair".');
});
