import type { CompanionContext } from './dependencies';
import {
  LanConnection,
  type LanConnectionListener,
  type LanSocket,
} from './lanConnection';

export const MAX_ANONYMOUS_CONNECTION_COUNT = 128;
const MAX_ANONYMOUS_CONNECTIONS_PER_ADDRESS = 32;
export const MAX_CONNECTIONS_PER_PHONE = 8;

/** `connections` is ordered from oldest to newest. */
function closeOldestConnections(
  connections: LanConnection[],
  maxCount: number,
): void {
  for (const connection of connections.slice(0, -maxCount)) {
    connection.close();
  }
}

/**
 * Holds the open local connections. Each limit closes the oldest connection of its group and never
 * refuses a new one, so idle connections cannot keep a paired phone out.
 */
export class LanConnectionPool {
  private readonly connections = new Set<LanConnection>();

  constructor(
    private readonly context: CompanionContext,
    private readonly onEnvelope: LanConnectionListener['onEnvelope'],
  ) {}

  acceptConnection(socket: LanSocket): LanConnection {
    const connection = new LanConnection(this.context, socket, {
      onEnvelope: this.onEnvelope,
      onClose: () => this.removeConnection(connection),
    });
    this.connections.add(connection);
    this.limitAnonymousConnections(socket.remoteAddress);
    connection.startHandshake();
    return connection;
  }

  authenticateConnection(connection: LanConnection, phoneId: string): void {
    connection.markAuthenticated(phoneId);
    closeOldestConnections(
      this.listPhoneConnections(phoneId),
      MAX_CONNECTIONS_PER_PHONE,
    );
    this.context.events.emit('connectionChange');
  }

  listPhoneConnections(phoneId: string): LanConnection[] {
    return [...this.connections].filter(
      connection => connection.phoneId === phoneId,
    );
  }

  closeConnections(): void {
    for (const connection of this.connections) {
      connection.close();
    }
  }

  private limitAnonymousConnections(remoteAddress: string | undefined): void {
    const anonymousConnections = [...this.connections].filter(
      connection => connection.phoneId === null,
    );
    // Pairing connections are a group of their own, so that idle ones cannot displace them.
    closeOldestConnections(
      anonymousConnections.filter(connection => connection.isPairing),
      MAX_ANONYMOUS_CONNECTION_COUNT,
    );
    const idleConnections = anonymousConnections.filter(
      connection => !connection.isPairing,
    );
    closeOldestConnections(
      idleConnections.filter(
        connection => connection.remoteAddress === remoteAddress,
      ),
      MAX_ANONYMOUS_CONNECTIONS_PER_ADDRESS,
    );
    closeOldestConnections(idleConnections, MAX_ANONYMOUS_CONNECTION_COUNT);
  }

  private removeConnection(connection: LanConnection): void {
    this.connections.delete(connection);
    if (connection.phoneId !== null) {
      this.context.events.emit('connectionChange');
    }
  }
}
