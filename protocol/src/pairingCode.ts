import { EMPTY_BYTES, encodeHex, encodeUtf8 } from './bytes';
import { ID_BYTES } from './constants';
import type { CryptoPrimitives } from './cryptoPrimitives';
import { deriveKey } from './keyDerivation';

const PAIRING_CODE_LENGTH = 16;
const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export type PairingCodeParseResult =
  | { status: 'valid'; pairingCode: string }
  | { status: 'invalidCharacter'; character: string }
  | { status: 'invalidLength'; length: number };

export function generatePairingCode(crypto: CryptoPrimitives): string {
  // 256 is a multiple of the alphabet's length, so the modulo has no bias.
  return Array.from(
    crypto.generateRandomBytes(PAIRING_CODE_LENGTH),
    byte => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length],
  ).join('');
}

/** Groups `pairingCode` for display: `7K3M-0Q1X-Z9B4-TVH2`. */
export function formatPairingCode(pairingCode: string): string {
  return pairingCode.replace(/(.{4})(?=.)/g, '$1-');
}

/** Accepts any case, whitespace, hyphens and typographic dashes, and O, I and L for 0 and 1. */
export function parsePairingCode(typedCode: string): PairingCodeParseResult {
  const pairingCode = typedCode
    .toUpperCase()
    .replace(/[\s\u2010-\u2015._-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const character = [...pairingCode].find(
    candidate => !CROCKFORD_ALPHABET.includes(candidate),
  );
  if (character !== undefined) {
    return { status: 'invalidCharacter', character };
  }
  if (pairingCode.length !== PAIRING_CODE_LENGTH) {
    return { status: 'invalidLength', length: pairingCode.length };
  }
  return { status: 'valid', pairingCode };
}

/** Returns the key of `pairCommit`, `pairOffer` and `pairReveal`. */
export function deriveCodeKey(
  crypto: CryptoPrimitives,
  pairingCode: string,
): Uint8Array {
  return deriveKey(crypto, encodeUtf8(pairingCode), EMPTY_BYTES, 'codeKey');
}

/** Returns the public id under which mDNS and the relay list the computer that shows `pairingCode`. */
export function derivePairingId(
  crypto: CryptoPrimitives,
  pairingCode: string,
): string {
  const derivedBytes = deriveKey(
    crypto,
    encodeUtf8(pairingCode),
    EMPTY_BYTES,
    'pairingId',
  );
  return encodeHex(derivedBytes.subarray(0, ID_BYTES));
}
