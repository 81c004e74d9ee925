import { Buffer } from 'buffer';
import { concatBytes, encodeBase64, encodeUtf8 } from './bytes';
import type { CryptoPrimitives } from './cryptoPrimitives';
import { deriveKey } from './keyDerivation';

const CONFIRMATION_CODE_LENGTH = 6;

export interface PairingTranscript {
  pairingCode: string;
  phoneId: string;
  companionId: string;
  phonePublicKey: Uint8Array;
  companionPublicKey: Uint8Array;
}

export interface PairingKeys {
  handshakeKey: Uint8Array;
  channelKey: Uint8Array;
  pairingKey: Uint8Array;
  /** The 6 digits that the owner compares. */
  confirmationCode: string;
}

/** Returns the base64 value of `pairCommit.commitment`. */
export function computeCommitment(
  crypto: CryptoPrimitives,
  phonePublicKey: Uint8Array,
): string {
  return encodeBase64(crypto.computeSha256(phonePublicKey));
}

export function computeTranscriptHash(
  crypto: CryptoPrimitives,
  transcript: PairingTranscript,
): Uint8Array {
  return crypto.computeSha256(
    concatBytes(
      encodeUtf8(
        transcript.pairingCode + transcript.phoneId + transcript.companionId,
      ),
      transcript.phonePublicKey,
      transcript.companionPublicKey,
    ),
  );
}

function formatConfirmationCode(derivedBytes: Uint8Array): string {
  const value =
    Buffer.from(derivedBytes).readUInt32BE(0) % 10 ** CONFIRMATION_CODE_LENGTH;
  return String(value).padStart(CONFIRMATION_CODE_LENGTH, '0');
}

/** `sharedSecret` is the result of deriveSharedSecret for the two keys in `transcript`. */
export function derivePairingKeys(
  crypto: CryptoPrimitives,
  sharedSecret: Uint8Array,
  transcript: PairingTranscript,
): PairingKeys {
  const salt = computeTranscriptHash(crypto, transcript);
  return {
    handshakeKey: deriveKey(crypto, sharedSecret, salt, 'handshakeKey'),
    channelKey: deriveKey(crypto, sharedSecret, salt, 'channelKey'),
    pairingKey: deriveKey(crypto, sharedSecret, salt, 'pairingKey'),
    confirmationCode: formatConfirmationCode(
      deriveKey(crypto, sharedSecret, salt, 'confirmationCode'),
    ),
  };
}
