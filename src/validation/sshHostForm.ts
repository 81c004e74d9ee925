import { MAX_NAME_LENGTH } from '@unlatch/protocol';
import * as z from 'zod';
import {
  createDisplayNameSchema,
  hostSchema,
  rejectInput,
  requiredTextSchema,
  type ValidationCode,
} from './fieldSchemas';

// ssh lowercases the hostname in its password prompt, which the companion matches.
const hostnameFieldSchema = requiredTextSchema
  .toLowerCase()
  .transform((hostname, context) => {
    // Resolvers accept the underscore, which RFC 1123 excludes.
    if (hostSchema.safeParse(hostname.replace(/_/g, '-')).success) {
      return hostname;
    }
    if (hostname.includes('@')) {
      return rejectInput(context, 'hostnameContainsUser');
    }
    return rejectInput(
      context,
      /:\d+$/.test(hostname) ? 'hostnameContainsPort' : 'hostnameInvalid',
    );
  });

const userFieldSchema = requiredTextSchema
  .max(MAX_NAME_LENGTH, 'userInvalid' satisfies ValidationCode)
  .regex(/^[^\s\p{Cc}\p{Cf}:]*$/u, 'userInvalid' satisfies ValidationCode);

export function createSshHostFormSchema(otherLabels: string[]) {
  return z.object({
    label: createDisplayNameSchema(otherLabels),
    hostname: hostnameFieldSchema,
    user: userFieldSchema,
  });
}

export type SshHostFormValues = z.output<
  ReturnType<typeof createSshHostFormSchema>
>;
