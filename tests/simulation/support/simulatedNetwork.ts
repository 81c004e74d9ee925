import {
  createFrameDecoder,
  encodeLanFrame,
  parseLanFrame,
  type Clock,
  type ConnectionMode,
} from '@unlatch/protocol';
import type { TcpService } from '../../../src/services/tcpService';

export type Direction = 'toComputer' | 'toPhone';

/** Returns the delay of each copy of one message: none drops it, two repeat it. */
export type FaultPolicy = (
  direction: Direction,
  channel: ConnectionMode,
) => number[];

export const LATENCY_MS = 1;
export const NO_FAULTS: FaultPolicy = () => [LATENCY_MS];

/** Carries frames and relay envelopes in virtual time. It opens no socket. */
export class SimulatedNetwork implements TcpService {
  faultPolicy = NO_FAULTS;
  /** The connection pools of the running daemons. */
  readonly poolsByHost = new Map();

  constructor(private readonly clock: Clock) {}

  transmitMessage(
    direction: Direction,
    channel: ConnectionMode,
    deliver: () => void,
  ): void {
    for (const delayMs of this.faultPolicy(direction, channel)) {
      this.clock.startTimer(delayMs, deliver);
    }
  }

  connect({ host }, _connectTimeoutMs, listener) {
    const decodeChunk = createFrameDecoder();
    let isOpen = true;
    let serverConnection;

    function reportClose(failure?) {
      if (isOpen) {
        isOpen = false;
        listener.onClose(failure);
      }
    }

    this.clock.startTimer(LATENCY_MS, () => {
      const pool = this.poolsByHost.get(host);
      if (!pool) {
        reportClose('refused');
      } else if (isOpen) {
        listener.onConnect();
        serverConnection = pool.acceptConnection({
          sendFrame: frame =>
            this.transmitMessage(
              'toPhone',
              'wifi',
              () => isOpen && listener.onData(encodeLanFrame(frame)),
            ),
          close: () =>
            this.transmitMessage('toPhone', 'wifi', () => reportClose()),
        });
      }
    });

    return {
      write: bytes => {
        for (const frame of isOpen
          ? decodeChunk(bytes).map(parseLanFrame)
          : []) {
          this.transmitMessage('toComputer', 'wifi', () =>
            serverConnection.receiveFrame(frame),
          );
        }
      },
      close: () => {
        if (isOpen) {
          isOpen = false;
          this.transmitMessage('toComputer', 'wifi', () =>
            serverConnection?.handleClose(),
          );
        }
      },
    };
  }
}
