import type { Envelope } from '@unlatch/protocol';
import type { Unsubscribe } from '../types/subscription';
import type { StoreReceipt } from './billingService';
import type { PushPlatform } from './pushService';

export type CloudErrorCode =
  | 'unreachable'
  | 'rateLimited'
  | 'invalidEmail'
  | 'wrongCode'
  | 'expiredCode'
  | 'refused';

export class CloudError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, message: string) {
    super(message);
    this.name = 'CloudError';
    this.code = code;
  }
}

export interface PhoneRegistration {
  companionIds: string[];
  push: { token: string; platform: PushPlatform } | null;
}

export interface EnvelopeListener {
  /** Called for each new envelope, and again when its `state` changes. `ts` is server time. */
  onEnvelope(envelope: Envelope): void;
  onConnectionChange(isConnected: boolean): void;
}

/**
 * The phone's side of Firebase. Every promise settles within a bounded time, and rejects with
 * CloudError. The methods after `onUserChange` need a signed-in user.
 */
export interface CloudService {
  requestSignInCode(email: string, language: string): Promise<void>;
  /** Resolves the Firebase uid. `relaySecret` is base64. */
  signIn(email: string, code: string, relaySecret: string): Promise<string>;
  /** Reports the restored session's uid or null, then each change. */
  onUserChange(listener: (userId: string | null) => void): Unsubscribe;
  /** Deletes the phone's document if the relay is reachable, and always ends the local session. */
  signOut(phoneId: string): Promise<void>;
  deleteAccount(): Promise<void>;
  syncEntitlement(
    receipt: StoreReceipt | null,
  ): Promise<{ isActive: boolean; serverTime: number }>;
  /** Replaces the `phones/{phoneId}` document. */
  registerPhone(
    phoneId: string,
    registration: PhoneRegistration,
  ): Promise<void>;
  /** Resolves the `companionId` that published `pairingId`, or null. */
  findPairingOffer(pairingId: string): Promise<string | null>;
  /** Resolves when the relay has stored `envelope`, and deletes it after 60 s unless it is an `unpair`. */
  sendEnvelope(envelope: Envelope): Promise<void>;
  /** Resubscribes by itself after a listener error. */
  subscribeToEnvelopes(
    phoneId: string,
    listener: EnvelopeListener,
  ): Unsubscribe;
  /** Replaces a connection that may have stalled, for example after a network change. */
  reconnect(): Promise<void>;
}
