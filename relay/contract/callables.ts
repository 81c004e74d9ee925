import { keySchema, uuidSchema } from '@unlatch/protocol';
import * as z from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const MAX_LANGUAGE_TAG_LENGTH = 35;
const MAX_RECEIPT_LENGTH = 16 * 1024;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

/** Accepts the code with spaces or hyphens between its digits. */
export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

const receiptTextSchema = z.string().min(1).max(MAX_RECEIPT_LENGTH);
const receiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('appStore'),
    signedTransaction: receiptTextSchema,
  }),
  z.object({ store: z.literal('playStore'), purchaseToken: receiptTextSchema }),
]);

const emptySchema = z.object({});
const customTokenSchema = z.object({ customToken: z.string() });

export const CALLABLE_SCHEMAS = {
  requestSignInCode: {
    request: z.object({
      email: emailSchema,
      language: z.string().max(MAX_LANGUAGE_TAG_LENGTH),
    }),
    response: emptySchema,
  },
  verifySignInCode: {
    request: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      relaySecret: keySchema,
    }),
    response: customTokenSchema,
  },
  createCompanionToken: {
    request: z.object({ relaySecret: keySchema }),
    response: customTokenSchema,
  },
  sendUnlockPush: {
    request: z.object({ reqId: uuidSchema }),
    response: z.object({ isSent: z.boolean() }),
  },
  syncEntitlement: {
    request: z.object({ receipt: receiptSchema.nullable() }),
    response: z.object({ isActive: z.boolean(), serverTime: z.int() }),
  },
  deleteAccount: { request: emptySchema, response: emptySchema },
};

/** The `details` of a callable's error, where its status code does not identify the cause. */
export const errorDetailsSchema = z.object({
  reason: z.enum(['invalidEmail', 'wrongCode', 'expiredCode']),
});

export type Receipt = z.infer<typeof receiptSchema>;
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
export type CallableName = keyof typeof CALLABLE_SCHEMAS;
export type RequestOf<Name extends CallableName> = z.infer<
  (typeof CALLABLE_SCHEMAS)[Name]['request']
>;
export type ResponseOf<Name extends CallableName> = z.infer<
  (typeof CALLABLE_SCHEMAS)[Name]['response']
>;
