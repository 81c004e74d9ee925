import * as z from 'zod';
import NativePush from '../../modules/NativePush';
import type { PushService } from '../pushService';
import { createEventSource } from './nativeEvents';

const pushPlatformSchema = z.enum(['apns', 'apnsSandbox', 'fcm']);

export function createNativePushService(): PushService {
  return {
    platform: pushPlatformSchema.parse(NativePush.getPushPlatform()),
    register: () => NativePush.requestToken(),
    onTokenRefresh: createEventSource('pushToken'),
    onMessage: createEventSource('pushMessage'),
    onOpen: createEventSource('pushOpen'),
  };
}
