import { waitUntil } from '../../support/waitUntil';
import { lockWithI3lock, lockWithXscreensaver } from './lockers';
import type { PairedComputer } from './pairedComputer';
import { startLogin, startPkexec, startSudo, type Prompt } from './prompts';
import type { ScratchSystem } from './scratchSystem';
import { setUpSshHost, startSsh } from './sshServer';

interface PromptCase {
  program: string;
  kind: string;
  /** Starts the program and does what the owner does to use the phone. */
  startPrompt(computer: ScratchSystem): Promise<Prompt>;
  /** Must complete before `startPrompt`, while the daemon is running. */
  prepareComputer?(setup: PairedComputer): Promise<void>;
}

async function submitEmptyPassword(locker: Prompt): Promise<Prompt> {
  await locker.typePassword('');
  return locker;
}

export const PAM_PROMPTS: PromptCase[] = [
  { program: 'sudo', kind: 'sudo', startPrompt: startSudo },
  { program: 'login', kind: 'login', startPrompt: startLogin },
  { program: 'pkexec', kind: 'polkit', startPrompt: startPkexec },
  {
    program: 'i3lock',
    kind: 'lock',
    startPrompt: computer => lockWithI3lock(computer).then(submitEmptyPassword),
  },
  {
    program: 'xscreensaver',
    kind: 'lock',
    startPrompt: computer =>
      lockWithXscreensaver(computer).then(submitEmptyPassword),
  },
];

export const ALL_PROMPTS: PromptCase[] = [
  ...PAM_PROMPTS,
  {
    program: 'ssh',
    kind: 'ssh',
    startPrompt: startSsh,
    prepareComputer: setUpSshHost,
  },
];

export function expectUnlock(prompt: Prompt): Promise<void> {
  return waitUntil(() =>
    expect(prompt.program.output).toMatch(prompt.unlockPattern),
  );
}
