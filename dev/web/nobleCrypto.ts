import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '@unlatch/protocol';

/** For browsers, whose Web Crypto API is asynchronous. */
export const nobleCrypto: CryptoPrimitives = {
  generateRandomBytes: byteCount => randomBytes(byteCount),
  generateUuid: () => crypto.randomUUID(),
  generateKeyPair() {
    const { secretKey, publicKey } = x25519.keygen();
    return { privateKey: secretKey, publicKey };
  },
  computeSharedSecret: (keyPair, peerPublicKey) =>
    x25519.getSharedSecret(keyPair.privateKey, peerPublicKey),
  computeSha256: data => sha256(data),
  computeHkdf: (secret, salt, info, byteCount) =>
    hkdf(sha256, secret, salt, info, byteCount),
  encryptAesGcm: ({ key, iv, aad }, plaintext) =>
    gcm(key, iv, aad).encrypt(plaintext),
  decryptAesGcm: ({ key, iv, aad }, ciphertextAndTag) =>
    gcm(key, iv, aad).decrypt(ciphertextAndTag),
};
