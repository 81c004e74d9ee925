import type { Clock, CryptoPrimitives } from '@unlatch/protocol';
import type { ComponentType } from 'react';
import type { AppTimeouts } from '../constants/timeouts';
import type { BillingService } from './billingService';
import type { CloudService } from './cloudService';
import type { DiscoveryService } from './discoveryService';
import type { KeychainService } from './keychainService';
import type { NetworkService } from './networkService';
import type { PermissionService } from './permissionService';
import type { PhoneService } from './phoneService';
import type { PushService } from './pushService';
import type { SurfaceService } from './surfaceService';
import type { TcpService } from './tcpService';
import type { UdpService } from './udpService';

/** The subset of AsyncStorage that the app uses. It holds no key and no password. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The scanner fills its parent and runs while it is mounted. */
export interface QrScannerProps {
  /** May be called repeatedly for one code. */
  onScan(text: string): void;
  onError(): void;
}

export type LinkName = 'download' | 'terms' | 'privacy';

/** Everything that depends on the platform or the deployment. An entry point passes it to App. */
export interface AppServices {
  billing: BillingService;
  clock: Clock;
  crypto: CryptoPrimitives;
  discovery: DiscoveryService;
  keychain: KeychainService;
  network: NetworkService;
  permissions: PermissionService;
  phone: PhoneService;
  push: PushService;
  storage: KeyValueStorage;
  surfaces: SurfaceService;
  tcp: TcpService;
  timeouts: AppTimeouts;
  udp: UdpService;
  QrScanner: ComponentType<QrScannerProps>;
  /** Throws if the deployment has not configured the link. */
  getLinkUrl(name: LinkName): string;
  /** Evaluates the Firebase SDK. The app calls it only once the owner uses Cloud. */
  loadCloud(): Promise<CloudService>;
  /** Reports errors that no code caught. */
  onUncaughtError(listener: (error: unknown) => void): () => void;
}
