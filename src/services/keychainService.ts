/** Text of the system's biometric dialog, in the owner's language. */
export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type BiometricSensor =
  'faceId' | 'touchId' | 'fingerprint' | 'face' | 'generic';

export interface BiometricStatus {
  sensor: BiometricSensor;
  availability: 'available' | 'notEnrolled' | 'lockedOut' | 'unavailable';
}

/** `dismissed`: the owner or the system closed the prompt. */
export type BiometricFailure = 'dismissed' | 'lockedOut' | 'unavailable';

export type ProtectedWriteResult = { status: 'stored' | BiometricFailure };

/** `keyLost`: the item is missing, or a new enrollment invalidated it. */
export type ProtectedReadResult =
  | { status: 'granted'; value: string }
  | { status: BiometricFailure | 'keyLost' };

/** Keychain or Keystore items of this device only. Unexpected storage errors reject. */
export interface KeychainService {
  getBiometricStatus(): Promise<BiometricStatus>;
  /** Resolves null if the item does not exist. Shows no prompt. */
  readItem(name: string): Promise<string | null>;
  writeItem(name: string, value: string): Promise<void>;
  /** Shows exactly one prompt, which the device PIN cannot satisfy. */
  readProtectedItem(
    name: string,
    prompt: BiometricPrompt,
  ): Promise<ProtectedReadResult>;
  /** Stores `value` behind biometrics or not at all. Android shows a prompt. */
  writeProtectedItem(
    name: string,
    value: string,
    prompt: BiometricPrompt,
  ): Promise<ProtectedWriteResult>;
  /** Deletes an item of either kind without a prompt. A missing item is not an error. */
  deleteItem(name: string): Promise<void>;
}
