import Keychain, {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
} from 'react-native-keychain';
import type {
  KeychainService,
  ProtectedReadResult,
} from '../../keychainService';
import { findBiometricFailure, getBiometricStatus } from './biometricStatus';
import { getNativeErrorCode } from './nativeErrorCode';
import {
  ACCOUNT_NAME,
  deleteItem,
  readItem,
  writeItem,
} from './unprotectedItems';

const AUTHENTICATION_ERROR_CODES: string[] = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
];

/** Queries without a prompt, so errSecAuthFailed can only mean an invalidated access control. */
async function isItemValid(name: string): Promise<boolean> {
  try {
    return await Keychain.hasGenericPassword({ service: name });
  } catch (error) {
    if (getNativeErrorCode(error) === ERROR_CODE.AUTH_ERROR) {
      return false;
    }
    throw error;
  }
}

/** The Security framework uses the same codes for a mismatch, a lockout and an invalidated item. */
async function diagnoseFailedRead(name: string): Promise<ProtectedReadResult> {
  const failure = await findBiometricFailure();
  if (failure) {
    return { status: failure };
  }
  return { status: (await isItemValid(name)) ? 'dismissed' : 'keyLost' };
}

/** The keychain read is the prompt. BIOMETRY_CURRENT_SET excludes the passcode and later enrollments. */
export const iosKeychainService: KeychainService = {
  getBiometricStatus,
  readItem,
  writeItem,
  deleteItem,

  async readProtectedItem(name, prompt) {
    const failure = await findBiometricFailure();
    if (failure) {
      return { status: failure };
    }
    try {
      const item = await Keychain.getGenericPassword({
        service: name,
        authenticationPrompt: { title: prompt.title },
      });
      return item
        ? { status: 'granted', value: item.password }
        : { status: 'keyLost' };
    } catch (error) {
      if (AUTHENTICATION_ERROR_CODES.includes(getNativeErrorCode(error))) {
        return diagnoseFailedRead(name);
      }
      throw error;
    }
  },

  async writeProtectedItem(name, value) {
    const failure = await findBiometricFailure();
    if (failure) {
      return { status: failure };
    }
    await Keychain.setGenericPassword(ACCOUNT_NAME, value, {
      service: name,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    });
    return { status: 'stored' };
  },
};
