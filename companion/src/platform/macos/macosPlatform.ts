import { CompanionError } from '../../companionError';
import type { Platform } from '../platform';
import { posixPlatform } from '../posix/posixPlatform';
import { runProgram } from '../subprocess';
import { hasLockedSession, readConsoleSessions } from './consoleSessions';
import { runMacosChecks } from './macosChecks';

/** macOS has no public API that unlocks a session, so a locked one is reported as an error. */
async function findLockedSession(user: string): Promise<null> {
  if (hasLockedSession(await readConsoleSessions(), user)) {
    throw new CompanionError(
      'permissionDenied',
      "Press Return on the Mac's lock screen, then approve on your phone.",
    );
  }
  return null;
}

export function createMacosPlatform(): Platform {
  return {
    ...posixPlatform,
    os: 'macos',
    getComputerName: () =>
      runProgram('/usr/sbin/scutil', ['--get', 'ComputerName']),
    normalizeUser: user => user.toLowerCase(),
    findLockedSession,
    // Node's monotonic clock advances while a Mac sleeps, so a request expires during the sleep.
    watchSuspend: () => () => {},
    runDoctorChecks: runMacosChecks,
  };
}
