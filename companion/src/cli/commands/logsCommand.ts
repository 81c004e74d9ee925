import {
  createPermissionError,
  getSystemErrorCode,
} from '../../companionError';
import { readLogLines } from '../../log/logFiles';
import type { CliContext } from '../cliContext';

/** Reads the files directly, so that it works while the daemon is stopped. */
export async function runLogsCommand(
  { platform, stateDirectory }: CliContext,
  lineCount: number,
): Promise<void> {
  const lines = await readLogLines(stateDirectory).catch(error => {
    const code = getSystemErrorCode(error);
    const isAccessDenied = code === 'EACCES' || code === 'EPERM';
    throw isAccessDenied ? createPermissionError(platform.os) : error;
  });
  if (lines.length === 0) {
    console.error('The log is empty.');
  } else {
    console.log(lines.slice(-lineCount).join('\n'));
  }
}
