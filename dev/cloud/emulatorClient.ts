import { createFirebaseClient, type FirebaseClient } from '@unlatch/relay';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  type FirestoreSettings,
} from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { EMULATOR_CONFIG, parseCloudAddress } from './cloudAddress';

const FLOW_CONTROL_WINDOW_BYTES = 256 * 1024;

let clientCount = 0;
let firestoreCount = 0;

/**
 * gRPC shares one plaintext connection, and its backoff, among channels with equal options.
 * A distinct option gives each instance its own connection, as TLS does in a deployment.
 */
function createDistinctSettings(): FirestoreSettings {
  firestoreCount += 1;
  return { grpcFlowControlWindow: FLOW_CONTROL_WINDOW_BYTES + firestoreCount };
}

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
    firestoreOrigin: `http://${host}:${firestorePort}`,
    createFirestore() {
      const firestore = initializeFirestore(
        client.auth.app,
        createDistinctSettings(),
      );
      connectFirestoreEmulator(firestore, host, firestorePort);
      return firestore;
    },
  };
}
