import { concatBytes, decodeBase64, encodeBase64 } from './bytes';
import { GCM_TAG_BYTES } from './constants';
import type { CryptoPrimitives } from './cryptoPrimitives';

type X25519Jwk = { kty: 'OKP'; crv: 'X25519'; x: string; d?: string };

interface CipherStream {
  setAAD(aad: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/**
 * The subset of `node:crypto` that react-native-quick-crypto implements identically.
 * Keys cross it as JWK, which bypasses OpenSSL's slow DER decoder.
 */
export interface NodeCryptoApi<KeyObject> {
  randomBytes(byteCount: number): Uint8Array;
  randomUUID(): string;
  createHash(algorithm: 'sha256'): {
    update(data: Uint8Array): { digest(): Uint8Array };
  };
  hkdfSync(
    digest: 'sha256',
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  createPublicKey(input: { key: X25519Jwk; format: 'jwk' }): KeyObject;
  createPrivateKey(input: { key: X25519Jwk; format: 'jwk' }): KeyObject;
  diffieHellman(keys: {
    privateKey: KeyObject;
    publicKey: KeyObject;
  }): Uint8Array;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { setAuthTag(tag: Uint8Array): unknown };
}

function encodeBase64Url(bytes: Uint8Array): string {
  return encodeBase64(bytes)
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

function createPublicJwk(publicKey: Uint8Array): X25519Jwk {
  return { kty: 'OKP', crv: 'X25519', x: encodeBase64Url(publicKey) };
}

/** `generatePrivateJwk` is separate because the two libraries export a new key differently. */
export function createNodeCryptoPrimitives<KeyObject>(
  api: NodeCryptoApi<KeyObject>,
  generatePrivateJwk: () => { x?: string; d?: string },
): CryptoPrimitives {
  return {
    generateRandomBytes: byteCount => api.randomBytes(byteCount),
    generateUuid: () => api.randomUUID(),
    computeSha256: data => api.createHash('sha256').update(data).digest(),
    computeHkdf: (secret, salt, info, byteCount) =>
      new Uint8Array(api.hkdfSync('sha256', secret, salt, info, byteCount)),

    generateKeyPair() {
      const { x, d } = generatePrivateJwk();
      if (x === undefined || d === undefined) {
        throw new TypeError('generatePrivateJwk returned a JWK without x or d');
      }
      return { publicKey: decodeBase64(x), privateKey: decodeBase64(d) };
    },

    computeSharedSecret(keyPair, peerPublicKey) {
      const privateJwk = {
        ...createPublicJwk(keyPair.publicKey),
        d: encodeBase64Url(keyPair.privateKey),
      };
      return api.diffieHellman({
        privateKey: api.createPrivateKey({ key: privateJwk, format: 'jwk' }),
        publicKey: api.createPublicKey({
          key: createPublicJwk(peerPublicKey),
          format: 'jwk',
        }),
      });
    },

    encryptAesGcm({ key, iv, aad }, plaintext) {
      const cipher = api.createCipheriv('aes-256-gcm', key, iv);
      cipher.setAAD(aad);
      return concatBytes(
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      );
    },

    decryptAesGcm({ key, iv, aad }, ciphertextAndTag) {
      const tagOffset = ciphertextAndTag.length - GCM_TAG_BYTES;
      // Both libraries accept a truncated tag, which would make forgery cheaper.
      if (tagOffset < 0) {
        throw new RangeError(
          `ciphertextAndTag is ${ciphertextAndTag.length} bytes, minimum is ${GCM_TAG_BYTES}`,
        );
      }
      const decipher = api.createDecipheriv('aes-256-gcm', key, iv);
      decipher.setAAD(aad);
      decipher.setAuthTag(ciphertextAndTag.subarray(tagOffset));
      return concatBytes(
        decipher.update(ciphertextAndTag.subarray(0, tagOffset)),
        decipher.final(),
      );
    },
  };
}
