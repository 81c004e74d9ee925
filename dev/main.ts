import { parseArgs } from 'node:util';
import * as z from 'zod';
import {
  getErrorMessage,
  getSystemErrorCode,
} from '../companion/src/companionError';
import { checkCloudPrerequisites } from './cloud/prerequisites';
import { DevStack } from './devStack';

const DEFAULT_PREVIEW_PORT = 8090;

const USAGE = `Usage: npm run dev [-- options]

  --port N   port of the preview (default ${DEFAULT_PREVIEW_PORT}; 0 selects a free port)
  --lan      open the companion and the emulators to a phone on the local network
  --help     print this text`;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_PREVIEW_PORT) },
      lan: { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  });
  const port = z.int().min(0).max(65535).safeParse(Number(values.port));
  if (!port.success) {
    throw new Error(
      `--port is "${values.port}", expected an integer from 0 to 65535.`,
    );
  }
  return { previewPort: port.data, isLan: values.lan, isHelp: values.help };
}

function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      // The listeners stay installed, because both the terminal and npm deliver each Ctrl+C.
      process.on(signalName, () => resolve());
    }
  });
}

function describeError(error: unknown): string {
  return getSystemErrorCode(error) === 'EADDRINUSE'
    ? `Port ${(error as { port: number }).port} is in use. Stop the other program, or run "npm run dev -- --port 0".`
    : getErrorMessage(error);
}

async function main(): Promise<void> {
  const { isHelp, ...options } = parseOptions();
  if (isHelp) {
    console.log(USAGE);
    return;
  }
  checkCloudPrerequisites();

  const startup = new AbortController();
  const stopRequest = waitForStopSignal().then(() => {
    console.log('\nStopping.');
    startup.abort();
  });

  const stack = new DevStack();
  try {
    console.log(
      'Starting the emulators and bundling the app. The first start takes a minute or two.',
    );
    const url = await stack.startServers({
      ...options,
      signal: startup.signal,
    });
    if (options.isLan) {
      console.log(
        'Every device on the local network can reach the companion and the emulators.',
      );
    }
    console.log(`\nUnlatch is running at ${url}\nPress Ctrl+C to stop.`);
    await stopRequest;
  } catch (error) {
    if (!startup.signal.aborted) {
      throw error;
    }
  } finally {
    await stack.stopServers();
  }
}

main().catch(error => {
  console.error(describeError(error));
  process.exitCode = 1;
});
