import { execFileSync } from 'node:child_process';
import { copyFileSync, cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ScratchSystem } from './scratchSystem';

export const USER = 'testuser';
export const PASSWORD = 'correct horse 42';
export const NEW_PASSWORD = 'battery staple 43';

export const REPOSITORY_DIRECTORY = join(__dirname, '../../..');
/** Where the guide's commands find the build output and companion/config inside the system. */
export const SOURCE_DIRECTORY = '/usr/src/unlatch';

/** Boots a system with Node.js, companion/config and the administrator USER, but without Unlatch. */
export async function bootComputer(): Promise<ScratchSystem> {
  const computer = await ScratchSystem.boot('computer');
  copyFileSync(process.execPath, computer.getHostPath('/usr/local/bin/node'));
  copyToSourceDirectory(
    computer,
    join(REPOSITORY_DIRECTORY, 'companion/config'),
    'companion/config',
  );
  await computer.runScript(`
    useradd --create-home --shell /bin/bash --groups sudo ${USER}
    echo '${USER}:${PASSWORD}' | chpasswd
  `);
  return computer;
}

export function copyToSourceDirectory(
  computer: ScratchSystem,
  hostDirectory: string,
  relativePath: string,
): void {
  const targetPath = computer.getHostPath(join(SOURCE_DIRECTORY, relativePath));
  cpSync(hostDirectory, targetPath, { recursive: true });
}

export function buildPamDirectory(
  outputDirectory: string,
  makeVariables: string[] = [],
): void {
  execFileSync('make', [
    `--directory=${join(REPOSITORY_DIRECTORY, 'companion/pam')}`,
    `OUTPUT_DIRECTORY=${outputDirectory}`,
    ...makeVariables,
  ]);
}

/** Runs the `sudo` commands under `heading` in docs/linux.md, so that the tests cover the guide. */
export async function runGuideSection(
  computer: ScratchSystem,
  heading: string,
): Promise<void> {
  const guide = readFileSync(
    join(REPOSITORY_DIRECTORY, 'docs/linux.md'),
    'utf8',
  );
  const section = guide.split(/^## /m).find(text => text.startsWith(heading));
  const commands = section?.match(/(?<=^sudo ).*/gm);
  if (!commands) {
    throw new Error(`docs/linux.md has no sudo command under "${heading}"`);
  }
  await computer.runScript(`
    export DEBIAN_FRONTEND=noninteractive
    cd ${SOURCE_DIRECTORY}
    ${commands.join('\n')}
  `);
}

/** `chpasswd --crypt-method` writes /etc/shadow without PAM, so the stored password becomes stale. */
export async function changePasswordWithoutPam(
  computer: ScratchSystem,
): Promise<void> {
  await computer.runScript(
    `echo '${USER}:${NEW_PASSWORD}' | chpasswd --crypt-method SHA512`,
  );
}
