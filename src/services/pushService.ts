import type { Unsubscribe } from '../types/subscription';

export type PushPlatform = 'apns' | 'apnsSandbox' | 'fcm';

export interface PushService {
  platform: PushPlatform;
  /** Resolves the device token. Does not ask for the notification permission. */
  register(): Promise<string>;
  onTokenRefresh(listener: (token: string) => void): Unsubscribe;
  /** A push arrived while the app was running. */
  onMessage(listener: (reqId: string) => void): Unsubscribe;
  /** The owner tapped a notification. The first listener also receives the tap that launched the app. */
  onOpen(listener: (reqId: string) => void): Unsubscribe;
}
