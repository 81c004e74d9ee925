import { emailSchema, signInCodeSchema } from '@unlatch/relay/contract';
import * as z from 'zod';
import {
  rejectInput,
  requiredTextSchema,
  type ValidationCode,
} from './fieldSchemas';

/** Applies the server's `schema` to a form field, and reports any of its issues as `code`. */
function createFieldSchema(schema: z.ZodType<string>, code: ValidationCode) {
  return requiredTextSchema.transform(
    (text, context) =>
      schema.safeParse(text).data ?? rejectInput(context, code),
  );
}

export const emailFormSchema = z.object({
  email: createFieldSchema(emailSchema, 'emailInvalid'),
});
export const signInCodeFormSchema = z.object({
  code: createFieldSchema(signInCodeSchema, 'signInCodeInvalid'),
});
