import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { clients, seedDocument, USER_ID } from './rulesEnvironment';

const PRIVATE_COLLECTIONS = [
  'purchases',
  'rateLimits',
  'signInCodes',
  'undeclaredCollection',
];
const FIELDS = { ownerId: USER_ID, expiresAt: new Date('2100-01-01') };

describe('an entitlement', () => {
  const path = `entitlements/${USER_ID}`;
  beforeEach(() => seedDocument(path, FIELDS));

  test('can be read by its owner', () =>
    assertSucceeds(getDoc(doc(clients.phone, path))));

  test.each(['otherPhone', 'companion', 'unauthenticated'])(
    'cannot be read by %s',
    caller => assertFails(getDoc(doc(clients[caller], path))),
  );
});

test.each(PRIVATE_COLLECTIONS)('a phone cannot read from %s', async name => {
  await seedDocument(`${name}/${USER_ID}`, FIELDS);
  await assertFails(getDoc(doc(clients.phone, name, USER_ID)));
});

describe.each(['entitlements', ...PRIVATE_COLLECTIONS])('in %s', name => {
  const path = `${name}/${USER_ID}`;

  test('a phone cannot create', () =>
    assertFails(setDoc(doc(clients.phone, path), FIELDS)));

  test('a phone cannot update', async () => {
    await seedDocument(path, FIELDS);
    await assertFails(updateDoc(doc(clients.phone, path), FIELDS));
  });

  test('a phone cannot delete', async () => {
    await seedDocument(path, FIELDS);
    await assertFails(deleteDoc(doc(clients.phone, path)));
  });

  test('a phone cannot list', () =>
    assertFails(getDocs(collection(clients.phone, name))));
});
