import { deleteApp, initializeApp } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  initializeFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseConfig } from '../../deploymentConfig';

/** One Firebase app. An entry point creates it, and thereby selects the backend. */
export interface FirebaseClient {
  auth: Auth;
  functions: Functions;
  firestoreOrigin: string;
  /** The previous instance must have been terminated. */
  createFirestore(): Firestore;
  close(): Promise<void>;
}

export interface SessionOptions {
  /** Identifies the session in `persistence`, also the in-memory one. Open clients must not share it. */
  appName: string;
  persistence?: Persistence;
}

export function createFirebaseClient(
  { projectId, apiKey, functionsRegion }: FirebaseConfig,
  { appName, persistence = inMemoryPersistence }: SessionOptions,
): FirebaseClient {
  // Firestore logs each failed connection attempt; FirestoreConnection reports the state instead.
  setLogLevel('silent');
  const app = initializeApp({ projectId, apiKey }, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, functionsRegion),
    firestoreOrigin: 'https://firestore.googleapis.com',
    createFirestore: () => initializeFirestore(app, {}),
    close: () => deleteApp(app),
  };
}
