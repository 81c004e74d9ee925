import type {
  DevCompanion,
  DevCompanionOptions,
} from '../../dev/companion/devCompanionTypes';
import { startDevCompanion } from '../../dev/companion/startDevCompanion';
import { syncDiscoveryRecord } from '../../dev/fakes/syncDiscoveryRecord';
import type { FakeServices } from '../../dev/node/createFakeServices';
import { registerCleanup } from './cleanup';

/** Starts a real companion that shares the clock, timeouts and mDNS of the phone `services`. */
export async function startTestCompanion(
  { clock, crypto, discovery, timeouts }: FakeServices,
  options: DevCompanionOptions = {},
): Promise<DevCompanion> {
  const companion = await startDevCompanion({
    name: 'Workstation',
    clock,
    timeouts,
    ...options,
  });
  registerCleanup(() => companion.dispose());

  const syncRecord = () =>
    syncDiscoveryRecord(discovery, crypto, companion, companion.getState());
  registerCleanup(companion.subscribe(syncRecord));
  syncRecord();
  return companion;
}
