import { EventEmitter } from 'node:events';
import { hostname } from 'node:os';
import { win32 } from 'node:path';
import { CompanionError } from '../../companionError';
import type { Platform } from '../platform';
import { runProgram } from '../subprocess';
import { systemAccountApi } from './accountApi';
import { normalizeUser, resolveUser } from './accountNames';
import { verifyPassword } from './passwordVerifier';
import { connectToService } from './pipeClient';
import { listenThroughService } from './serviceListener';
import { runWindowsChecks } from './windowsChecks';
import { STATE_DIRECTORY } from './windowsPaths';

/** The service restricts access to one directory and serves one pipe. */
function assertServiceStateDirectory(stateDirectory: string): void {
  if (win32.relative(STATE_DIRECTORY, stateDirectory) !== '') {
    throw new CompanionError(
      'invalidInput',
      `On Windows, Unlatch always keeps its data in ${STATE_DIRECTORY}. Leave out --state-dir.`,
    );
  }
}

function assertStartedByService(): void {
  if (process.stdin.isTTY) {
    throw new CompanionError(
      'invalidInput',
      'On Windows, the Unlatch service runs the daemon. Run "Start-Service Unlatch".',
    );
  }
}

export function createWindowsPlatform(): Platform {
  const powerEvents = new EventEmitter<{ suspend: [] }>();

  return {
    os: 'windows',
    defaultStateDirectory: STATE_DIRECTORY,
    getComputerName: async () => hostname(),
    async prepareStateDirectory(stateDirectory) {
      assertStartedByService();
      assertServiceStateDirectory(stateDirectory);
    },

    resolveUser: typedName => resolveUser(systemAccountApi, typedName),
    normalizeUser,
    verifyPassword: (user, password) =>
      verifyPassword(systemAccountApi, user, password),
    findLockedSession: async () => null,

    // A service cannot read the keyboard, so the credential provider watches Ctrl+Alt.
    watchCancelHotkey: () => () => {},
    watchSuspend(onSuspend) {
      powerEvents.on('suspend', onSuspend);
      return () => powerEvents.off('suspend', onSuspend);
    },

    listenForLocalClients: async ({ onClient, onShutdownRequest }) =>
      listenThroughService({
        input: process.stdin,
        output: process.stdout,
        onClient,
        onShutdownRequest,
        onSuspend: () => powerEvents.emit('suspend'),
      }),
    async connectToDaemon(stateDirectory) {
      assertServiceStateDirectory(stateDirectory);
      return connectToService();
    },

    runDoctorChecks: () => runWindowsChecks(runProgram),
  };
}
