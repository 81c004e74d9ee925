import { nodeCrypto } from '../../../../companion/src/nodeCrypto';
import { createAndroidKeychainService } from '../keychain/androidKeychainService';
import { phoneState, resetPhoneState } from './fakeSecurityLibraries';

jest.mock('react-native', () => require('./fakeSecurityLibraries').reactNative);
jest.mock(
  'react-native-biometrics',
  () => require('./fakeSecurityLibraries').FakeBiometrics,
);

const PROMPT = { title: 'Unlock Workstation', cancelLabel: 'Cancel' };
const keychain = createAndroidKeychainService(nodeCrypto);

const readSecret = (name = 'first') => keychain.readProtectedItem(name, PROMPT);
const writeSecret = name => keychain.writeProtectedItem(name, 'secret', PROMPT);

function enrollFingerprint() {
  phoneState.signingKey = null;
}

beforeEach(async () => {
  resetPhoneState();
  phoneState.sensorResult = { available: true, biometryType: 'Biometrics' };
  await writeSecret('first');
  phoneState.promptCount = 0;
});

test('a read returns the value after exactly one prompt', async () => {
  expect(await readSecret()).toEqual({ status: 'granted', value: 'secret' });
  expect(phoneState.promptCount).toBe(1);
});

test('a write that replaces the signing key shows exactly one prompt', async () => {
  enrollFingerprint();
  expect(await writeSecret('second')).toEqual({ status: 'stored' });
  expect(phoneState.promptCount).toBe(1);
});

test('the keychain library receives only ciphertext', () => {
  const [{ password }] = phoneState.items.values();
  expect(password).not.toContain('secret');
  expect(Buffer.from(password, 'base64').includes('secret')).toBe(false);
});

test('the keychain library uses the storage that shows no second prompt', () => {
  const [{ storage }] = phoneState.items.values();
  expect(storage).toBe('KeystoreAESGCM_NoAuth');
});

test('readItem does not return a protected item', async () => {
  expect(await keychain.readItem('first')).toBeNull();
});

test('a second item leaves the first one readable', async () => {
  await writeSecret('second');
  expect(await readSecret()).toMatchObject({ status: 'granted' });
});

test('a new enrollment invalidates an item without a prompt', async () => {
  enrollFingerprint();
  expect(await readSecret()).toEqual({ status: 'keyLost' });
  expect(phoneState.promptCount).toBe(0);
});

test('pairing after a new enrollment leaves older items unreadable', async () => {
  enrollFingerprint();
  await writeSecret('second');
  expect(await readSecret()).toEqual({ status: 'keyLost' });
});

test.each([
  ['cancel', 'dismissed'],
  ['PROMPT_ERROR_3', 'dismissed'],
  ['PROMPT_ERROR_5', 'dismissed'],
  ['PROMPT_ERROR_7', 'lockedOut'],
  ['PROMPT_ERROR_9', 'lockedOut'],
  ['PROMPT_ERROR_1', 'unavailable'],
])('the prompt result %s gives the status %s', async (promptResult, status) => {
  phoneState.promptResult = promptResult;
  expect(await readSecret()).toEqual({ status });
});

test('an unexpected Keystore error during a write retains the signing key', async () => {
  const { signingKey } = phoneState;
  phoneState.promptResult = 'Error signing payload: Keystore is busy';
  await expect(writeSecret('second')).rejects.toThrow('Keystore is busy');
  expect(phoneState.signingKey).toBe(signingKey);
});

test('a dismissed write stores nothing', async () => {
  phoneState.promptResult = 'cancel';
  expect(await writeSecret('second')).toEqual({ status: 'dismissed' });
  expect(phoneState.items.size).toBe(1);
});

test('a write without a strong biometric stores nothing', async () => {
  phoneState.sensorResult = { available: false };
  expect(await writeSecret('second')).toEqual({ status: 'unavailable' });
  expect(phoneState.items.size).toBe(1);
});

test('deleting one item leaves another readable', async () => {
  await writeSecret('second');
  await keychain.deleteItem('first');
  expect(await readSecret('second')).toMatchObject({ status: 'granted' });
});

test('deleting the last item also deletes the signing key', async () => {
  await keychain.deleteItem('first');
  expect(phoneState.items.size).toBe(0);
  expect(phoneState.signingKey).toBeNull();
});

test('the status names the fingerprint sensor', async () => {
  expect(await keychain.getBiometricStatus()).toEqual({
    sensor: 'fingerprint',
    availability: 'available',
  });
});

test('the status reports that no biometric is enrolled', async () => {
  phoneState.sensorResult = {
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  };
  expect(await keychain.getBiometricStatus()).toEqual({
    sensor: 'generic',
    availability: 'notEnrolled',
  });
});
