import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { UdpService } from '../../src/services/udpService';
import { isLoopbackAddress, type AddressPolicy } from './addressPolicy';

/** Rejects, without sending, a datagram for an address that `isAddressAllowed` rejects. */
export function createNodeUdpService(
  isAddressAllowed: AddressPolicy = isLoopbackAddress,
): UdpService {
  return {
    async sendBroadcast(payload, address, port) {
      if (!isAddressAllowed(address)) {
        throw new Error(`The address policy rejects address ${address}`);
      }
      const socket = createSocket('udp4');
      try {
        socket.bind(0, isLoopbackAddress(address) ? '127.0.0.1' : '0.0.0.0');
        await once(socket, 'listening');
        socket.setBroadcast(true);
        await new Promise<void>((resolve, reject) => {
          socket.send(payload, port, address, error =>
            error ? reject(error) : resolve(),
          );
        });
      } finally {
        socket.close();
      }
    },
  };
}
