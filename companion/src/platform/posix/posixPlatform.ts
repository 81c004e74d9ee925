import type { Platform } from '../platform';
import { resolveUser } from './accounts';
import { verifyPassword } from './passwordVerifier';
import { DEFAULT_STATE_DIRECTORY, HOTKEY_HELPER_PATH } from './posixPaths';
import { connectToDaemon } from './socketClient';
import { listenForLocalClients } from './socketServer';
import { prepareStateDirectory } from './stateDirectory';
import { watchProgramOutput } from '../subprocess';

/** The members of Platform that Linux and macOS share. */
export const posixPlatform = {
  defaultStateDirectory: DEFAULT_STATE_DIRECTORY,
  prepareStateDirectory,
  resolveUser,
  normalizeUser: user => user,
  verifyPassword,
  // The helper prints a line only for the hotkey, so no other keystroke enters the daemon.
  watchCancelHotkey: onPress =>
    watchProgramOutput(HOTKEY_HELPER_PATH, [], () => onPress()),
  listenForLocalClients,
  connectToDaemon,
} satisfies Partial<Platform>;
