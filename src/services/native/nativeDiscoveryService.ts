import {
  hexIdSchema,
  MAX_ADDRESS_COUNT,
  MDNS_SERVICE_TYPE,
  portSchema,
  type CancelTimer,
  type Clock,
} from '@unlatch/protocol';
import ipaddr from 'ipaddr.js';
import Zeroconf, { type Service } from 'react-native-zeroconf';
import * as z from 'zod';
import type {
  DiscoveredCompanion,
  DiscoveryService,
} from '../discoveryService';

type CompanionListener = (companion: DiscoveredCompanion) => void;

const IDLE_TIMEOUT_MS = 5_000;
/** A browse restarts an older scan, which may have failed or missed a TXT record change. */
const MAX_SCAN_AGE_MS = 10_000;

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

/** Ignores a `service` that is unresolved or is not a companion's record. */
function reportService(service: Service, listener: CompanionListener): void {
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
}

/** Overlapping and consecutive browses share one native scan. */
export function createNativeDiscoveryService(clock: Clock): DiscoveryService {
  const zeroconf = new Zeroconf();
  const listeners = new Set<CompanionListener>();
  let scanExpiryMs = -Infinity;
  let cancelIdleTimer: CancelTimer | undefined;

  zeroconf.on('resolved', service => {
    listeners.forEach(listener => reportService(service, listener));
  });

  function stopScan(): void {
    scanExpiryMs = -Infinity;
    zeroconf.stop();
  }

  function ensureFreshScan(): void {
    cancelIdleTimer?.();
    if (clock.getMonotonicMs() >= scanExpiryMs) {
      scanExpiryMs = clock.getMonotonicMs() + MAX_SCAN_AGE_MS;
      zeroconf.scan({ type: MDNS_SERVICE_TYPE });
    }
  }

  function reportCachedServices(listener: CompanionListener): void {
    for (const service of Object.values(zeroconf.getServices())) {
      if (listeners.has(listener)) {
        reportService(service, listener);
      }
    }
  }

  return {
    browseCompanions(listener) {
      ensureFreshScan();
      listeners.add(listener);
      queueMicrotask(() => reportCachedServices(listener));
      return () => {
        const wasSubscribed = listeners.delete(listener);
        if (wasSubscribed && listeners.size === 0) {
          cancelIdleTimer = clock.startTimer(IDLE_TIMEOUT_MS, stopScan);
        }
      };
    },

    checkLocalNetworkAccess: () =>
      zeroconf
        .checkLocalNetworkAccess({ type: MDNS_SERVICE_TYPE })
        .catch(() => 'unknown' as const),
  };
}
