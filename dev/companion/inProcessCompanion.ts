import { EventEmitter } from 'node:events';
import type { Duplex } from 'node:stream';
import type { PairingConfirmation } from '../../companion/src/core/pairing/pairingSession';
import type { Daemon } from '../../companion/src/daemon';
import { findDefaultSshHost } from '../../companion/src/local/unlockOperation';
import type { LocalCaller } from '../../companion/src/platform/platform';
import { parseSshTarget } from '../../companion/src/sshTarget';
import { describePhones } from './describePhones';
import type {
  DevCompanion,
  DevCompanionState,
  DevPairing,
  DevRequest,
  DevRequestOptions,
} from './devCompanionTypes';
import { DEV_USER, type FakePlatform } from './fakePlatform';

export interface DaemonHost {
  platform: FakePlatform;
  stateDirectory: string;
  startDaemonOnPort(port: number): Promise<Daemon>;
  deleteTemporaryFiles(): Promise<void>;
}

export class InProcessCompanion implements DevCompanion {
  readonly companionId: string;
  readonly lanPort: number;
  readonly stateDirectory: string;
  readonly user = DEV_USER;
  readonly password = 'dev-login-password';
  private readonly events = new EventEmitter<{ change: [] }>().setMaxListeners(
    0,
  );
  private isRunning = true;
  private confirmation: PairingConfirmation | null = null;
  private lastRequest: DevCompanionState['lastRequest'] = null;

  constructor(
    private readonly host: DaemonHost,
    private daemon: Daemon,
  ) {
    this.companionId = daemon.companion.companionId;
    this.lanPort = daemon.lanPort;
    this.stateDirectory = host.stateDirectory;
    host.platform.events.on('lockChange', () => this.events.emit('change'));
    this.observeDaemon();
  }

  getState(): DevCompanionState {
    const { pairing, relay, unlocks } = this.daemon.companion;
    const session = pairing.getSession();
    return {
      isRunning: this.isRunning,
      isLocked: this.host.platform.isLocked,
      relay: relay.getStatus().state,
      pairing: session && {
        pairingCode: session.pairingCode,
        uri: pairing.formatUri(session),
        confirmationCode: this.confirmation?.confirmationCode ?? null,
        phoneName: this.confirmation?.phoneName ?? null,
      },
      phones: describePhones(this.daemon.companion),
      pendingRequestCount: unlocks.getPendingUnlockCount(),
      lastRequest: this.lastRequest,
    };
  }

  subscribe(listener: (state: DevCompanionState) => void): () => void {
    const notifyListener = () => listener(this.getState());
    this.events.on('change', notifyListener);
    return () => this.events.off('change', notifyListener);
  }

  waitForState(
    predicate: (state: DevCompanionState) => boolean,
  ): Promise<DevCompanionState> {
    return new Promise(resolve => {
      const unsubscribe = this.subscribe(checkState);
      function checkState(state: DevCompanionState): void {
        if (predicate(state)) {
          unsubscribe();
          resolve(state);
        }
      }
      checkState(this.getState());
    });
  }

  async startPairing({ isLocalOnly = false } = {}): Promise<DevPairing> {
    const { pairing } = this.daemon.companion;
    const { user, password } = this;
    this.confirmation = null;
    const session = await pairing.startPairing({ user, password, isLocalOnly });
    return {
      pairingCode: session.pairingCode,
      uri: pairing.formatUri(session),
      confirmationCode: session.confirmation.then(confirmation => {
        this.confirmation = confirmation;
        this.events.emit('change');
        return confirmation.confirmationCode;
      }),
      isPaired: session.result.then(({ outcome }) => outcome === 'paired'),
    };
  }

  confirmPairing(): void {
    const session = this.daemon.companion.pairing.getSession();
    void session?.confirmation.then(() => session.confirmOnComputer());
  }

  rejectPairing(): void {
    const session = this.daemon.companion.pairing.getSession();
    session?.abortSession('rejectedOnComputer');
  }

  raiseRequest(options: DevRequestOptions): DevRequest {
    const { companion } = this.daemon;
    const { user } = this;
    const { kind } = options;
    const host =
      kind === 'ssh'
        ? (options.host ?? findDefaultSshHost(companion, user))
        : undefined;
    const request = companion.unlocks.requestUnlock({ ...options, user, host });
    void request.result.then(({ outcome }) => {
      if (outcome === 'approved' && (kind === 'login' || kind === 'lock')) {
        this.setLocked(false);
      }
    });
    return request;
  }

  setLocked(isLocked: boolean): void {
    this.host.platform.setLocked(isLocked);
  }

  pressCancelHotkey(): void {
    this.host.platform.events.emit('cancelHotkey');
  }

  changeAccountPassword(password: string): void {
    this.host.platform.accountPassword = password;
  }

  setPassword(password: string): Promise<void> {
    return this.daemon.companion.passwords.setLoginPassword(
      this.user,
      password,
    );
  }

  setSshPassword(host: string, password: string): void {
    const { passwords } = this.daemon.companion;
    passwords.setSshPassword(this.user, parseSshTarget(host), password);
  }

  markPasswordStale(): void {
    this.daemon.companion.passwords.markPasswordStale(this.user);
  }

  unpairPhone(phoneId?: string): void {
    const { companion } = this.daemon;
    for (const pairing of companion.repository.listPairings()) {
      if (phoneId === undefined || phoneId === pairing.phoneId) {
        companion.pairing.unpairPhone(pairing);
      }
    }
  }

  connectLocalClient(caller: LocalCaller): Duplex {
    return this.host.platform.connectLocalClient(caller);
  }

  async stop(): Promise<void> {
    await this.daemon.stop();
    this.isRunning = false;
    this.events.emit('change');
  }

  async restart(): Promise<void> {
    await this.stop();
    this.daemon = await this.host.startDaemonOnPort(this.lanPort);
    this.observeDaemon();
    this.isRunning = true;
    this.events.emit('change');
  }

  async dispose(): Promise<void> {
    await this.stop();
    await this.host.deleteTemporaryFiles();
  }

  private observeDaemon(): void {
    const { events } = this.daemon.companion;
    const emitChange = () => this.events.emit('change');
    events.on('stateChange', emitChange);
    events.on('pairingSessionChange', emitChange);
    events.on('connectionChange', emitChange);
    events.on('unlockStart', emitChange);
    events.on('unlockEnd', (kind, outcome) => {
      this.lastRequest = { kind, outcome };
      emitChange();
    });
  }
}
