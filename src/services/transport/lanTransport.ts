import type { Envelope } from '@unlatch/protocol';
import { createDeferred, type Deferred } from '../../utils/async';
import { ConnectionError, getConnectionFailure } from './connectionError';
import type { LanServices } from './lanConnection';
import { dialCompanion, type DialResult, type LanTarget } from './lanDialer';
import { Transport } from './transport';

interface LanTransportOptions {
  getTarget(): LanTarget;
  /** Runs first on each new connection, and resolves whether the companion accepted this phone. */
  authenticate?(dialResult: DialResult): Promise<boolean>;
  /** The peer or the network closed an authenticated connection. */
  onConnectionLost?(): void;
}

interface Session extends DialResult {
  authentication: Promise<boolean>;
}

/** Holds at most one connection to a companion, and opens it on demand. */
export class LanTransport extends Transport {
  private readonly services: LanServices;
  private readonly options: LanTransportOptions;
  private readonly dialCancellations = new Set<Deferred<void>>();
  private session: Session | null = null;

  constructor(services: LanServices, options: LanTransportOptions) {
    super('wifi');
    this.services = services;
    this.options = options;
  }

  /** @throws ConnectionError */
  async connect(): Promise<DialResult> {
    const session = this.session ?? (await this.openSession());
    if (!(await session.authentication)) {
      this.closeSession(session);
      throw new ConnectionError('notPaired');
    }
    return session;
  }

  async sendEnvelope(envelope: Envelope): Promise<void> {
    const { connection } = await this.connect();
    await connection.sendEnvelope(envelope);
  }

  /** Closes the connection and cancels dials in progress. A later `connect` starts again. */
  disconnect(): void {
    for (const cancellation of this.dialCancellations) {
      cancellation.resolve();
    }
    this.dialCancellations.clear();
    this.closeConnection();
  }

  closeConnection(): void {
    if (this.session) {
      this.closeSession(this.session);
    }
  }

  // Each caller dials anew: a dial in progress may have tried the known hosts before the computer came online.
  private async openSession(): Promise<Session> {
    const cancellation = createDeferred();
    this.dialCancellations.add(cancellation);
    const dialOutcome = await dialCompanion(
      this.services,
      this.options.getTarget(),
      cancellation.promise,
    ).catch(getConnectionFailure);
    const isCancelled = !this.dialCancellations.delete(cancellation);
    const hasFailed = typeof dialOutcome === 'string';
    if (!hasFailed) {
      if (this.session === null && !isCancelled) {
        return this.startSession(dialOutcome);
      }
      dialOutcome.connection.close();
    }
    // A concurrent dial may have succeeded.
    if (this.session) {
      return this.session;
    }
    throw new ConnectionError(hasFailed ? dialOutcome : 'notFound');
  }

  private startSession(dialResult: DialResult): Session {
    dialResult.connection.setEnvelopeHandler(envelope =>
      this.emitEnvelope(envelope),
    );
    const session = {
      ...dialResult,
      authentication:
        this.options.authenticate?.(dialResult) ?? Promise.resolve(true),
    };
    this.session = session;
    void this.watchSession(session);
    return session;
  }

  private async watchSession(session: Session): Promise<void> {
    await session.connection.waitForClose();
    if (this.session === session) {
      this.session = null;
      if (await session.authentication) {
        this.options.onConnectionLost?.();
      }
    }
  }

  private closeSession(session: Session): void {
    if (this.session === session) {
      this.session = null;
    }
    session.connection.close();
  }
}
