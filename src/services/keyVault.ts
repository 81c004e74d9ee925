import {
  decodeBase64,
  deriveEndpointId,
  encodeBase64,
  KEY_BYTES,
  concatBytes,
} from '@unlatch/protocol';
import type { Device } from '../types/device';
import type { AppServices } from './appServices';
import type {
  BiometricFailure,
  BiometricPrompt,
  ProtectedWriteResult,
} from './keychainService';

const RELAY_SECRET_ITEM = 'relaySecret';
/** Lists the device items, one name in each line: iOS cannot list biometric items without a prompt. */
const INDEX_ITEM = 'index';

export interface PhoneIdentity {
  phoneId: string;
  /** Base64. */
  relaySecret: string;
}

export interface DeviceKeys {
  channelKey: Uint8Array;
  pairingKey: Uint8Array;
  unlockKey: Uint8Array;
}

export type UnlockKeysResult =
  | ({ status: 'granted' } & Omit<DeviceKeys, 'channelKey'>)
  | { status: BiometricFailure | 'keyLost' };

type KeyRefs = Pick<Device, 'channelKeyRef' | 'unlockKeyRef'>;

function getItemNames({ channelKeyRef, unlockKeyRef }: KeyRefs): string[] {
  return [channelKeyRef, unlockKeyRef];
}

/** The layout of the app's secrets in the keychain. */
export class KeyVault {
  private readonly services: Pick<AppServices, 'crypto' | 'keychain'>;
  private identity: Promise<PhoneIdentity> | null = null;
  private lastIndexUpdate: Promise<unknown> = Promise.resolve();

  constructor(services: Pick<AppServices, 'crypto' | 'keychain'>) {
    this.services = services;
  }

  /** Creates the identity on first use. */
  getIdentity(): Promise<PhoneIdentity> {
    this.identity ??= this.loadIdentity().catch(error => {
      this.identity = null;
      throw error;
    });
    return this.identity;
  }

  async storeDeviceKeys(
    refs: KeyRefs,
    keys: DeviceKeys,
    prompt: BiometricPrompt,
  ): Promise<ProtectedWriteResult> {
    const { keychain } = this.services;
    await this.updateIndex(async itemNames => [
      ...itemNames,
      ...getItemNames(refs),
    ]);
    await keychain.writeItem(refs.channelKeyRef, encodeBase64(keys.channelKey));
    return keychain.writeProtectedItem(
      refs.unlockKeyRef,
      encodeBase64(concatBytes(keys.pairingKey, keys.unlockKey)),
      prompt,
    );
  }

  async readChannelKey(refs: KeyRefs): Promise<Uint8Array | null> {
    const channelKey = await this.services.keychain.readItem(
      refs.channelKeyRef,
    );
    return channelKey === null ? null : decodeBase64(channelKey);
  }

  /** Shows the biometric prompt. */
  async readUnlockKeys(
    refs: KeyRefs,
    prompt: BiometricPrompt,
  ): Promise<UnlockKeysResult> {
    const result = await this.services.keychain.readProtectedItem(
      refs.unlockKeyRef,
      prompt,
    );
    if (result.status !== 'granted') {
      return result;
    }
    const keys = decodeBase64(result.value);
    return {
      status: 'granted',
      pairingKey: keys.subarray(0, KEY_BYTES),
      unlockKey: keys.subarray(KEY_BYTES),
    };
  }

  deleteDeviceKeys(refs: KeyRefs): Promise<void> {
    return this.deleteIndexedItems(itemName =>
      getItemNames(refs).includes(itemName),
    );
  }

  /** Removes items that an interrupted unpair or a previous installation left. */
  deleteKeysExcept(retainedRefs: KeyRefs[]): Promise<void> {
    const retainedNames = retainedRefs.flatMap(getItemNames);
    return this.deleteIndexedItems(
      itemName => !retainedNames.includes(itemName),
    );
  }

  async deleteAllItems(): Promise<void> {
    await this.deleteKeysExcept([]);
    await this.services.keychain.deleteItem(RELAY_SECRET_ITEM);
    this.identity = null;
  }

  private async loadIdentity(): Promise<PhoneIdentity> {
    const { crypto, keychain } = this.services;
    let relaySecret = await keychain.readItem(RELAY_SECRET_ITEM);
    if (relaySecret === null) {
      relaySecret = encodeBase64(crypto.generateRandomBytes(KEY_BYTES));
      await keychain.writeItem(RELAY_SECRET_ITEM, relaySecret);
    }
    return {
      relaySecret,
      phoneId: deriveEndpointId(crypto, decodeBase64(relaySecret)),
    };
  }

  private deleteIndexedItems(
    shouldDelete: (itemName: string) => boolean,
  ): Promise<void> {
    return this.updateIndex(async itemNames => {
      for (const itemName of itemNames.filter(shouldDelete)) {
        await this.services.keychain.deleteItem(itemName);
      }
      return itemNames.filter(itemName => !shouldDelete(itemName));
    });
  }

  /** Serializes read-modify-write cycles. `getNextNames` only adds or only removes names. */
  private updateIndex(
    getNextNames: (itemNames: string[]) => Promise<string[]>,
  ): Promise<void> {
    const { keychain } = this.services;
    const update = this.lastIndexUpdate.then(async () => {
      const itemNames =
        (await keychain.readItem(INDEX_ITEM))?.split('\n') ?? [];
      const nextNames = await getNextNames(itemNames);
      if (nextNames.length === itemNames.length) {
        return;
      }
      await (nextNames.length === 0
        ? keychain.deleteItem(INDEX_ITEM)
        : keychain.writeItem(INDEX_ITEM, nextNames.join('\n')));
    });
    this.lastIndexUpdate = update.catch(() => {});
    return update;
  }
}
