import { createFrameDecoder } from '@unlatch/protocol';
import fc from 'fast-check';
import { encodeServiceFrame, parseServiceFrame } from '../serviceFrames';

const FUZZ_OPTIONS = { seed: 1, numRuns: 1000 };
const HEADER_BYTES = 5;

test('any payload with a complete header is parsed without loss', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: HEADER_BYTES }), payload => {
      const { type, connectionId, data } = parseServiceFrame(payload);
      const [encodedPayload] = createFrameDecoder()(
        encodeServiceFrame(type, connectionId, data),
      );
      expect([...encodedPayload]).toEqual([...payload]);
    }),
    FUZZ_OPTIONS,
  );
});

test('any payload with a truncated header is rejected', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: HEADER_BYTES - 1 }), payload => {
      expect(() => parseServiceFrame(payload)).toThrow(
        /out of range|outside buffer bounds/,
      );
    }),
    FUZZ_OPTIONS,
  );
});
