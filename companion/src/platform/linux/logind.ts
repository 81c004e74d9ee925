import type { LockedSession, StopWatching } from '../platform';
import { runProgram, watchProgramOutput } from '../subprocess';

/** The bus resolves `sender` to the name's owner, so another process cannot forge the signal. */
const SLEEP_SIGNAL_MATCH =
  'type=signal,sender=org.freedesktop.login1,member=PrepareForSleep';

function getProperty(
  objectType: 'user' | 'session',
  objectName: string,
  property: string,
): Promise<string> {
  return runProgram('loginctl', [
    `show-${objectType}`,
    `--property=${property}`,
    '--value',
    '--',
    objectName,
  ]);
}

async function listSessionIds(user: string): Promise<string[]> {
  // loginctl fails if `user` has no session or if logind is not running.
  const sessions = await getProperty('user', user, 'Sessions').catch(() => '');
  return sessions.split(' ').filter(sessionId => sessionId !== '');
}

/** A session that has ended since it was listed counts as unlocked. */
function isSessionLocked(sessionId: string): Promise<boolean> {
  return getProperty('session', sessionId, 'LockedHint').then(
    lockedHint => lockedHint === 'yes',
    () => false,
  );
}

export async function findLockedSession(
  user: string,
): Promise<LockedSession | null> {
  for (const sessionId of await listSessionIds(user)) {
    if (await isSessionLocked(sessionId)) {
      return {
        async unlock() {
          await runProgram('loginctl', ['unlock-session', '--', sessionId]);
        },
      };
    }
  }
  return null;
}

/** logind emits PrepareForSleep before a suspend and again after the resume. */
export function watchSuspend(onSuspend: () => void): StopWatching {
  return watchProgramOutput(
    'busctl',
    ['monitor', '--system', '--json=short', `--match=${SLEEP_SIGNAL_MATCH}`],
    () => onSuspend(),
  );
}
