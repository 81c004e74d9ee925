import type { OperatingSystem } from '@unlatch/protocol';
import { sanitizeText } from './text';

export const COMPANION_ERROR_CODES = [
  'daemonAlreadyRunning',
  'daemonUnreachable',
  'internalError',
  'invalidInput',
  'notPaired',
  'pairingFailed',
  'passwordRefused',
  'permissionDenied',
  'portUnavailable',
  'stateUnreadable',
  'stateWriteFailed',
] as const;

export type CompanionErrorCode = (typeof COMPANION_ERROR_CODES)[number];

/** An expected failure. The CLI prints `message` to the owner, so it names the cause and the fix. */
export class CompanionError extends Error {
  readonly code: CompanionErrorCode;

  constructor(code: CompanionErrorCode, message: string) {
    super(message);
    this.name = 'CompanionError';
    this.code = code;
  }
}

/** Returns the sentence that tells the owner to run `subcommand` with administrator rights. */
export function formatRunInstruction(
  os: OperatingSystem,
  subcommand: string,
): string {
  return os === 'windows'
    ? `Run "unlatch ${subcommand}" as administrator.`
    : `Run "sudo unlatch ${subcommand}".`;
}

export function createNotPairedError(
  os: OperatingSystem,
  user: string,
): CompanionError {
  return new CompanionError(
    'notPaired',
    `No phone is paired for ${sanitizeText(user)}. ${formatRunInstruction(os, 'pair')}`,
  );
}

export function createPermissionError(os: OperatingSystem): CompanionError {
  const method =
    os === 'windows' ? 'in a terminal opened as administrator' : 'with sudo';
  return new CompanionError(
    'permissionDenied',
    `This needs administrator rights. Run the command again ${method}.`,
  );
}

/** Does not use `instanceof Error`, which is false for an error from another realm. */
export function getErrorMessage(error: unknown): string {
  return (error as Partial<Error> | undefined)?.message ?? String(error);
}

/** Returns the `code` of a failed system call, such as `ENOENT`. */
export function getSystemErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}
