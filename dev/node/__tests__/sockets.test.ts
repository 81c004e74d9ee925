import { registerCleanup } from '../../../tests/support/cleanup';
import {
  startEchoServer,
  startUdpReceiver,
} from '../../../tests/support/loopbackServers';
import { waitUntil, WAIT_TIMEOUT_MS } from '../../../tests/support/waitUntil';
import { isLoopbackAddress } from '../addressPolicy';
import { createFakeServices } from '../createFakeServices';
import { createNodeTcpService } from '../nodeTcpService';
import { createNodeUdpService } from '../nodeUdpService';

const PAYLOAD = Buffer.from('payload');
const rejectEveryAddress = () => false;

function openConnection(tcp, endpoint) {
  const listener = {
    onConnect: jest.fn(),
    onData: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = tcp.connect(endpoint, WAIT_TIMEOUT_MS, listener);
  registerCleanup(() => socket.close());
  return { socket, listener };
}

function waitForCall(mockFunction) {
  return waitUntil(() => mockFunction.mock.calls.length > 0);
}

test.each([
  ['127.0.0.1', true],
  ['127.255.255.255', true],
  ['::1', true],
  ['0.0.0.0', false],
  ['192.168.1.255', false],
  ['255.255.255.255', false],
  ['localhost', false],
  ['127.0.0.1.example.com', false],
])('isLoopbackAddress(%s) is %s', (address, expected) => {
  expect(isLoopbackAddress(address)).toBe(expected);
});

describe('TCP', () => {
  test('carries bytes in both directions', async () => {
    const { endpoint } = await startEchoServer();
    const { socket, listener } = openConnection(
      createNodeTcpService(),
      endpoint,
    );
    await waitForCall(listener.onConnect);

    socket.write(PAYLOAD);

    await waitUntil(() =>
      expect(listener.onData).toHaveBeenCalledWith(PAYLOAD),
    );
  });

  test('reports a closed port as refused', async () => {
    const server = await startEchoServer();
    await server.stop();

    const { listener } = openConnection(
      createNodeTcpService(),
      server.endpoint,
    );

    await waitUntil(() =>
      expect(listener.onClose).toHaveBeenCalledWith('refused'),
    );
  });

  test('does not connect to an address that the policy rejects', async () => {
    const server = await startEchoServer();

    const { listener } = openConnection(
      createNodeTcpService(rejectEveryAddress),
      server.endpoint,
    );

    await waitUntil(() =>
      expect(listener.onClose).toHaveBeenCalledWith('unreachable'),
    );
    expect(server.sockets).toEqual([]);
  });

  test.each(['cellular', 'none'])(
    'is unreachable on network type %s',
    async type => {
      const { endpoint } = await startEchoServer();
      const { tcp, network } = createFakeServices();
      network.setType(type);

      const { listener } = openConnection(tcp, endpoint);

      await waitUntil(() =>
        expect(listener.onClose).toHaveBeenCalledWith('unreachable'),
      );
    },
  );

  test('closes an open connection when the phone leaves Wi-Fi', async () => {
    const { endpoint } = await startEchoServer();
    const { tcp, network } = createFakeServices();
    const { listener } = openConnection(tcp, endpoint);
    await waitForCall(listener.onConnect);

    network.setType('cellular');

    expect(listener.onClose.mock.calls).toEqual([[undefined]]);
  });
});

describe('UDP', () => {
  test('delivers a datagram', async () => {
    const receiver = await startUdpReceiver();

    await createNodeUdpService().sendBroadcast(
      PAYLOAD,
      '127.0.0.1',
      receiver.port,
    );

    await waitUntil(() => expect(receiver.datagrams).toEqual([PAYLOAD]));
  });

  test('rejects an address that the policy rejects', async () => {
    const { port } = await startUdpReceiver();
    const udp = createNodeUdpService(rejectEveryAddress);

    await expect(udp.sendBroadcast(PAYLOAD, '127.0.0.1', port)).rejects.toThrow(
      'address policy',
    );
  });

  test('rejects on a cellular network', async () => {
    const { port } = await startUdpReceiver();
    const { udp, network } = createFakeServices();
    network.setType('cellular');

    await expect(udp.sendBroadcast(PAYLOAD, '127.0.0.1', port)).rejects.toThrow(
      'ENETUNREACH',
    );
  });
});
