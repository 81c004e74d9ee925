import { encodeUtf8 } from '@unlatch/protocol';
import fc from 'fast-check';
import { encodeLocalFrame, parseLocalFrame } from '../localFrames';
import { localRequestSchema } from '../localMessages';

const FUZZ_PARAMETERS = { seed: 1, numRuns: 2000 };
const LENGTH_PREFIX_BYTES = 4;

function parseRequest(text) {
  return parseLocalFrame(localRequestSchema, encodeUtf8(text));
}

function getParseOutcome(payload) {
  try {
    parseLocalFrame(localRequestSchema, payload);
    return 'parsed';
  } catch (error) {
    return error.code;
  }
}

test('a frame has the documented bytes', () => {
  const frame = encodeLocalFrame({
    type: 'authenticate',
    kind: 'sudo',
    user: 'testuser',
  });
  expect(frame.toString()).toBe(
    '\0\0\0\x2atype=authenticate\0kind=sudo\0user=testuser\0',
  );
});

test('a value with a NUL byte cannot inject a field', () => {
  const request = { type: 'listPhones', user: 'testuser\0type=pair' };
  expect(() => encodeLocalFrame(request)).toThrow('user contains a NUL byte');
});

test('unknown fields are ignored', () => {
  expect(parseRequest('future=1\0type=getStatus\0')).toEqual({
    type: 'getStatus',
  });
});

test('invalid UTF-8 in a command is replaced', () => {
  const payload = Buffer.from(
    'type=test\0kind=sudo\0user=testuser\0command=a\xff\0',
    'latin1',
  );
  expect(parseLocalFrame(localRequestSchema, payload).command).toBe('a�');
});

test.each([
  ['', 'does not end with NUL'],
  ['type=getStatus', 'does not end with NUL'],
  ['getStatus\0', 'not name=value'],
  ['type=listPhones\0user=a\0user=b\0', 'repeated'],
  ['type=unknown\0', 'type:'],
  ['type=listPhones\0', 'user:'],
])('the payload %j is refused with "%s"', (text, expectedMessage) => {
  expect(() => parseRequest(text)).toThrow(expectedMessage);
});

test('the error for an oversized password does not quote it', () => {
  const text = `type=setPassword\0user=testuser\0password=${'x'.repeat(1025)}\0`;
  expect(() => parseRequest(text)).toThrow(
    /^password: must be at most 1024 bytes$/,
  );
});

test('any command without NUL survives a round trip', () => {
  const commands = fc
    .string({ unit: 'binary' })
    .filter(text => !text.includes('\0'));
  fc.assert(
    fc.property(commands, command => {
      const request = {
        type: 'test',
        kind: 'sudo',
        user: 'testuser',
        command: `=\n${command}`,
      };
      const payload = encodeLocalFrame(request).subarray(LENGTH_PREFIX_BYTES);
      expect(parseLocalFrame(localRequestSchema, payload)).toEqual(request);
    }),
    FUZZ_PARAMETERS,
  );
});

test('any payload is either parsed or refused as invalid input', () => {
  const tokens = [
    'type=',
    'pair',
    'getStatus',
    'user=',
    '__proto__=',
    '=',
    '\0',
    'é',
  ];
  const payloads = fc.oneof(
    fc.uint8Array(),
    fc.string({ unit: fc.constantFrom(...tokens) }).map(encodeUtf8),
  );
  fc.assert(
    fc.property(payloads, payload => {
      expect(['parsed', 'invalidInput']).toContain(getParseOutcome(payload));
    }),
    FUZZ_PARAMETERS,
  );
});
