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
  private readonly greeting = createDeferred<Hello | ConnectionFailure>();
  private readonly closure = createDeferred();
  private envelopeHandler: EnvelopeHandler | null = null;

  constructor(services: LanServices, endpoint: TcpEndpoint) {
    this.services = services;
    this.endpoint = endpoint;
    this.socket = services.tcp.connect(
      endpoint,
      services.timeouts.connectTimeoutMs,
      {
        // The companion speaks first, so `hello` marks the connection as usable.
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
    const greeting =
      (await waitWithTimeout(
        clock,
        this.greeting.promise,
        timeouts.connectTimeoutMs,
      )) ?? 'timeout';
    if (typeof greeting === 'string') {
      throw new ConnectionError(greeting);
    }
    return greeting;
  }

  waitForClose(): Promise<void> {
    return this.closure.promise;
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
    this.greeting.resolve(failure);
    this.closure.resolve();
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
        this.greeting.resolve(frame);
      } else {
        this.envelopeHandler?.(frame);
      }
    }
  }
}
