import fc from 'fast-check';
import { encodeUtf8 } from '../bytes';
import { createFrameDecoder } from '../framing';
import { encodeLanFrame, parseLanFrame } from '../lanFrame';
import { ProtocolError } from '../protocolError';
import { assertProperty, vectors } from './fixtures';

const envelope = vectors.envelope.expected;
const hello = {
  v: 1,
  type: 'hello',
  companionId: envelope.to,
  challenge: vectors.replyUnlockKey.nonce,
};

function parseJsonFrame(value) {
  return parseLanFrame(encodeUtf8(JSON.stringify(value)));
}

test.each([
  ['a hello', hello],
  ['an envelope', envelope],
  ['a cancelled envelope', { ...envelope, state: 'cancelled' }],
])('%s round-trips', (_name, frame) => {
  expect(
    createFrameDecoder()(encodeLanFrame(frame)).map(parseLanFrame),
  ).toEqual([frame]);
});

test('an unknown field is removed', () => {
  expect(parseJsonFrame({ ...envelope, type: 'hello' })).toEqual(envelope);
});

test("another version is reported with the peer's number", () => {
  expect(() => parseJsonFrame({ v: 2 })).toThrow(
    expect.objectContaining({ code: 'unsupportedVersion', peerVersion: 2 }),
  );
});

test.each(['to', 'from', 'reqId', 'ct', 'iv', 'ts'])(
  'an envelope without %s is malformed',
  fieldName => {
    expect(() =>
      parseJsonFrame({ ...envelope, [fieldName]: undefined }),
    ).toThrow(expect.objectContaining({ code: 'malformedFrame' }));
  },
);

test('arbitrary bytes and JSON raise only ProtocolError', () => {
  assertProperty(
    fc.property(
      fc.oneof(fc.uint8Array(), fc.json().map(encodeUtf8)),
      payload => {
        expect(() => parseLanFrame(payload)).toThrow(ProtocolError);
      },
    ),
  );
});
