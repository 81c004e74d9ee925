import {
  connectionModeSchema,
  encodeBase64,
  envelopeSchema,
  hexIdSchema,
  KEY_BYTES,
  keySchema,
  nameSchema,
  sshHostConfigSchema,
  type CryptoPrimitives,
} from '@unlatch/protocol';
import * as z from 'zod';

export const STATE_VERSION = 1;

const sequenceSchema = z.int().min(0);

const pairingSchema = z.object({
  phoneId: hexIdSchema,
  phoneName: nameSchema,
  user: nameSchema,
  mode: connectionModeSchema,
  pairedAt: z.int(),
  channelKey: keySchema,
  pairingKey: keySchema,
  unlockPublicKey: keySchema,
  /** Keyed by `credentialId`. */
  encryptedPasswords: z.record(z.string(), z.base64()),
  isPasswordStale: z.boolean(),
  sshHosts: z.array(sshHostConfigSchema),
  /** The highest executed `sequence` of each message type. */
  sequences: z.object({
    configure: sequenceSchema,
    startUnlock: sequenceSchema,
    wake: sequenceSchema,
  }),
});

/** An `unpair` envelope that outlives the keys of its pairing. */
const unpairNoticeSchema = z.object({
  envelope: envelopeSchema,
  isRelayWritePending: z.boolean(),
});

export const companionStateSchema = z.object({
  version: z.literal(STATE_VERSION),
  relaySecret: keySchema,
  pairings: z.array(pairingSchema),
  unpairNotices: z.array(unpairNoticeSchema),
});

export type Pairing = z.infer<typeof pairingSchema>;
export type UnpairNotice = z.infer<typeof unpairNoticeSchema>;
export type CompanionState = z.infer<typeof companionStateSchema>;

/** Synchronous, so that no message is handled between a check and its write. */
export interface StateStore {
  getState(): CompanionState;
  /** @throws CompanionError `stateWriteFailed`, after which `getState` returns the previous state. */
  saveState(state: CompanionState): void;
}

export function createInitialState(crypto: CryptoPrimitives): CompanionState {
  return {
    version: STATE_VERSION,
    relaySecret: encodeBase64(crypto.generateRandomBytes(KEY_BYTES)),
    pairings: [],
    unpairNotices: [],
  };
}
