import { createFrameDecoder } from '@unlatch/protocol';
import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import {
  encodeLocalFrame,
  parseLocalFrame,
} from '../../../companion/src/local/localFrames';
import {
  localRequestSchema,
  type LocalRequest,
  type LocalResponse,
} from '../../../companion/src/local/localMessages';
import { INSTALL_DIRECTORY } from '../../../companion/src/platform/posix/posixPaths';
import {
  bootComputer,
  buildPamDirectory,
  PASSWORD,
  runGuideSection,
  USER,
} from './installation';
import { installPamClient } from './pamClient';
import { registerResource } from './resources';
import type { ScratchSystem } from './scratchSystem';

export const PENDING = {
  type: 'pending',
  timeoutMs: 60_000,
  message: 'Waiting for the phone.',
} as const;
export const VERDICT = {
  type: 'result',
  outcome: 'approved',
  message: 'Approved.',
} as const;
export const APPROVAL = { ...VERDICT, password: PASSWORD } as const;
export const DENIAL = {
  type: 'result',
  outcome: 'denied',
  message: 'Denied on the phone.',
} as const;

/** The runtimes are static because the scratch root has no compiler libraries. */
const SANITIZER_FLAGS = [
  '-g',
  '-fsanitize=address,undefined',
  '-fno-sanitize-recover=all',
  '-static-libasan',
  '-static-libubsan',
];

/** Serves the daemon's sockets, records the requests, and answers as the test specifies. */
export class ScriptedDaemon {
  requests: LocalRequest[] = [];
  private handleAuthenticate: (socket: Socket) => void = socket => socket.end();

  /** Also clears `requests`. Requests other than `authenticate` always get `ok`. */
  setHandler(handleAuthenticate: (socket: Socket) => void): void {
    this.requests = [];
    this.handleAuthenticate = handleAuthenticate;
  }

  /** The connection stays open after the last response. */
  setResponses(...responses: LocalResponse[]): void {
    this.setHandler(socket =>
      socket.write(Buffer.concat(responses.map(encodeLocalFrame))),
    );
  }

  async listenOnSocket(socketPath: string): Promise<void> {
    const server = createServer(socket => this.serveClient(socket));
    registerResource(() => server.close());
    await once(server.listen(socketPath), 'listening');
  }

  private serveClient(socket: Socket): void {
    const decodeChunk = createFrameDecoder();
    socket.on('error', () => socket.destroy());
    socket.on('data', chunk => {
      for (const payload of decodeChunk(chunk)) {
        const request = parseLocalFrame(localRequestSchema, payload);
        this.requests.push(request);
        if (request.type === 'authenticate') {
          this.handleAuthenticate(socket);
        } else {
          socket.end(encodeLocalFrame({ type: 'ok' }));
        }
      }
    });
  }
}

/** Boots a computer whose module and PAM client are built with ASan and UBSan. */
export async function startSanitizedComputer(
  daemon: ScriptedDaemon,
): Promise<ScratchSystem> {
  const computer = await bootComputer();
  buildPamDirectory(computer.getHostPath(INSTALL_DIRECTORY), [
    `CFLAGS=${SANITIZER_FLAGS.join(' ')}`,
  ]);
  installPamClient(computer, SANITIZER_FLAGS);
  await runGuideSection(computer, 'Turn it on');

  const uid = await computer.runScript(`mkdir /run/unlatch && id -u ${USER}`);
  const userSocketPath = `/run/unlatch/user-${uid}.sock`;
  await daemon.listenOnSocket(computer.getHostPath('/run/unlatch/system.sock'));
  await daemon.listenOnSocket(computer.getHostPath(userSocketPath));
  await computer.runScript(`chown ${USER} ${userSocketPath}`);
  return computer;
}
