import { concatBytes, encodeUtf8 } from './bytes';
import { IV_BYTES, KEY_BYTES } from './constants';
import type {
  AesGcmParameters,
  CryptoPrimitives,
  KeyPair,
} from './cryptoPrimitives';
import { deriveKey, deriveSharedSecret } from './keyDerivation';
import { ProtocolError } from './protocolError';

/** Values that bind a ciphertext to its purpose. Decryption needs the same ones. */
export interface EncryptionContext {
  salt: Uint8Array;
  aad: string;
}

// A constant IV is safe because each derived key encrypts one plaintext.
const ZERO_IV = new Uint8Array(IV_BYTES);

function deriveAesGcmParameters(
  crypto: CryptoPrimitives,
  keyMaterial: Uint8Array,
  { salt, aad }: EncryptionContext,
): AesGcmParameters {
  return {
    key: deriveKey(crypto, keyMaterial, salt, 'publicKeyEncryption'),
    iv: ZERO_IV,
    aad: encodeUtf8(aad),
  };
}

/** Returns the ephemeral public key, the ciphertext and the tag, concatenated. */
export function encryptToPublicKey(
  crypto: CryptoPrimitives,
  recipientPublicKey: Uint8Array,
  plaintext: Uint8Array,
  context: EncryptionContext,
): Uint8Array {
  const ephemeralKeyPair = crypto.generateKeyPair();
  const keyMaterial = concatBytes(
    deriveSharedSecret(crypto, ephemeralKeyPair, recipientPublicKey),
    ephemeralKeyPair.publicKey,
    recipientPublicKey,
  );
  const parameters = deriveAesGcmParameters(crypto, keyMaterial, context);
  return concatBytes(
    ephemeralKeyPair.publicKey,
    crypto.encryptAesGcm(parameters, plaintext),
  );
}

/** @throws ProtocolError `decryptionFailed` if the key, `context` or `encrypted` is wrong. */
export function decryptWithKeyPair(
  crypto: CryptoPrimitives,
  recipientKeyPair: KeyPair,
  encrypted: Uint8Array,
  context: EncryptionContext,
): Uint8Array {
  const ephemeralPublicKey = encrypted.subarray(0, KEY_BYTES);
  try {
    const keyMaterial = concatBytes(
      deriveSharedSecret(crypto, recipientKeyPair, ephemeralPublicKey),
      ephemeralPublicKey,
      recipientKeyPair.publicKey,
    );
    const parameters = deriveAesGcmParameters(crypto, keyMaterial, context);
    return crypto.decryptAesGcm(parameters, encrypted.subarray(KEY_BYTES));
  } catch {
    throw new ProtocolError(
      'decryptionFailed',
      `ciphertext of ${encrypted.length} bytes does not authenticate under recipientKeyPair`,
    );
  }
}
