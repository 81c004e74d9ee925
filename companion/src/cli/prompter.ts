import confirm from '@inquirer/confirm';
import password from '@inquirer/password';
import { createInterface } from 'node:readline';
import { CompanionError } from '../companionError';
import { MAX_PASSWORD_BYTES, passwordSchema } from '../local/localMessages';

export interface Prompter {
  readPassword(message: string): Promise<string>;
  /** Anything but yes is a no. */
  readConfirmation(message: string): Promise<boolean>;
  /** Ends an open prompt and releases standard input. */
  close(): void;
}

function findPasswordError(text: string): string | null {
  if (passwordSchema.safeParse(text).success) {
    return null;
  }
  return text === ''
    ? 'The password is empty.'
    : `The password is longer than ${MAX_PASSWORD_BYTES} bytes.`;
}

function createTerminalPrompter(): Prompter {
  const controller = new AbortController();
  const promptContext = { signal: controller.signal, output: process.stderr };
  return {
    readPassword: message =>
      password(
        { message, validate: text => findPasswordError(text) ?? true },
        promptContext,
      ),
    readConfirmation: message =>
      confirm({ message, default: false }, promptContext),
    close: () => controller.abort(),
  };
}

/** Reads one line of standard input for each prompt. */
function createLinePrompter(): Prompter {
  const reader = createInterface({ input: process.stdin, crlfDelay: Infinity });
  const lines = reader[Symbol.asyncIterator]();
  const readLine = async (): Promise<string> =>
    (await lines.next()).value ?? '';
  return {
    async readPassword() {
      const line = await readLine();
      const passwordError = findPasswordError(line);
      if (passwordError !== null) {
        throw new CompanionError(
          'invalidInput',
          `Without a terminal, the first line of standard input is the password. ${passwordError}`,
        );
      }
      return line;
    },
    readConfirmation: async () => /^y(es)?$/i.test((await readLine()).trim()),
    close() {
      reader.close();
      process.stdin.destroy();
    },
  };
}

export async function runWithPrompter<Result>(
  runPrompts: (prompter: Prompter) => Promise<Result>,
): Promise<Result> {
  const prompter = process.stdin.isTTY
    ? createTerminalPrompter()
    : createLinePrompter();
  try {
    return await runPrompts(prompter);
  } finally {
    prompter.close();
  }
}
