import type { Clock } from '@unlatch/protocol';
import type { LinkName } from '../../src/services/appServices';
import { Emitter } from './emitter';
import { FakeBilling } from './fakeBilling';
import { FakeCamera } from './fakeCamera';
import { FakeDiscovery } from './fakeDiscovery';
import { FakeKeychain } from './fakeKeychain';
import { FakeNetwork } from './fakeNetwork';
import { FakePermissions } from './fakePermissions';
import { FakePhone } from './fakePhone';
import { FakePush } from './fakePush';
import { FakeStorage } from './fakeStorage';
import { FakeSurfaces } from './fakeSurfaces';

/** The state of one simulated phone. It outlives a restart of the app. */
export interface Fakes {
  billing: FakeBilling;
  camera: FakeCamera;
  discovery: FakeDiscovery;
  keychain: FakeKeychain;
  network: FakeNetwork;
  permissions: FakePermissions;
  phone: FakePhone;
  push: FakePush;
  storage: FakeStorage;
  surfaces: FakeSurfaces;
  uncaughtErrors: Emitter<unknown>;
}

export function createFakes(clock: Clock, network = new FakeNetwork()): Fakes {
  return {
    billing: new FakeBilling(clock),
    camera: new FakeCamera(),
    discovery: new FakeDiscovery(network),
    keychain: new FakeKeychain(),
    network,
    permissions: new FakePermissions(),
    phone: new FakePhone(),
    push: new FakePush(),
    storage: new FakeStorage(),
    surfaces: new FakeSurfaces(),
    uncaughtErrors: new Emitter(),
  };
}

export function getFakeLinkUrl(name: LinkName): string {
  return `https://example.com/${name}`;
}
