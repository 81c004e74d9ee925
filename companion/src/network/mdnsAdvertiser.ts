import { getResponder } from '@homebridge/ciao';
import { MDNS_SERVICE_TYPE } from '@unlatch/protocol';
import type { Advertiser, AdvertiserOptions } from './network';

export async function startMdnsAdvertiser({
  companionId,
  lanPort,
}: AdvertiserOptions): Promise<Advertiser> {
  // ciao throws an uncaught assertion for an IPv4 packet on an interface that has only IPv6.
  const responder = getResponder({ excludeIpv6Only: true });
  const service = responder.createService({
    // Also the host name, so it must differ from the one that the OS's own responder defends.
    name: `unlatch-${companionId.slice(0, 8)}`,
    type: MDNS_SERVICE_TYPE,
    port: lanPort,
    txt: { id: companionId },
  });
  try {
    await service.advertise();
  } catch (error) {
    await responder.shutdown();
    throw error;
  }
  return {
    setPairingId: pairingId =>
      service.updateTxt({ id: companionId, ...(pairingId && { pairingId }) }),
    close: () => responder.shutdown(),
  };
}
