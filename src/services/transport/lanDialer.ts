import { MAX_ADDRESS_COUNT, type Hello } from '@unlatch/protocol';
import type { ConnectionFailure } from '../../types/connection';
import { createDeferred, waitWithTimeout } from '../../utils/async';
import type { DiscoveredCompanion } from '../discoveryService';
import { ConnectionError, getConnectionFailure } from './connectionError';
import { LanConnection, type LanServices } from './lanConnection';

/** A companion is identified by `companionId`, or by `pairingId` when its code was typed. */
export interface LanTarget {
  companionId?: string;
  pairingId?: string;
  hosts: string[];
  lanPort: number;
}

export interface DialResult {
  connection: LanConnection;
  hello: Hello;
}

/** Bounds the sockets that forged mDNS records can make one dial open. */
const MAX_CONNECTION_COUNT = 3 * MAX_ADDRESS_COUNT;

/** When candidates fail differently, the one that got furthest is reported. */
const FAILURES_BY_PRIORITY: ConnectionFailure[] = [
  'appOutdated',
  'companionOutdated',
  'refused',
  'timeout',
];

function matchesTarget(
  record: DiscoveredCompanion,
  target: LanTarget,
): boolean {
  return target.companionId === undefined
    ? record.pairingId === target.pairingId
    : record.companionId === target.companionId;
}

/**
 * Connects to the known hosts and to those that mDNS reports, in parallel, and keeps the
 * first connection on which the expected companion sends `hello`. `cancellation` ends it early.
 * @throws ConnectionError
 */
export async function dialCompanion(
  services: LanServices,
  target: LanTarget,
  cancellation: Promise<void>,
): Promise<DialResult> {
  const connectionsByEndpoint = new Map<string, LanConnection>();
  const attempts: Promise<ConnectionFailure | null>[] = [];
  const firstSuccess = createDeferred<DialResult>();

  async function verifyHello(
    connection: LanConnection,
  ): Promise<ConnectionFailure | null> {
    const hello = await connection.waitForHello();
    if (
      target.companionId !== undefined &&
      hello.companionId !== target.companionId
    ) {
      return 'notFound';
    }
    firstSuccess.resolve({ connection, hello });
    return null;
  }

  function connectToHosts(hosts: string[], port: number): void {
    for (const host of hosts) {
      const endpointKey = `${host} ${port}`;
      if (
        !connectionsByEndpoint.has(endpointKey) &&
        connectionsByEndpoint.size < MAX_CONNECTION_COUNT
      ) {
        const connection = new LanConnection(services, { host, port });
        connectionsByEndpoint.set(endpointKey, connection);
        attempts.push(verifyHello(connection).catch(getConnectionFailure));
      }
    }
  }

  connectToHosts(target.hosts, target.lanPort);
  const stopBrowsing = services.discovery.browseCompanions(record => {
    if (matchesTarget(record, target)) {
      connectToHosts(record.addresses, record.lanPort);
    }
  });
  const successOrCancellation = Promise.race([
    firstSuccess.promise,
    cancellation.then(() => null),
  ]);
  await waitWithTimeout(
    services.clock,
    successOrCancellation,
    services.timeouts.discoveryTimeoutMs,
  );
  stopBrowsing();
  const result = await Promise.race([
    successOrCancellation,
    Promise.all(attempts).then(() => null),
  ]);

  for (const connection of connectionsByEndpoint.values()) {
    if (connection !== result?.connection) {
      connection.close();
    }
  }
  if (result) {
    return result;
  }
  const failures = await Promise.all(attempts);
  throw new ConnectionError(
    FAILURES_BY_PRIORITY.find(failure => failures.includes(failure)) ??
      'notFound',
  );
}

/** Replaces `failure` if the missing permission explains it. Only iOS has that permission. */
export async function diagnoseLanFailure(
  services: LanServices,
  failure: ConnectionFailure,
): Promise<ConnectionFailure> {
  return (await services.discovery.checkLocalNetworkAccess()) === 'denied'
    ? 'localNetworkDenied'
    : failure;
}
