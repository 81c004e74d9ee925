import type { RelayTiming } from '@unlatch/relay';
import { createRelayConnector } from '../../companion/src/relay/connectRelay';
import type { ConnectRelay } from '../../companion/src/transport/transport';

/** The release relay transport, connected to the emulators. */
export function createEmulatorRelayConnector(
  address: string,
  timing?: RelayTiming,
): ConnectRelay {
  return createRelayConnector(async options => {
    const { createEmulatorClient } = await import('./emulatorClient');
    const { FirebaseRelayTransport } =
      await import('../../companion/src/relay/firebaseRelayTransport');
    return new FirebaseRelayTransport(
      createEmulatorClient(address),
      options,
      timing,
    );
  });
}
