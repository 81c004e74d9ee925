import {
  decryptEnvelope,
  encryptEnvelope,
  type ConnectionMode,
  type Envelope,
  type Message,
  type MessageOf,
} from '@unlatch/protocol';
import type { Unsubscribe } from '../../types/subscription';
import {
  checkSuccess,
  createDeferred,
  waitWithTimeout,
} from '../../utils/async';
import type { AppServices } from '../appServices';
import type { EnvelopeSender, Transport } from '../transport/transport';

export type ChannelServices = Pick<
  AppServices,
  'clock' | 'crypto' | 'timeouts'
>;
export type CompanionResponse = MessageOf<'ack' | 'status'>;

export interface ChannelCredentials {
  phoneId: string;
  companionId: string;
  key: Uint8Array;
}

export interface IncomingMessage<Content extends Message = Message> {
  message: Content;
  envelope: Envelope;
  channel: ConnectionMode;
}

export interface RequestOptions {
  /** Called for each attempt. Returning null ends the retries. */
  createMessage(): Message | null;
  /** Defaults to one retry for each of `timeouts.retryDelaysMs`. */
  retryCount?: number;
  /** Runs before each retry is sent. */
  onRetry?(): void;
  /** Receives `staleReply`, which does not end the retries, and responses that arrive after the last timeout. */
  onResponse?(response: CompanionResponse): void;
}

export function createEnvelope(
  { clock, crypto }: ChannelServices,
  credentials: ChannelCredentials,
  message: Message,
): Envelope {
  const header = {
    to: credentials.companionId,
    from: credentials.phoneId,
    reqId: crypto.generateUuid(),
    ts: clock.getEpochMs(),
  };
  return encryptEnvelope(crypto, credentials.key, header, message);
}

function isFinalResponse(response: CompanionResponse): boolean {
  return response.type !== 'ack' || response.error !== 'staleReply';
}

/** Exchanges messages with one companion under one key, and matches responses to requests. */
export class SecureChannel {
  private readonly services: ChannelServices;
  private readonly credentials: ChannelCredentials;
  private readonly onMessage?: (incoming: IncomingMessage) => void;
  private readonly subscriptions: Unsubscribe[];
  /** By the `reqId` of a sent envelope. A handler receives null when the channel closes. */
  private readonly responseHandlers = new Map<
    string,
    (response: CompanionResponse | null) => void
  >();
  private isClosed = false;

  constructor(
    services: ChannelServices,
    credentials: ChannelCredentials,
    transports: Transport[],
    onMessage?: (incoming: IncomingMessage) => void,
  ) {
    this.services = services;
    this.credentials = credentials;
    this.onMessage = onMessage;
    this.subscriptions = transports.map(transport =>
      transport.onEnvelope(envelope =>
        this.handleEnvelope(envelope, transport.channel),
      ),
    );
  }

  createEnvelope(message: Message): Envelope {
    return createEnvelope(this.services, this.credentials, message);
  }

  /**
   * Sends each attempt as a new envelope through all `senders`, and resolves the first final
   * response to any attempt. Resolves null only after the last attempt's full timeout: by then
   * the companion rejects every attempt as stale, so a failed unlock cannot succeed later.
   * Closing the channel also resolves null.
   */
  async sendRequest(
    senders: EnvelopeSender[],
    options: RequestOptions,
  ): Promise<CompanionResponse | null> {
    const { clock, timeouts } = this.services;
    const finalResponse = createDeferred<CompanionResponse | null>();
    const envelopeIds: string[] = [];
    const removeHandlers = () =>
      envelopeIds.forEach(envelopeId =>
        this.responseHandlers.delete(envelopeId),
      );

    function handleResponse(response: CompanionResponse | null): void {
      if (response === null || isFinalResponse(response)) {
        removeHandlers();
        finalResponse.resolve(response);
      }
      if (response) {
        options.onResponse?.(response);
      }
    }

    const delaysAfterAttemptsMs = [
      ...timeouts.retryDelaysMs.slice(0, options.retryCount),
      0,
    ];
    for (const delayMs of delaysAfterAttemptsMs) {
      const message = this.isClosed ? null : options.createMessage();
      if (message === null) {
        break;
      }
      if (envelopeIds.length > 0) {
        options.onRetry?.();
      }
      const envelope = this.createEnvelope(message);
      envelopeIds.push(envelope.reqId);
      this.responseHandlers.set(envelope.reqId, handleResponse);
      for (const sender of senders) {
        // A send error needs no handling of its own: the attempt times out.
        void checkSuccess(sender.sendEnvelope(envelope));
      }
      const response = await waitWithTimeout(
        clock,
        finalResponse.promise,
        timeouts.attemptTimeoutMs + delayMs,
      );
      if (response) {
        return response;
      }
    }
    if (!options.onResponse) {
      removeHandlers();
    }
    return null;
  }

  close(): void {
    this.isClosed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    for (const handler of [...this.responseHandlers.values()]) {
      handler(null);
    }
  }

  private handleEnvelope(envelope: Envelope, channel: ConnectionMode): void {
    const { phoneId, companionId, key } = this.credentials;
    if (envelope.from !== companionId || envelope.to !== phoneId) {
      return;
    }
    const message = decryptEnvelope(this.services.crypto, key, envelope);
    if (message?.type === 'ack' || message?.type === 'status') {
      this.responseHandlers.get(message.reqId)?.(message);
    } else if (message) {
      this.onMessage?.({ message, envelope, channel });
    }
  }
}
