import {
  hexIdSchema,
  MAX_ADDRESS_COUNT,
  MDNS_SERVICE_TYPE,
  portSchema,
} from '@unlatch/protocol';
import ipaddr from 'ipaddr.js';
import Zeroconf from 'react-native-zeroconf';
import { z } from 'zod';
import type { DiscoveryService } from '../discoveryService';

const recordSchema = z.object({
  addresses: z.array(z.string()),
  port: portSchema,
  txt: z.object({ id: hexIdSchema, pairingId: hexIdSchema.optional() }),
});

/** An IPv6 link-local address needs a zone index, which the protocol's addresses do not have. */
function isConnectableAddress(address: string): boolean {
  return ipaddr.IPv6.isValid(address)
    ? ipaddr.IPv6.parse(address).range() !== 'linkLocal'
    : ipaddr.IPv4.isValidFourPartDecimal(address);
}

/** Each Zeroconf instance runs an independent native scan. */
export const nativeDiscoveryService: DiscoveryService = {
  browseCompanions(listener) {
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', service => {
      const { data: record } = recordSchema.safeParse(service);
      if (record) {
        listener({
          companionId: record.txt.id,
          pairingId: record.txt.pairingId,
          addresses: record.addresses
            .filter(isConnectableAddress)
            .slice(0, MAX_ADDRESS_COUNT),
          lanPort: record.port,
        });
      }
    });
    zeroconf.scan({ type: MDNS_SERVICE_TYPE });
    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },

  async checkLocalNetworkAccess() {
    const zeroconf = new Zeroconf();
    try {
      return await zeroconf.checkLocalNetworkAccess({
        type: MDNS_SERVICE_TYPE,
      });
    } catch {
      return 'unknown';
    } finally {
      zeroconf.removeDeviceListeners();
    }
  },
};
