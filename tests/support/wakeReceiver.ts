import { createNodeUdpService } from '../../dev/node/nodeUdpService';
import { startUdpReceiver } from './loopbackServers';

/** Binding port 9 requires root, so `udp` records each destination and then substitutes a free port. */
export async function startWakeReceiver() {
  const receiver = await startUdpReceiver();
  const destinations: string[] = [];
  const udp = {
    sendBroadcast(payload, address, port) {
      destinations.push(`${address}:${port}`);
      return createNodeUdpService().sendBroadcast(
        payload,
        address,
        receiver.port,
      );
    },
  };
  return { udp, destinations, datagrams: receiver.datagrams };
}
