import { connect } from 'node:net';
import type { TcpFailure, TcpService } from '../../src/services/tcpService';
import { createUnreachableSocket } from '../fakes/networkGate';
import { isLoopbackAddress, type AddressPolicy } from './addressPolicy';

/** A host that `isAddressAllowed` rejects fails as `unreachable`, and no packet is sent. */
export function createNodeTcpService(
  isAddressAllowed: AddressPolicy = isLoopbackAddress,
): TcpService {
  return {
    connect({ host, port }, connectTimeoutMs, listener) {
      if (!isAddressAllowed(host)) {
        return createUnreachableSocket(listener);
      }
      let failure: TcpFailure | undefined = 'unreachable';
      let isClosedByCaller = false;
      const socket = connect({ host, port, noDelay: true });
      const connectTimer = setTimeout(() => {
        failure = 'timeout';
        socket.destroy();
      }, connectTimeoutMs);

      socket.on('connect', () => {
        clearTimeout(connectTimer);
        failure = undefined;
        listener.onConnect();
      });
      socket.on('data', chunk => listener.onData(chunk));
      socket.on('error', (error: NodeJS.ErrnoException) => {
        if (error.code === 'ECONNREFUSED') {
          failure = 'refused';
        }
      });
      socket.on('close', () => {
        clearTimeout(connectTimer);
        if (!isClosedByCaller) {
          listener.onClose(failure);
        }
      });

      return {
        write(bytes) {
          if (socket.writable) {
            socket.write(bytes);
          }
        },
        close() {
          isClosedByCaller = true;
          socket.destroy();
        },
      };
    },
  };
}
