import fc from 'fast-check';
import { manualPairingFormSchema, parseScannedText } from '../pairingInput';
import { getIssueCode } from './getIssueCode';

const code = '7k3m-0q1x-z9b4-tvh2';
const companionId = 'a'.repeat(32);

test.each([
  ['', [], 47820],
  [' 192,0,2,1 ', ['192.0.2.1'], 47820],
  ['192.0.2.1:5000', ['192.0.2.1'], 5000],
  ['workstation.local', ['workstation.local'], 47820],
  ['2001:db8::1', ['2001:db8::1'], 47820],
  ['[2001:db8::1]:5000', ['2001:db8::1'], 5000],
])('the address %j is accepted', (address, hosts, lanPort) => {
  expect(manualPairingFormSchema.parse({ code, address })).toEqual({
    pairingCode: '7K3M0Q1XZ9B4TVH2',
    hosts,
    lanPort,
  });
});

test('a pasted pairing URI is accepted as the code', () => {
  const uri = `unlatch://pair?v=1&code=7K3M0Q1XZ9B4TVH2&id=${companionId}&port=5000&host=192.0.2.1`;

  expect(manualPairingFormSchema.parse({ code: uri, address: '' })).toEqual({
    pairingCode: '7K3M0Q1XZ9B4TVH2',
    companionId,
    hosts: ['192.0.2.1'],
    lanPort: 5000,
  });
});

test.each([
  [{ code: '7K3M', address: '' }, 'pairingCodeLength'],
  [{ code: '7K3M-0Q1X-Z9B4-TVH!', address: '' }, 'pairingCodeCharacter'],
  [{ code, address: '192.0.2' }, 'addressInvalid'],
  [{ code, address: '192.0.2.1:70000' }, 'addressInvalid'],
])('%j is refused as %s', (input, expectedCode) => {
  expect(getIssueCode(manualPairingFormSchema, input)).toBe(expectedCode);
});

test('arbitrary input does not throw', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.webAuthority({ withPort: true }),
  );

  fc.assert(
    fc.property(
      fc.record({ code: textArbitrary, address: textArbitrary }),
      input => {
        expect(() => manualPairingFormSchema.safeParse(input)).not.toThrow();
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['https://example.com', 'foreignCode'],
  ['unlatch://pair?v=2', 'appOutdated'],
])('scanning %j is reported as %s', (text, status) => {
  expect(parseScannedText(text)).toEqual({ status });
});
