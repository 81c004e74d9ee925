import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { registerCleanup } from './cleanup';

export async function startTcpServer(
  onConnection: (socket: Socket) => void,
  listenPort = 0,
) {
  const sockets: Socket[] = [];
  const server = createServer(socket => {
    sockets.push(socket);
    socket.on('error', () => socket.destroy());
    onConnection(socket);
  }).listen(listenPort, '127.0.0.1');
  await once(server, 'listening');

  function stopServer() {
    sockets.forEach(socket => socket.destroy());
    return new Promise(resolve => server.close(resolve));
  }
  registerCleanup(stopServer);

  const { port } = server.address() as AddressInfo;
  return { endpoint: { host: '127.0.0.1', port }, sockets, stop: stopServer };
}

export function startEchoServer() {
  return startTcpServer(socket => socket.pipe(socket));
}

export async function startUdpReceiver() {
  const datagrams: Buffer[] = [];
  const socket = createSocket('udp4', datagram => datagrams.push(datagram));
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  registerCleanup(() => socket.close());
  return { port: socket.address().port, datagrams };
}
