import { decodeBase64, encodeBase64 } from '../bytes';
import { deriveEndpointId, deriveSharedSecret } from '../keyDerivation';
import {
  computeCommitment,
  computeTranscriptHash,
  derivePairingKeys,
} from '../pairingKeys';
import { crypto, decodeKeyPair, vectors } from './fixtures';

const { phoneId, companionId, phonePrivateKey, companionPrivateKey, expected } =
  vectors.pairing;
const phoneKeyPair = decodeKeyPair(phonePrivateKey, expected.phonePublicKey);
const companionKeyPair = decodeKeyPair(
  companionPrivateKey,
  expected.companionPublicKey,
);
const transcript = {
  pairingCode: expected.pairingCode,
  phoneId,
  companionId,
  phonePublicKey: phoneKeyPair.publicKey,
  companionPublicKey: companionKeyPair.publicKey,
};

test('the endpoint id matches the vector', () => {
  expect(
    deriveEndpointId(crypto, decodeBase64(vectors.endpointId.relaySecret)),
  ).toBe(vectors.endpointId.expected);
});

test('the commitment matches the vector', () => {
  expect(computeCommitment(crypto, phoneKeyPair.publicKey)).toBe(
    expected.commitment,
  );
});

test('the transcript hash matches the vector', () => {
  expect(encodeBase64(computeTranscriptHash(crypto, transcript))).toBe(
    expected.transcriptHash,
  );
});

describe.each([
  ['phone', phoneKeyPair, companionKeyPair],
  ['companion', companionKeyPair, phoneKeyPair],
])('on the %s', (_side, keyPair, peerKeyPair) => {
  const keys = derivePairingKeys(
    crypto,
    deriveSharedSecret(crypto, keyPair, peerKeyPair.publicKey),
    transcript,
  );

  test.each(['handshakeKey', 'channelKey', 'pairingKey'])(
    '%s matches the vector',
    keyName => {
      expect(encodeBase64(keys[keyName])).toBe(expected[keyName]);
    },
  );

  test('the confirmation code matches the vector', () => {
    expect(keys.confirmationCode).toBe(expected.confirmationCode);
  });
});

test('a small confirmation code is padded to 6 digits', () => {
  const stubCrypto = {
    ...crypto,
    computeHkdf: () => Uint8Array.of(0, 0, 0, 42),
  };

  expect(
    derivePairingKeys(stubCrypto, new Uint8Array(32), transcript)
      .confirmationCode,
  ).toBe('000042');
});

test('a low-order public key is rejected', () => {
  expect(() =>
    deriveSharedSecret(crypto, phoneKeyPair, new Uint8Array(32)),
  ).toThrow(expect.objectContaining({ code: 'invalidPublicKey' }));
});

test('an all-zero shared secret is rejected even if the primitives return it', () => {
  const permissiveCrypto = {
    ...crypto,
    computeSharedSecret: () => new Uint8Array(32),
  };

  expect(() =>
    deriveSharedSecret(permissiveCrypto, phoneKeyPair, new Uint8Array(32)),
  ).toThrow('all-zero');
});
