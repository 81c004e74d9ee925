import type { Network } from '../../companion/src/network/network';
import { sendMagicPacket } from '../../companion/src/network/sendMagicPacket';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Sends nothing beyond loopback: no mDNS, and magic packets ignore `broadcastAddr`. */
export const loopbackNetwork: Network = {
  listenHost: LOOPBACK_ADDRESS,
  getLanAddresses: () => ({
    addresses: [LOOPBACK_ADDRESS],
    macAddress: '02:00:5E:10:00:01',
    broadcastAddr: LOOPBACK_ADDRESS,
  }),
  startAdvertiser: null,
  sendMagicPacket: packet => sendMagicPacket(packet, LOOPBACK_ADDRESS),
};
