/** Real screen lockers, each on its own Xvfb display. Their logs tell when they accept input. */
import { PASSWORD, USER } from './installation';
import type { Prompt } from './prompts';
import type { ScratchSystem } from './scratchSystem';

/** Returns the shell statement that selects the new display. */
export async function startDisplay(computer: ScratchSystem): Promise<string> {
  const server = computer.startScript(
    'Xvfb -displayfd 1 -noreset -extension GLX',
    USER,
  );
  const displayNumber = await server.waitForOutput(/^\d+$/m);
  return `export DISPLAY=:${displayNumber} LANG=C.UTF-8`;
}

function formatTypingCommand(password: string): string {
  return `xdotool type '${password}' && xdotool key Return`;
}

export async function lockWithI3lock(computer: ScratchSystem): Promise<Prompt> {
  const selectDisplay = await startDisplay(computer);
  const locker = computer.startScript(
    `${selectDisplay}; stdbuf -oL i3lock --nofork --debug; echo unlocked`,
    USER,
  );
  await locker.waitForOutput(/redraw_screen/);
  return {
    program: locker,
    unlockPattern: /^unlocked$/m,
    async typePassword(password = PASSWORD) {
      await computer.runScript(
        `${selectDisplay}; ${formatTypingCommand(password)}`,
        USER,
      );
    },
  };
}

export async function lockWithXscreensaver(
  computer: ScratchSystem,
): Promise<Prompt> {
  const selectDisplay = await startDisplay(computer);
  const runOnDisplay = (script: string) =>
    computer.runScript(`${selectDisplay}; ${script}`, USER);
  await runOnDisplay(
    "printf 'mode: blank\\nfade: False\\nunfade: False\\n' > ~/.xscreensaver",
  );
  const locker = computer.startScript(
    `${selectDisplay}; xscreensaver --no-splash --verbose`,
    USER,
  );
  await computer.waitForScript(
    `${selectDisplay}; xscreensaver-command --lock`,
    USER,
  );
  await locker.waitForOutput(/blanking/);

  const countPrompts = () => locker.output.match(/ECHO_OFF/g)?.length ?? 0;
  let submissionCount = 0;
  return {
    program: locker,
    unlockPattern: /unblanking/,
    async typePassword(password = PASSWORD) {
      // A key press dismisses the previous attempt's message, and another opens the dialog.
      while (countPrompts() === submissionCount) {
        await runOnDisplay('xdotool key shift sleep 0.2');
      }
      await locker.waitForOutput(/ECHO_OFF[^]*?re-creating window/);
      await runOnDisplay(formatTypingCommand(password));
      submissionCount += 1;
    },
  };
}
