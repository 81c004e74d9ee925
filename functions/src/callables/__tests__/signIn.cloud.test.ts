import { createUserWithEmailAndPassword } from 'firebase/auth';
import { decodeJwt } from 'jose';
import { createEmulatorClient } from '../../../../dev/cloud/emulatorClient';
import { SINGLE_MAIL_ADDRESS_PREFIX } from '../../../../dev/cloud/inbox';
import {
  getHashedPath,
  mergeDocument,
  readDocument,
} from '../../../../tests/support/cloud/adminFirestore';
import {
  exhaustRateLimit,
  postToCallable,
} from '../../../../tests/support/cloud/callables';
import {
  createTestEmail,
  getCloudAddress,
  readInbox,
  waitForSignInCode,
} from '../../../../tests/support/cloud/emulators';
import { generateIdentity } from '../../../../tests/support/cloud/endpoints';

const { relaySecret, endpointId } = generateIdentity();
let email;

beforeEach(() => {
  email = createTestEmail();
});

function requestCode(headers) {
  return postToCallable(
    'requestSignInCode',
    { email, language: 'en' },
    headers,
  );
}

async function receiveCode() {
  await requestCode();
  return waitForSignInCode(email);
}

function verifyCode(code, headers) {
  return postToCallable(
    'verifySignInCode',
    { email, code, relaySecret },
    headers,
  );
}

/** Resolves `accepted`, or the reason for the rejection. */
async function attemptCode(code) {
  const { error } = await verifyCode(code);
  return error ? error.details?.reason : 'accepted';
}

function attemptConcurrently(code, callCount) {
  return Promise.all(
    Array.from({ length: callCount }, () => attemptCode(code)),
  );
}

async function receiveTokenPayload() {
  const { result } = await verifyCode(await receiveCode());
  return decodeJwt(result.customToken);
}

/** Resolves the uid. */
async function createUnverifiedUser() {
  const client = createEmulatorClient(getCloudAddress());
  const { user } = await createUserWithEmailAndPassword(
    client.auth,
    email,
    'password',
  );
  await client.close();
  return user.uid;
}

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

describe('a sign-in code', () => {
  test('yields a token with the phone role and the id of relaySecret', async () => {
    const { claims } = await receiveTokenPayload();

    expect(claims).toEqual({ role: 'phone', endpointId });
  });

  test('signs in to the existing account of its address', async () => {
    const firstToken = await receiveTokenPayload();
    const secondToken = await receiveTokenPayload();

    expect(secondToken.uid).toBe(firstToken.uid);
  });

  test('does not sign in to an unverified user with its address', async () => {
    const unverifiedUserId = await createUnverifiedUser();

    const { uid } = await receiveTokenPayload();

    expect(uid).not.toBe(unverifiedUserId);
  });

  test('stays valid if the next code cannot be sent', async () => {
    email = SINGLE_MAIL_ADDRESS_PREFIX + email;
    const code = await receiveCode();

    expect((await requestCode()).error.status).toBe('INTERNAL');

    expect(await attemptCode(code)).toBe('accepted');
  });

  test('is stored only as a salted hash', async () => {
    await requestCode();

    const storedCode = await readDocument(getHashedPath('signInCodes', email));
    expect(Object.keys(storedCode).sort()).toEqual([
      'attemptCount',
      'codeHash',
      'expiresAt',
      'salt',
    ]);
    expect(storedCode.codeHash.toUint8Array()).toHaveLength(32);
  });

  test('differs between requests', async () => {
    const codes = [
      await receiveCode(),
      await receiveCode(),
      await receiveCode(),
    ];

    expect(new Set(codes).size).toBeGreaterThan(1);
  });

  test('does not work for another address', async () => {
    const code = await receiveCode();
    email = createTestEmail();

    expect(await attemptCode(code)).toBe('expiredCode');
  });

  test('expires 10 minutes after it is issued', async () => {
    const requestedAt = Date.now();
    await requestCode();

    const { expiresAt } = await readDocument(
      getHashedPath('signInCodes', email),
    );
    const issuedAt = expiresAt.toMillis() - 10 * 60_000;
    expect(issuedAt).toBeGreaterThanOrEqual(requestedAt);
    expect(issuedAt).toBeLessThanOrEqual(Date.now());
  });

  test('does not work after its expiry', async () => {
    const code = await receiveCode();
    await mergeDocument(getHashedPath('signInCodes', email), {
      expiresAt: new Date(),
    });

    expect(await attemptCode(code)).toBe('expiredCode');
  });

  test('works once, also under concurrent calls', async () => {
    const outcomes = await attemptConcurrently(await receiveCode(), 3);

    expect(outcomes.sort()).toEqual(['accepted', 'expiredCode', 'expiredCode']);
  });

  test.each([
    [4, 'accepted'],
    [5, 'expiredCode'],
  ])('after %i wrong attempts yields %s', async (wrongCount, expected) => {
    const code = await receiveCode();
    for (let index = 0; index < wrongCount; index += 1) {
      expect(await attemptCode(getWrongCode(code))).toBe('wrongCode');
    }

    expect(await attemptCode(code)).toBe(expected);
  });

  test('grants its last attempt to one of several concurrent calls', async () => {
    const code = await receiveCode();
    await mergeDocument(getHashedPath('signInCodes', email), {
      attemptCount: 4,
    });

    const outcomes = await attemptConcurrently(getWrongCode(code), 3);

    expect(outcomes.sort()).toEqual([
      'expiredCode',
      'expiredCode',
      'wrongCode',
    ]);
  });
});

describe('rate limits', () => {
  test('an address receives 5 codes, also under concurrent calls', async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()]);
    await Promise.all([requestCode(), requestCode(), requestCode()]);

    const { mails } = await readInbox();
    expect(mails.filter(mail => mail.to === email)).toHaveLength(5);
  });

  test('an address has a daily limit', async () => {
    await exhaustRateLimit('dailyCodesPerEmail', email);

    expect((await requestCode()).error.status).toBe('RESOURCE_EXHAUSTED');
  });

  test('one network cannot exhaust the limit of an address', async () => {
    for (let index = 0; index < 5; index += 1) {
      await requestCode({ 'x-forwarded-for': '192.0.2.2' });
    }

    const response = await requestCode({ 'x-forwarded-for': '192.0.2.3' });

    expect(response).toEqual({ result: {} });
  });

  test('an address has a daily limit for each network', async () => {
    await exhaustRateLimit(
      'dailyCodesPerEmailAndNetwork',
      `${email}:192.0.2.2`,
    );

    const { error } = await requestCode({ 'x-forwarded-for': '192.0.2.2' });

    expect(error.status).toBe('RESOURCE_EXHAUSTED');
  });

  test('a limit ends with its window', async () => {
    await exhaustRateLimit('codesPerEmail', email, 0);

    expect(await requestCode()).toEqual({ result: {} });
  });

  test('a limited request leaves the current code valid', async () => {
    const code = await receiveCode();
    await exhaustRateLimit('codesPerEmail', email);
    await requestCode();

    expect(await attemptCode(code)).toBe('accepted');
  });

  test.each([
    ['codesPerNetwork', requestCode],
    ['verificationsPerNetwork', headers => verifyCode('000000', headers)],
  ])('%s limits a client address', async (limitName, callFunction) => {
    await exhaustRateLimit(limitName, '192.0.2.1');

    const { error } = await callFunction({ 'x-forwarded-for': '192.0.2.1' });

    expect(error.status).toBe('RESOURCE_EXHAUSTED');
  });
});
