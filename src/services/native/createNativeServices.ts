import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { deploymentConfig } from '../../../deploymentConfig';
import { DEFAULT_APP_TIMEOUTS } from '../../constants/timeouts';
import { memoizeSuccess } from '../../utils/async';
import type { AppServices } from '../appServices';
import { createAndroidKeychainService } from './keychain/androidKeychainService';
import { iosKeychainService } from './keychain/iosKeychainService';
import { loadAuthPersistence } from './loadAuthPersistence';
import { createNativeBillingService } from './nativeBillingService';
import { nativeClock } from './nativeClock';
import { nativeCrypto } from './nativeCrypto';
import { createNativeDiscoveryService } from './nativeDiscoveryService';
import { createNativeNetworkService } from './nativeNetworkService';
import { nativePermissionService } from './nativePermissionService';
import { nativePhoneService } from './nativePhoneService';
import { createNativePushService } from './nativePushService';
import { createNativeSurfaceService } from './nativeSurfaceService';
import { nativeTcpService } from './nativeTcpService';
import { nativeUdpService } from './nativeUdpService';
import { NativeQrScanner } from './scanner/NativeQrScanner';
import { onUncaughtError } from './uncaughtErrors';

/** Call once for each JavaScript runtime: the services consume a process-wide event queue. */
export function createNativeServices(): AppServices {
  const keychain =
    Platform.OS === 'ios'
      ? iosKeychainService
      : createAndroidKeychainService(nativeCrypto);
  // Unlike `createAsyncStorage`, the default instance is excluded from iOS backups, as the keys are.
  const storage = AsyncStorage;

  return {
    billing: createNativeBillingService(() => deploymentConfig.getProductIds()),
    clock: nativeClock,
    crypto: nativeCrypto,
    discovery: createNativeDiscoveryService(nativeClock),
    keychain,
    network: createNativeNetworkService(),
    permissions: nativePermissionService,
    phone: nativePhoneService,
    push: createNativePushService(),
    storage,
    surfaces: createNativeSurfaceService(),
    tcp: nativeTcpService,
    timeouts: DEFAULT_APP_TIMEOUTS,
    udp: nativeUdpService,
    QrScanner: NativeQrScanner,
    getLinkUrl: name => deploymentConfig.getLinkUrl(name),
    onUncaughtError,
    // Firebase can be initialized only once, and Android remounts the app when it recreates the activity.
    loadCloud: memoizeSuccess(async () => {
      const persistence = await loadAuthPersistence({ keychain, storage });
      const cloudModule = await import('../cloud/deployedCloudService');
      return cloudModule.createDeployedCloudService(persistence);
    }),
  };
}
