import { createFirebaseClient, type FirebaseClient } from '@unlatch/relay';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getApps } from 'firebase/app';
import { EMULATOR_CONFIG, parseCloudAddress } from './cloudAddress';

/** Takes the lowest unused index, so that a restarted app finds its persisted session. */
function findUnusedAppName(prefix: string): string {
  const usedNames = getApps().map(app => app.name);
  let index = 0;
  while (usedNames.includes(`${prefix}-${index}`)) {
    index += 1;
  }
  return `${prefix}-${index}`;
}

export function createEmulatorClient(
  address: string,
  persistence?: Persistence,
): FirebaseClient {
  const { host, authPort, firestorePort, functionsPort } =
    parseCloudAddress(address);
  const client = createFirebaseClient(EMULATOR_CONFIG, {
    appName: findUnusedAppName(persistence ? 'persistent' : 'ephemeral'),
    persistence,
  });
  connectAuthEmulator(client.auth, `http://${host}:${authPort}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(client.functions, host, functionsPort);
  return {
    ...client,
    createFirestore() {
      const firestore = client.createFirestore();
      connectFirestoreEmulator(firestore, host, firestorePort);
      return firestore;
    },
  };
}
