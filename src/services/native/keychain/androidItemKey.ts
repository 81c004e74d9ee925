import {
  decodeBase64,
  EMPTY_BYTES,
  encodeUtf8,
  KEY_BYTES,
  type CryptoPrimitives,
} from '@unlatch/protocol';
import type { BiometricFailure, BiometricPrompt } from '../../keychainService';
import { biometrics } from './biometricStatus';
import { getNativeErrorCode } from './nativeErrorCode';

type ItemKeyFailure = BiometricFailure | 'keyLost';

export type ItemKeyResult =
  { status: 'derived'; key: Uint8Array } | { status: ItemKeyFailure };

/** Part of the stored format: a change makes every protected item unreadable. */
const ITEM_KEY_LABEL = 'unlatch/v1/protected-item';

/** patches/react-native-biometrics adds these codes. The numbers are BiometricPrompt's constants. */
const FAILURES_BY_ERROR_CODE = new Map<string, ItemKeyFailure>([
  ['KEY_INVALIDATED', 'keyLost'],
  ['PROMPT_ERROR_2', 'dismissed'], // ERROR_UNABLE_TO_PROCESS
  ['PROMPT_ERROR_3', 'dismissed'], // ERROR_TIMEOUT
  ['PROMPT_ERROR_5', 'dismissed'], // ERROR_CANCELED
  ['PROMPT_ERROR_7', 'lockedOut'], // ERROR_LOCKOUT
  ['PROMPT_ERROR_9', 'lockedOut'], // ERROR_LOCKOUT_PERMANENT
]);

/** Rethrows an `error` that is not a result of the prompt. */
function classifySignatureError(error: unknown): ItemKeyFailure {
  const code = getNativeErrorCode(error);
  const failure = FAILURES_BY_ERROR_CODE.get(code);
  if (failure) {
    return failure;
  }
  if (code.startsWith('PROMPT_ERROR_')) {
    return 'unavailable';
  }
  throw error;
}

/**
 * Derives the AES key of item `name` from a Keystore signature, with one prompt.
 * RSASSA-PKCS1-v1_5 is deterministic, so one signing key always yields the same AES key.
 * The Keystore requires a strong biometric for each signature, and invalidates the signing key at
 * the next enrollment. A missing or invalidated signing key gives `keyLost` without a prompt.
 */
export async function deriveItemKey(
  primitives: CryptoPrimitives,
  name: string,
  prompt: BiometricPrompt,
): Promise<ItemKeyResult> {
  try {
    const { signature } = await biometrics.createSignature({
      payload: `${ITEM_KEY_LABEL}/${name}`,
      promptMessage: prompt.title,
      cancelButtonText: prompt.cancelLabel,
    });
    if (!signature) {
      return { status: 'dismissed' };
    }
    const key = primitives.computeHkdf(
      decodeBase64(signature),
      EMPTY_BYTES,
      encodeUtf8(ITEM_KEY_LABEL),
      KEY_BYTES,
    );
    return { status: 'derived', key };
  } catch (error) {
    return { status: classifySignatureError(error) };
  }
}
