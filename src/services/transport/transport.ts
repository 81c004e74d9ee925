import type { ConnectionMode, Envelope } from '@unlatch/protocol';
import type { Unsubscribe } from '../../types/subscription';

export type EnvelopeHandler = (envelope: Envelope) => void;

export interface EnvelopeSender {
  /** Rejects if the envelope could not leave the phone. Fulfillment does not imply delivery. */
  sendEnvelope(envelope: Envelope): Promise<void>;
}

/** Carries envelopes over the local network or the relay. */
export abstract class Transport implements EnvelopeSender {
  private readonly handlers = new Set<EnvelopeHandler>();
  readonly channel: ConnectionMode;

  constructor(channel: ConnectionMode) {
    this.channel = channel;
  }

  abstract sendEnvelope(envelope: Envelope): Promise<void>;

  onEnvelope(handler: EnvelopeHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  protected emitEnvelope(envelope: Envelope): void {
    for (const handler of [...this.handlers]) {
      handler(envelope);
    }
  }
}
