import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { userInfo } from 'node:os';
import { CompanionError, getSystemErrorCode } from '../../companionError';
import { getSystemSocketPath, getUserSocketPath } from './posixPaths';
import { prepareSocketAddress } from './socketAddress';

export async function connectToSocket(socketPath: string): Promise<Socket> {
  const socket = connect(prepareSocketAddress(socketPath));
  await once(socket, 'connect');
  return socket;
}

/** Connects to the system socket if the OS permits it, and otherwise to the caller's own socket. */
export async function connectToDaemon(stateDirectory: string): Promise<Socket> {
  try {
    return await connectToSocket(getSystemSocketPath(stateDirectory));
  } catch (error) {
    if (getSystemErrorCode(error) !== 'EACCES') {
      throw createUnreachableError();
    }
  }

  try {
    const { uid } = userInfo();
    return await connectToSocket(getUserSocketPath(stateDirectory, uid));
  } catch (error) {
    if (getSystemErrorCode(error) !== 'ENOENT') {
      throw createUnreachableError();
    }
    throw new CompanionError(
      'permissionDenied',
      'No phone is paired with your account. Run "sudo unlatch pair".',
    );
  }
}

function createUnreachableError(): CompanionError {
  return new CompanionError(
    'daemonUnreachable',
    'The Unlatch service is not running.',
  );
}
