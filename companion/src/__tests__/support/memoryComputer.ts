import { DEFAULT_LAN_PORT, DEFAULT_TIMEOUTS } from '@unlatch/protocol';
import { FakePlatform } from '../../../../dev/companion/fakePlatform';
import { loopbackNetwork } from '../../../../dev/companion/loopbackNetwork';
import { ManualClock } from '../../../../dev/fakes/manualClock';
import { CompanionError } from '../../companionError';
import { Companion } from '../../core/companion';
import { DEFAULT_FLOOD_LIMITS } from '../../core/dependencies';
import { nodeCrypto } from '../../nodeCrypto';
import { createInitialState } from '../../state/companionState';
import { FakeRelay } from './fakeRelay';
import { openMemoryLink } from './phoneLink';
import { TestPhone } from './testPhone';

export const USER = 'testuser';
export const PASSWORD = 'login-pässword';
export const SSH_HOST = {
  id: '11111111-1111-4111-8111-111111111111',
  user: 'deploy',
  hostname: 'server.example.com',
};

class MemoryStateStore {
  isWriteFailing = false;
  writeCount = 0;
  private state = createInitialState(nodeCrypto);

  getState() {
    return this.state;
  }

  saveState(state) {
    if (this.isWriteFailing) {
      throw new CompanionError('stateWriteFailed', 'The disk is full.');
    }
    this.writeCount += 1;
    this.state = state;
  }
}

/** The protocol logic with in-memory dependencies and a manual clock. */
export class MemoryComputer {
  readonly clock = new ManualClock();
  readonly store = new MemoryStateStore();
  readonly platform = new FakePlatform('linux', 'Test computer');
  readonly relay = new FakeRelay();
  readonly sendMagicPacket = jest.fn(async () => {});
  readonly logEntries = [];
  companion = this.createCompanion();

  /** Discards all memory except the stored state, as a killed and restarted daemon does. */
  restartAfterKill() {
    this.companion = this.createCompanion();
  }

  startPairing(overrides = {}) {
    const parameters = { user: USER, password: PASSWORD, isLocalOnly: true };
    return this.companion.pairing.startPairing({ ...parameters, ...overrides });
  }

  /** Gives `phone` a new local connection, which is not authenticated. */
  connectPhone(phone = new TestPhone()) {
    return phone.setLink(openMemoryLink(this.companion));
  }

  /** Returns a phone and a session that both show the confirmation code. */
  async exchangeKeys(phone = new TestPhone(), user = USER) {
    const session = await this.startPairing({ user });
    await this.connectPhone(phone).exchangeKeys(session.pairingCode);
    return { session, phone };
  }

  /** Returns a paired phone with an authenticated local connection. */
  async pairPhone({
    phone = new TestPhone(),
    user = USER,
    mode = 'wifi',
  } = {}) {
    const { session } = await this.exchangeKeys(phone, user);
    session.confirmOnComputer();
    await phone.completePairing(mode);
    await phone.authenticateLink();
    return phone;
  }

  /** Returns a Cloud phone whose only link is the online relay. */
  async pairCloudPhone() {
    const phone = await this.pairPhone({ mode: 'cloud' });
    phone.link.close();
    this.relay.setOnline(true);
    return phone.setLink(this.relay.link);
  }

  unpairPhone({ phoneId }) {
    const { pairing, repository } = this.companion;
    pairing.unpairPhone(repository.findPairing(phoneId));
  }

  requestUnlock(overrides = {}) {
    const parameters = { kind: 'sudo', user: USER, ...overrides };
    return this.companion.unlocks.requestUnlock(parameters);
  }

  getPairings() {
    return this.store.getState().pairings;
  }

  getPendingUnlockCount() {
    return this.companion.unlocks.getPendingUnlockCount();
  }

  /** Runs all pending promise continuations. */
  flushTasks() {
    return this.clock.advanceTime(0);
  }

  private createCompanion() {
    return new Companion({
      crypto: nodeCrypto,
      clock: this.clock,
      timeouts: DEFAULT_TIMEOUTS,
      floodLimits: DEFAULT_FLOOD_LIMITS,
      logger: {
        logEvent: (event, fields) => this.logEntries.push({ event, ...fields }),
      },
      store: this.store,
      platform: this.platform,
      network: { ...loopbackNetwork, sendMagicPacket: this.sendMagicPacket },
      lanPort: DEFAULT_LAN_PORT,
      connectRelay: this.relay.connectRelay,
    });
  }
}
