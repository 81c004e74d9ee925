import { CompanionError, getErrorMessage } from '../../companionError';
import type { PasswordVerification } from '../platform';
import { PASSWORD_HELPER_PATH } from './posixPaths';
import { runProgram } from '../subprocess';

/** Checks `password` with the PAM service `unlatch`, through companion/pam/helpers/verify_password.c. */
export async function verifyPassword(
  user: string,
  password: string,
): Promise<PasswordVerification> {
  try {
    const verdict = await runProgram(PASSWORD_HELPER_PATH, [user], password);
    return verdict === 'valid'
      ? { isValid: true }
      : { isValid: false, reason: `That is not the password of ${user}.` };
  } catch (error) {
    throw new CompanionError(
      'internalError',
      `The password could not be checked. Run "sudo unlatch doctor". ${getErrorMessage(error)}`,
    );
  }
}
