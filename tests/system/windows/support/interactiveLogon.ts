/** KERB_LOGON_SUBMIT_TYPE. */
export const MESSAGE_TYPES = { interactiveLogon: 2, workstationUnlock: 7 };

/** The x64 layout of KERB_INTERACTIVE_UNLOCK_LOGON. */
const OFFSETS = {
  messageType: 0,
  domain: 8,
  user: 24,
  password: 40,
  logonId: 56,
};
const HEADER_BYTES = 64;

/** Reads a UNICODE_STRING whose `Buffer` is an offset, and checks its bounds. */
function readPackedString(buffer: Buffer, fieldOffset: number): string {
  const length = buffer.readUInt16LE(fieldOffset);
  const maximumLength = buffer.readUInt16LE(fieldOffset + 2);
  const start = Number(buffer.readBigUInt64LE(fieldOffset + 8));
  expect(length).toBeLessThanOrEqual(maximumLength);
  expect(start).toBeGreaterThanOrEqual(HEADER_BYTES);
  expect(start + maximumLength).toBeLessThanOrEqual(buffer.length);
  return buffer.toString('utf16le', start, start + length);
}

export function parseInteractiveLogon(buffer: Buffer) {
  return {
    messageType: buffer.readUInt32LE(OFFSETS.messageType),
    domain: readPackedString(buffer, OFFSETS.domain),
    user: readPackedString(buffer, OFFSETS.user),
    password: readPackedString(buffer, OFFSETS.password),
    logonId: Number(buffer.readBigUInt64LE(OFFSETS.logonId)),
  };
}
