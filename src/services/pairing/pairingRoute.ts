import { derivePairingId } from '@unlatch/protocol';
import type { ConnectionFailure } from '../../types/connection';
import type { PairingFailure, PairingTarget } from '../../types/pairing';
import type { AppServices } from '../appServices';
import type { TcpEndpoint } from '../tcpService';
import { getConnectionFailure } from '../transport/connectionError';
import type { LanServices } from '../transport/lanConnection';
import { diagnoseLanFailure, type LanTarget } from '../transport/lanDialer';
import { LanTransport } from '../transport/lanTransport';
import type { Transport } from '../transport/transport';
import type { PairingAttempt } from './pairingAttempt';
import { PairingError } from './pairingError';

/** The transport to the companion that shows a pairing code. */
export interface PairingRoute {
  companionId: string;
  transport: Transport;
  lanEndpoint?: TcpEndpoint;
}

function getPairingFailure(
  failure: ConnectionFailure,
  target: PairingTarget,
  isOnLocalNetwork: boolean,
): PairingFailure {
  switch (failure) {
    case 'appOutdated':
    case 'companionOutdated':
    case 'localNetworkDenied':
      return failure;
    case 'refused':
      return isOnLocalNetwork ? 'connectionRefused' : 'wrongNetwork';
    default:
      return isOnLocalNetwork && target.hosts.length === 0
        ? 'codeNotFound'
        : 'wrongNetwork';
  }
}

/** @throws PairingError */
export async function openLanRoute(
  services: LanServices & Pick<AppServices, 'crypto'>,
  attempt: PairingAttempt,
  target: PairingTarget,
  isOnLocalNetwork: boolean,
): Promise<PairingRoute> {
  // On iOS the first check shows the permission dialog, during which a dial would fail.
  if (
    (await attempt.waitUnlessAborted(
      services.discovery.checkLocalNetworkAccess(),
    )) === 'denied'
  ) {
    throw new PairingError('localNetworkDenied');
  }
  let lanTarget: LanTarget = {
    ...target,
    pairingId: derivePairingId(services.crypto, target.pairingCode),
  };
  const transport = new LanTransport(services, {
    getTarget: () => lanTarget,
    onConnectionLost: () => attempt.abort('connectionLost'),
  });
  attempt.addCleanup(() => transport.disconnect());
  try {
    const { connection, hello } = await attempt.waitUnlessAborted(
      transport.connect(),
    );
    const { companionId } = hello;
    // mDNS stops listing the pairingId, so a retry of `pairComplete` reconnects by address.
    lanTarget = {
      companionId,
      hosts: [connection.endpoint.host],
      lanPort: connection.endpoint.port,
    };
    return { companionId, transport, lanEndpoint: connection.endpoint };
  } catch (error) {
    const failure = await diagnoseLanFailure(
      services,
      getConnectionFailure(error),
    );
    throw new PairingError(
      getPairingFailure(failure, target, isOnLocalNetwork),
    );
  }
}
