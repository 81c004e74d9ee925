import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';
import { hash } from 'node:crypto';
import {
  EMULATOR_CONFIG,
  parseCloudAddress,
} from '../../../dev/cloud/cloudAddress';
import { getCloudAddress } from './emulators';

const { host, firestorePort } = parseCloudAddress(getCloudAddress());
const app = initializeApp(EMULATOR_CONFIG, 'admin');
const firestore = getFirestore(app);
// The emulator does not apply the rules to this token.
connectFirestoreEmulator(firestore, host, firestorePort, {
  mockUserToken: 'owner',
});

afterAll(() => deleteApp(app));

/** The path of a server-only document, whose id is the hash of `key`. */
export function getHashedPath(collectionName: string, key: string) {
  return `${collectionName}/${hash('sha256', key)}`;
}

/** Resolves undefined if the document does not exist. */
export async function readDocument(path: string) {
  return (await getDoc(doc(firestore, path))).data();
}

export async function readCollection(name: string) {
  const { docs } = await getDocs(collection(firestore, name));
  return docs.map(snapshot => snapshot.data());
}

export function mergeDocument(path: string, fields: object) {
  return setDoc(doc(firestore, path), fields, { merge: true });
}
