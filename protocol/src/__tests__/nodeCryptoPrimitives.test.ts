import { decodeHex, encodeHex } from '../bytes';
import { crypto } from './fixtures';

function createByteRange(firstByte, byteCount) {
  return Uint8Array.from(
    { length: byteCount },
    (_, index) => firstByte + index,
  );
}

describe('X25519, RFC 7748 section 6.1', () => {
  const firstKeyPair = {
    privateKey: decodeHex(
      '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
    ),
    publicKey: decodeHex(
      '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    ),
  };
  const secondKeyPair = {
    privateKey: decodeHex(
      '5dab087e624a8a4b79e17f8b83800ee66f3bb1292618b6fd1c2f8b27ff88e0eb',
    ),
    publicKey: decodeHex(
      'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f',
    ),
  };

  test.each([
    ['first', firstKeyPair, secondKeyPair],
    ['second', secondKeyPair, firstKeyPair],
  ])(
    'the %s party computes the shared secret',
    (_party, keyPair, peerKeyPair) => {
      expect(
        encodeHex(crypto.computeSharedSecret(keyPair, peerKeyPair.publicKey)),
      ).toBe(
        '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
      );
    },
  );
});

test.each([
  {
    section: 'A.1',
    secret: new Uint8Array(22).fill(0x0b),
    salt: createByteRange(0x00, 13),
    info: createByteRange(0xf0, 10),
    expected:
      '3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865',
  },
  {
    section: 'A.2',
    secret: createByteRange(0x00, 80),
    salt: createByteRange(0x60, 80),
    info: createByteRange(0xb0, 80),
    expected:
      'b11e398dc80327a1c8e7f78c596a49344f012eda2d4efad8a050cc4c19afa97c59045a99cac7827271cb41c65e590e09da3275600c2f09b8367793a9aca3db71cc30c58179ec3e87c14c01d5c1f3434f1d87',
  },
  {
    section: 'A.3',
    secret: new Uint8Array(22).fill(0x0b),
    salt: new Uint8Array(0),
    info: new Uint8Array(0),
    expected:
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d9d201395faa4b61a96c8',
  },
])(
  'HKDF matches RFC 5869 appendix $section',
  ({ secret, salt, info, expected }) => {
    expect(
      encodeHex(crypto.computeHkdf(secret, salt, info, expected.length / 2)),
    ).toBe(expected);
  },
);

test('AES-GCM rejects a truncated tag', () => {
  const parameters = {
    key: new Uint8Array(32),
    iv: new Uint8Array(12),
    aad: new Uint8Array(0),
  };
  const tag = crypto.encryptAesGcm(parameters, new Uint8Array(0));

  expect(() => crypto.decryptAesGcm(parameters, tag.subarray(0, 12))).toThrow(
    'minimum is 16',
  );
});
