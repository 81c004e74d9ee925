import { join } from 'node:path';

/**
 * The files in companion/config name the same directories. On an Intel Mac, Homebrew makes the user
 * the owner of /usr/local/lib, so root must not run anything from there.
 */
export const INSTALL_DIRECTORY =
  process.platform === 'darwin' ? '/Library/Unlatch' : '/usr/local/lib/unlatch';
export const DAEMON_SCRIPT_PATH = join(INSTALL_DIRECTORY, 'unlatch.js');
export const PAM_MODULE_PATH = join(INSTALL_DIRECTORY, 'pam_unlatch.so');
export const PASSWORD_HELPER_PATH = join(INSTALL_DIRECTORY, 'verify-password');
export const HOTKEY_HELPER_PATH = join(INSTALL_DIRECTORY, 'wait-for-hotkey');

export const DEFAULT_STATE_DIRECTORY = '/var/lib/unlatch';

/** companion/pam/module/daemon_socket.c has the same directory and socket names. */
const DEFAULT_SOCKET_DIRECTORY = '/var/run/unlatch';

/** A daemon with its own `stateDirectory` keeps its sockets there, private to its uid. */
export function getSocketDirectory(stateDirectory: string): string {
  return stateDirectory === DEFAULT_STATE_DIRECTORY
    ? DEFAULT_SOCKET_DIRECTORY
    : stateDirectory;
}

export function getSystemSocketPath(stateDirectory: string): string {
  return join(getSocketDirectory(stateDirectory), 'system.sock');
}

export function getUserSocketPath(stateDirectory: string, uid: number): string {
  return join(getSocketDirectory(stateDirectory), `user-${uid}.sock`);
}
