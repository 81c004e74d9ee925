import { join } from 'node:path';
import { buildCompanion } from '../../../companion/buildCompanion';
import {
  bootComputer,
  buildPamDirectory,
  copyToSourceDirectory,
  PASSWORD,
  REPOSITORY_DIRECTORY,
  runGuideSection,
  USER,
} from './installation';
import { addInterface } from './localNetwork';
import type { ScratchSystem } from './scratchSystem';
import { TestPhone } from './testPhone';

export const COMPUTER_ADDRESS = '192.168.50.10';

/** Each Jest worker has its own, so that test files can run in parallel. */
const BUILD_DIRECTORY = join(
  REPOSITORY_DIRECTORY,
  'build/system-tests',
  process.env.JEST_WORKER_ID ?? 'benchmark',
);

export interface PairedComputer {
  computer: ScratchSystem;
  phone: TestPhone;
}

let releaseBuild: Promise<void> | undefined;

async function buildRelease(): Promise<void> {
  buildPamDirectory(join(BUILD_DIRECTORY, 'pam'));
  await buildCompanion(join(BUILD_DIRECTORY, 'companion'));
}

/** Boots a computer and installs the release build as docs/linux.md says. */
export async function startInstalledComputer(): Promise<ScratchSystem> {
  await (releaseBuild ??= buildRelease());
  const computer = await bootComputer();
  await addInterface(computer, 'eth0', `${COMPUTER_ADDRESS}/24`);
  copyToSourceDirectory(computer, BUILD_DIRECTORY, 'build');
  await runGuideSection(computer, 'Build and install');
  await runGuideSection(computer, 'Turn it on');
  await computer.waitForScript('journalctl --unit=unlatch --grep=listening');
  return computer;
}

export async function pairPhone({
  computer,
  phone,
}: PairedComputer): Promise<void> {
  const pairing = computer.startScript(`SUDO_USER=${USER} unlatch pair`);
  pairing.endInput(`${PASSWORD}\ny\n`);
  await phone.pairByUri(await pairing.waitForOutput(/unlatch:\/\/\S+(?=\s)/));
  await pairing.waitForSuccess();
}

/** The phone shares the computer's network namespace. */
export async function startPairedComputer(): Promise<PairedComputer> {
  const computer = await startInstalledComputer();
  const phone = new TestPhone(computer.networkCommandPrefix);
  await pairPhone({ computer, phone });
  return { computer, phone };
}
