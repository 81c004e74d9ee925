import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Below the ephemeral range, so that no outgoing connection takes a port before its emulator has started. */
const PORT_RANGE = { start: 20_000, end: 32_000 };
let nextPort = randomInt(PORT_RANGE.start, PORT_RANGE.end);

/** Resolves the port that the OS assigned. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

async function isPortFree(host: string, port: number): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return false;
    }
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

/** Resolves a different port on each call, for a child process to bind. */
export async function findFreePort(host: string): Promise<number> {
  const port = nextPort++;
  return (await isPortFree(host, port)) ? port : findFreePort(host);
}
