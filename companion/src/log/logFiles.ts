import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getSystemErrorCode } from '../companionError';

export function getLogFilePaths(stateDirectory: string) {
  const currentPath = path.join(stateDirectory, 'unlatch.log');
  return { currentPath, previousPath: `${currentPath}.1` };
}

async function readLines(filePath: string): Promise<string[]> {
  try {
    const text = await readFile(filePath, 'utf8');
    return text.split('\n').filter(line => line !== '');
  } catch (error) {
    if (getSystemErrorCode(error) === 'ENOENT') {
      return [];
    }
    throw error;
  }
}

/** Returns the lines of both log files, oldest first. */
export async function readLogLines(stateDirectory: string): Promise<string[]> {
  const { currentPath, previousPath } = getLogFilePaths(stateDirectory);
  const previousLines = await readLines(previousPath);
  return previousLines.concat(await readLines(currentPath));
}
