import { createFirebaseClient, type FirebaseClient } from '@unlatch/relay';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { EMULATOR_CONFIG, parseCloudAddress } from './cloudAddress';

let clientCount = 0;

export function createEmulatorClient(
  address: string,
  persistence?: Persistence,
): FirebaseClient {
  const { host, authPort, firestorePort, functionsPort } =
    parseCloudAddress(address);
  clientCount += 1;
  const client = createFirebaseClient(EMULATOR_CONFIG, {
    appName: persistence ? 'persistent' : `ephemeral-${clientCount}`,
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
