import UdpSockets from 'react-native-udp';
import type { UdpService } from '../udpService';

const EPHEMERAL_PORT = 0;

export const nativeUdpService: UdpService = {
  async sendBroadcast(payload, address, port) {
    const socket = UdpSockets.createSocket({ type: 'udp4' });
    try {
      await new Promise<void>((resolve, reject) => {
        // Android reports a plain object instead of an Error.
        function rejectSend({ message }: { message: string }): void {
          reject(
            new Error(`UDP send to ${address}:${port} failed: ${message}`),
          );
        }
        socket.on('error', rejectSend);
        socket.once('listening', () => {
          socket.setBroadcast(true);
          // Node's shorter overloads send zero bytes in this library.
          socket.send(payload, 0, payload.length, port, address, error =>
            error ? rejectSend(error) : resolve(),
          );
        });
        socket.bind(EPHEMERAL_PORT);
      });
    } finally {
      socket.close();
    }
  },
};
