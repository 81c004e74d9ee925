import type {
  TcpListener,
  TcpService,
  TcpSocket,
} from '../../src/services/tcpService';
import type { UdpService } from '../../src/services/udpService';
import type { FakeNetwork } from './fakeNetwork';

/** Returns a socket whose connection attempt fails asynchronously with `unreachable`. */
export function createUnreachableSocket(listener: TcpListener): TcpSocket {
  const timer = setTimeout(() => listener.onClose('unreachable'), 0);
  return { write: () => {}, close: () => clearTimeout(timer) };
}

/** Fails new connections and closes open ones while `network` has no local network. */
export function gateTcpService(
  tcp: TcpService,
  network: FakeNetwork,
): TcpService {
  return {
    connect(endpoint, connectTimeoutMs, listener) {
      if (!network.hasLocalNetwork) {
        return createUnreachableSocket(listener);
      }
      let isConnected = false;
      const socket = tcp.connect(endpoint, connectTimeoutMs, {
        onConnect() {
          isConnected = true;
          listener.onConnect();
        },
        onData: chunk => listener.onData(chunk),
        onClose(failure) {
          unsubscribe();
          listener.onClose(failure);
        },
      });
      const unsubscribe = network.onChange(() => {
        if (!network.hasLocalNetwork) {
          closeSocket();
          listener.onClose(isConnected ? undefined : 'unreachable');
        }
      });
      function closeSocket() {
        unsubscribe();
        socket.close();
      }
      return { write: bytes => socket.write(bytes), close: closeSocket };
    },
  };
}

/** Rejects each datagram while `network` has no local network. */
export function gateUdpService(
  udp: UdpService,
  network: FakeNetwork,
): UdpService {
  return {
    async sendBroadcast(payload, address, port) {
      if (!network.hasLocalNetwork) {
        throw new Error(`send ENETUNREACH ${address}:${port}`);
      }
      await udp.sendBroadcast(payload, address, port);
    },
  };
}
