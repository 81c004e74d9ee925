import * as z from 'zod';
import { decodeUtf8, encodeUtf8 } from './bytes';
import { PROTOCOL_VERSION } from './constants';
import { envelopeSchema, type Envelope } from './envelope';
import { hexIdSchema, nonceSchema } from './fieldSchemas';
import { encodeFrame } from './framing';
import { ProtocolError, UnsupportedVersionError } from './protocolError';

const helloSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  type: z.literal('hello'),
  companionId: hexIdSchema,
  challenge: nonceSchema,
});

const lanFrameSchema = z.union([envelopeSchema, helloSchema]);
const versionedFrameSchema = z.object({ v: z.int() });

export type Hello = z.infer<typeof helloSchema>;
export type LanFrame = Hello | Envelope;

export function isHello(frame: LanFrame): frame is Hello {
  return 'type' in frame;
}

/** Returns the bytes to write to the TCP socket, length prefix included. */
export function encodeLanFrame(frame: LanFrame): Uint8Array {
  return encodeFrame(encodeUtf8(JSON.stringify(frame)));
}

function parseJsonPayload(payload: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(payload));
  } catch {
    throw new ProtocolError(
      'malformedFrame',
      `frame payload of ${payload.length} bytes is not JSON`,
    );
  }
}

/**
 * Parses one payload from a FrameDecoder.
 * @throws UnsupportedVersionError, or ProtocolError `malformedFrame`.
 */
export function parseLanFrame(payload: Uint8Array): LanFrame {
  const json = parseJsonPayload(payload);
  const frame = lanFrameSchema.safeParse(json);
  if (frame.success) {
    return frame.data;
  }
  const peerVersion = versionedFrameSchema.safeParse(json).data?.v;
  if (peerVersion !== undefined && peerVersion !== PROTOCOL_VERSION) {
    throw new UnsupportedVersionError(peerVersion);
  }
  throw new ProtocolError(
    'malformedFrame',
    'frame payload is neither a hello nor an envelope',
  );
}
