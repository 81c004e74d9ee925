import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, stat } from 'node:fs/promises';
import { CompanionError, getErrorMessage } from '../../companionError';
import { getStateFilePath } from '../../state/fileStateStore';
import { GROUP_AND_OTHER_ACCESS, hasAnyModeBit } from './fileMode';

const OWNER_ONLY_MODE = 0o700;

/** True for a directory such as /tmp, which other users would lose if it became private. */
async function isSharedDirectory(directory: string): Promise<boolean> {
  const { mode } = await stat(directory);
  return (
    hasAnyModeBit(mode, GROUP_AND_OTHER_ACCESS) &&
    (await readdir(directory)).length > 0 &&
    !existsSync(getStateFilePath(directory))
  );
}

export async function prepareStateDirectory(
  stateDirectory: string,
): Promise<void> {
  function throwAccessError(error: unknown): never {
    throw new CompanionError(
      'stateWriteFailed',
      `Cannot use ${stateDirectory} (${getErrorMessage(error)}). Run the service as root, or pass --state-dir.`,
    );
  }

  await mkdir(stateDirectory, { recursive: true, mode: OWNER_ONLY_MODE }).catch(
    throwAccessError,
  );
  if (await isSharedDirectory(stateDirectory).catch(throwAccessError)) {
    throw new CompanionError(
      'invalidInput',
      `${stateDirectory} contains other files. Pass a directory that only Unlatch uses.`,
    );
  }
  await chmod(stateDirectory, OWNER_ONLY_MODE).catch(throwAccessError);
}
