import fc from 'fast-check';
import { formatPairingUri, parsePairingUri } from '../pairingUri';
import { assertProperty, vectors } from './fixtures';

const { companionId } = vectors.pairing;
const payload = {
  pairingCode: '7K3M0Q1XZ9B4TVH2',
  companionId,
  lanPort: 47820,
  addresses: ['192.0.2.1', '192.0.2.2'],
};
const uri = `unlatch://pair?v=1&code=7K3M0Q1XZ9B4TVH2&id=${companionId}&port=47820&host=192.0.2.1&host=192.0.2.2`;

test('the URI has the documented form', () => {
  expect(formatPairingUri(payload)).toBe(uri);
});

test('any port and addresses round-trip', () => {
  assertProperty(
    fc.property(
      fc.integer({ min: 1, max: 65535 }),
      fc.array(fc.oneof(fc.ipV4(), fc.constant('2001:db8::1')), {
        maxLength: 16,
      }),
      (lanPort, addresses) => {
        const expected = { ...payload, lanPort, addresses };
        expect(parsePairingUri(formatPairingUri(expected))).toEqual({
          status: 'valid',
          payload: expected,
        });
      },
    ),
  );
});

test.each([
  '',
  'https://example.com/?v=1',
  'WIFI:S:network;;',
  'unlatch://unlock',
])('%j is not a pairing URI', text => {
  expect(parsePairingUri(text)).toEqual({ status: 'notPairingUri' });
});

test.each([
  ['version', 'v=1', 'v='],
  ['code', 'TVH2', ''],
  ['id', companionId, 'computer'],
  ['port', '47820', '70000'],
  ['host', '192.0.2.2', 'example.com'],
])(
  'a URI with an invalid %s is malformed',
  (_parameter, validText, invalidText) => {
    expect(parsePairingUri(uri.replace(validText, invalidText))).toEqual({
      status: 'malformed',
    });
  },
);

test('another version is reported before the other parameters are checked', () => {
  expect(parsePairingUri('unlatch://pair?v=2')).toEqual({
    status: 'unsupportedVersion',
    peerVersion: 2,
  });
});

test('an arbitrary query is never valid', () => {
  assertProperty(
    fc.property(
      fc.oneof(fc.webQueryParameters(), fc.string({ unit: 'binary' })),
      query => {
        expect(parsePairingUri(`unlatch://pair?${query}`).status).not.toBe(
          'valid',
        );
      },
    ),
  );
});
