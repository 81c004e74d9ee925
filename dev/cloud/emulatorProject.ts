import { copyFile, mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '../../functions/bundleFunctions';
import {
  DEV_SETTINGS_FILE_NAME,
  type DevSettings,
} from '../functions/devSettings';
import type { CloudAddress } from './cloudAddress';
import { findFreePort, LOOPBACK_HOST } from './ports';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const RULES_FILE_NAME = 'firestore.rules';

async function findLoopbackEndpoint() {
  return { host: LOOPBACK_HOST, port: await findFreePort(LOOPBACK_HOST) };
}

async function buildFirebaseJson(address: CloudAddress) {
  const { host } = address;
  return {
    firestore: { rules: RULES_FILE_NAME },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: address.authPort },
      firestore: {
        host,
        port: address.firestorePort,
        websocketPort: await findFreePort(host),
      },
      functions: { host, port: address.functionsPort },
      // The CLI always starts these. Their default ports would collide with another run.
      eventarc: await findLoopbackEndpoint(),
      hub: await findLoopbackEndpoint(),
      logging: await findLoopbackEndpoint(),
      tasks: await findLoopbackEndpoint(),
      ui: { enabled: false },
      // The rules tests use a project of their own.
      singleProjectMode: false,
    },
  };
}

/** The directory is inside the repository, so that the functions resolve its node_modules. */
export async function createProjectDirectory(): Promise<string> {
  const parentDirectory = path.join(REPOSITORY_ROOT, 'build', 'emulators');
  await mkdir(parentDirectory, { recursive: true });
  return mkdtemp(path.join(parentDirectory, 'run-'));
}

/** Writes a Firebase project with the release rules and the dev functions. */
export async function writeEmulatorProject(
  projectDirectory: string,
  address: CloudAddress,
  settings: DevSettings,
): Promise<void> {
  const functionsDirectory = path.join(projectDirectory, 'functions');
  await bundleFunctions(
    path.join(REPOSITORY_ROOT, 'dev', 'functions', 'index.ts'),
    functionsDirectory,
  );
  await writeFile(
    path.join(functionsDirectory, DEV_SETTINGS_FILE_NAME),
    JSON.stringify(settings),
  );
  await copyFile(
    path.join(REPOSITORY_ROOT, RULES_FILE_NAME),
    path.join(projectDirectory, RULES_FILE_NAME),
  );
  await writeFile(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify(await buildFirebaseJson(address)),
  );
}
