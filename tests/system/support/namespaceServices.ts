/** Network services for a phone whose code runs in this process and whose traffic stays in a namespace. */
import { spawn, type StdioOptions } from 'node:child_process';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import type { TcpFailure, TcpService } from '../../../src/services/tcpService';
import type { UdpService } from '../../../src/services/udpService';
import { RunningProcess } from './runningProcess';

const IPC_ONLY: StdioOptions = ['ignore', 'ignore', 'ignore', 'ipc'];

/** A socket keeps the namespace in which it was created, so a child creates it and passes it back. */
export function createNamespaceTcpService(commandPrefix: string[]): TcpService {
  const [program = '', ...prefixArguments] = commandPrefix;
  const scriptPath = join(__dirname, 'connectInNamespace.js');
  return {
    connect({ host, port }, connectTimeoutMs, listener) {
      let socket: Socket | undefined;
      let isClosed = false;
      const connector = spawn(
        program,
        [...prefixArguments, process.execPath, scriptPath, host, String(port)],
        { stdio: IPC_ONLY },
      );
      const connectTimer = setTimeout(
        () => reportClose('timeout'),
        connectTimeoutMs,
      );

      function closeSocket() {
        isClosed = true;
        clearTimeout(connectTimer);
        connector.kill();
        socket?.destroy();
      }

      function reportClose(failure?: TcpFailure) {
        if (!isClosed) {
          closeSocket();
          listener.onClose(failure);
        }
      }

      connector.once('message', (message, handle?: Socket) => {
        clearTimeout(connectTimer);
        socket = handle;
        if (socket === undefined) {
          reportClose(message === 'ECONNREFUSED' ? 'refused' : 'unreachable');
        } else if (isClosed) {
          socket.destroy();
        } else {
          socket.on('data', chunk => listener.onData(chunk));
          socket.on('error', () => reportClose());
          socket.on('close', () => reportClose());
          listener.onConnect();
        }
      });

      return { write: bytes => socket?.write(bytes), close: closeSocket };
    },
  };
}

export function createNamespaceUdpService(commandPrefix: string[]): UdpService {
  return {
    async sendBroadcast(payload, address, port) {
      await new RunningProcess([
        ...[...commandPrefix, process.execPath, '--import', 'tsx'],
        join(__dirname, 'broadcastInNamespace.ts'),
        ...[Buffer.from(payload).toString('hex'), address, String(port)],
      ]).waitForSuccess();
    },
  };
}
