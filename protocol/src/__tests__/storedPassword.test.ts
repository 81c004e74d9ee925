import fc from 'fast-check';
import {
  decryptPassword,
  encryptPassword,
  formatSshCredentialId,
  formatSshTarget,
} from '../storedPassword';
import {
  assertProperty,
  createCryptoForVector,
  crypto,
  decodeKeyPair,
  flipBit,
  vectors,
} from './fixtures';

const vector = vectors.storedPassword;
const unlockKeyPair = decodeKeyPair(vector.unlockKey, vector.unlockPublicKey);
const decryptionFailure = expect.objectContaining({ code: 'decryptionFailed' });

test('encryption matches the vector', () => {
  expect(
    encryptPassword(
      createCryptoForVector(vector),
      unlockKeyPair.publicKey,
      vector.credentialId,
      vector.password,
    ),
  ).toBe(vector.expected);
});

test('decryption matches the vector', () => {
  expect(
    decryptPassword(
      crypto,
      unlockKeyPair,
      vector.credentialId,
      vector.expected,
    ),
  ).toBe(vector.password);
});

test('any Unicode password round-trips', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'binary' }), password => {
      const encrypted = encryptPassword(
        crypto,
        unlockKeyPair.publicKey,
        vector.credentialId,
        password,
      );
      expect(
        decryptPassword(crypto, unlockKeyPair, vector.credentialId, encrypted),
      ).toBe(password);
    }),
  );
});

test('a password does not decrypt under another credentialId', () => {
  expect(() =>
    decryptPassword(crypto, unlockKeyPair, 'login:root', vector.expected),
  ).toThrow(decryptionFailure);
});

test('a password does not decrypt with another unlock key', () => {
  expect(() =>
    decryptPassword(
      crypto,
      crypto.generateKeyPair(),
      vector.credentialId,
      vector.expected,
    ),
  ).toThrow(decryptionFailure);
});

test('any flipped bit is detected', () => {
  assertProperty(
    fc.property(fc.nat(), bitIndex => {
      expect(() =>
        decryptPassword(
          crypto,
          unlockKeyPair,
          vector.credentialId,
          flipBit(vector.expected, bitIndex),
        ),
      ).toThrow(decryptionFailure);
    }),
  );
});

test('an SSH credentialId names the local user and the remote account', () => {
  expect(
    formatSshCredentialId(
      'testuser',
      formatSshTarget({ user: 'deploy', hostname: 'example.com' }),
    ),
  ).toBe('ssh:testuser:deploy@example.com');
});
