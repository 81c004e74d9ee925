import {
  decodeBase64,
  deriveEndpointId,
  encodeBase64,
  KEY_BYTES,
  concatBytes,
} from '@unlatch/protocol';
import type { Device } from '../types/device';
import { memoizeSuccess } from '../utils/async';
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
  private loadIdentityOnce = memoizeSuccess(() => this.loadIdentity());
  private lastIndexUpdate: Promise<unknown> = Promise.resolve();

  constructor(services: Pick<AppServices, 'crypto' | 'keychain'>) {
    this.services = services;
  }

  /** Creates the identity on first use. */
  getIdentity(): Promise<PhoneIdentity> {
    return this.loadIdentityOnce();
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

  async deleteDeviceKeys(refs: KeyRefs): Promise<void> {
    const deletedNames = getItemNames(refs);
    await this.deleteItems(deletedNames);
    await this.updateIndex(async itemNames =>
      itemNames.filter(itemName => !deletedNames.includes(itemName)),
    );
  }

  /** Removes items that an interrupted unpair or a previous installation left. */
  deleteKeysExcept(retainedRefs: KeyRefs[]): Promise<void> {
    const retainedNames = retainedRefs.flatMap(getItemNames);
    return this.updateIndex(async itemNames => {
      await this.deleteItems(
        itemNames.filter(itemName => !retainedNames.includes(itemName)),
      );
      return itemNames.filter(itemName => retainedNames.includes(itemName));
    });
  }

  async deleteAllItems(): Promise<void> {
    await this.lastIndexUpdate;
    // This is also the recovery from an index that can no longer be decrypted.
    const indexedNames = await this.readIndex().catch(() => []);
    await this.deleteItems([...indexedNames, INDEX_ITEM, RELAY_SECRET_ITEM]);
    this.loadIdentityOnce = memoizeSuccess(() => this.loadIdentity());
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

  private async deleteItems(itemNames: string[]): Promise<void> {
    for (const itemName of itemNames) {
      await this.services.keychain.deleteItem(itemName);
    }
  }

  private async readIndex(): Promise<string[]> {
    return (
      (await this.services.keychain.readItem(INDEX_ITEM))?.split('\n') ?? []
    );
  }

  /** Serializes read-modify-write cycles. `getNextNames` only adds or only removes names. */
  private updateIndex(
    getNextNames: (itemNames: string[]) => Promise<string[]>,
  ): Promise<void> {
    const { keychain } = this.services;
    const update = this.lastIndexUpdate.then(async () => {
      const itemNames = await this.readIndex();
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
