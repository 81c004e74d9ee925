import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH } from '../constants/limits';
import type { ValidationCode } from '../validation/fieldSchemas';

/** Translates `error`, whose message the schemas in src/validation set to a ValidationCode. */
export function useValidationMessage(
  error: FieldError | undefined,
): string | undefined {
  const { t } = useTranslation();
  const code = error?.message as ValidationCode | undefined;
  return (
    code && t(`validation.${code}`, { maxNameLength: MAX_DISPLAY_NAME_LENGTH })
  );
}
