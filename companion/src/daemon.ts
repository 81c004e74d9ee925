import type { Clock, CryptoPrimitives, Timeouts } from '@unlatch/protocol';
import { isDeepStrictEqual } from 'node:util';
import { getErrorMessage } from './companionError';
import { Companion } from './core/companion';
import { DEFAULT_FLOOD_LIMITS, type FloodLimits } from './core/dependencies';
import { LocalServer } from './local/localServer';
import { FileLogger } from './log/fileLogger';
import { Advertisement } from './network/advertisement';
import type { Network } from './network/network';
import type { LocalListener, Platform } from './platform/platform';
import { openFileStateStore } from './state/fileStateStore';
import { LanServer } from './transport/lanServer';
import type { ConnectRelay } from './transport/transport';

export interface DaemonDependencies {
  platform: Platform;
  network: Network;
  /** Null disables Cloud. */
  connectRelay: ConnectRelay | null;
  crypto: CryptoPrimitives;
  clock: Clock;
  timeouts: Timeouts;
  floodLimits?: FloodLimits;
  stateDirectory: string;
  /** 0 selects a free port. */
  port: number;
  /** Called when the service manager asks the daemon to stop without a signal. */
  onShutdownRequest?(): void;
}

export interface Daemon {
  companion: Companion;
  lanPort: number;
  stop(): Promise<void>;
  /** Writes `error` and all queued entries to the log before it returns. */
  logFatalError(error: unknown): void;
}

type Cleanup = () => void | Promise<void>;

/**
 * Reports each change of the set of paired users to `listener`, one call at a time.
 * Returns a function that resolves when `listener` is up to date.
 */
function reportPairedUsers(
  { repository, events, dependencies }: Companion,
  listener: LocalListener,
): () => Promise<void> {
  let reportedUsers: string[] | null = null;
  let lastReport = Promise.resolve();

  function reportChange(): void {
    const users = repository.listUsers();
    if (isDeepStrictEqual(users, reportedUsers)) {
      return;
    }
    reportedUsers = users;
    lastReport = lastReport
      .then(() => listener.setPairedUsers(users))
      .catch(error =>
        dependencies.logger.logEvent('localSocketFailed', {
          error: getErrorMessage(error),
        }),
      );
  }

  events.on('stateChange', reportChange);
  reportChange();
  return () => lastReport;
}

/** Appends the cleanup of each component to `cleanups` as soon as that component has started. */
async function startComponents(
  dependencies: DaemonDependencies,
  logger: FileLogger,
  cleanups: Cleanup[],
): Promise<Companion> {
  const { platform, network, crypto, stateDirectory } = dependencies;

  // The listener is the lock on stateDirectory, so it starts before the state file is opened.
  const localServer = new LocalServer(dependencies, logger);
  const localListener = await platform.listenForLocalClients({
    stateDirectory,
    logger,
    onClient: (stream, caller) => localServer.acceptClient(stream, caller),
    onShutdownRequest: () => dependencies.onShutdownRequest?.(),
  });
  cleanups.push(() => localListener.close());
  cleanups.push(() => localServer.close());
  const store = openFileStateStore(stateDirectory, crypto);

  const lanServer = new LanServer(logger);
  const lanPort = await lanServer.listen(dependencies.port, network.listenHost);
  const companion = new Companion({
    ...dependencies,
    floodLimits: dependencies.floodLimits ?? DEFAULT_FLOOD_LIMITS,
    logger,
    store,
    lanPort,
  });
  lanServer.serveConnections(companion.lan);

  const { companionId, events, pairing } = companion;
  const advertisement = new Advertisement(
    network,
    { companionId, lanPort },
    logger,
  );
  events.on('pairingSessionChange', () =>
    advertisement.setPairingId(pairing.getSession()?.pairingId ?? null),
  );
  cleanups.push(() => advertisement.close());

  const waitForLocalListener = reportPairedUsers(companion, localListener);
  cleanups.push(waitForLocalListener);
  cleanups.push(async () => {
    await Promise.all([lanServer.close(), companion.stop()]);
    logger.logEvent('daemonStopped');
  });
  await waitForLocalListener();

  localServer.serveRequests({ companion, advertisement, waitForLocalListener });
  logger.logEvent('daemonStarted', { lanPort });
  return companion;
}

/** Resolves once phones and local clients can connect. A failed start releases everything. */
export async function startDaemon(
  dependencies: DaemonDependencies,
): Promise<Daemon> {
  const { platform, stateDirectory, clock } = dependencies;
  await platform.prepareStateDirectory(stateDirectory);
  const logger = new FileLogger(stateDirectory, clock);
  const cleanups: Cleanup[] = [() => logger.flush()];

  async function runCleanups(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  function logFatalError(error: unknown): void {
    logger.logEvent('daemonFailed', { error: getErrorMessage(error) });
    logger.flushSync();
  }

  try {
    const companion = await startComponents(dependencies, logger, cleanups);
    const { lanPort } = companion.dependencies;
    return { companion, lanPort, stop: runCleanups, logFatalError };
  } catch (error) {
    logFatalError(error);
    await runCleanups();
    throw error;
  }
}
