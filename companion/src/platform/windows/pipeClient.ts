import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { CompanionError, getSystemErrorCode } from '../../companionError';

/**
 * Only administrators and SYSTEM can create a pipe under this prefix, so no other process can pose
 * as the service and receive a typed password. companion/windows/common/pipe.h has the same name.
 */
const PIPE_PATH = String.raw`\\.\pipe\ProtectedPrefix\Administrators\Unlatch`;

export function explainConnectionError(error: unknown): CompanionError {
  // Node reports ERROR_ACCESS_DENIED as EPERM.
  return getSystemErrorCode(error) === 'EPERM'
    ? new CompanionError(
        'permissionDenied',
        'Open PowerShell as administrator and run this command there.',
      )
    : new CompanionError(
        'daemonUnreachable',
        'The Unlatch service is not running.',
      );
}

export async function connectToService(): Promise<Socket> {
  const socket = connect(PIPE_PATH);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    throw explainConnectionError(error);
  }
}
