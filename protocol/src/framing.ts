import { Buffer } from 'buffer';
import { concatBytes } from './bytes';
import { MAX_FRAME_BYTES } from './constants';
import { ProtocolError } from './protocolError';

const LENGTH_PREFIX_BYTES = 4;

function assertPayloadLength(payloadLength: number): void {
  if (payloadLength > MAX_FRAME_BYTES) {
    throw new ProtocolError(
      'frameTooLarge',
      `frame payload is ${payloadLength} bytes, maximum is ${MAX_FRAME_BYTES}`,
    );
  }
}

/** Prefixes `payload` with its length as a big-endian 32-bit integer. */
export function encodeFrame(payload: Uint8Array): Uint8Array {
  assertPayloadLength(payload.length);
  const prefix = Buffer.alloc(LENGTH_PREFIX_BYTES);
  prefix.writeUInt32BE(payload.length, 0);
  return concatBytes(prefix, payload);
}

/** Takes the next chunk of a stream and returns the payloads that it completes. */
export type FrameDecoder = (chunk: Uint8Array) => Uint8Array[];

/** The decoder throws `frameTooLarge` on the length prefix, before the payload arrives. */
export function createFrameDecoder(): FrameDecoder {
  let pendingBytes: Uint8Array = Buffer.alloc(0);

  return function decodeChunk(chunk) {
    const bytes = Buffer.concat([pendingBytes, chunk]);
    const payloads: Uint8Array[] = [];
    let offset = 0;
    while (bytes.length - offset >= LENGTH_PREFIX_BYTES) {
      const payloadLength = bytes.readUInt32BE(offset);
      assertPayloadLength(payloadLength);
      const payloadStart = offset + LENGTH_PREFIX_BYTES;
      const payloadEnd = payloadStart + payloadLength;
      if (payloadEnd > bytes.length) {
        break;
      }
      payloads.push(bytes.subarray(payloadStart, payloadEnd));
      offset = payloadEnd;
    }
    pendingBytes = bytes.subarray(offset);
    return payloads;
  };
}
