import * as z from 'zod';
import { decodeBase64 } from './bytes';
import { KEY_BYTES, MAX_NAME_LENGTH, NONCE_BYTES } from './constants';

export function createBase64Schema(byteCount: number) {
  return z
    .base64()
    .refine(
      text => decodeBase64(text).length === byteCount,
      `expected base64 of ${byteCount} bytes`,
    );
}

export const keySchema = createBase64Schema(KEY_BYTES);
export const nonceSchema = createBase64Schema(NONCE_BYTES);
/** A `phoneId`, `companionId` or `pairingId`. */
export const hexIdSchema = z.string().regex(/^[0-9a-f]{32}$/);
export const uuidSchema = z.guid().lowercase();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const portSchema = z.int().min(1).max(65535);
export const ipAddressSchema = z.union([z.ipv4(), z.ipv6()]);
export const macAddressSchema = z.mac();

export const requestKindSchema = z.enum([
  'login',
  'lock',
  'uac',
  'sudo',
  'polkit',
  'ssh',
  'sysperm',
]);
export const connectionModeSchema = z.enum(['cloud', 'wifi']);
export const operatingSystemSchema = z.enum(['windows', 'linux', 'macos']);

export type RequestKind = z.infer<typeof requestKindSchema>;
export type ConnectionMode = z.infer<typeof connectionModeSchema>;
export type OperatingSystem = z.infer<typeof operatingSystemSchema>;
