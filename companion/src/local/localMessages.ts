import {
  connectionModeSchema,
  defineMessage,
  hexIdSchema,
  nameSchema,
  requestKindSchema,
} from '@unlatch/protocol';
import * as z from 'zod';
import { COMPANION_ERROR_CODES } from '../companionError';
import { UNLOCK_FAILURES } from '../core/unlockOutcome';

export const MAX_PASSWORD_BYTES = 1024;

export const passwordSchema = z
  .string()
  .min(1, 'must not be empty')
  .refine(
    password => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES,
    `must be at most ${MAX_PASSWORD_BYTES} bytes`,
  );
const booleanSchema = z.stringbool();
const integerSchema = z.coerce.number().int();

const unlockFields = {
  kind: requestKindSchema,
  user: nameSchema,
  host: z.string().optional(),
  command: z.string().optional(),
  remoteHost: z.string().optional(),
  sshProcessId: integerSchema.optional(),
};

/** docs/local-socket.md describes each message. */
export const localRequestSchema = z.discriminatedUnion('type', [
  defineMessage('authenticate', unlockFields),
  defineMessage('test', unlockFields),
  defineMessage('passwordRejected', {
    user: nameSchema,
    password: passwordSchema.optional(),
  }),
  defineMessage('setPassword', { user: nameSchema, password: passwordSchema }),
  defineMessage('setSshPassword', {
    user: nameSchema,
    host: z.string(),
    password: passwordSchema,
  }),
  defineMessage('listUsers', {}),
  defineMessage('watchUnlockNow', {}),
  defineMessage('pair', {
    user: nameSchema,
    password: passwordSchema,
    isLocalOnly: booleanSchema,
  }),
  defineMessage('confirmPairing', {}),
  defineMessage('listPhones', { user: nameSchema }),
  defineMessage('unpair', { user: nameSchema, phoneId: hexIdSchema }),
  defineMessage('getStatus', {}),
]);

export const localResponseSchema = z.discriminatedUnion('type', [
  defineMessage('ok', { warning: z.string().optional() }),
  defineMessage('error', {
    code: z.enum(COMPANION_ERROR_CODES),
    message: z.string(),
  }),
  defineMessage('pending', { timeoutMs: integerSchema, message: z.string() }),
  defineMessage('result', {
    outcome: z.enum(['approved', ...UNLOCK_FAILURES]),
    message: z.string(),
    password: z.string().optional(),
  }),
  defineMessage('user', { user: z.string(), isPasswordStale: booleanSchema }),
  defineMessage('unlockNow', { user: z.string() }),
  defineMessage('pairingStarted', {
    pairingCode: z.string(),
    uri: z.string(),
    address: z.string().optional(),
    lanPort: integerSchema,
    timeoutMs: integerSchema,
  }),
  defineMessage('warning', { message: z.string() }),
  defineMessage('confirmationRequired', {
    confirmationCode: z.string(),
    phoneName: z.string(),
  }),
  defineMessage('phone', {
    phoneId: hexIdSchema,
    phoneName: z.string(),
    mode: connectionModeSchema,
    pairedAt: integerSchema,
    isConnected: booleanSchema,
    isPasswordStale: booleanSchema,
  }),
  defineMessage('status', {
    isPrivileged: booleanSchema,
    lanPort: integerSchema,
    mdns: z.enum(['disabled', 'starting', 'advertising', 'failed']),
    mdnsError: z.string().optional(),
    relay: z.enum(['disabled', 'idle', 'connecting', 'online', 'offline']),
    relayError: z.string().optional(),
  }),
]);

export type LocalRequest = z.infer<typeof localRequestSchema>;
export type LocalResponse = z.infer<typeof localResponseSchema>;
export type LocalRequestOf<Type extends LocalRequest['type']> = Extract<
  LocalRequest,
  { type: Type }
>;
export type LocalResponseOf<Type extends LocalResponse['type']> = Extract<
  LocalResponse,
  { type: Type }
>;
