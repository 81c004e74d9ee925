import fc from 'fast-check';
import { normalizeSshTarget, parseSshTarget } from '../sshTarget';

function normalizeText(text) {
  return normalizeSshTarget(parseSshTarget(text));
}

test.each([
  [' Deploy @ Server.Example.COM ', 'Deploy@server.example.com'],
  ['Owner@Example.com@Server', 'Owner@Example.com@server'],
  ['deploy@FD00::1', 'deploy@fd00::1'],
])('%j is normalized to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['server', 'user@host'],
  ['deploy@', 'user@host'],
  ['ssh://deploy@server', 'user@host'],
  ['deploy@server:22', 'Leave out the port'],
  ['deploy@my server', 'no spaces'],
  [`deploy@${'x'.repeat(256)}`, '255 characters'],
])('invalid target %# names its cause', (text, expectedMessage) => {
  expect(() => parseSshTarget(text)).toThrow(expectedMessage);
});

test('any text is either refused as invalid input or normalized idempotently', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aZ1@:/. İ\n') });
  fc.assert(
    fc.property(texts, text => {
      let normalizedText;
      try {
        normalizedText = normalizeText(text);
      } catch (error) {
        return error.code === 'invalidInput';
      }
      return normalizeText(normalizedText) === normalizedText;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
