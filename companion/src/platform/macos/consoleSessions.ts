import * as z from 'zod';
import { runProgram } from '../subprocess';

const consoleSessionsSchema = z.array(
  z.object({
    kCGSSessionUserNameKey: z.string().optional(),
    /** Absent while the screen is unlocked. Apple does not document this key. */
    CGSSessionScreenIsLocked: z.boolean().default(false),
  }),
);

/** Returns the I/O Registry's session list as JSON. Reading it needs no window server connection. */
export async function readConsoleSessions(): Promise<string> {
  const registryRoot = await runProgram('/usr/sbin/ioreg', [
    '-a',
    '-d',
    '1',
    '-n',
    'Root',
  ]);
  const sessionList = await runProgram(
    '/usr/bin/plutil',
    ['-extract', 'IOConsoleUsers', 'xml1', '-o', '-', '-'],
    registryRoot,
  );
  // The registry root has binary values, which make a direct extraction as JSON fail.
  return runProgram(
    '/usr/bin/plutil',
    ['-convert', 'json', '-o', '-', '-'],
    sessionList,
  );
}

export function hasLockedSession(sessionsJson: string, user: string): boolean {
  return consoleSessionsSchema
    .parse(JSON.parse(sessionsJson))
    .some(
      session =>
        session.kCGSSessionUserNameKey === user &&
        session.CGSSessionScreenIsLocked,
    );
}
