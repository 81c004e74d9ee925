import { WAKE_ON_LAN_PORT } from '@unlatch/protocol';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

export async function sendMagicPacket(
  packet: Uint8Array,
  broadcastAddr: string,
  port = WAKE_ON_LAN_PORT,
): Promise<void> {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(), 'listening');
    socket.setBroadcast(true);
    await new Promise<void>((resolve, reject) =>
      socket.send(packet, port, broadcastAddr, error =>
        error ? reject(error) : resolve(),
      ),
    );
  } finally {
    socket.close();
  }
}
