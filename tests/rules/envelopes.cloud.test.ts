import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_CIPHERTEXT_LENGTH } from '@unlatch/protocol';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  clients,
  COMPANION_ID,
  omitField,
  OTHER_COMPANION_ID,
  OTHER_PHONE_ID,
  PHONE_ID,
  seedDocument,
  USER_ID,
} from './rulesEnvironment';

const REQUEST_ID = '11111111-1111-4111-8111-111111111111';
const ENVELOPE_PATH = `envelopes/${REQUEST_ID}`;
const TO_PHONE = {
  v: 1,
  to: PHONE_ID,
  from: COMPANION_ID,
  reqId: REQUEST_ID,
  ct: 'A'.repeat(64),
  iv: 'A'.repeat(16),
  ts: serverTimestamp(),
};
const TO_COMPANION = { ...TO_PHONE, to: COMPANION_ID, from: PHONE_ID };
const THIRD_PARTIES = [
  'otherPhone',
  'secondPhoneOfOwner',
  'otherCompanion',
  'userWithoutClaims',
  'unauthenticated',
];

const getReference = caller => doc(clients[caller], ENVELOPE_PATH);
const createEnvelope = (caller, fields) => setDoc(getReference(caller), fields);
const listEnvelopes = (caller, ...filters) =>
  getDocs(query(collection(clients[caller], 'envelopes'), ...filters));

function seedEntitlement(remainingMs) {
  return seedDocument(`entitlements/${USER_ID}`, {
    expiresAt: new Date(Date.now() + remainingMs),
  });
}

beforeEach(() =>
  seedDocument(`phones/${PHONE_ID}`, { companionIds: [COMPANION_ID] }),
);

describe('a companion', () => {
  test('can send to a phone that lists it, without an entitlement', () =>
    assertSucceeds(createEnvelope('companion', TO_PHONE)));

  test('can send a ct of the maximum length', () => {
    const ct = 'A'.repeat(MAX_CIPHERTEXT_LENGTH);
    return assertSucceeds(createEnvelope('companion', { ...TO_PHONE, ct }));
  });

  test('cannot send to a phone that does not list it', () => {
    const envelope = { ...TO_PHONE, from: OTHER_COMPANION_ID };
    return assertFails(createEnvelope('otherCompanion', envelope));
  });

  test.each([
    ['an unregistered recipient', { to: OTHER_PHONE_ID }],
    ['an extra field', { unlockKey: 'key' }],
    ['a state', { state: 'cancelled' }],
    ['an unknown version', { v: 2 }],
    ['a reqId other than its id', { reqId: REQUEST_ID.replace('1', '2') }],
    ['a client timestamp', { ts: new Date() }],
    ['an oversized ct', { ct: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 1) }],
    ['a ct that is not a string', { ct: ['A'] }],
    ['an oversized iv', { iv: 'A'.repeat(17) }],
  ])('cannot send an envelope with %s', (_description, fields) =>
    assertFails(createEnvelope('companion', { ...TO_PHONE, ...fields })),
  );

  test.each(Object.keys(TO_PHONE))('cannot send an envelope without %s', name =>
    assertFails(createEnvelope('companion', omitField(TO_PHONE, name))),
  );

  test('cannot send an envelope whose id is not a UUID', () => {
    const reference = doc(clients.companion, 'envelopes/1');
    return assertFails(setDoc(reference, { ...TO_PHONE, reqId: '1' }));
  });
});

describe('a phone', () => {
  test('with an entitlement can send to a listed companion', async () => {
    await seedEntitlement(600_000);
    await assertSucceeds(createEnvelope('phone', TO_COMPANION));
  });

  test('with an entitlement cannot send to an unlisted companion', async () => {
    await seedEntitlement(600_000);
    const envelope = { ...TO_COMPANION, to: OTHER_COMPANION_ID };
    await assertFails(createEnvelope('phone', envelope));
  });

  test('with an expired entitlement cannot send', async () => {
    await seedEntitlement(-1_000);
    await assertFails(createEnvelope('phone', TO_COMPANION));
  });

  test('without an entitlement cannot send', () =>
    assertFails(createEnvelope('phone', TO_COMPANION)));

  test('without an entitlement cannot send under a companion token', () =>
    assertFails(createEnvelope('companionWithPhoneId', TO_COMPANION)));

  test('cannot send under a companion token to a companion that is registered as a phone', async () => {
    await seedDocument(`phones/${COMPANION_ID}`, { companionIds: [PHONE_ID] });
    await assertFails(createEnvelope('companionWithPhoneId', TO_COMPANION));
  });
});

test.each(THIRD_PARTIES)('%s cannot send with a forged from', caller =>
  assertFails(createEnvelope(caller, TO_PHONE)),
);

describe('an envelope from companion to phone', () => {
  beforeEach(() => seedDocument(ENVELOPE_PATH, TO_PHONE));

  test.each(['companion', 'phone'])('can be read by %s', caller =>
    assertSucceeds(getDoc(getReference(caller))),
  );

  test.each(THIRD_PARTIES)('cannot be read by %s', caller =>
    assertFails(getDoc(getReference(caller))),
  );

  test('can be listed by its recipient', () =>
    assertSucceeds(listEnvelopes('phone', where('to', '==', PHONE_ID))));

  test('can be listed by its sender', () =>
    assertSucceeds(
      listEnvelopes('companion', where('from', '==', COMPANION_ID)),
    ));

  test.each(THIRD_PARTIES)('cannot be listed by %s', caller =>
    assertFails(listEnvelopes(caller, where('to', '==', PHONE_ID))),
  );

  test('cannot be listed without a filter', () =>
    assertFails(listEnvelopes('phone')));

  test('can be cancelled by its sender', () =>
    assertSucceeds(
      updateDoc(getReference('companion'), { state: 'cancelled' }),
    ));

  test.each(['phone', ...THIRD_PARTIES])('cannot be cancelled by %s', caller =>
    assertFails(updateDoc(getReference(caller), { state: 'cancelled' })),
  );

  test.each([
    ['another state', { state: 'approved' }],
    ['another field', { state: 'cancelled', ct: 'B' }],
  ])('cannot be updated with %s', (_description, fields) =>
    assertFails(updateDoc(getReference('companion'), fields)),
  );

  test('cannot have its cancellation removed', async () => {
    const reference = getReference('companion');
    await updateDoc(reference, { state: 'cancelled' });
    await assertFails(updateDoc(reference, { state: deleteField() }));
  });

  test('cannot be overwritten by its sender', () =>
    assertFails(createEnvelope('companion', TO_PHONE)));

  test('can be deleted by its sender', () =>
    assertSucceeds(deleteDoc(getReference('companion'))));

  test.each(['phone', ...THIRD_PARTIES])('cannot be deleted by %s', caller =>
    assertFails(deleteDoc(getReference(caller))),
  );
});

describe('a missing envelope', () => {
  test('can be read by an endpoint', () =>
    assertSucceeds(getDoc(getReference('companion'))));

  test('can be deleted by an endpoint', () =>
    assertSucceeds(deleteDoc(getReference('companion'))));

  test('cannot be read without a token', () =>
    assertFails(getDoc(getReference('unauthenticated'))));
});
