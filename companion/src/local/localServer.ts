import type { Clock, Timeouts } from '@unlatch/protocol';
import type { Duplex } from 'node:stream';
import { CompanionError, getErrorMessage } from '../companionError';
import { createDeferred } from '../deferred';
import type { Logger } from '../log/logger';
import type { LocalCaller } from '../platform/platform';
import { LocalConnection } from './localConnection';
import type { LocalRequest } from './localMessages';
import { runOperation, type OperationServices } from './operations';

/** Applies to each caller's connections that have not sent a request yet. */
export const MAX_IDLE_CLIENT_COUNT = 64;

function getCallerKey(caller: LocalCaller): string {
  return caller.role === 'user' ? `user:${caller.user}` : caller.role;
}

/** Serves the local clients that the platform accepts, one operation for each connection. */
export class LocalServer {
  private readonly connections = new Set<LocalConnection>();
  private readonly idleConnections = new Set<LocalConnection>();
  private isClosed = false;
  private readonly deferredServices = createDeferred<OperationServices>();

  constructor(
    private readonly timing: { clock: Clock; timeouts: Timeouts },
    private readonly logger: Logger,
  ) {}

  /** Requests that arrive while the daemon starts wait for this call. */
  serveRequests(services: OperationServices): void {
    this.deferredServices.resolve(services);
  }

  acceptClient(stream: Duplex, caller: LocalCaller): void {
    const connection = new LocalConnection(stream, caller);
    if (this.isClosed) {
      connection.destroy();
      return;
    }
    this.connections.add(connection);
    connection.once('close', () => this.connections.delete(connection));
    connection.once('request', request => {
      void this.handleRequest(connection, request);
    });
    this.limitIdleTime(connection);
    this.limitIdleCount(caller);
  }

  /** Disconnects every client, which cancels its operation. */
  close(): void {
    this.isClosed = true;
    for (const connection of this.connections) {
      connection.destroy();
    }
  }

  private limitIdleTime(connection: LocalConnection): void {
    const { clock, timeouts } = this.timing;
    this.idleConnections.add(connection);
    const cancelTimer = clock.startTimer(timeouts.handshakeTimeoutMs, () =>
      connection.destroy(),
    );
    const endIdlePeriod = () => {
      cancelTimer();
      this.idleConnections.delete(connection);
    };
    connection.once('request', endIdlePeriod);
    connection.once('close', endIdlePeriod);
  }

  private limitIdleCount(caller: LocalCaller): void {
    const callerConnections = [...this.idleConnections].filter(
      connection => getCallerKey(connection.caller) === getCallerKey(caller),
    );
    if (callerConnections.length > MAX_IDLE_CLIENT_COUNT) {
      callerConnections[0]?.destroy();
    }
  }

  private async handleRequest(
    connection: LocalConnection,
    request: LocalRequest,
  ): Promise<void> {
    const services = await this.deferredServices.promise;
    if (connection.isClosed) {
      return;
    }
    try {
      await runOperation(services, connection, request);
    } catch (cause) {
      const error =
        cause instanceof CompanionError
          ? cause
          : new CompanionError('internalError', getErrorMessage(cause));
      connection.sendError(error);
      // A client's own mistakes are not logged, so that it cannot flood the log.
      if (error.code === 'internalError' || error.code === 'stateWriteFailed') {
        const fields = { type: request.type, error: error.message };
        this.logger.logEvent('operationFailed', fields);
      }
    }
  }
}
