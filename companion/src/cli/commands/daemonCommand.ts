import { DEFAULT_TIMEOUTS, systemClock } from '@unlatch/protocol';
import { Console } from 'node:console';
import { startDaemon } from '../../daemon';
import { createDeferred } from '../../deferred';
import { nodeCrypto } from '../../nodeCrypto';
import { warmUpUnlockPath } from '../../warmUp';
import type { CliContext } from '../cliContext';

/** Uses neither standard input nor standard output, which carry the local clients on Windows. */
export async function runDaemonCommand(
  { platform, stateDirectory, loadConnectivity }: CliContext,
  port: number,
): Promise<void> {
  // ciao and Firebase print diagnostics with console.log.
  globalThis.console = new Console(process.stderr);

  const shutdownRequest = createDeferred();
  const onShutdownRequest = () => shutdownRequest.resolve();
  // A signal can arrive twice, from the terminal and from a parent process that forwards it.
  process.on('SIGINT', onShutdownRequest);
  process.on('SIGTERM', onShutdownRequest);

  const daemon = await startDaemon({
    ...(await loadConnectivity()),
    platform,
    crypto: nodeCrypto,
    clock: systemClock,
    timeouts: DEFAULT_TIMEOUTS,
    stateDirectory,
    port,
    onShutdownRequest,
  });
  // The process still exits, and the service manager restarts it.
  process.on('uncaughtExceptionMonitor', daemon.logFatalError);
  warmUpUnlockPath(nodeCrypto);
  console.error(`Unlatch is listening on port ${daemon.lanPort}.`);

  await shutdownRequest.promise;
  await daemon.stop();
  // An mDNS start that is still in progress would keep the event loop alive.
  process.exit();
}
