import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {
  clients,
  COMPANION_ID,
  OTHER_COMPANION_ID,
  PHONE_ID,
  seedDocument,
} from './rulesEnvironment';

const OFFER_PATH = `pairingOffers/${'f'.repeat(32)}`;
const OFFER = { companionId: COMPANION_ID, ts: serverTimestamp() };

const getReference = caller => doc(clients[caller], OFFER_PATH);
const publishOffer = (caller, fields = {}) =>
  setDoc(getReference(caller), { ...OFFER, ...fields });

describe('a companion', () => {
  test('can publish an offer', () => assertSucceeds(publishOffer('companion')));

  test.each([
    ['a forged companionId', { companionId: OTHER_COMPANION_ID }],
    ['a client timestamp', { ts: new Date() }],
    ['an extra field', { pairingCode: 'code' }],
  ])('cannot publish an offer with %s', (_description, fields) =>
    assertFails(publishOffer('companion', fields)),
  );

  test('cannot publish under a malformed id', () =>
    assertFails(setDoc(doc(clients.companion, 'pairingOffers/1'), OFFER)));

  test('can delete a missing offer', () =>
    assertSucceeds(deleteDoc(getReference('companion'))));
});

test('a phone cannot publish an offer', () =>
  assertFails(publishOffer('phone', { companionId: PHONE_ID })));

test('an unauthenticated client cannot publish an offer', () =>
  assertFails(publishOffer('unauthenticated')));

describe('an offer', () => {
  beforeEach(() => seedDocument(OFFER_PATH, OFFER));

  test('can be read by a phone that knows its id', () =>
    assertSucceeds(getDoc(getReference('phone'))));

  test.each(['otherCompanion', 'userWithoutClaims', 'unauthenticated'])(
    'cannot be read by %s',
    caller => assertFails(getDoc(getReference(caller))),
  );

  test('cannot be listed', () =>
    assertFails(getDocs(collection(clients.phone, 'pairingOffers'))));

  test('can be published again by its companion', () =>
    assertSucceeds(publishOffer('companion')));

  test('cannot be replaced by another companion', () =>
    assertFails(
      publishOffer('otherCompanion', { companionId: OTHER_COMPANION_ID }),
    ));

  test('can be deleted by its companion', () =>
    assertSucceeds(deleteDoc(getReference('companion'))));

  test.each(['otherCompanion', 'phone', 'unauthenticated'])(
    'cannot be deleted by %s',
    caller => assertFails(deleteDoc(getReference(caller))),
  );
});
