import { generateKeyPairSync, sign } from 'node:crypto';

/** The state behind the fakes of react-native-biometrics and react-native-keychain. */
export const phoneState = {};

export function resetPhoneState() {
  Object.assign(phoneState, {
    sensorResult: { available: true, biometryType: 'FaceID' },
    signingKey: null,
    /** 'success', 'cancel' or an error code. */
    promptResult: 'success',
    promptCount: 0,
    items: new Map(),
  });
}

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

export class FakeBiometrics {
  async isSensorAvailable() {
    return phoneState.sensorResult;
  }

  async createKeys() {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    phoneState.signingKey = privateKey;
  }

  async deleteKeys() {
    phoneState.signingKey = null;
  }

  async createSignature({ payload }) {
    if (!phoneState.signingKey) {
      throw createNativeError('KEY_INVALIDATED');
    }
    phoneState.promptCount += 1;
    if (phoneState.promptResult === 'cancel') {
      return { success: false };
    }
    if (phoneState.promptResult !== 'success') {
      throw createNativeError(phoneState.promptResult);
    }
    const signature = sign(
      'sha256',
      Buffer.from(payload),
      phoneState.signingKey,
    );
    return { success: true, signature: signature.toString('base64') };
  }
}

/** Replaces the RNKeychainManager TurboModule, so that the library's JavaScript runs. */
export const keychainManager = {
  async setGenericPasswordForOptions(options, _username, password) {
    phoneState.items.set(options.service, { ...options, password });
  },
  getGenericPasswordForOptions: async ({ service }) =>
    phoneState.items.get(service) ?? false,
  hasGenericPasswordForOptions: async ({ service }) =>
    phoneState.items.has(service),
  resetGenericPasswordForOptions: async ({ service }) =>
    phoneState.items.delete(service),
  getAllGenericPasswordServices: async () => [...phoneState.items.keys()],
  getSupportedBiometryType: async () =>
    phoneState.sensorResult.available ? 'Fingerprint' : null,
};

export const reactNative = {
  TurboModuleRegistry: { getEnforcing: () => keychainManager },
};
