import { createFrameDecoder } from '@unlatch/protocol';
import { EventEmitter } from 'node:events';
import type { Duplex } from 'node:stream';
import { CompanionError, getErrorMessage } from '../companionError';
import type { LocalCaller } from '../platform/platform';
import { encodeLocalFrame, parseLocalFrame } from './localFrames';
import {
  localRequestSchema,
  type LocalRequest,
  type LocalResponse,
} from './localMessages';

/** The daemon's side of one connection to the local socket. */
export class LocalConnection extends EventEmitter<{
  request: [request: LocalRequest];
  /** Emitted once, when either side ends the connection. */
  close: [];
}> {
  isClosed = false;
  private readonly decodeChunk = createFrameDecoder();

  constructor(
    private readonly stream: Duplex,
    readonly caller: LocalCaller,
  ) {
    super();
    stream.on('data', chunk => this.receiveChunk(chunk));
    for (const event of ['end', 'error', 'close']) {
      stream.on(event, () => this.destroy());
    }
  }

  sendResponse(response: LocalResponse): void {
    if (!this.isClosed) {
      this.stream.write(encodeLocalFrame(response));
    }
  }

  /** Sends the last response and closes the connection. */
  sendFinalResponse(response: LocalResponse): void {
    if (!this.isClosed) {
      this.stream.end(encodeLocalFrame(response), () => this.stream.destroy());
      this.markClosed();
    }
  }

  sendError({ code, message }: CompanionError): void {
    this.sendFinalResponse({ type: 'error', code, message });
  }

  destroy(): void {
    this.markClosed();
    this.stream.destroy();
  }

  private receiveChunk(chunk: Uint8Array): void {
    if (this.isClosed) {
      return;
    }
    try {
      for (const payload of this.decodeChunk(chunk)) {
        this.emit('request', parseLocalFrame(localRequestSchema, payload));
      }
    } catch (error) {
      const message = `Invalid request: ${getErrorMessage(error)}.`;
      this.sendError(new CompanionError('invalidInput', message));
    }
  }

  private markClosed(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.emit('close');
    }
  }
}
