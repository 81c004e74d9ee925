import { chmod, mkdir } from 'node:fs/promises';
import { CompanionError, getErrorMessage } from '../../companionError';

const OWNER_ONLY_MODE = 0o700;

export async function prepareStateDirectory(
  stateDirectory: string,
): Promise<void> {
  try {
    await mkdir(stateDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
    await chmod(stateDirectory, OWNER_ONLY_MODE);
  } catch (error) {
    throw new CompanionError(
      'stateWriteFailed',
      `Cannot use ${stateDirectory} (${getErrorMessage(error)}). Run the service as root, or pass --state-dir.`,
    );
  }
}
