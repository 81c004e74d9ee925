import type {
  ConnectionMode,
  Envelope,
  Message,
  MessageOf,
} from '@unlatch/protocol';
import type { ConnectionFailure } from '../../types/connection';
import { checkSuccess } from '../../utils/async';
import type { TcpEndpoint } from '../tcpService';
import { getConnectionFailure } from '../transport/connectionError';
import type { LanServices } from '../transport/lanConnection';
import type { DialResult, LanTarget } from '../transport/lanDialer';
import { LanTransport } from '../transport/lanTransport';
import type { EnvelopeSender, Transport } from '../transport/transport';
import {
  SecureChannel,
  type ChannelCredentials,
  type ChannelServices,
  type IncomingMessage,
  type RequestOptions,
  type CompanionResponse,
} from './secureChannel';

export interface CompanionClientOptions {
  credentials: ChannelCredentials;
  relay: Transport;
  getLanTarget(): LanTarget;
  usesRelay(): boolean;
  onMessage(incoming: IncomingMessage): void;
  /** `lanEndpoint` is set if `status` authenticated a new local connection. */
  onStatus(status: MessageOf<'status'>, lanEndpoint?: TcpEndpoint): void;
  onLanConnectionChange(isConnected: boolean): void;
}

export type ProbeResult =
  | { status: 'reachable'; channel: ConnectionMode; roundTripMs: number }
  | { status: 'failed'; failure: ConnectionFailure };

/** Reaches one paired companion over the local network and, for a Cloud device, the relay. */
export class CompanionClient {
  private readonly services: LanServices & ChannelServices;
  private readonly options: CompanionClientOptions;
  private readonly lan: LanTransport;
  private readonly channel: SecureChannel;

  constructor(
    services: LanServices & ChannelServices,
    options: CompanionClientOptions,
  ) {
    this.services = services;
    this.options = options;
    this.lan = new LanTransport(services, {
      getTarget: options.getLanTarget,
      authenticate: dialResult => this.authenticateConnection(dialResult),
      onConnectionLost: () => options.onLanConnectionChange(false),
    });
    this.channel = new SecureChannel(
      services,
      options.credentials,
      [this.lan, options.relay],
      options.onMessage,
    );
  }

  createEnvelope(message: Message): Envelope {
    return this.channel.createEnvelope(message);
  }

  sendRequest(options: RequestOptions): Promise<CompanionResponse | null> {
    const senders = this.options.usesRelay()
      ? [this.lan, this.options.relay]
      : [this.lan];
    return this.channel.sendRequest(senders, {
      ...options,
      // TCP reports a dead connection only after minutes, so a retry opens a new one.
      onRetry: () => this.lan.closeConnection(),
    });
  }

  /** Resolves false if no transport can carry a request now. */
  async prepareTransport(): Promise<boolean> {
    return this.options.usesRelay() || checkSuccess(this.lan.connect());
  }

  /** Connects if necessary, and closes a connection that does not answer. */
  async probeLan(): Promise<ProbeResult> {
    try {
      const { connection } = await this.lan.connect();
      const result = await this.measureRoundTrip(connection, 'wifi');
      if (result.status === 'failed') {
        connection.close();
      }
      return result;
    } catch (error) {
      return { status: 'failed', failure: getConnectionFailure(error) };
    }
  }

  probeRelay(): Promise<ProbeResult> {
    return this.measureRoundTrip(this.options.relay, 'cloud');
  }

  disconnectLan(): void {
    this.lan.disconnect();
  }

  close(): void {
    this.channel.close();
    this.lan.disconnect();
  }

  private async requestStatus(
    sender: EnvelopeSender,
    challenge?: string,
  ): Promise<MessageOf<'status'> | null> {
    const response = await this.channel.sendRequest([sender], {
      createMessage: () => ({ type: 'statusRequest', challenge }),
      retryCount: 0,
    });
    return response?.type === 'status' ? response : null;
  }

  private async measureRoundTrip(
    sender: EnvelopeSender,
    channel: ConnectionMode,
  ): Promise<ProbeResult> {
    const startMs = this.services.clock.getMonotonicMs();
    const status = await this.requestStatus(sender);
    if (!status) {
      return { status: 'failed', failure: 'timeout' };
    }
    const roundTripMs = this.services.clock.getMonotonicMs() - startMs;
    this.options.onStatus(status);
    return { status: 'reachable', channel, roundTripMs };
  }

  private async authenticateConnection({
    connection,
    hello,
  }: DialResult): Promise<boolean> {
    const status = await Promise.race([
      this.requestStatus(connection, hello.challenge),
      connection.waitForClose(),
    ]);
    if (!status) {
      return false;
    }
    this.options.onStatus(status, connection.endpoint);
    this.options.onLanConnectionChange(true);
    return true;
  }
}
