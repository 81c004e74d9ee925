import type { ConnectionMode, MessageOf } from '@unlatch/protocol';
import type { AppServices } from '../services/appServices';
import type { PairingRoute } from '../services/pairing/pairingRoute';
import type { Device } from '../types/device';
import type { PairingTarget } from '../types/pairing';
import {
  cleanDisplayName,
  createUniqueName,
  truncateName,
} from '../validation/displayName';

interface PairingOutcome {
  target: PairingTarget;
  route: PairingRoute;
  offer: MessageOf<'pairOffer'>;
  mode: ConnectionMode;
}

export function getComputerName(offer: MessageOf<'pairOffer'>): string {
  return truncateName(cleanDisplayName(offer.name)) || offer.os;
}

/** Builds the record of a new pairing. A computer that is paired again keeps its id and settings. */
export function createPairedDevice(
  { clock, crypto }: Pick<AppServices, 'clock' | 'crypto'>,
  devices: Device[],
  { target, route, offer, mode }: PairingOutcome,
): Device {
  const previousDevice = devices.find(
    ({ companionId }) => companionId === route.companionId,
  );
  const retainedFields = previousDevice ?? {
    id: crypto.generateUuid(),
    name: createUniqueName(
      getComputerName(offer),
      devices.map(({ name }) => name),
    ),
    directUnlock: false,
    isWakeAddressCustom: false,
    createdAt: clock.getEpochMs(),
  };
  // New item names leave the previous keys intact if this pairing fails.
  const keyId = crypto.generateUuid();
  return {
    ...retainedFields,
    os: offer.os,
    mode,
    companionId: route.companionId,
    channelKeyRef: `channel.${keyId}`,
    unlockKeyRef: `unlock.${keyId}`,
    isUnlockKeyLost: false,
    lanHost: route.lanEndpoint?.host,
    lanPort: route.lanEndpoint?.port ?? target.lanPort,
    addresses: target.hosts,
    // The retained SSH hosts are new to this pairing, so a `configure` is due.
    sequences: { configure: previousDevice ? 1 : 0, startUnlock: 0, wake: 0 },
    synced: { sequence: 0, mode },
    isPasswordStale: false,
    sshHostIdsWithPassword: [],
  };
}
