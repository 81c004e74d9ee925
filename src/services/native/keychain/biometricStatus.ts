import Biometrics from 'react-native-biometrics';
import Keychain from 'react-native-keychain';
import type { BiometricSensor, BiometricStatus } from '../../keychainService';

export const biometrics = new Biometrics({ allowDeviceCredentials: false });

const SENSORS_BY_BIOMETRY_TYPE = new Map<unknown, BiometricSensor>([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Fingerprint', 'fingerprint'],
  ['Face', 'face'],
]);

/** LAError.biometryNotEnrolled in an NSError description, or Android's constant. */
const NOT_ENROLLED_PATTERN = /Code=-7\b|BIOMETRIC_ERROR_NONE_ENROLLED/;
/** LAError.biometryLockout. Android reports a lockout only from a prompt. */
const LOCKED_OUT_PATTERN = /Code=-8\b/;

function classifySensorError(error = ''): BiometricStatus['availability'] {
  if (NOT_ENROLLED_PATTERN.test(error)) {
    return 'notEnrolled';
  }
  return LOCKED_OUT_PATTERN.test(error) ? 'lockedOut' : 'unavailable';
}

export async function getBiometricStatus(): Promise<BiometricStatus> {
  const { available, biometryType, error } =
    await biometrics.isSensorAvailable();
  // react-native-biometrics does not distinguish Android's sensors.
  const sensor =
    SENSORS_BY_BIOMETRY_TYPE.get(biometryType) ??
    SENSORS_BY_BIOMETRY_TYPE.get(await Keychain.getSupportedBiometryType()) ??
    'generic';
  return {
    sensor,
    availability: available ? 'available' : classifySensorError(error),
  };
}

/** Resolves the reason why a prompt cannot succeed, or null if it can. */
export async function findBiometricFailure(): Promise<
  'lockedOut' | 'unavailable' | null
> {
  const { availability } = await getBiometricStatus();
  if (availability === 'available') {
    return null;
  }
  return availability === 'lockedOut' ? 'lockedOut' : 'unavailable';
}
