import type { CompanionErrorCode } from '../companionError';

/** docs/cli.md describes each value. */
export const EXIT_CODES = {
  success: 0,
  failure: 1,
  invalidInput: 2,
  daemonUnreachable: 3,
  permissionDenied: 4,
  notPaired: 5,
  passwordRefused: 6,
  stateError: 7,
  resourceInUse: 8,
  interrupted: 130,
} as const;

export const EXIT_CODES_BY_ERROR: Record<CompanionErrorCode, number> = {
  daemonAlreadyRunning: EXIT_CODES.resourceInUse,
  daemonUnreachable: EXIT_CODES.daemonUnreachable,
  internalError: EXIT_CODES.failure,
  invalidInput: EXIT_CODES.invalidInput,
  notPaired: EXIT_CODES.notPaired,
  pairingFailed: EXIT_CODES.failure,
  passwordRefused: EXIT_CODES.passwordRefused,
  permissionDenied: EXIT_CODES.permissionDenied,
  portUnavailable: EXIT_CODES.resourceInUse,
  stateUnreadable: EXIT_CODES.stateError,
  stateWriteFailed: EXIT_CODES.stateError,
};
