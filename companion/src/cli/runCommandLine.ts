import { CommanderError, type Command } from 'commander';
import { CompanionError } from '../companionError';
import { EXIT_CODES, EXIT_CODES_BY_ERROR } from './exitCodes';

/** Prints `error` unless its source already has, and returns the exit code. */
function reportError(error: unknown): number {
  if (error instanceof CommanderError) {
    return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.invalidInput;
  }
  if (error instanceof CompanionError) {
    console.error(error.message);
    return EXIT_CODES_BY_ERROR[error.code];
  }
  // Inquirer reports Ctrl+C in a prompt with this error.
  if (error instanceof Error && error.name === 'ExitPromptError') {
    return EXIT_CODES.interrupted;
  }
  console.error(error);
  return EXIT_CODES.failure;
}

/** Runs the command in `process.argv` and sets `process.exitCode`. */
export async function runCommandLine(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    process.exitCode = reportError(error);
  }
}
