import { deploymentConfig } from '../../../deploymentConfig';
import { getErrorMessage } from '../companionError';
import type {
  ConnectRelay,
  RelayOptions,
  RelayTransport,
} from '../transport/transport';

/** Imports Firebase and opens the transport. */
export type LoadRelayTransport = (
  options: RelayOptions,
) => Promise<RelayTransport>;

/** The returned transport forwards calls, in order, once `loadTransport` has resolved. */
export function createRelayConnector(
  loadTransport: LoadRelayTransport,
): ConnectRelay {
  return options => {
    const loadedTransport = loadTransport(options).catch(error => {
      options.onStatusChange({
        state: 'offline',
        reason: `Cloud is not available in this build (${getErrorMessage(error)}).`,
      });
      return null;
    });

    return {
      sendEnvelope: async envelope =>
        (await loadedTransport)?.sendEnvelope(envelope),
      sendUnlockRequest: async envelope =>
        (await loadedTransport)?.sendUnlockRequest(envelope),
      cancelUnlockRequest: async envelope =>
        (await loadedTransport)?.cancelUnlockRequest(envelope),
      setPairingOffer: async pairingId =>
        (await loadedTransport)?.setPairingOffer(pairingId),
      async sendUnpair(envelope) {
        const transport = await loadedTransport;
        if (transport === null) {
          throw new Error('loadTransport failed, so the relay is unavailable');
        }
        await transport.sendUnpair(envelope);
      },
      close: async () => (await loadedTransport)?.close(),
    };
  };
}

export const connectDeployedRelay = createRelayConnector(async options => {
  const config = deploymentConfig.getFirebaseConfig();
  const { createFirebaseClient } = await import('@unlatch/relay');
  const { FirebaseRelayTransport } = await import('./firebaseRelayTransport');
  const client = createFirebaseClient(config, { appName: crypto.randomUUID() });
  return new FirebaseRelayTransport(client, options);
});
