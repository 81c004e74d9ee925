import { concatBytes, decodeHex } from './bytes';

const MAC_ADDRESS_BYTES = 6;
const MAC_ADDRESS_REPEAT_COUNT = 16;
const SYNCHRONIZATION_STREAM = new Uint8Array(6).fill(0xff);

/**
 * Returns `AA:BB:CC:DD:EE:FF`, or null if `text` is not a MAC address. Accepts any case, and
 * colons, dashes, dots, spaces or no separators. macOS `arp` prints octets without a leading zero.
 */
export function normalizeMacAddress(text: string): string | null {
  const groups = text
    .toUpperCase()
    .split(/[\s:.\u2010-\u2015-]+/)
    .filter(group => group !== '');
  const paddedGroups =
    groups.length === MAC_ADDRESS_BYTES
      ? groups.map(octet => octet.padStart(2, '0'))
      : groups;
  const digits = paddedGroups.join('');
  const hasWholeOctets = paddedGroups.every(group => group.length % 2 === 0);
  if (!hasWholeOctets || !/^[0-9A-F]{12}$/.test(digits)) {
    return null;
  }
  return digits.replace(/(..)(?=.)/g, '$1:');
}

/** Returns the 102-byte Wake on LAN payload. */
export function buildMagicPacket(macAddress: string): Uint8Array {
  const normalizedAddress = normalizeMacAddress(macAddress);
  if (normalizedAddress === null) {
    throw new RangeError(`macAddress "${macAddress}" is not a MAC address`);
  }
  const addressBytes = decodeHex(normalizedAddress.replace(/:/g, ''));
  const repetitions = Array.from(
    { length: MAC_ADDRESS_REPEAT_COUNT },
    () => addressBytes,
  );
  return concatBytes(SYNCHRONIZATION_STREAM, ...repetitions);
}
