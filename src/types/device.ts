import {
  connectionModeSchema,
  envelopeSchema,
  operatingSystemSchema,
} from '@unlatch/protocol';
import * as z from 'zod';

/** Times in stored records are epoch milliseconds on the phone's clock. */
export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  os: operatingSystemSchema,
  mode: connectionModeSchema,
  companionId: z.string(),
  /** Keychain item with `channelKey`. */
  channelKeyRef: z.string(),
  /** Biometric keychain item with `pairingKey` and `unlockKey`, so that one prompt releases both. */
  unlockKeyRef: z.string(),
  isUnlockKeyLost: z.boolean(),
  /** The host of the last authenticated connection. */
  lanHost: z.string().optional(),
  lanPort: z.number(),
  /** The addresses that the companion last reported. */
  addresses: z.array(z.string()),
  macAddress: z.string().optional(),
  broadcastAddr: z.string().optional(),
  /** While false, `macAddress` and `broadcastAddr` follow the companion's status. */
  isWakeAddressCustom: z.boolean(),
  directUnlock: z.boolean(),
  /** The last `sequence` assigned to each message type. */
  sequences: z.object({
    configure: z.number(),
    startUnlock: z.number(),
    wake: z.number(),
  }),
  /** The last `configure` that the companion confirmed. */
  synced: z.object({ sequence: z.number(), mode: connectionModeSchema }),
  isPasswordStale: z.boolean(),
  sshHostIdsWithPassword: z.array(z.string()),
  lastSeenAt: z.number().optional(),
  lastUnlockAt: z.number().optional(),
  createdAt: z.number(),
});

export const sshHostSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  label: z.string(),
  hostname: z.string(),
  user: z.string(),
  /** The first `configure` sequence that contains this `hostname` and `user`. */
  configureSequence: z.number(),
  createdAt: z.number(),
});

/** An encrypted `unpair` message that outlives its keys until the companion is reachable. */
export const pendingUnpairSchema = z.object({
  envelope: envelopeSchema,
  hosts: z.array(z.string()),
  lanPort: z.number(),
  usesRelay: z.boolean(),
});

export type Device = z.infer<typeof deviceSchema>;
export type SshHost = z.infer<typeof sshHostSchema>;
export type PendingUnpair = z.infer<typeof pendingUnpairSchema>;
export type SequencedMessageType = keyof Device['sequences'];
export type Presence = 'checking' | 'online' | 'offline';
