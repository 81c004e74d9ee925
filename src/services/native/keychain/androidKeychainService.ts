import {
  concatBytes,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
  IV_BYTES,
  type CryptoPrimitives,
} from '@unlatch/protocol';
import Keychain from 'react-native-keychain';
import type { KeychainService } from '../../keychainService';
import { deriveItemKey } from './androidItemKey';
import {
  biometrics,
  findBiometricFailure,
  getBiometricStatus,
} from './biometricStatus';
import { deleteItem, readItem, writeItem } from './unprotectedItems';

/** The value of an item with this prefix is base64(iv || ciphertext || tag). */
const PROTECTED_PREFIX = 'protected.v1.';

/** Deletes the signing key together with the last protected item. */
async function deleteProtectedItem(name: string): Promise<void> {
  const service = PROTECTED_PREFIX + name;
  if (!(await Keychain.hasGenericPassword({ service }))) {
    return;
  }
  await deleteItem(service);
  const remainingNames = await Keychain.getAllGenericPasswordServices();
  if (!remainingNames.some(itemName => itemName.startsWith(PROTECTED_PREFIX))) {
    await biometrics.deleteKeys();
  }
}

/**
 * react-native-keychain's authenticated Android keys accept the device PIN and survive a new
 * enrollment. A protected value is therefore encrypted with the key from `deriveItemKey`, and the
 * library stores only that ciphertext.
 */
export function createAndroidKeychainService(
  primitives: CryptoPrimitives,
): KeychainService {
  function encryptValue(key: Uint8Array, name: string, value: string): string {
    const iv = primitives.generateRandomBytes(IV_BYTES);
    const ciphertextAndTag = primitives.encryptAesGcm(
      { key, iv, aad: encodeUtf8(name) },
      encodeUtf8(value),
    );
    return encodeBase64(concatBytes(iv, ciphertextAndTag));
  }

  function decryptValue(key: Uint8Array, name: string, record: string): string {
    const bytes = decodeBase64(record);
    const plaintext = primitives.decryptAesGcm(
      { key, iv: bytes.subarray(0, IV_BYTES), aad: encodeUtf8(name) },
      bytes.subarray(IV_BYTES),
    );
    return decodeUtf8(plaintext);
  }

  return {
    getBiometricStatus,
    readItem,
    writeItem,

    async readProtectedItem(name, prompt) {
      const failure = await findBiometricFailure();
      if (failure) {
        return { status: failure };
      }
      const record = await readItem(PROTECTED_PREFIX + name);
      if (record === null) {
        return { status: 'keyLost' };
      }
      const result = await deriveItemKey(primitives, name, prompt);
      if (result.status !== 'derived') {
        return result;
      }
      try {
        const value = decryptValue(result.key, name, record);
        return { status: 'granted', value };
      } catch {
        // The item was encrypted under a signing key that has since been replaced.
        return { status: 'keyLost' };
      }
    },

    async writeProtectedItem(name, value, prompt) {
      const failure = await findBiometricFailure();
      if (failure) {
        return { status: failure };
      }
      let result = await deriveItemKey(primitives, name, prompt);
      if (result.status === 'keyLost') {
        await biometrics.createKeys();
        result = await deriveItemKey(primitives, name, prompt);
      }
      if (result.status === 'keyLost') {
        throw new Error('The Keystore rejected a newly generated signing key');
      }
      if (result.status !== 'derived') {
        return { status: result.status };
      }
      const record = encryptValue(result.key, name, value);
      await writeItem(PROTECTED_PREFIX + name, record);
      return { status: 'stored' };
    },

    async deleteItem(name) {
      await deleteItem(name);
      await deleteProtectedItem(name);
    },
  };
}
