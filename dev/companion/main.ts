/** The `unlatch` CLI on the fake platform and the loopback network. */
import type { DaemonConnectivity } from '../../companion/src/cli/cliContext';
import { createProgram } from '../../companion/src/cli/program';
import { runCommandLine } from '../../companion/src/cli/runCommandLine';
import { FakePlatform } from './fakePlatform';
import { loopbackNetwork } from './loopbackNetwork';

const platform = new FakePlatform();
// No command locks the fake computer, so it is always locked and Unlock now always works.
platform.findLockedSession = async () => ({
  unlock: async () => console.error('The session was unlocked.'),
});

const program = createProgram({ platform, loadConnectivity }).option(
  '--relay <address>',
  'for daemon: the Firebase emulators, as host:authPort,firestorePort,functionsPort',
);

async function loadConnectivity(): Promise<DaemonConnectivity> {
  const { relay } = program.opts<{ relay?: string }>();
  const { createEmulatorRelayConnector } =
    await import('../cloud/emulatorRelay');
  return {
    network: loopbackNetwork,
    connectRelay: relay ? createEmulatorRelayConnector(relay) : null,
  };
}

// npm runs a script in the package root, but a relative --state-dir starts where npm was invoked.
process.chdir(process.env.INIT_CWD ?? '.');
void runCommandLine(program);
