import type { OperatingSystem } from '@unlatch/protocol';
import type { Duplex } from 'node:stream';
import type { Logger } from '../log/logger';

/** The identity of a local client as the OS reports it, never as the client claims it. */
export type LocalCaller =
  /** The daemon's own uid, or SYSTEM. The only role that receives a login password. */
  | { role: 'system' }
  /** An elevated Windows administrator, who may manage every user's pairings. */
  | { role: 'administrator' }
  /** Any other process. It acts only for `user`, a canonical account name. */
  | { role: 'user'; user: string };

export interface LocalListenerOptions {
  stateDirectory: string;
  logger: Logger;
  /** `stream` must emit `end` or `close` when the client disconnects. */
  onClient(stream: Duplex, caller: LocalCaller): void;
  /** Stops the daemon, for a service manager that does not use SIGTERM. */
  onShutdownRequest(): void;
}

export interface LocalListener {
  /** Called at startup and after each change of the set; calls do not overlap. */
  setPairedUsers(users: readonly string[]): Promise<void>;
  /** The daemon destroys the client streams before it calls this. */
  close(): Promise<void>;
}

export type PasswordVerification =
  | { isValid: true }
  /** `reason` is a sentence for the owner that names the likely cause. */
  | { isValid: false; reason: string };

export interface LockedSession {
  /** Called only after an approval whose password passed `verifyPassword`. */
  unlock(): Promise<void>;
}

/** One line of `unlatch doctor`. Only `failed` makes it exit with an error. */
export type DoctorCheck =
  | { status: 'passed'; name: string; detail: string }
  | { status: 'warning' | 'failed'; name: string; detail: string; fix: string };

export type StopWatching = () => void;

/**
 * Everything that differs between operating systems. Every CLI command creates one, so the
 * factory does no I/O. Methods reject with a CompanionError for failures that the owner can fix.
 */
export interface Platform {
  readonly os: OperatingSystem;
  readonly defaultStateDirectory: string;

  /** Called once for each pairing. */
  getComputerName(): Promise<string>;
  /** Creates `stateDirectory` if necessary and restricts it to the daemon and administrators. */
  prepareStateDirectory(stateDirectory: string): Promise<void>;

  /**
   * Runs in the CLI. Returns the canonical name of the account `typedName`, or of the invoking
   * user (`SUDO_USER` under sudo). Rejects with `invalidInput` if there is no such account.
   */
  resolveUser(typedName?: string): Promise<string>;
  /** Maps all spellings of an account name to one value, for comparison only. Does no I/O. */
  normalizeUser(user: string): string;
  /** Rejects if the check could not run. `isValid: false` disables a stored password. */
  verifyPassword(user: string, password: string): Promise<PasswordVerification>;

  /**
   * Returns the session that Unlock now can unlock, or null. Windows always returns null, because
   * its credential provider subscribes with `watchUnlockNow` instead.
   */
  findLockedSession(user: string): Promise<LockedSession | null>;

  /**
   * Active only while a request is pending. Starting and stopping are on the unlock path, so they
   * must not block or throw, and must defer any subprocess with a timer.
   */
  watchCancelHotkey(onPress: () => void): StopWatching;
  /** Has the constraints of `watchCancelHotkey`. May report a suspend at resume. */
  watchSuspend(onSuspend: () => void): StopWatching;

  /** Also the daemon's lock: rejects with `daemonAlreadyRunning` if one serves `stateDirectory`. */
  listenForLocalClients(options: LocalListenerOptions): Promise<LocalListener>;
  /** Rejects with `daemonUnreachable` or `permissionDenied`. */
  connectToDaemon(stateDirectory: string): Promise<Duplex>;

  /** Runs in the CLI, also when the daemon is stopped. The CLI checks the daemon, port, mDNS and relay. */
  runDoctorChecks(context: {
    stateDirectory: string;
    lanPort: number;
  }): Promise<DoctorCheck[]>;
}
