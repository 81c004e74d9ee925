import { DEFAULT_LAN_PORT, DEFAULT_TIMEOUTS } from '@unlatch/protocol';
import { Companion } from '../../../companion/src/core/companion';
import { DEFAULT_FLOOD_LIMITS } from '../../../companion/src/core/dependencies';
import { nodeCrypto } from '../../../companion/src/nodeCrypto';
import { createInitialState } from '../../../companion/src/state/companionState';
import { DEV_USER, FakePlatform } from '../../../dev/companion/fakePlatform';

export const PASSWORD = 'simulated login password';

/** The real companion logic on an in-memory state store. */
export class SimulatedComputer {
  readonly platform: FakePlatform;
  readonly magicPackets = [];
  companion: Companion;
  wallClockSkewMs = 0;
  broadcastAddr = '127.0.0.255';

  constructor(
    private readonly simulation,
    public host: string,
    name: string,
    public storedState = createInitialState(nodeCrypto),
  ) {
    this.platform = new FakePlatform('linux', name);
    this.startDaemon();
  }

  startDaemon(): void {
    const { clock, network, relay } = this.simulation;
    this.companion = new Companion({
      crypto: nodeCrypto,
      clock: {
        getEpochMs: () => clock.getEpochMs() + this.wallClockSkewMs,
        getMonotonicMs: () => clock.getMonotonicMs(),
        startTimer: (delayMs, callback) => clock.startTimer(delayMs, callback),
      },
      timeouts: DEFAULT_TIMEOUTS,
      floodLimits: { ...DEFAULT_FLOOD_LIMITS, denialCooldownMs: 0 },
      logger: { logEvent: () => {} },
      store: {
        getState: () => this.storedState,
        saveState: state => {
          this.storedState = state;
        },
      },
      platform: this.platform,
      network: {
        getLanAddresses: () => ({
          addresses: [this.host],
          macAddress: '00:00:5e:00:53:01',
          broadcastAddr: this.broadcastAddr,
        }),
        sendMagicPacket: async (packet, broadcastAddr) => {
          this.magicPackets.push({ packet, broadcastAddr });
        },
      },
      lanPort: DEFAULT_LAN_PORT,
      connectRelay: relay.connectCompanion,
    });
    network.poolsByHost.set(this.host, this.companion.lan);
  }

  async stopDaemon(): Promise<void> {
    this.leaveLocalNetwork();
    await this.companion.stop();
    await this.simulation.deliverMessages();
  }

  leaveLocalNetwork(): void {
    this.simulation.network.poolsByHost.delete(this.host);
    this.companion.lan.closeConnections();
  }

  startPairing(mode = 'wifi') {
    return this.companion.pairing.startPairing({
      user: DEV_USER,
      password: PASSWORD,
      isLocalOnly: mode === 'wifi',
    });
  }

  /** The returned `result` is null while the unlock is pending. */
  requestUnlock(parameters = {}) {
    const handle = this.companion.unlocks.requestUnlock({
      kind: 'sudo',
      user: DEV_USER,
      ...parameters,
    });
    const unlock = { result: null, cancel: handle.cancel };
    void handle.result.then(result => {
      unlock.result = result;
    });
    return unlock;
  }

  /** Raises a request and lets it reach the connected phones. */
  async deliverRequest(parameters = {}) {
    const unlock = this.requestUnlock(parameters);
    await this.simulation.deliverMessages();
    return unlock;
  }
}
