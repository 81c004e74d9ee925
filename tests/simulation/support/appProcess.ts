import { createFakeServices } from '../../../dev/node/createFakeServices';
import { createAppStore } from '../../../src/store/createAppStore';

const LOCALIZER = {
  getLanguage: () => 'en',
  getBiometricPrompt: purpose => ({ title: purpose, cancelLabel: 'Cancel' }),
};

const MUTATING_METHOD_NAMES = [
  'setItem',
  'removeItem',
  'writeItem',
  'writeProtectedItem',
  'deleteItem',
];

/** One run of the real store and thunks, which can be killed before any of its side effects. */
export class AppProcess {
  readonly services;
  readonly store;
  /** The process is killed instead of performing the storage, keychain or socket write with this index. */
  killAtSideEffectIndex = Infinity;
  sideEffectCount = 0;
  isKilled = false;
  private readonly sockets = [];

  constructor(
    { clock, network, relay },
    { billing, keychain, storage, surfaces, push, udp },
  ) {
    this.services = createFakeServices({
      billing,
      push,
      surfaces,
      udp,
      keychain: this.guardWrites(keychain),
      storage: this.guardWrites(storage),
      tcp: { connect: (...args) => this.guardSocket(network.connect(...args)) },
      clock: {
        getEpochMs: () => clock.getEpochMs(),
        getMonotonicMs: () => clock.getMonotonicMs(),
        startTimer: (delayMs, callback) =>
          clock.startTimer(delayMs, () => this.isKilled || callback()),
      },
      loadCloud: async () => relay.createCloudService(),
    });
    this.store = createAppStore(this.services, LOCALIZER);
  }

  kill(): void {
    this.isKilled = true;
    this.sockets.forEach(socket => socket.close());
  }

  private allowSideEffect(): boolean {
    if (this.sideEffectCount === this.killAtSideEffectIndex) {
      this.kill();
    }
    this.sideEffectCount += 1;
    return !this.isKilled;
  }

  private guardSocket(socket) {
    this.sockets.push(socket);
    return {
      ...socket,
      write: bytes => this.allowSideEffect() && socket.write(bytes),
    };
  }

  private guardWrites(service) {
    return new Proxy(service, {
      get:
        (target, methodName: string) =>
        (...args) => {
          const isAllowed =
            !MUTATING_METHOD_NAMES.includes(methodName) ||
            this.allowSideEffect();
          return isAllowed
            ? target[methodName](...args)
            : new Promise(() => {});
        },
    });
  }
}
