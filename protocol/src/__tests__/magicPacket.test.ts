import fc from 'fast-check';
import { encodeHex } from '../bytes';
import { buildMagicPacket, normalizeMacAddress } from '../magicPacket';
import { assertProperty } from './fixtures';

test('the packet is six 0xFF bytes and the address 16 times', () => {
  expect(encodeHex(buildMagicPacket('00:00:5E:00:53:AB'))).toBe(
    'ff'.repeat(6) + '00005e0053ab'.repeat(16),
  );
});

test('no packet is built for an invalid address', () => {
  expect(() => buildMagicPacket('12:34')).toThrow('macAddress "12:34"');
});

test.each([
  '00:00:5e:00:53:ab',
  '00-00-5E-00-53-AB',
  '00005e0053ab',
  '0000.5e00.53ab',
  ' 00 00 5e 00 53 ab ',
  '0:0:5e:0:53:ab',
])('%j is normalized', text => {
  expect(normalizeMacAddress(text)).toBe('00:00:5E:00:53:AB');
});

test.each([
  '',
  '12:34',
  '00:00:5E:00:53:AG',
  '00:00:5E:00:53:AB:01',
  '000:05E:005:3AB',
])('%j is rejected', text => {
  expect(normalizeMacAddress(text)).toBeNull();
});

test('arbitrary text yields null or the canonical form', () => {
  assertProperty(
    fc.property(fc.stringMatching(/^([0-9a-g]{1,4}[:. -]?){3,7}$/), text => {
      expect(normalizeMacAddress(text) ?? '').toMatch(
        /^(([0-9A-F]{2}:){5}[0-9A-F]{2})?$/,
      );
    }),
  );
});
