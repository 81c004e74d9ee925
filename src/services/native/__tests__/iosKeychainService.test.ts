import { iosKeychainService as keychain } from '../keychain/iosKeychainService';
import {
  createNativeError,
  keychainManager,
  phoneState,
  resetPhoneState,
} from './fakeSecurityLibraries';

jest.mock('react-native', () => require('./fakeSecurityLibraries').reactNative);
jest.mock(
  'react-native-biometrics',
  () => require('./fakeSecurityLibraries').FakeBiometrics,
);

const PROMPT = { title: 'Unlock Workstation', cancelLabel: 'Cancel' };
const LA_ERROR_CODES = { unavailable: -6, notEnrolled: -7, lockedOut: -8 };

const readSecret = () => keychain.readProtectedItem('first', PROMPT);
const writeSecret = name => keychain.writeProtectedItem(name, 'secret', PROMPT);
const spyOnRead = () =>
  jest.spyOn(keychainManager, 'getGenericPasswordForOptions');

function setSensorError(code) {
  phoneState.sensorResult = {
    available: false,
    biometryType: 'FaceID',
    error: `Error Domain=com.apple.LocalAuthentication Code=${code} "(null)"`,
  };
}

beforeEach(async () => {
  jest.restoreAllMocks();
  resetPhoneState();
  await writeSecret('first');
});

test('a protected item is bound to the current enrollment on this phone', () => {
  expect(phoneState.items.get('first')).toMatchObject({
    accessControl: 'BiometryCurrentSet',
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
  });
});

test('an unprotected item does not migrate to another phone', async () => {
  await keychain.writeItem('second', 'value');
  expect(phoneState.items.get('second').accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('one keychain read is the only prompt', async () => {
  const readSpy = spyOnRead();
  expect(await readSecret()).toEqual({ status: 'granted', value: 'secret' });
  expect(readSpy).toHaveBeenCalledTimes(1);
  expect(phoneState.promptCount).toBe(0);
});

test('a missing item is keyLost', async () => {
  await keychain.deleteItem('first');
  expect(await readSecret()).toEqual({ status: 'keyLost' });
});

test.each([
  'E_AUTH_CANCELED',
  'E_AUTH_ERROR',
  'E_AUTH_INTERACTION_NOT_ALLOWED',
])('%s with a valid item is dismissed', async code => {
  spyOnRead().mockRejectedValue(createNativeError(code));
  expect(await readSecret()).toEqual({ status: 'dismissed' });
});

test('an item that also fails authentication without a prompt is keyLost', async () => {
  const error = createNativeError('E_AUTH_ERROR');
  spyOnRead().mockRejectedValue(error);
  jest
    .spyOn(keychainManager, 'hasGenericPasswordForOptions')
    .mockRejectedValue(error);
  expect(await readSecret()).toEqual({ status: 'keyLost' });
});

test('a prompt that is cancelled after a lockout is lockedOut', async () => {
  spyOnRead().mockImplementation(async () => {
    setSensorError(LA_ERROR_CODES.lockedOut);
    throw createNativeError('E_AUTH_CANCELED');
  });
  expect(await readSecret()).toEqual({ status: 'lockedOut' });
});

test('an existing lockout shows no prompt', async () => {
  setSensorError(LA_ERROR_CODES.lockedOut);
  const readSpy = spyOnRead();
  expect(await readSecret()).toEqual({ status: 'lockedOut' });
  expect(readSpy).not.toHaveBeenCalled();
});

test('a storage error rejects', async () => {
  spyOnRead().mockRejectedValue(createNativeError('E_STORAGE_ACCESS_ERROR'));
  await expect(readSecret()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
});

test('a write without an enrollment stores nothing', async () => {
  setSensorError(LA_ERROR_CODES.notEnrolled);
  expect(await writeSecret('second')).toEqual({ status: 'unavailable' });
  expect(phoneState.items.has('second')).toBe(false);
});

test.each(Object.entries(LA_ERROR_CODES))(
  'the availability is %s for LAError %d',
  async (availability, code) => {
    setSensorError(code);
    expect(await keychain.getBiometricStatus()).toEqual({
      sensor: 'faceId',
      availability,
    });
  },
);
