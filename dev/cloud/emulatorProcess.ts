import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import path from 'node:path';
import { EMULATOR_CONFIG } from './cloudAddress';
import { listenOnLoopback, LOOPBACK_HOST } from './ports';

const DISCOVERY_TIMEOUT_SECONDS = 120;
/** The Functions emulator starts one Node process for each concurrent call. */
const MAX_CONCURRENT_CALL_COUNT = 6;

interface EmulatorOptions {
  projectDirectory: string;
  host: string;
  inboxUrl: URL;
  signal?: AbortSignal;
}

/** Keeps the CLI on this machine and away from the developer's Firebase login. */
function buildEnvironment({
  projectDirectory,
  host,
  inboxUrl,
}: EmulatorOptions) {
  return {
    ...process.env,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: projectDirectory,
    FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
    FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_CALL_COUNT),
    GCE_METADATA_HOST: inboxUrl.host,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    VSCODE_WEBHOOK_PORT: inboxUrl.port,
    XDG_CONFIG_HOME: projectDirectory,
    // The CLI's message of the day cannot be disabled, so the inbox acts as a proxy that refuses it.
    https_proxy: inboxUrl.origin,
    no_proxy: `${host},${LOOPBACK_HOST},localhost`,
  };
}

function spawnWithLogFile(
  cliArguments: string[],
  options: { cwd: string; env: NodeJS.ProcessEnv },
  logPath: string,
): ChildProcess {
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn('firebase', cliArguments, {
    ...options,
    // Ctrl+C must not reach the CLI: a second signal makes it exit without stopping its children.
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  return child;
}

/**
 * Starts the emulators of `projectDirectory`, and resolves the function that stops them.
 *
 * `emulators:exec` runs a script once the emulators are ready, and stops them when it exits. The
 * script holds a connection to this process, so the emulators also stop if this process is killed.
 */
export async function startEmulatorProcess(
  options: EmulatorOptions,
): Promise<() => Promise<void>> {
  const { projectDirectory, signal } = options;
  signal?.throwIfAborted();
  const controlServer = createServer();
  const controlPort = await listenOnLoopback(controlServer);
  const script = `node -e "net.connect(${controlPort}, '${LOOPBACK_HOST}').resume()"`;
  const logPath = path.join(projectDirectory, 'emulators.log');
  const child = spawnWithLogFile(
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_CONFIG.projectId}`,
      script,
    ],
    {
      cwd: projectDirectory,
      env: buildEnvironment(options),
    },
    logPath,
  );
  const exit = once(child, 'exit');
  const interruptStartup = () => child.kill('SIGINT');
  signal?.addEventListener('abort', interruptStartup);

  try {
    const controlSocket = await Promise.race([
      once(controlServer, 'connection').then(([socket]) => socket as Socket),
      exit.then(() => null),
    ]);
    if (controlSocket === null) {
      signal?.throwIfAborted();
      throw new Error(
        `The Firebase CLI exited during startup:\n${readFileSync(logPath, 'utf8')}`,
      );
    }
    return async () => {
      controlSocket.destroy();
      await exit;
    };
  } finally {
    signal?.removeEventListener('abort', interruptStartup);
    controlServer.close();
  }
}
