import type { OperatingSystem } from '@unlatch/protocol';
import type { SshHost } from '../types/device';

export type CompanionSubcommand = 'pair' | 'set-password' | 'doctor';

const SHELL_SAFE_WORD = /^[\w@.:+-]+$/;

/** On Windows the owner opens an elevated shell instead of using sudo. */
export function formatCompanionCommand(
  os: OperatingSystem,
  subcommand: CompanionSubcommand,
): string {
  return `${os === 'windows' ? '' : 'sudo '}unlatch ${subcommand}`;
}

export function formatSshDestination({ user, hostname }: SshHost): string {
  return `${user}@${hostname}`;
}

/** The owner pastes the result into a POSIX shell, so a user name such as `DOMAIN\user` is quoted. */
export function formatSshPasswordCommand(sshHost: SshHost): string {
  const destination = formatSshDestination(sshHost);
  const argument = SHELL_SAFE_WORD.test(destination)
    ? destination
    : `'${destination.replaceAll("'", "'\\''")}'`;
  return `unlatch ssh set-password ${argument}`;
}
