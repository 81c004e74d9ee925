import type { AppServices, KeyValueStorage } from '../../appServices';

const MARKER_PREFIX = 'keychainMarker:';

/**
 * Keeps Firebase's session, which contains a refresh token, in the keychain.
 * iOS retains keychain items after an uninstall, so an item without a marker in `storage` is deleted.
 */
export function createSessionStorage({
  keychain,
  storage,
}: Pick<AppServices, 'keychain' | 'storage'>): KeyValueStorage {
  return {
    async getItem(key) {
      if ((await storage.getItem(MARKER_PREFIX + key)) === null) {
        await keychain.deleteItem(key);
        return null;
      }
      return keychain.readItem(key);
    },

    async setItem(key, value) {
      await keychain.writeItem(key, value);
      await storage.setItem(MARKER_PREFIX + key, 'true');
    },

    async removeItem(key) {
      await keychain.deleteItem(key);
      await storage.removeItem(MARKER_PREFIX + key);
    },
  };
}
