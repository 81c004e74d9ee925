import type {
  Clock,
  CryptoPrimitives,
  RequestKind,
  Timeouts,
} from '@unlatch/protocol';
import type { EventEmitter } from 'node:events';
import type { Logger } from '../log/logger';
import type { Network } from '../network/network';
import type { Platform } from '../platform/platform';
import type { StateStore } from '../state/companionState';
import type { ConnectRelay } from '../transport/transport';
import type { UnlockOutcome } from './unlockOutcome';

export interface FloodLimits {
  /** Applies to each user. */
  maxPendingUnlockCount: number;
  /** Time after Deny in which that user's new requests are refused. */
  denialCooldownMs: number;
}

export const DEFAULT_FLOOD_LIMITS: FloodLimits = {
  maxPendingUnlockCount: 8,
  denialCooldownMs: 2_000,
};

/** All I/O, time and randomness of the protocol logic. */
export interface CompanionDependencies {
  crypto: CryptoPrimitives;
  clock: Clock;
  timeouts: Timeouts;
  floodLimits: FloodLimits;
  logger: Logger;
  store: StateStore;
  platform: Pick<
    Platform,
    | 'os'
    | 'getComputerName'
    | 'normalizeUser'
    | 'verifyPassword'
    | 'findLockedSession'
    | 'watchCancelHotkey'
    | 'watchSuspend'
  >;
  network: Pick<Network, 'getLanAddresses' | 'sendMagicPacket'>;
  lanPort: number;
  /** Null disables Cloud. */
  connectRelay: ConnectRelay | null;
}

export type CompanionEvents = EventEmitter<{
  /** The state was saved. */
  stateChange: [];
  /** A pairing session started, advanced or ended. */
  pairingSessionChange: [];
  /** A phone connected or disconnected, or the relay's status changed. */
  connectionChange: [];
  unlockStart: [];
  unlockEnd: [kind: RequestKind, outcome: UnlockOutcome];
  /** The phone of `user` asked for Unlock now. While this has a listener, the computer counts as locked. */
  unlockNow: [user: string];
}>;

export interface CompanionContext extends CompanionDependencies {
  companionId: string;
  events: CompanionEvents;
}
