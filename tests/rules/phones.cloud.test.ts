import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_DEVICE_COUNT } from '@unlatch/protocol';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  clients,
  COMPANION_ID,
  omitField,
  OTHER_USER_ID,
  PHONE_ID,
  seedDocument,
  USER_ID,
} from './rulesEnvironment';

const PHONE_PATH = `phones/${PHONE_ID}`;
const PHONE = {
  ownerId: USER_ID,
  companionIds: [COMPANION_ID],
  pushToken: 'token',
  pushPlatform: 'apns',
};
const OTHER_CALLERS = [
  'otherPhone',
  'secondPhoneOfOwner',
  'companion',
  'companionWithPhoneId',
  'userWithoutClaims',
  'unauthenticated',
];

const getReference = caller => doc(clients[caller], PHONE_PATH);
const repeatCompanionId = count => Array(count).fill(COMPANION_ID);

describe('a phone', () => {
  test.each([
    ['an APNs token', {}],
    ['an APNs sandbox token', { pushPlatform: 'apnsSandbox' }],
    ['an FCM token', { pushPlatform: 'fcm' }],
    ['no push token', { pushToken: null, pushPlatform: null }],
    ['no companion', { companionIds: [] }],
    ['10 companions', { companionIds: repeatCompanionId(MAX_DEVICE_COUNT) }],
  ])('can register with %s', (_description, fields) =>
    assertSucceeds(setDoc(getReference('phone'), { ...PHONE, ...fields })),
  );

  test.each([
    ['a forged ownerId', { ownerId: OTHER_USER_ID }],
    ['an extra field', { role: 'admin' }],
    [
      '11 companions',
      { companionIds: repeatCompanionId(MAX_DEVICE_COUNT + 1) },
    ],
    ['a malformed companion id', { companionIds: ['z'.repeat(32)] }],
    ['two ids in one entry', { companionIds: [repeatCompanionId(2).join()] }],
    ['companionIds that is not a list', { companionIds: COMPANION_ID }],
    ['an unknown push platform', { pushPlatform: 'sms' }],
    ['a push token without a platform', { pushPlatform: null }],
    ['an oversized push token', { pushToken: 'a'.repeat(4097) }],
  ])('cannot register with %s', (_description, fields) =>
    assertFails(setDoc(getReference('phone'), { ...PHONE, ...fields })),
  );

  test.each(Object.keys(PHONE))('cannot register without %s', name =>
    assertFails(setDoc(getReference('phone'), omitField(PHONE, name))),
  );
});

test.each(OTHER_CALLERS)("%s cannot create the phone's document", caller =>
  assertFails(setDoc(getReference(caller), PHONE)),
);

describe("a phone's document", () => {
  beforeEach(() => seedDocument(PHONE_PATH, PHONE));

  test('can be read by that phone', () =>
    assertSucceeds(getDoc(getReference('phone'))));

  test('can be updated by that phone', () =>
    assertSucceeds(updateDoc(getReference('phone'), { companionIds: [] })));

  test('can be deleted by that phone', () =>
    assertSucceeds(deleteDoc(getReference('phone'))));

  test('can be replaced by that phone after it changed accounts', async () => {
    await seedDocument(PHONE_PATH, { ...PHONE, ownerId: OTHER_USER_ID });
    await assertSucceeds(setDoc(getReference('phone'), PHONE));
  });

  test('cannot be claimed by another user', () =>
    assertFails(
      updateDoc(getReference('otherPhone'), { ownerId: OTHER_USER_ID }),
    ));

  test.each(OTHER_CALLERS)('cannot be read by %s', caller =>
    assertFails(getDoc(getReference(caller))),
  );

  test.each(OTHER_CALLERS)('cannot be updated by %s', caller =>
    assertFails(updateDoc(getReference(caller), { companionIds: [] })),
  );

  test.each(OTHER_CALLERS)('cannot be deleted by %s', caller =>
    assertFails(deleteDoc(getReference(caller))),
  );

  test('cannot be listed', () => {
    const phones = collection(clients.phone, 'phones');
    return assertFails(getDocs(query(phones, where('ownerId', '==', USER_ID))));
  });
});
