import { PASSWORD, USER } from '../support/installation';
import { runPamClient } from '../support/pamClient';
import { releaseResources } from '../support/resources';
import {
  APPROVAL,
  PENDING,
  ScriptedDaemon,
  startSanitizedComputer,
} from '../support/scriptedDaemon';

const daemon = new ScriptedDaemon();
let computer;

beforeEach(async () => {
  computer = await startSanitizedComputer(daemon);
  daemon.setResponses(PENDING, APPROVAL);
});
afterEach(releaseResources);

/** Replaces the system socket with a server that `user` runs. `handlerSource` handles each connection. */
async function replaceDaemon(user, handlerSource) {
  const server = computer.startScript(
    `node -e "net.createServer(${handlerSource}).listen('/tmp/server.sock', () => console.log('listening'))"`,
    user,
  );
  await server.waitForOutput(/listening/);
  await computer.runScript('ln -sf /tmp/server.sock /run/unlatch/system.sock');
  return server;
}

test('the module sends nothing to a server that is not root', async () => {
  const server = await replaceDaemon(
    USER,
    "socket => socket.resume().on('end', () => console.log('bytesRead=' + socket.bytesRead))",
  );

  await runPamClient(computer, { service: 'sudo' });

  expect(await server.waitForOutput(/bytesRead=\d+/)).toBe('bytesRead=0');
});

test('the host program survives a server that closes each connection at once', async () => {
  await replaceDaemon('root', 'socket => socket.destroy()');

  const { statuses } = await runPamClient(computer, {
    service: 'sudo',
    responses: [PASSWORD],
  });

  expect(statuses).toEqual(['success']);
});

test('the module does not contact the daemon for an account without a phone', async () => {
  await computer.runScript('rm /run/unlatch/user-*.sock');

  await runPamClient(computer, { service: 'sudo' });

  expect(daemon.requests).toEqual([]);
});
