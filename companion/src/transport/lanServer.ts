import {
  createFrameDecoder,
  encodeLanFrame,
  parseLanFrame,
  PROTOCOL_VERSION,
  UnsupportedVersionError,
  type LanFrame,
} from '@unlatch/protocol';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { CompanionError, getErrorMessage } from '../companionError';
import type { LanConnection } from '../core/lanConnection';
import type { LanConnectionPool } from '../core/lanConnectionPool';
import type { Logger } from '../log/logger';

export const MAX_MALFORMED_FRAME_COUNT = 8;
/** A peer that stops reading is disconnected at this backlog. */
const MAX_WRITE_BUFFER_BYTES = 128 * 1024;
/** TCP keepalive removes the connection of a phone that left the network. */
const KEEPALIVE_DELAY_MS = 30_000;

/** The TCP listener. It converts between bytes and frames; LanConnectionPool applies the protocol. */
export class LanServer {
  private readonly server = createServer({
    noDelay: true,
    keepAlive: true,
    keepAliveInitialDelay: KEEPALIVE_DELAY_MS,
  });
  private hasLoggedVersionMismatch = false;

  constructor(private readonly logger: Logger) {}

  /** Returns the bound port. Call `serveConnections` before the next turn of the event loop. */
  async listen(port: number, host: string | undefined): Promise<number> {
    try {
      await once(this.server.listen(port, host), 'listening');
    } catch (error) {
      throw new CompanionError(
        'portUnavailable',
        `Unlatch cannot listen on port ${port} (${getErrorMessage(error)}). Choose another port with --port.`,
      );
    }
    this.server.on('error', error =>
      this.logger.logEvent('acceptFailed', { error: error.message }),
    );
    return (this.server.address() as AddressInfo).port;
  }

  serveConnections(pool: LanConnectionPool): void {
    this.server.on('connection', socket => {
      // `close` follows each `error`, and a peer's reset needs no other handling.
      socket.on('error', () => {});
      const connection = pool.acceptConnection({
        remoteAddress: socket.remoteAddress,
        sendFrame: frame => writeFrame(socket, frame),
        close: () => socket.destroy(),
      });
      socket.on('close', () => connection.handleClose());
      this.readFrames(socket, connection);
    });
  }

  /** Resolves once the pool has closed its connections. */
  async close(): Promise<void> {
    await once(this.server.close(), 'close');
  }

  private readFrames(socket: Socket, connection: LanConnection): void {
    const decodeChunk = createFrameDecoder();
    let malformedFrameCount = 0;
    socket.on('data', chunk => {
      let payloads: Uint8Array[];
      try {
        payloads = decodeChunk(chunk);
      } catch {
        connection.close();
        return;
      }
      for (const payload of payloads) {
        const frame = this.parseFrame(payload);
        if (frame !== null) {
          connection.receiveFrame(frame);
        } else if (++malformedFrameCount > MAX_MALFORMED_FRAME_COUNT) {
          connection.close();
          return;
        }
      }
    });
  }

  private parseFrame(payload: Uint8Array): LanFrame | null {
    try {
      return parseLanFrame(payload);
    } catch (error) {
      if (error instanceof UnsupportedVersionError) {
        this.logVersionMismatch(error.peerVersion);
      }
      return null;
    }
  }

  /** Logs once, because an unauthenticated peer must not be able to flood the log. */
  private logVersionMismatch(peerVersion: number): void {
    if (!this.hasLoggedVersionMismatch) {
      this.hasLoggedVersionMismatch = true;
      const fix =
        peerVersion > PROTOCOL_VERSION
          ? 'Update Unlatch on this computer.'
          : 'Update the Unlatch app on the phone.';
      this.logger.logEvent('unsupportedVersion', { peerVersion, fix });
    }
  }
}

function writeFrame(socket: Socket, frame: LanFrame): void {
  if (socket.writableLength > MAX_WRITE_BUFFER_BYTES) {
    socket.destroy();
  } else {
    socket.write(encodeLanFrame(frame));
  }
}
