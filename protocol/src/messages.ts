import * as z from 'zod';
import {
  MAX_ADDRESS_COUNT,
  MAX_COMMAND_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SSH_HOST_COUNT,
} from './constants';
import {
  connectionModeSchema,
  ipAddressSchema,
  keySchema,
  macAddressSchema,
  nameSchema,
  nonceSchema,
  operatingSystemSchema,
  portSchema,
  requestKindSchema,
  uuidSchema,
} from './fieldSchemas';

const sequenceSchema = z.int().min(1);
const sshTargetSchema = z.string().max(2 * MAX_NAME_LENGTH + '@'.length);
const denialReasonSchema = z.enum([
  'denied',
  'biometricsFailed',
  'noEntitlement',
]);
const ackErrorSchema = z.enum([
  'cancelled',
  'expired',
  'unknownRequest',
  'staleReply',
  'invalidKey',
  'noCredential',
  'notLocked',
  'sendFailed',
]);

export const sshHostConfigSchema = z.object({
  id: uuidSchema,
  hostname: nameSchema,
  user: nameSchema,
});

/** Returns the schema of one member of a union that is discriminated by `type`. */
export function defineMessage<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ type: z.literal(type), ...shape });
}

/** Parsing removes unknown fields, so a later release can add optional ones. */
export const messageSchema = z.discriminatedUnion('type', [
  defineMessage('pairCommit', { commitment: keySchema }),
  defineMessage('pairOffer', {
    publicKey: keySchema,
    name: nameSchema,
    os: operatingSystemSchema,
  }),
  defineMessage('pairReveal', { publicKey: keySchema, phoneName: nameSchema }),
  defineMessage('pairConfirm', { mode: connectionModeSchema }),
  defineMessage('pairGrant', { unlockKey: keySchema }),
  defineMessage('pairComplete', {}),
  defineMessage('pairReject', {}),
  defineMessage('unlockRequest', {
    kind: requestKindSchema,
    host: sshTargetSchema.optional(),
    nonce: nonceSchema,
    expiresAt: z.int(),
    sentAt: z.int(),
    publicKey: keySchema,
    user: nameSchema,
    command: z.string().max(MAX_COMMAND_LENGTH).optional(),
    remoteHost: nameSchema.optional(),
  }),
  defineMessage('unlockReply', {
    reqId: uuidSchema,
    unlockKey: z.base64(),
    nonce: nonceSchema,
    remainingMs: z.int(),
  }),
  defineMessage('unlockDenial', {
    reqId: uuidSchema,
    reason: denialReasonSchema,
  }),
  defineMessage('statusRequest', { challenge: nonceSchema.optional() }),
  defineMessage('status', {
    reqId: uuidSchema,
    addresses: z.array(ipAddressSchema).max(MAX_ADDRESS_COUNT),
    lanPort: portSchema,
    macAddress: macAddressSchema.optional(),
    broadcastAddr: z.ipv4().optional(),
    configureSequence: z.int().min(0),
    isPasswordStale: z.boolean(),
    sshHostIdsWithPassword: z.array(uuidSchema).max(MAX_SSH_HOST_COUNT),
  }),
  defineMessage('configure', {
    sequence: sequenceSchema,
    mode: connectionModeSchema,
    sshHosts: z.array(sshHostConfigSchema).max(MAX_SSH_HOST_COUNT),
  }),
  defineMessage('startUnlock', { sequence: sequenceSchema }),
  defineMessage('wake', {
    sequence: sequenceSchema,
    macAddress: macAddressSchema,
    broadcastAddr: z.ipv4(),
  }),
  defineMessage('unpair', {}),
  defineMessage('ack', {
    reqId: uuidSchema,
    error: ackErrorSchema.optional(),
    remainingMs: z.int().optional(),
  }),
]);

export type Message = z.infer<typeof messageSchema>;
export type MessageType = Message['type'];
export type MessageOf<Type extends MessageType> = Extract<
  Message,
  { type: Type }
>;
export type AckError = z.infer<typeof ackErrorSchema>;
export type DenialReason = z.infer<typeof denialReasonSchema>;
export type SshHostConfig = z.infer<typeof sshHostConfigSchema>;
