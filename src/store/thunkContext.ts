import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { CancelTimer } from '@unlatch/protocol';
import type { AppServices } from '../services/appServices';
import type { CompanionClient } from '../services/companion/companionClient';
import type { PresenceMonitor } from '../services/companion/presenceMonitor';
import type { BiometricPrompt } from '../services/keychainService';
import type { KeyVault } from '../services/keyVault';
import type { PairingAttempt } from '../services/pairing/pairingAttempt';
import type { RelayTransport } from '../services/transport/relayTransport';
import type { Unsubscribe } from '../types/subscription';
import type { RootState } from './rootReducer';
import type { StatePersistence } from './statePersistence';

/** The translated text that thunks pass to the OS and to the server. */
export interface Localizer {
  getLanguage(): string;
  getBiometricPrompt(
    purpose: 'approve' | 'pair',
    deviceName: string,
  ): BiometricPrompt;
}

export interface CompanionLink {
  client: CompanionClient;
  monitor: PresenceMonitor;
}

/** The thunks' extra argument: services, and the runtime objects that do not belong in Redux state. */
export interface ThunkContext {
  services: AppServices;
  localizer: Localizer;
  persistence: StatePersistence;
  relay: RelayTransport;
  vault: KeyVault;
  /** A device has no link if its channel key is lost. */
  linksByDeviceId: Map<string, CompanionLink>;
  expiryTimersByRequestId: Map<string, CancelTimer>;
  /** What `stopApp` ends. */
  subscriptions: Set<Unsubscribe>;
  pairingAttempt: PairingAttempt | null;
  /** While true, the end of the Firebase session is expected. */
  isDeletingAccount: boolean;
  /** After a surface action, direct unlock applies only to the device that the owner chose, until a monotonic time. */
  directUnlockScope: { deviceId: string | null; untilMs: number } | null;
  getStore(): Store<RootState>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
