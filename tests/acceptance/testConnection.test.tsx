import {
  encodeLanFrame,
  NONCE_BYTES,
  PROTOCOL_VERSION,
} from '@unlatch/protocol';
import { startTcpServer } from '../support/loopbackServers';
import { findAlert, pressButton } from '../support/screens/controls';
import { openDevice } from '../support/screens/flows';
import { pairPhone } from '../support/screens/pairedPhone';
import { renderApp } from '../support/screens/renderApp';

async function runConnectionTest(services) {
  await renderApp(services);
  await openDevice();
  await pressButton('Test connection');
}

/** Replaces the companion with a server that sends `hello` and closes after the phone's first frame. */
async function replaceWithHelloServer(companion, protocolVersion) {
  const hello = {
    v: protocolVersion,
    type: 'hello',
    companionId: companion.companionId,
    challenge: Buffer.alloc(NONCE_BYTES).toString('base64'),
  };
  await companion.stop();
  await startTcpServer(socket => {
    socket.write(encodeLanFrame(hello));
    socket.once('data', () => socket.end());
  }, companion.lanPort);
}

test('reports the round-trip time', async () => {
  const { services } = await pairPhone();

  await runConnectionTest(services);

  expect(await findAlert(/answered over Wi-Fi in \d+\sms/)).toBeOnTheScreen();
});

test('reports a computer on another network', async () => {
  const { services } = await pairPhone();
  services.network.setType('cellular');

  await runConnectionTest(services);

  expect(await findAlert(/not reachable on this network/)).toBeOnTheScreen();
});

test('reports a stopped companion', async () => {
  const { services, companion } = await pairPhone();
  await companion.stop();

  await runConnectionTest(services);

  expect(await findAlert(/refused the connection/)).toBeOnTheScreen();
});

test('reports a computer that does not answer', async () => {
  const { services, companion } = await pairPhone();
  await companion.stop();
  await startTcpServer(() => {}, companion.lanPort);
  services.timeouts = { ...services.timeouts, connectTimeoutMs: 100 };

  await runConnectionTest(services);

  expect(await findAlert(/The computer didn’t answer/)).toBeOnTheScreen();
});

test('reports a computer that has lost the pairing', async () => {
  const { services, companion } = await pairPhone();
  await replaceWithHelloServer(companion, PROTOCOL_VERSION);

  await runConnectionTest(services);

  expect(await findAlert(/No longer paired/)).toBeOnTheScreen();
});

test('reports a newer protocol version', async () => {
  const { services, companion } = await pairPhone();
  await replaceWithHelloServer(companion, PROTOCOL_VERSION + 1);

  await runConnectionTest(services);

  expect(await findAlert(/Update this app/)).toBeOnTheScreen();
});
