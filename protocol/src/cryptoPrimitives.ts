/** Raw 32-byte X25519 keys. */
export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

export interface AesGcmParameters {
  key: Uint8Array;
  iv: Uint8Array;
  aad: Uint8Array;
}

/** The algorithms that each platform injects. */
export interface CryptoPrimitives {
  generateRandomBytes(byteCount: number): Uint8Array;
  /** Returns a lowercase version 4 UUID. */
  generateUuid(): string;
  generateKeyPair(): KeyPair;
  /** X25519. May throw for a low-order `peerPublicKey`. */
  computeSharedSecret(keyPair: KeyPair, peerPublicKey: Uint8Array): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  /** HKDF-SHA-256. */
  computeHkdf(
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): Uint8Array;
  /** AES-256-GCM. Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(
    parameters: AesGcmParameters,
    plaintext: Uint8Array,
  ): Uint8Array;
  /** Throws unless `ciphertextAndTag` ends in a valid 16-byte tag. */
  decryptAesGcm(
    parameters: AesGcmParameters,
    ciphertextAndTag: Uint8Array,
  ): Uint8Array;
}
