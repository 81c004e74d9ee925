import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket } from 'ws';
import { registerCleanup } from '../../../../tests/support/cleanup';
import {
  startEchoServer,
  startUdpReceiver,
} from '../../../../tests/support/loopbackServers';
import {
  waitUntil,
  WAIT_TIMEOUT_MS,
} from '../../../../tests/support/waitUntil';
import { createNodeTcpService } from '../../../node/nodeTcpService';
import { createNodeUdpService } from '../../../node/nodeUdpService';
import { BRIDGE_CLOSE_CODES } from '../../previewProtocol';
import { createTcpBridge, createUdpBridge } from '../socketBridge';
import { routeWebSockets } from '../webSocketRouter';

const PAGE_ORIGIN = 'http://127.0.0.1:8090';

async function openBridge(path, endpoint, options = { origin: PAGE_ORIGIN }) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close());
  registerCleanup(
    routeWebSockets(server, PAGE_ORIGIN, {
      '/tcp': createTcpBridge(createNodeTcpService()),
      '/udp': createUdpBridge(createNodeUdpService()),
    }),
  );
  const query = new URLSearchParams({
    ...endpoint,
    connectTimeoutMs: WAIT_TIMEOUT_MS,
  });
  return new WebSocket(
    `ws://127.0.0.1:${server.address().port}${path}?${query}`,
    options,
  );
}

test('the TCP bridge carries bytes in both directions', async () => {
  const { endpoint } = await startEchoServer();
  const webSocket = await openBridge('/tcp', endpoint);
  await once(webSocket, 'message');

  webSocket.send(Buffer.from('payload'));

  const [response] = await once(webSocket, 'message');
  expect(String(response)).toBe('payload');
});

test('closing the WebSocket closes its TCP connection', async () => {
  const { endpoint, sockets } = await startEchoServer();
  const webSocket = await openBridge('/tcp', endpoint);
  await once(webSocket, 'message');

  webSocket.close();

  await waitUntil(() => expect(sockets[0].closed).toBe(true));
});

test('the TCP bridge reports an invalid port as a failure', async () => {
  const webSocket = await openBridge('/tcp', {
    host: '127.0.0.1',
    port: 70_000,
  });

  const [code] = await once(webSocket, 'close');

  expect(code).toBe(BRIDGE_CLOSE_CODES.failure);
});

test('the UDP bridge delivers a datagram', async () => {
  const { port, datagrams } = await startUdpReceiver();
  const webSocket = await openBridge('/udp', { host: '127.0.0.1', port });
  await once(webSocket, 'open');

  webSocket.send(Buffer.from('payload'));

  await waitUntil(() => expect(datagrams.map(String)).toEqual(['payload']));
});

test.each(['https://example.com', undefined])(
  'refuses the Origin header %s',
  async origin => {
    const { endpoint } = await startEchoServer();
    const webSocket = await openBridge('/tcp', endpoint, { origin });

    const [error] = await once(webSocket, 'error');

    expect(error.message).toContain('403');
  },
);
