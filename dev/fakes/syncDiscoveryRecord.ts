import { derivePairingId, type CryptoPrimitives } from '@unlatch/protocol';
import type {
  DevCompanion,
  DevCompanionState,
} from '../companion/devCompanionTypes';
import type { FakeDiscovery } from './fakeDiscovery';

/** Gives `discovery` the mDNS record that a companion in `state` advertises. */
export function syncDiscoveryRecord(
  discovery: FakeDiscovery,
  crypto: CryptoPrimitives,
  { companionId, lanPort }: Pick<DevCompanion, 'companionId' | 'lanPort'>,
  state: DevCompanionState,
): void {
  if (!state.isRunning) {
    discovery.removeRecord(companionId);
    return;
  }
  discovery.publishRecord({
    companionId,
    lanPort,
    addresses: ['127.0.0.1'],
    pairingId: state.pairing
      ? derivePairingId(crypto, state.pairing.pairingCode)
      : undefined,
  });
}
