import { hexIdSchema, MAX_DEVICE_COUNT } from '@unlatch/protocol';
import * as z from 'zod';

/** The collections that firestore.rules opens to clients. */
export const COLLECTIONS = {
  entitlements: 'entitlements',
  envelopes: 'envelopes',
  pairingOffers: 'pairingOffers',
  phones: 'phones',
} as const;

const pushPlatformSchema = z.enum(['apns', 'apnsSandbox', 'fcm']);

export const phoneDocumentSchema = z.object({
  ownerId: z.string(),
  companionIds: z.array(hexIdSchema).max(MAX_DEVICE_COUNT),
  pushToken: z.string().nullable(),
  pushPlatform: pushPlatformSchema.nullable(),
});

export type PushPlatform = z.infer<typeof pushPlatformSchema>;
export type PhoneDocument = z.infer<typeof phoneDocumentSchema>;
