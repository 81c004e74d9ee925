import type { DaemonDependencies } from '../daemon';
import type { Platform } from '../platform/platform';

export type DaemonConnectivity = Pick<
  DaemonDependencies,
  'network' | 'connectRelay'
>;

/** What an entry point injects into the CLI. */
export interface CliDependencies {
  platform: Platform;
  /** Called only by `daemon`, so that the other commands do not load mDNS or the relay. */
  loadConnectivity(): Promise<DaemonConnectivity>;
}

/** The dependencies and the global options of a command. */
export interface CliContext extends CliDependencies {
  stateDirectory: string;
  /** The value of `--user`. */
  typedUser: string | undefined;
}
