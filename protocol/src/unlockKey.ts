import { decodeBase64, encodeBase64 } from './bytes';
import type { CryptoPrimitives, KeyPair } from './cryptoPrimitives';
import {
  decryptWithKeyPair,
  encryptToPublicKey,
  type EncryptionContext,
} from './publicKeyEncryption';

/** Binds an encrypted unlock key to one pairing and one request. */
export interface RequestBinding {
  pairingKey: Uint8Array;
  reqId: string;
  nonce: string;
}

function createEncryptionContext({
  pairingKey,
  reqId,
  nonce,
}: RequestBinding): EncryptionContext {
  return { salt: pairingKey, aad: `${reqId}|${nonce}` };
}

/** Returns the base64 value of `unlockReply.unlockKey`. */
export function encryptUnlockKey(
  crypto: CryptoPrimitives,
  requestPublicKey: Uint8Array,
  binding: RequestBinding,
  unlockKey: Uint8Array,
): string {
  return encodeBase64(
    encryptToPublicKey(
      crypto,
      requestPublicKey,
      unlockKey,
      createEncryptionContext(binding),
    ),
  );
}

/** @throws ProtocolError `decryptionFailed` if the reply was made for another request or pairing. */
export function decryptUnlockKey(
  crypto: CryptoPrimitives,
  requestKeyPair: KeyPair,
  binding: RequestBinding,
  encryptedUnlockKey: string,
): Uint8Array {
  return decryptWithKeyPair(
    crypto,
    requestKeyPair,
    decodeBase64(encryptedUnlockKey),
    createEncryptionContext(binding),
  );
}
