import { NativeModules } from 'react-native';
import type { AppServices } from '../../src/services/appServices';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { loadAuthPersistence } from '../../src/services/native/loadAuthPersistence';
import { memoizeSuccess } from '../../src/utils/async';
import { FIXED_CLOUD_PORTS, formatCloudAddress } from '../cloud/cloudAddress';
import { getFakeLinkUrl } from '../fakes/createFakes';
import { FakeBilling } from '../fakes/fakeBilling';
import { FakePush } from '../fakes/fakePush';

/** The emulators run on the computer that serves the bundle. */
function getEmulatorAddress(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const host = new URL(scriptURL).hostname;
  return formatCloudAddress({ host, ...FIXED_CLOUD_PORTS });
}

/** The release services, except those that need a store account or a deployment. */
export function createPhoneDevServices(): AppServices {
  const nativeServices = createNativeServices();
  const billing = new FakeBilling(nativeServices.clock);
  billing.activateSubscription('trial');

  return {
    ...nativeServices,
    billing,
    push: new FakePush(),
    getLinkUrl: getFakeLinkUrl,

    loadCloud: memoizeSuccess(async () => {
      const persistence = await loadAuthPersistence(nativeServices);
      const cloudModule = await import('../cloud/emulatorCloudService');
      return cloudModule.createEmulatorCloudService(getEmulatorAddress(), {
        persistence,
      });
    }),
  };
}
