import fc from 'fast-check';
import { nodeCrypto } from '../../../companion/src/nodeCrypto';
import { decodeBase64 } from '../bytes';

export { default as vectors } from './protocol-vectors.json';
export const crypto = nodeCrypto;

export const keyArbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 });

export function assertProperty(property) {
  fc.assert(property, { seed: 20270108, numRuns: 300 });
}

export function decodeKeyPair(privateKey, publicKey) {
  return {
    privateKey: decodeBase64(privateKey),
    publicKey: decodeBase64(publicKey),
  };
}

/** Returns primitives whose ephemeral key pair is the one that produced `vector.expected`. */
export function createCryptoForVector(vector) {
  const keyPair = {
    privateKey: decodeBase64(vector.ephemeralPrivateKey),
    publicKey: decodeBase64(vector.expected).subarray(0, 32),
  };
  return { ...crypto, generateKeyPair: () => keyPair };
}

export function flipBit(base64Text, bitIndex) {
  const bytes = Buffer.from(base64Text, 'base64');
  const byteIndex = Math.floor(bitIndex / 8) % bytes.length;
  // eslint-disable-next-line no-bitwise
  bytes[byteIndex] ^= 1 << (bitIndex % 8);
  return bytes.toString('base64');
}
