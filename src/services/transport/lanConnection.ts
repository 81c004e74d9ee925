import {
  createFrameDecoder,
  encodeLanFrame,
  isHello,
  parseLanFrame,
  UnsupportedVersionError,
  type Envelope,
  type Hello,
  type LanFrame,
} from '@unlatch/protocol';
import type { ConnectionFailure } from '../../types/connection';
import { createDeferred, waitWithTimeout } from '../../utils/async';
import type { AppServices } from '../appServices';
import type { TcpEndpoint, TcpFailure, TcpSocket } from '../tcpService';
import { ConnectionError, getVersionFailure } from './connectionError';
import type { EnvelopeHandler, EnvelopeSender } from './transport';

export type LanServices = Pick<
  AppServices,
  'clock' | 'discovery' | 'tcp' | 'timeouts'
>;

const FAILURE_BY_TCP_FAILURE: Record<TcpFailure, ConnectionFailure> = {
  refused: 'refused',
  timeout: 'timeout',
  unreachable: 'notFound',
};

/** One framed TCP connection to an endpoint that may be a companion. */
export class LanConnection implements EnvelopeSender {
  readonly endpoint: TcpEndpoint;
  private readonly services: LanServices;
  private readonly socket: TcpSocket;
  private readonly decodeChunk = createFrameDecoder();
  private readonly helloDeferred = createDeferred<Hello | ConnectionFailure>();
  private readonly closeDeferred = createDeferred();
  private envelopeHandler: EnvelopeHandler | null = null;

  constructor(services: LanServices, endpoint: TcpEndpoint) {
    this.services = services;
    this.endpoint = endpoint;
    this.socket = services.tcp.connect(
      endpoint,
      services.timeouts.connectTimeoutMs,
      {
        // The connection is usable only after the companion's `hello`.
        onConnect: () => {},
        onData: chunk => this.handleChunk(chunk),
        onClose: failure =>
          this.close(FAILURE_BY_TCP_FAILURE[failure ?? 'refused']),
      },
    );
  }

  /** @throws ConnectionError if the connection closes or times out first. */
  async waitForHello(): Promise<Hello> {
    const { clock, timeouts } = this.services;
    const helloResult =
      (await waitWithTimeout(
        clock,
        this.helloDeferred.promise,
        timeouts.connectTimeoutMs,
      )) ?? 'timeout';
    if (typeof helloResult === 'string') {
      throw new ConnectionError(helloResult);
    }
    return helloResult;
  }

  waitForClose(): Promise<void> {
    return this.closeDeferred.promise;
  }

  setEnvelopeHandler(handler: EnvelopeHandler): void {
    this.envelopeHandler = handler;
  }

  async sendEnvelope(envelope: Envelope): Promise<void> {
    this.socket.write(encodeLanFrame(envelope));
  }

  /** `failure` is the error of a pending `waitForHello`. */
  close(failure: ConnectionFailure = 'notFound'): void {
    this.socket.close();
    this.helloDeferred.resolve(failure);
    this.closeDeferred.resolve();
  }

  private handleChunk(chunk: Uint8Array): void {
    let frames: LanFrame[];
    try {
      frames = this.decodeChunk(chunk).map(parseLanFrame);
    } catch (error) {
      this.close(
        error instanceof UnsupportedVersionError
          ? getVersionFailure(error.peerVersion)
          : 'notFound',
      );
      return;
    }
    for (const frame of frames) {
      if (isHello(frame)) {
        this.helloDeferred.resolve(frame);
      } else {
        this.envelopeHandler?.(frame);
      }
    }
  }
}
