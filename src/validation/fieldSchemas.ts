import { ipAddressSchema } from '@unlatch/protocol';
import * as z from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../constants/limits';
import { cleanDisplayName, isNameInUse } from './displayName';

/** The `message` of every validation issue. Screens translate it. */
export type ValidationCode =
  | 'required'
  | 'nameTooLong'
  | 'nameInUse'
  | 'macAddressInvalid'
  | 'broadcastAddressInvalid'
  | 'hostnameInvalid'
  | 'hostnameContainsUser'
  | 'hostnameContainsPort'
  | 'userInvalid'
  | 'emailInvalid'
  | 'signInCodeInvalid'
  | 'pairingCodeLength'
  | 'pairingCodeCharacter'
  | 'addressInvalid';

/** Reports `code` from inside a zod transform. */
export function rejectInput(
  context: z.RefinementCtx,
  code: ValidationCode,
): never {
  context.addIssue({ code: 'custom', message: code });
  return z.NEVER;
}

export const requiredTextSchema = z
  .string()
  .trim()
  .min(1, 'required' satisfies ValidationCode);

// A name that consists of digits and dots is a mistyped IPv4 address.
export const hostSchema = z.union([
  ipAddressSchema,
  z.hostname().regex(/[a-z]/i),
]);

export function createDisplayNameSchema(otherNames: string[]) {
  return z
    .string()
    .transform(cleanDisplayName)
    .pipe(
      requiredTextSchema
        .max(MAX_DISPLAY_NAME_LENGTH, 'nameTooLong' satisfies ValidationCode)
        .refine(
          name => !isNameInUse(name, otherNames),
          'nameInUse' satisfies ValidationCode,
        ),
    );
}
