import fc from 'fast-check';
import { encodeBase64 } from '../bytes';
import {
  deriveCodeKey,
  derivePairingId,
  formatPairingCode,
  generatePairingCode,
  parsePairingCode,
} from '../pairingCode';
import { assertProperty, crypto, vectors } from './fixtures';

const { typedCode, expected } = vectors.pairing;

test('the code key matches the vector', () => {
  expect(encodeBase64(deriveCodeKey(crypto, expected.pairingCode))).toBe(
    expected.codeKey,
  );
});

test('the pairing id matches the vector', () => {
  expect(derivePairingId(crypto, expected.pairingCode)).toBe(
    expected.pairingId,
  );
});

test.each([
  typedCode,
  ' 7K3M 0QIX Z9B4 TVH2\n',
  '7K3M\u20130Q1X\u2014Z9B4\u00a0TVH2',
  '7k3m.0q1x.z9b4.tvh2',
])('%j is normalized', text => {
  expect(parsePairingCode(text)).toEqual({
    status: 'valid',
    pairingCode: expected.pairingCode,
  });
});

test('a character outside the alphabet is named', () => {
  expect(parsePairingCode('7K3M-0Q1X-Z9B4-TVHu')).toEqual({
    status: 'invalidCharacter',
    character: 'U',
  });
});

test('a wrong length is reported', () => {
  expect(parsePairingCode('7K3M-0Q1X')).toEqual({
    status: 'invalidLength',
    length: 8,
  });
});

test('a code is displayed in groups of four', () => {
  expect(formatPairingCode(expected.pairingCode)).toBe('7K3M-0Q1X-Z9B4-TVH2');
});

test('any generated code parses from its displayed form', () => {
  assertProperty(
    fc.property(
      fc.uint8Array({ minLength: 16, maxLength: 16 }),
      randomBytes => {
        const pairingCode = generatePairingCode({
          ...crypto,
          generateRandomBytes: () => randomBytes,
        });
        expect(parsePairingCode(formatPairingCode(pairingCode))).toEqual({
          status: 'valid',
          pairingCode,
        });
      },
    ),
  );
});

test('arbitrary text does not throw', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(() => parsePairingCode(text)).not.toThrow();
    }),
  );
});
