import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../constants/limits';
import { requiredTextSchema, type ValidationCode } from './fieldSchemas';

export const emailFormSchema = z.object({
  email: requiredTextSchema
    .toLowerCase()
    .pipe(z.email('emailInvalid' satisfies ValidationCode)),
});

export const signInCodeFormSchema = z.object({
  code: requiredTextSchema
    .transform(text => text.replace(/[\s-]/g, ''))
    .refine(
      code => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
      'signInCodeInvalid' satisfies ValidationCode,
    ),
});
