export interface TcpEndpoint {
  host: string;
  port: number;
}

export type TcpFailure = 'refused' | 'timeout' | 'unreachable';

/** No callback runs synchronously inside `connect`, or after `TcpSocket.close`. */
export interface TcpListener {
  onConnect(): void;
  onData(chunk: Uint8Array): void;
  /** The last callback. `failure` is set if the connection was never established. */
  onClose(failure?: TcpFailure): void;
}

export interface TcpSocket {
  /** Valid after `onConnect`. Does nothing once the socket is closed. */
  write(bytes: Uint8Array): void;
  /** Also aborts a connection attempt. Idempotent. */
  close(): void;
}

export interface TcpService {
  /** Opens a connection with TCP_NODELAY. */
  connect(
    endpoint: TcpEndpoint,
    connectTimeoutMs: number,
    listener: TcpListener,
  ): TcpSocket;
}
