import type {
  Clock,
  ConnectionMode,
  OperatingSystem,
  RequestKind,
  Timeouts,
} from '@unlatch/protocol';
import type { Duplex } from 'node:stream';
import type {
  UnlockOutcome,
  UnlockResult,
} from '../../companion/src/core/unlockOutcome';
import type { Network } from '../../companion/src/network/network';
import type { LocalCaller } from '../../companion/src/platform/platform';
import type { ConnectRelay } from '../../companion/src/transport/transport';

export interface DevCompanionOptions {
  /** Default: `Dev computer`. */
  name?: string;
  /** Default: `linux`. */
  os?: OperatingSystem;
  /** Default: a free port, which a restart keeps. */
  port?: number;
  /** Default: a temporary directory, which `dispose` deletes. */
  stateDirectory?: string;
  clock?: Clock;
  timeouts?: Timeouts;
  /** Time after Deny in which requests end as `rateLimited`. Default: 0. */
  denialCooldownMs?: number;
  /** Default: no relay. */
  connectRelay?: ConnectRelay;
  /** Overrides members of the loopback network. */
  network?: Partial<Network>;
}

export interface DevRequestOptions {
  kind: RequestKind;
  /** `<remoteUser>@<hostname>`. For `ssh`, the default is the first host with a stored password. */
  host?: string;
  command?: string;
  remoteHost?: string;
}

export interface DevRequest {
  /** Never rejects. */
  result: Promise<UnlockResult>;
  /** Has the effect of a local client that disconnects. */
  cancel(): void;
}

export interface DevPairing {
  pairingCode: string;
  /** The content of the QR code. */
  uri: string;
  /** Resolves when the phone has revealed its key. */
  confirmationCode: Promise<string>;
  /** Resolves when the pairing ends. Never rejects. */
  isPaired: Promise<boolean>;
}

/** A JSON-serializable snapshot. */
export interface DevCompanionState {
  isRunning: boolean;
  isLocked: boolean;
  relay: 'disabled' | 'idle' | 'connecting' | 'online' | 'offline';
  pairing: {
    pairingCode: string;
    uri: string;
    confirmationCode: string | null;
    phoneName: string | null;
  } | null;
  phones: Array<{
    phoneId: string;
    phoneName: string;
    mode: ConnectionMode;
    /** True while the phone has an authenticated local connection. */
    isConnected: boolean;
    isPasswordStale: boolean;
    sshHosts: Array<{ host: string; hasPassword: boolean }>;
  }>;
  pendingRequestCount: number;
  lastRequest: { kind: RequestKind; outcome: UnlockOutcome } | null;
}

/** The real daemon on a fake platform, in this process. */
export interface DevCompanion {
  readonly companionId: string;
  readonly lanPort: number;
  readonly stateDirectory: string;
  /** The account that pairs. */
  readonly user: string;
  /** The login password that pairing stores. */
  readonly password: string;

  getState(): DevCompanionState;
  /** Calls `listener` after each change. Returns the function that unsubscribes. */
  subscribe(listener: (state: DevCompanionState) => void): () => void;
  /** Resolves with the first state, the current one included, that satisfies `predicate`. */
  waitForState(
    predicate: (state: DevCompanionState) => boolean,
  ): Promise<DevCompanionState>;

  startPairing(options?: { isLocalOnly?: boolean }): Promise<DevPairing>;
  /** Confirms on the computer. Before the confirmation code exists, takes effect when it does. */
  confirmPairing(): void;
  rejectPairing(): void;

  /** An approved `login` or `lock` request clears `isLocked`. */
  raiseRequest(options: DevRequestOptions): DevRequest;
  /** Raises no request. Unlock now works only while the session is locked. */
  setLocked(isLocked: boolean): void;
  pressCancelHotkey(): void;
  /** Makes the OS accept only `password`, without telling the daemon. At first it accepts any. */
  changeAccountPassword(password: string): void;
  /** Stores the login password again, which clears `isPasswordStale`. */
  setPassword(password: string): Promise<void>;
  setSshPassword(host: string, password: string): void;
  /** Has the effect of the OS rejecting the stored login password. */
  markPasswordStale(): void;
  /** Without `phoneId`, unpairs every phone. */
  unpairPhone(phoneId?: string): void;
  /** Opens an in-memory connection to the local socket with the identity `caller`. */
  connectLocalClient(caller: LocalCaller): Duplex;

  /** Stops the daemon and keeps its state directory. */
  stop(): Promise<void>;
  /** Stops the daemon if it is running, then starts it on the same port and state directory. */
  restart(): Promise<void>;
  /** Stops the daemon and deletes a temporary state directory. */
  dispose(): Promise<void>;
}
