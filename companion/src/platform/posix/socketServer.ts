import { once } from 'node:events';
import { chown, mkdir, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:net';
import { CompanionError, getErrorMessage } from '../../companionError';
import type {
  LocalCaller,
  LocalListener,
  LocalListenerOptions,
} from '../platform';
import { getUid } from './accounts';
import {
  getSocketDirectory,
  getSystemSocketPath,
  getUserSocketPath,
} from './posixPaths';
import { prepareSocketAddress } from './socketAddress';
import { connectToSocket } from './socketClient';

const SOCKET_DIRECTORY_MODE = 0o755;
const OWNER_ONLY_UMASK = 0o177;
const UNCHANGED_GID = -1;

async function isSocketServed(socketPath: string): Promise<boolean> {
  try {
    (await connectToSocket(socketPath)).destroy();
    return true;
  } catch {
    return false;
  }
}

async function listenOnSocket(
  socketPath: string,
  caller: LocalCaller,
  { logger, onClient }: LocalListenerOptions,
): Promise<Server> {
  await rm(socketPath, { force: true });
  const server = createServer(socket => onClient(socket, caller));
  const address = prepareSocketAddress(socketPath);

  // `listen` binds synchronously, so the socket has mode 0600 from its creation.
  const previousUmask = process.umask(OWNER_ONLY_UMASK);
  server.listen(address);
  process.umask(previousUmask);

  await once(server, 'listening');
  return server.on('error', error =>
    logger.logEvent('localSocketFailed', { error: error.message }),
  );
}

async function listenForUser(
  user: string,
  options: LocalListenerOptions,
): Promise<Server> {
  const uid = await getUid(user);
  const socketPath = getUserSocketPath(options.stateDirectory, uid);
  const caller: LocalCaller = { role: 'user', user };
  const server = await listenOnSocket(socketPath, caller, options);
  try {
    await chown(socketPath, uid, UNCHANGED_GID);
    return server;
  } catch (error) {
    server.close();
    throw error;
  }
}

/**
 * Listens on one socket for the daemon's uid and one for each paired user. Only a socket's owner
 * can connect to it, so the socket that accepted a connection identifies the caller.
 */
export async function listenForLocalClients(
  options: LocalListenerOptions,
): Promise<LocalListener> {
  const { stateDirectory, logger } = options;
  const systemSocketPath = getSystemSocketPath(stateDirectory);
  if (await isSocketServed(systemSocketPath)) {
    throw new CompanionError(
      'daemonAlreadyRunning',
      `The Unlatch service is already running for ${stateDirectory}.`,
    );
  }

  await mkdir(getSocketDirectory(stateDirectory), {
    recursive: true,
    mode: SOCKET_DIRECTORY_MODE,
  });
  const systemServer = await listenOnSocket(
    systemSocketPath,
    { role: 'system' },
    options,
  );
  const serversByUser = new Map<string, Server>();

  async function setPairedUsers(users: readonly string[]): Promise<void> {
    for (const [user, server] of serversByUser) {
      if (!users.includes(user)) {
        server.close();
        serversByUser.delete(user);
      }
    }
    for (const user of users.filter(name => !serversByUser.has(name))) {
      try {
        serversByUser.set(user, await listenForUser(user, options));
      } catch (error) {
        // A deleted account must not stop the daemon from serving the other accounts.
        logger.logEvent('userSocketFailed', {
          user,
          error: getErrorMessage(error),
        });
      }
    }
  }

  return {
    setPairedUsers,
    async close() {
      await setPairedUsers([]);
      await once(systemServer.close(), 'close');
    },
  };
}
