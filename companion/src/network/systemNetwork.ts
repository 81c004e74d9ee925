import { networkInterfaces } from 'node:os';
import { selectLanAddresses } from './lanAddresses';
import { startMdnsAdvertiser } from './mdnsAdvertiser';
import type { Network } from './network';
import { sendMagicPacket } from './sendMagicPacket';

export const systemNetwork: Network = {
  listenHost: undefined,
  getLanAddresses: () => selectLanAddresses(networkInterfaces()),
  startAdvertiser: startMdnsAdvertiser,
  sendMagicPacket,
};
