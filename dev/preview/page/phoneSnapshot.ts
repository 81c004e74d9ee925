import type { StoreEntitlement } from '../../../src/services/billingService';
import type { Fakes } from '../../fakes/createFakes';
import type { KeychainItem } from '../../fakes/fakeKeychain';
import type { FakePermissions } from '../../fakes/fakePermissions';

/** What a phone keeps across a reboot. */
interface PhoneSnapshot {
  storageItems: [string, string][];
  keychainItems: [string, KeychainItem][];
  entitlement: StoreEntitlement;
  permissionStatuses: FakePermissions['statuses'];
}

export function savePhoneSnapshot(fakes: Fakes, storageKey: string): void {
  const snapshot: PhoneSnapshot = {
    storageItems: [...fakes.storage.items],
    keychainItems: [...fakes.keychain.items],
    entitlement: fakes.billing.entitlement,
    permissionStatuses: fakes.permissions.statuses,
  };
  sessionStorage.setItem(storageKey, JSON.stringify(snapshot));
}

export function restorePhoneSnapshot(fakes: Fakes, storageKey: string): void {
  const json = sessionStorage.getItem(storageKey);
  if (json === null) {
    // A Firebase session from an earlier run is unknown to the new emulators.
    sessionStorage.clear();
    return;
  }
  const snapshot = JSON.parse(json) as PhoneSnapshot;
  snapshot.storageItems.forEach(entry => fakes.storage.items.set(...entry));
  snapshot.keychainItems.forEach(entry => fakes.keychain.items.set(...entry));
  fakes.billing.entitlement = snapshot.entitlement;
  Object.assign(fakes.permissions.statuses, snapshot.permissionStatuses);
}
