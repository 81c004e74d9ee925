import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseCloudAddress } from '../../dev/cloud/cloudAddress';
import { getCloudAddress } from '../support/cloud/emulators';

export const USER_ID = 'owner-uid';
export const OTHER_USER_ID = 'other-uid';
export const PHONE_ID = 'a'.repeat(32);
export const OTHER_PHONE_ID = 'b'.repeat(32);
export const COMPANION_ID = 'c'.repeat(32);
export const OTHER_COMPANION_ID = 'd'.repeat(32);

/** The uid and the claims of each signed-in caller. */
const TOKENS = {
  phone: [USER_ID, { role: 'phone', endpointId: PHONE_ID }],
  otherPhone: [OTHER_USER_ID, { role: 'phone', endpointId: OTHER_PHONE_ID }],
  secondPhoneOfOwner: [USER_ID, { role: 'phone', endpointId: 'e'.repeat(32) }],
  companion: ['companion-1', { role: 'companion', endpointId: COMPANION_ID }],
  otherCompanion: [
    'companion-2',
    { role: 'companion', endpointId: OTHER_COMPANION_ID },
  ],
  // A phone can pass its own relaySecret to createCompanionToken.
  companionWithPhoneId: [
    'companion-3',
    { role: 'companion', endpointId: PHONE_ID },
  ],
  userWithoutClaims: [USER_ID, {}],
};

let environment;

/** A Firestore client for each key of TOKENS, and `unauthenticated`. */
export const clients = {};

beforeAll(async () => {
  setLogLevel('silent');
  const { host, firestorePort } = parseCloudAddress(getCloudAddress());
  environment = await initializeTestEnvironment({
    projectId: 'demo-unlatch-rules',
    firestore: {
      host,
      port: firestorePort,
      rules: readFileSync(
        path.join(__dirname, '../../firestore.rules'),
        'utf8',
      ),
    },
  });
  clients.unauthenticated = environment.unauthenticatedContext().firestore();
  for (const [name, token] of Object.entries(TOKENS)) {
    clients[name] = environment.authenticatedContext(...token).firestore();
  }
});

beforeEach(() => environment.clearFirestore());

afterAll(() => environment.cleanup());

export function seedDocument(documentPath, fields) {
  return environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), documentPath), fields),
  );
}

export function omitField(fields, omittedName) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => name !== omittedName),
  );
}
