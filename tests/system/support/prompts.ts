/** Starts real programs that ask for USER's password, and operates them as the owner would. */
import { PASSWORD, USER } from './installation';
import type { RunningProcess } from './runningProcess';
import type { ScratchSystem } from './scratchSystem';
import { PASSWORD_PROMPT } from './terminalText';

export interface Prompt {
  readonly program: RunningProcess;
  /** Matches the output of `program` once it has authenticated USER. */
  readonly unlockPattern: RegExp;
  /** Waits until the program asks for a password, and submits one. */
  typePassword(password?: string): Promise<void>;
}

/** `program` must run `id` after it has authenticated. */
export class TerminalPrompt implements Prompt {
  readonly program: RunningProcess;
  readonly unlockPattern = /uid=\d+/;

  constructor(program: RunningProcess) {
    this.program = program;
  }

  async typePassword(password = PASSWORD): Promise<void> {
    await this.program.waitForOutput(PASSWORD_PROMPT);
    this.program.writeInput(`${password}\n`);
  }
}

export async function startSudo(
  computer: ScratchSystem,
): Promise<TerminalPrompt> {
  return new TerminalPrompt(computer.startInTerminal('sudo id', USER));
}

export async function startLogin(
  computer: ScratchSystem,
): Promise<TerminalPrompt> {
  await computer.runScript('echo id > ~/.bash_profile', USER);
  return new TerminalPrompt(computer.startInTerminal(`exec login ${USER}`));
}

/** polkit rejects every answer of pkexec's internal agent, so pkttyagent is registered first. */
export async function startPkexec(
  computer: ScratchSystem,
): Promise<TerminalPrompt> {
  const script = `
    read < <(exec pkttyagent --process $$ --notify-fd 3 3>&1 > /dev/tty)
    pkexec --disable-internal-agent id
    exit`;
  return new TerminalPrompt(computer.startInTerminal(script, USER));
}
