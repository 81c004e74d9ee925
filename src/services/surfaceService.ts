import type { OperatingSystem } from '@unlatch/protocol';
import type { Unsubscribe } from '../types/subscription';

/** All that widgets, controls, tiles and shortcuts can read. */
export interface SurfaceSnapshot {
  devices: { id: string; name: string; os: OperatingSystem }[];
  defaultDeviceId: string | null;
}

export interface SurfaceAction {
  /** `open`: an unrecognized link, which only brings the app to the foreground. */
  action: 'unlock' | 'wake' | 'open';
  /** Null selects the default device. */
  deviceId: string | null;
  /** False if another app or a web page could have sent it. Such an action never starts the biometric prompt. */
  isTrusted: boolean;
}

/** The app's system surfaces: widgets, the control or tile, shortcuts and `unlatch://` links. */
export interface SurfaceService {
  publishSnapshot(snapshot: SurfaceSnapshot): Promise<void>;
  /** The first listener also receives the action that launched the app. */
  onAction(listener: (action: SurfaceAction) => void): Unsubscribe;
}
