import {
  decodeBase64,
  decodeUtf8,
  EMPTY_BYTES,
  encodeBase64,
  encodeUtf8,
} from './bytes';
import type { CryptoPrimitives, KeyPair } from './cryptoPrimitives';
import { decryptWithKeyPair, encryptToPublicKey } from './publicKeyEncryption';

/** Returns the value of `unlockRequest.host` for an SSH host. */
export function formatSshTarget(sshHost: {
  user: string;
  hostname: string;
}): string {
  return `${sshHost.user}@${sshHost.hostname}`;
}

export function formatLoginCredentialId(user: string): string {
  return `login:${user}`;
}

export function formatSshCredentialId(user: string, sshTarget: string): string {
  return `ssh:${user}:${sshTarget}`;
}

/** Needs only the public key, so the computer can store a password without the phone. Returns base64. */
export function encryptPassword(
  crypto: CryptoPrimitives,
  unlockPublicKey: Uint8Array,
  credentialId: string,
  password: string,
): string {
  return encodeBase64(
    encryptToPublicKey(crypto, unlockPublicKey, encodeUtf8(password), {
      salt: EMPTY_BYTES,
      aad: credentialId,
    }),
  );
}

/** @throws ProtocolError `decryptionFailed` if `unlockKeyPair` or `credentialId` is wrong. */
export function decryptPassword(
  crypto: CryptoPrimitives,
  unlockKeyPair: KeyPair,
  credentialId: string,
  encryptedPassword: string,
): string {
  return decodeUtf8(
    decryptWithKeyPair(crypto, unlockKeyPair, decodeBase64(encryptedPassword), {
      salt: EMPTY_BYTES,
      aad: credentialId,
    }),
  );
}
