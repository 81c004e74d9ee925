import fc from 'fast-check';
import { decodeBase64 } from '../bytes';
import { decryptEnvelope, encryptEnvelope } from '../envelope';
import { encodeLanFrame } from '../lanFrame';
import {
  assertProperty,
  crypto,
  flipBit,
  keyArbitrary,
  vectors,
} from './fixtures';

const envelope = vectors.envelope.expected;
const key = decodeBase64(vectors.envelope.key);
const message = JSON.parse(vectors.envelope.plaintext);
const unlockRequest = {
  type: 'unlockRequest',
  kind: 'sudo',
  nonce: vectors.replyUnlockKey.nonce,
  expiresAt: 60_000,
  sentAt: 0,
  publicKey: vectors.replyUnlockKey.requestPublicKey,
  user: 'testuser',
};

function roundTripMessage(sentMessage, channelKey = key) {
  return decryptEnvelope(
    crypto,
    channelKey,
    encryptEnvelope(crypto, channelKey, envelope, sentMessage),
  );
}

test('encryption matches the vector', () => {
  const fixedIvCrypto = {
    ...crypto,
    generateRandomBytes: () => decodeBase64(envelope.iv),
  };

  expect(encryptEnvelope(fixedIvCrypto, key, envelope, message)).toEqual(
    envelope,
  );
});

test('decryption matches the vector', () => {
  expect(decryptEnvelope(crypto, key, envelope)).toEqual(message);
});

test('a request with any command round-trips under any key', () => {
  assertProperty(
    fc.property(
      keyArbitrary,
      fc.string({ unit: 'binary', maxLength: 512 }),
      (channelKey, command) => {
        expect(
          roundTripMessage({ ...unlockRequest, command }, channelKey),
        ).toEqual({ ...unlockRequest, command });
      },
    ),
  );
});

test('each envelope has a new iv', () => {
  expect(encryptEnvelope(crypto, key, envelope, message).iv).not.toBe(
    encryptEnvelope(crypto, key, envelope, message).iv,
  );
});

test.each([
  ['to', envelope.from],
  ['from', envelope.to],
  ['reqId', crypto.generateUuid()],
])('an envelope with an altered %s is ignored', (fieldName, value) => {
  expect(
    decryptEnvelope(crypto, key, { ...envelope, [fieldName]: value }),
  ).toBeNull();
});

test.each(['ct', 'iv'])(
  'an envelope with any flipped bit in %s is ignored',
  fieldName => {
    assertProperty(
      fc.property(fc.nat(), bitIndex => {
        expect(
          decryptEnvelope(crypto, key, {
            ...envelope,
            [fieldName]: flipBit(envelope[fieldName], bitIndex),
          }),
        ).toBeNull();
      }),
    );
  },
);

test('an unknown message type is ignored', () => {
  expect(roundTripMessage({ type: 'reboot' })).toBeNull();
});

test('an unknown field is removed', () => {
  expect(roundTripMessage({ ...message, priority: 1 })).toEqual(message);
});

test('a request with an oversized command is ignored', () => {
  expect(
    roundTripMessage({ ...unlockRequest, command: 'x'.repeat(1025) }),
  ).toBeNull();
});

test('any JSON value that is not a message is ignored', () => {
  assertProperty(
    fc.property(fc.jsonValue(), value => {
      expect(roundTripMessage(value)).toBeNull();
    }),
  );
});

test('the largest configuration that the phone can enter fits in one frame', () => {
  const sshHosts = Array.from({ length: 20 }, () => ({
    id: crypto.generateUuid(),
    hostname: 'h'.repeat(255),
    user: '\u4e00'.repeat(255),
  }));
  const configure = encryptEnvelope(crypto, key, envelope, {
    type: 'configure',
    sequence: 1,
    mode: 'cloud',
    sshHosts,
  });

  expect(encodeLanFrame(configure).length).toBeLessThanOrEqual(32 * 1024);
});
