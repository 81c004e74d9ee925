import Keychain, { ACCESSIBLE, STORAGE_TYPE } from 'react-native-keychain';

/** Items are keyed by `service`. Android rejects an empty account name. */
export const ACCOUNT_NAME = 'unlatch';

export async function readItem(name: string): Promise<string | null> {
  const item = await Keychain.getGenericPassword({ service: name });
  return item ? item.password : null;
}

export async function writeItem(name: string, value: string): Promise<void> {
  await Keychain.setGenericPassword(ACCOUNT_NAME, value, {
    service: name,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function deleteItem(name: string): Promise<void> {
  await Keychain.resetGenericPassword({ service: name });
}
