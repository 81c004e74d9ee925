import { createFrameDecoder } from '@unlatch/protocol';
import type { Duplex } from 'node:stream';
import { CompanionError, getErrorMessage } from '../companionError';
import { encodeLocalFrame, parseLocalFrame } from './localFrames';
import {
  localResponseSchema,
  type LocalRequest,
  type LocalResponse,
  type LocalResponseOf,
} from './localMessages';

/** Allows for the OS's password check, which delays a refusal by seconds. */
export const RESPONSE_TIMEOUT_MS = 15_000;

async function* readResponses(stream: Duplex): AsyncGenerator<LocalResponse> {
  const decodeChunk = createFrameDecoder();
  try {
    for await (const chunk of stream) {
      for (const payload of decodeChunk(chunk)) {
        yield parseLocalFrame(localResponseSchema, payload);
      }
    }
  } catch (error) {
    throw new CompanionError(
      'daemonUnreachable',
      `The connection to the Unlatch service failed: ${getErrorMessage(error)}.`,
    );
  }
}

/** The client side of one connection to the local socket. */
export class DaemonClient {
  private readonly stream: Duplex;
  private readonly responses: AsyncGenerator<LocalResponse>;

  /** `stream` is the result of `Platform.connectToDaemon`. */
  constructor(stream: Duplex) {
    this.stream = stream;
    this.responses = readResponses(stream);
    // The next readResponse reports the error.
    stream.on('error', () => {});
  }

  sendRequest(request: LocalRequest): void {
    this.stream.write(encodeLocalFrame(request));
  }

  /** @throws CompanionError for an `error` response, a disconnect, a timeout or another type. */
  async readResponse<Type extends LocalResponse['type']>(
    expectedTypes: readonly Type[],
    timeoutMs = RESPONSE_TIMEOUT_MS,
  ): Promise<LocalResponseOf<Type>> {
    const timer = setTimeout(
      () => this.stream.destroy(new Error(`no response in ${timeoutMs} ms`)),
      timeoutMs,
    );
    const next = await this.responses.next().finally(() => clearTimeout(timer));
    if (next.done) {
      throw new CompanionError(
        'daemonUnreachable',
        'The Unlatch service closed the connection.',
      );
    }
    const response = next.value;
    if (response.type === 'error') {
      throw new CompanionError(response.code, response.message);
    }
    if (!expectedTypes.some(type => type === response.type)) {
      throw new CompanionError(
        'internalError',
        `response type is ${response.type}, expected ${expectedTypes.join(' or ')}`,
      );
    }
    return response as LocalResponseOf<Type>;
  }

  /** Cancels the operation if it is still in progress. */
  close(): void {
    this.stream.destroy();
  }
}
