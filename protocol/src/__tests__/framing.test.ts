import fc from 'fast-check';
import { encodeHex } from '../bytes';
import { MAX_FRAME_BYTES } from '../constants';
import { createFrameDecoder, encodeFrame } from '../framing';
import { assertProperty } from './fixtures';

test('a frame starts with the big-endian payload length', () => {
  expect(encodeHex(encodeFrame(Uint8Array.of(0xab, 0xcd)))).toBe(
    '00000002abcd',
  );
});

test('payloads are decoded for any chunk size', () => {
  assertProperty(
    fc.property(
      fc.array(fc.uint8Array({ maxLength: 40 })),
      fc.integer({ min: 1, max: 100 }),
      (payloads, chunkSize) => {
        const stream = Buffer.concat(payloads.map(encodeFrame));
        const decodeChunk = createFrameDecoder();
        const decodedPayloads = [];
        for (let offset = 0; offset < stream.length; offset += chunkSize) {
          decodedPayloads.push(
            ...decodeChunk(stream.subarray(offset, offset + chunkSize)),
          );
        }
        expect(decodedPayloads.map(encodeHex)).toEqual(payloads.map(encodeHex));
      },
    ),
  );
});

test('a payload of the maximum size is decoded', () => {
  const [payload] = createFrameDecoder()(
    encodeFrame(new Uint8Array(MAX_FRAME_BYTES)),
  );

  expect(payload).toHaveLength(MAX_FRAME_BYTES);
});

test('an oversized length prefix is rejected before its payload arrives', () => {
  expect(() => createFrameDecoder()(Uint8Array.of(0, 0, 0x80, 1))).toThrow(
    expect.objectContaining({ code: 'frameTooLarge' }),
  );
});

test('an oversized payload is not encoded', () => {
  expect(() => encodeFrame(new Uint8Array(MAX_FRAME_BYTES + 1))).toThrow(
    '32769 bytes',
  );
});
