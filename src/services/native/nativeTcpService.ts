import TcpSockets from 'react-native-tcp-socket';
import type { TcpFailure, TcpService } from '../tcpService';

/** iOS truncates the native timeout to whole seconds. This margin lets the JavaScript timer fire first. */
const NATIVE_TIMEOUT_MARGIN_MS = 1000;

/** The library's errors have no `code`; both platforms include the strerror text. */
function classifyConnectError(error: Error): TcpFailure {
  return /connection refused/i.test(error.message) ? 'refused' : 'unreachable';
}

export const nativeTcpService: TcpService = {
  connect({ host, port }, connectTimeoutMs, listener) {
    let state: 'connecting' | 'open' | 'closed' = 'connecting';
    // The connection attempt and each unfinished write. On Android, `destroy` runs on another
    // thread and can overtake them, which leaks the socket or drops the last message.
    let pendingOperationCount = 1;

    const connectTimer = setTimeout(
      () => reportClose('timeout'),
      connectTimeoutMs,
    );
    const connectTimeout = connectTimeoutMs + NATIVE_TIMEOUT_MARGIN_MS;
    const socket = TcpSockets.createConnection(
      { host, port, connectTimeout },
      handleConnect,
    );

    function destroyIfDrained(): void {
      if (state === 'closed' && pendingOperationCount === 0) {
        socket.destroy();
      }
    }

    function completeOperation(): void {
      pendingOperationCount -= 1;
      destroyIfDrained();
    }

    function handleConnect(): void {
      completeOperation();
      if (state === 'connecting') {
        state = 'open';
        clearTimeout(connectTimer);
        socket.setNoDelay(true);
        listener.onConnect();
      }
    }

    function closeSocket(): void {
      state = 'closed';
      clearTimeout(connectTimer);
      destroyIfDrained();
    }

    function reportClose(connectFailure: TcpFailure = 'unreachable'): void {
      if (state === 'closed') {
        return;
      }
      const failure = state === 'connecting' ? connectFailure : undefined;
      closeSocket();
      listener.onClose(failure);
    }

    socket.on('data', chunk => {
      // `chunk` is a string only after `setEncoding`.
      if (state === 'open' && typeof chunk !== 'string') {
        listener.onData(chunk);
      }
    });
    // The library destroys the socket before it emits `error`.
    socket.on('error', error => reportClose(classifyConnectError(error)));
    socket.on('end', () => reportClose());
    socket.on('close', () => reportClose());

    return {
      write(bytes) {
        if (state === 'open') {
          pendingOperationCount += 1;
          socket.write(bytes, undefined, completeOperation);
        }
      },
      close: closeSocket,
    };
  },
};
