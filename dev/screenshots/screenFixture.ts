import { createNextState } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { DEFAULT_APP_TIMEOUTS } from '../../src/constants/timeouts';
import { createI18n, createLocalizer } from '../../src/locales/i18n';
import type { AppServices } from '../../src/services/appServices';
import type { CloudService } from '../../src/services/cloudService';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import type { RootState } from '../../src/store/rootReducer';
import { createFakeQrScanner } from '../fakes/createFakeQrScanner';
import { createFakes, getFakeLinkUrl, type Fakes } from '../fakes/createFakes';
import { ManualClock } from '../fakes/manualClock';
import { createUnreachableSocket } from '../fakes/networkGate';
import { nobleCrypto } from '../web/nobleCrypto';
import {
  createLaunchedState,
  SAMPLE_ACCOUNT,
  SAMPLE_NOW_MS,
} from './sampleState';

/** The props of AppRoot, and the stub behind `services.loadCloud`. */
export interface ScreenFixture {
  services: AppServices & Fakes & { clock: ManualClock };
  store: AppStore;
  i18n: I18n;
  cloud: CloudService;
}

/** Every call succeeds. Replace a method to make it fail or hang. */
function createCloudStub(): CloudService {
  return {
    requestSignInCode: async () => {},
    signIn: async () => SAMPLE_ACCOUNT.userId,
    onUserChange: () => () => {},
    signOut: async () => {},
    deleteAccount: async () => {},
    syncEntitlement: async () => ({
      isActive: true,
      serverTime: SAMPLE_NOW_MS,
    }),
    registerPhone: async () => {},
    findPairingOffer: async () => null,
    sendEnvelope: async () => {},
    subscribeToEnvelopes: () => () => {},
    reconnect: async () => {},
  };
}

/** Creates the real store in the state that `prepareState` builds, with a manual clock and no network. */
export function createScreenFixture(
  prepareState?: (state: RootState) => void,
): ScreenFixture {
  const clock = new ManualClock(SAMPLE_NOW_MS);
  const fakes = createFakes(clock);
  fakes.billing.activateSubscription('yearly');
  const cloud = createCloudStub();
  const services: ScreenFixture['services'] = {
    ...fakes,
    clock,
    crypto: nobleCrypto,
    tcp: {
      connect: (_endpoint, _timeoutMs, listener) =>
        createUnreachableSocket(listener),
    },
    timeouts: DEFAULT_APP_TIMEOUTS,
    udp: { sendBroadcast: async () => {} },
    QrScanner: createFakeQrScanner(fakes.camera),
    getLinkUrl: getFakeLinkUrl,
    loadCloud: async () => cloud,
    onUncaughtError: listener => fakes.uncaughtErrors.subscribe(listener),
  };
  const state = createNextState(createLaunchedState(), draft => {
    prepareState?.(draft);
  });
  const i18n = createI18n('en');
  return {
    services,
    i18n,
    cloud,
    store: createAppStore(services, createLocalizer(i18n), state),
  };
}
