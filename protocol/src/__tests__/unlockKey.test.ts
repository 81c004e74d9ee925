import { decodeBase64, encodeBase64 } from '../bytes';
import { generateNonce } from '../keyDerivation';
import { decryptUnlockKey, encryptUnlockKey } from '../unlockKey';
import {
  createCryptoForVector,
  crypto,
  decodeKeyPair,
  vectors,
} from './fixtures';

const vector = vectors.replyUnlockKey;
const requestKeyPair = decodeKeyPair(
  vector.requestPrivateKey,
  vector.requestPublicKey,
);
const binding = {
  pairingKey: decodeBase64(vector.pairingKey),
  reqId: vector.reqId,
  nonce: vector.nonce,
};

test('encryption matches the vector', () => {
  expect(
    encryptUnlockKey(
      createCryptoForVector(vector),
      requestKeyPair.publicKey,
      binding,
      decodeBase64(vector.unlockKey),
    ),
  ).toBe(vector.expected);
});

test('decryption matches the vector', () => {
  expect(
    encodeBase64(
      decryptUnlockKey(crypto, requestKeyPair, binding, vector.expected),
    ),
  ).toBe(vector.unlockKey);
});

test.each([
  ['pairingKey', crypto.generateRandomBytes(32)],
  ['reqId', crypto.generateUuid()],
  ['nonce', generateNonce(crypto)],
])('a reply does not decrypt with another %s', (fieldName, value) => {
  expect(() =>
    decryptUnlockKey(
      crypto,
      requestKeyPair,
      { ...binding, [fieldName]: value },
      vector.expected,
    ),
  ).toThrow(expect.objectContaining({ code: 'decryptionFailed' }));
});
