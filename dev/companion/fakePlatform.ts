import type { OperatingSystem } from '@unlatch/protocol';
import { EventEmitter } from 'node:events';
import { userInfo } from 'node:os';
import path from 'node:path';
import { duplexPair, type Duplex } from 'node:stream';
import type {
  DoctorCheck,
  LocalCaller,
  LocalListener,
  LocalListenerOptions,
  LockedSession,
  PasswordVerification,
  Platform,
  StopWatching,
} from '../../companion/src/platform/platform';
import { connectToDaemon } from '../../companion/src/platform/posix/socketClient';
import { listenForLocalClients } from '../../companion/src/platform/posix/socketServer';
import { prepareStateDirectory } from '../../companion/src/platform/posix/stateDirectory';

export const DEV_USER = 'testuser';

/** A computer with any account and any password. Only its local socket and state directory are real. */
export class FakePlatform implements Platform {
  readonly defaultStateDirectory = path.resolve('build', 'dev-companion');
  readonly events = new EventEmitter<{
    cancelHotkey: [];
    suspend: [];
    lockChange: [];
  }>();
  readonly prepareStateDirectory = prepareStateDirectory;
  readonly connectToDaemon = connectToDaemon;
  isLocked = false;
  /** Null accepts any password. */
  accountPassword: string | null = null;
  private listenerOptions: LocalListenerOptions | null = null;

  constructor(
    readonly os: OperatingSystem = 'linux',
    private readonly computerName = 'Dev computer',
  ) {}

  setLocked(isLocked: boolean): void {
    this.isLocked = isLocked;
    this.events.emit('lockChange');
  }

  /** Opens an in-memory connection to the daemon with the identity `caller`. */
  connectLocalClient(caller: LocalCaller): Duplex {
    const [clientStream, daemonStream] = duplexPair();
    clientStream.on('close', () => daemonStream.destroy());
    daemonStream.on('close', () => clientStream.push(null));
    this.listenerOptions?.onClient(daemonStream, caller);
    return clientStream;
  }

  async getComputerName(): Promise<string> {
    return this.computerName;
  }

  async resolveUser(typedName?: string): Promise<string> {
    return typedName ?? process.env.SUDO_USER ?? userInfo().username;
  }

  normalizeUser(user: string): string {
    return user;
  }

  async verifyPassword(
    user: string,
    password: string,
  ): Promise<PasswordVerification> {
    return this.accountPassword === null || this.accountPassword === password
      ? { isValid: true }
      : { isValid: false, reason: `That is not the password of ${user}.` };
  }

  async findLockedSession(): Promise<LockedSession | null> {
    return this.isLocked ? { unlock: async () => this.setLocked(false) } : null;
  }

  watchCancelHotkey(onPress: () => void): StopWatching {
    this.events.on('cancelHotkey', onPress);
    return () => this.events.off('cancelHotkey', onPress);
  }

  watchSuspend(onSuspend: () => void): StopWatching {
    this.events.on('suspend', onSuspend);
    return () => this.events.off('suspend', onSuspend);
  }

  async listenForLocalClients(
    options: LocalListenerOptions,
  ): Promise<LocalListener> {
    const listener = await listenForLocalClients(options);
    this.listenerOptions = options;
    // The fake accounts have no uid, so they get no socket.
    return { ...listener, setPairedUsers: async () => {} };
  }

  async runDoctorChecks(): Promise<DoctorCheck[]> {
    return [];
  }
}
