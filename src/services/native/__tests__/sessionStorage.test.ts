import { FakeKeychain } from '../../../../dev/fakes/fakeKeychain';
import { FakeStorage } from '../../../../dev/fakes/fakeStorage';
import { createSessionStorage } from '../keychain/sessionStorage';

async function storeSession() {
  const keychain = new FakeKeychain();
  const storage = new FakeStorage();
  const setItemSpy = jest.spyOn(storage, 'setItem');
  const sessionStorage = createSessionStorage({ keychain, storage });
  await sessionStorage.setItem('session', 'refresh-token');
  return { keychain, sessionStorage, setItemSpy };
}

test('a stored session can be read', async () => {
  const { sessionStorage } = await storeSession();
  expect(await sessionStorage.getItem('session')).toBe('refresh-token');
});

test('the session does not reach AsyncStorage', async () => {
  const { setItemSpy } = await storeSession();
  expect(JSON.stringify(setItemSpy.mock.calls)).not.toContain('refresh-token');
});

test('removeItem deletes the keychain item', async () => {
  const { keychain, sessionStorage } = await storeSession();
  await sessionStorage.removeItem('session');
  expect(await keychain.readItem('session')).toBeNull();
});

test('the session of a previous installation is deleted instead of restored', async () => {
  const { keychain } = await storeSession();
  const storage = new FakeStorage();
  expect(
    await createSessionStorage({ keychain, storage }).getItem('session'),
  ).toBeNull();
  expect(await keychain.readItem('session')).toBeNull();
});
