import { encodeFrame, MAX_FRAME_BYTES } from '@unlatch/protocol';

/** companion/windows/service/service_frame.h describes the frames and has the same values. */
export const FRAME_TYPES = { open: 1, data: 2, close: 3, suspend: 4 } as const;

const CONNECTION_ID_OFFSET = 1;
const DATA_OFFSET = 5;
export const MAX_DATA_BYTES = MAX_FRAME_BYTES - DATA_OFFSET;

export interface ServiceFrame {
  type: number;
  connectionId: number;
  data: Buffer;
}

export function encodeServiceFrame(
  type: number,
  connectionId: number,
  data: Uint8Array = Buffer.alloc(0),
): Uint8Array {
  const header = Buffer.alloc(DATA_OFFSET);
  header.writeUInt8(type);
  header.writeUInt32BE(connectionId, CONNECTION_ID_OFFSET);
  return encodeFrame(Buffer.concat([header, data]));
}

/** Parses one payload from a FrameDecoder. */
export function parseServiceFrame(payload: Uint8Array): ServiceFrame {
  const bytes = Buffer.from(payload);
  return {
    type: bytes.readUInt8(),
    connectionId: bytes.readUInt32BE(CONNECTION_ID_OFFSET),
    data: bytes.subarray(DATA_OFFSET),
  };
}
