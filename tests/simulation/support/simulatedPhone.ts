import { FakeBilling } from '../../../dev/fakes/fakeBilling';
import { FakeKeychain } from '../../../dev/fakes/fakeKeychain';
import { FakePush } from '../../../dev/fakes/fakePush';
import { FakeStorage } from '../../../dev/fakes/fakeStorage';
import { FakeSurfaces } from '../../../dev/fakes/fakeSurfaces';
import { selectConnection } from '../../../src/store/selectors/deviceSelectors';
import { selectShownRequest } from '../../../src/store/selectors/requestSelectors';
import { signIn } from '../../../src/store/thunks/accountThunks';
import { approveRequest } from '../../../src/store/thunks/approvalThunks';
import { startApp, stopApp } from '../../../src/store/thunks/lifecycleThunks';
import {
  confirmPairing,
  pairDevice,
} from '../../../src/store/thunks/pairingThunks';
import { parseScannedText } from '../../../src/validation/pairingInput';
import { AppProcess } from './appProcess';

/** The parts of a phone that outlive the app's process, and the owner's actions. */
export class SimulatedPhone {
  readonly billing: FakeBilling;
  readonly keychain: FakeKeychain;
  readonly storage: FakeStorage;
  readonly push = new FakePush();
  readonly surfaces = new FakeSurfaces();
  readonly datagrams = [];
  readonly udp = {
    sendBroadcast: async (payload, address, port) => {
      this.datagrams.push({ payload, address, port });
    },
  };
  process: AppProcess;

  /** Starts with a copy of the keychain and storage of `sourcePhone`. */
  constructor(
    private readonly simulation,
    sourcePhone?: SimulatedPhone,
  ) {
    this.keychain = new FakeKeychain(new Map(sourcePhone?.keychain.items));
    this.storage = new FakeStorage(new Map(sourcePhone?.storage.items));
    this.billing = new FakeBilling(simulation.clock);
    this.billing.activateSubscription('yearly');
  }

  get state() {
    return this.process.store.getState();
  }

  get device() {
    return this.state.devices[0];
  }

  get presence() {
    return selectConnection(this.state, this.device.id).presence;
  }

  get shownRequest() {
    return selectShownRequest(this.state);
  }

  dispatch(action) {
    return this.process.store.dispatch(action);
  }

  /** Dispatches `action` and lets the resulting messages arrive, without awaiting the thunk. */
  async performAction(action): Promise<void> {
    void this.dispatch(action);
    await this.simulation.deliverMessages();
  }

  async launchApp(): Promise<void> {
    this.process = new AppProcess(this.simulation, this);
    await this.performAction(startApp());
  }

  async quitApp(): Promise<void> {
    if (!this.process.isKilled) {
      await this.dispatch(stopApp());
      this.process.kill();
    }
  }

  async restartApp(): Promise<void> {
    await this.quitApp();
    await this.launchApp();
  }

  /** Resolves the computer's session once both sides show the confirmation code. */
  async scanPairingCode(computer, mode = 'wifi') {
    if (mode === 'cloud' && !this.state.account) {
      await this.performAction(signIn('owner@example.com', '000000'));
    }
    const session = await computer.startPairing(mode);
    await this.performAction(
      pairDevice(
        parseScannedText(computer.companion.pairing.formatUri(session)).target,
        mode,
      ),
    );
    return session;
  }

  async pairWithComputer(computer, mode = 'wifi'): Promise<void> {
    const session = await this.scanPairingCode(computer, mode);
    session.confirmOnComputer();
    await this.performAction(confirmPairing());
  }

  approveShownRequest(): Promise<void> {
    return this.performAction(approveRequest(this.shownRequest.id));
  }
}
