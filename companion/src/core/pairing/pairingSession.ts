import {
  decryptEnvelope,
  deriveCodeKey,
  derivePairingId,
  encodeBase64,
  generatePairingCode,
  type CancelTimer,
  type Envelope,
  type Message,
  type MessageOf,
} from '@unlatch/protocol';
import { getErrorMessage } from '../../companionError';
import { createDeferred } from '../../deferred';
import type { Pairing } from '../../state/companionState';
import type { Transport } from '../../transport/transport';
import { createChannelEnvelope, createEnvelope } from '../createEnvelope';
import type { CompanionContext } from '../dependencies';
import { createGrant, deriveHandshake } from './pairingHandshake';
import {
  listExpectedMessages,
  type PairingStep,
  type PairingStepOf,
} from './pairingStep';

export type PairingFailure =
  | 'codeExpired'
  | 'timedOut'
  | 'invalidReveal'
  | 'rejectedOnPhone'
  | 'rejectedOnComputer'
  | 'superseded';

export type PairingResult =
  | { outcome: 'paired' | PairingFailure }
  | { outcome: 'stateWriteFailed'; message: string };

export interface PairingConfirmation {
  confirmationCode: string;
  phoneName: string;
}

export interface PairingSessionOptions {
  user: string;
  password: string;
  computerName: string;
  isLocalOnly: boolean;
  /** Throws if the state write fails. */
  savePairing(pairing: Pairing): void;
}

/** The companion's side of one pairing, from the pairing code to the final `ack`. */
export class PairingSession {
  readonly pairingCode: string;
  readonly pairingId: string;
  readonly isLocalOnly: boolean;
  private readonly deferredConfirmation = createDeferred<PairingConfirmation>();
  private readonly deferredResult = createDeferred<PairingResult>();
  /** Resolves after a valid `pairReveal`; stays pending if the session ends earlier. */
  readonly confirmation = this.deferredConfirmation.promise;
  readonly result = this.deferredResult.promise;
  private step: PairingStep;
  private cancelTimer: CancelTimer;

  constructor(
    private readonly context: CompanionContext,
    private readonly options: PairingSessionOptions,
  ) {
    const { crypto, clock, timeouts } = context;
    this.pairingCode = generatePairingCode(crypto);
    this.pairingId = derivePairingId(crypto, this.pairingCode);
    this.isLocalOnly = options.isLocalOnly;
    const codeKey = deriveCodeKey(crypto, this.pairingCode);
    this.step = { name: 'awaitingCommit', codeKey };
    this.cancelTimer = clock.startTimer(timeouts.pairingCodeLifetimeMs, () =>
      this.endSession({ outcome: 'codeExpired' }),
    );
  }

  /** Returns false if `envelope` is not a message of the current step. */
  receiveEnvelope(envelope: Envelope, transport: Transport): boolean {
    for (const expected of listExpectedMessages(this.step, envelope.from)) {
      const { crypto } = this.context;
      const message = decryptEnvelope(crypto, expected.key, envelope);
      if (message?.type === expected.type) {
        this.handleMessage(message, envelope, transport);
        return true;
      }
    }
    return false;
  }

  /** Has no effect before the confirmation code exists, because the owner must compare it first. */
  confirmOnComputer(): void {
    if (this.step.name === 'awaitingConfirmation') {
      this.step.isConfirmedOnComputer = true;
      this.sendGrantIfConfirmed(this.step);
    }
  }

  abortSession(outcome: 'rejectedOnComputer' | 'superseded'): void {
    this.sendHandshakeMessage({ type: 'pairReject' });
    this.endSession({ outcome });
  }

  private handleMessage(
    message: Message,
    envelope: Envelope,
    transport: Transport,
  ): void {
    const { step } = this;
    if (message.type === 'pairReject') {
      this.endSession({ outcome: 'rejectedOnPhone' });
    } else if (
      step.name === 'awaitingCommit' &&
      message.type === 'pairCommit'
    ) {
      this.handleCommit(step, message, envelope.from, transport);
    } else if (
      step.name === 'awaitingReveal' &&
      message.type === 'pairReveal'
    ) {
      this.handleReveal(step, message, transport);
    } else if (
      step.name === 'awaitingConfirmation' &&
      message.type === 'pairConfirm'
    ) {
      this.step = { ...step, mode: message.mode, transport };
      this.sendGrantIfConfirmed(this.step);
    } else if (step.name === 'awaitingComplete') {
      this.handleComplete(step.pairing, envelope.reqId, transport);
    }
  }

  private handleCommit(
    { codeKey }: PairingStepOf<'awaitingCommit'>,
    { commitment }: MessageOf<'pairCommit'>,
    phoneId: string,
    transport: Transport,
  ): void {
    const { crypto, clock, timeouts, platform } = this.context;
    const companionKeyPair = crypto.generateKeyPair();
    const phone = { phoneId, commitment, companionKeyPair };
    this.step = { name: 'awaitingReveal', codeKey, phone };
    this.cancelTimer();
    this.cancelTimer = clock.startTimer(timeouts.pairingTimeoutMs, () =>
      this.endSession({ outcome: 'timedOut' }),
    );
    const offer: Message = {
      type: 'pairOffer',
      publicKey: encodeBase64(companionKeyPair.publicKey),
      name: this.options.computerName,
      os: platform.os,
    };
    transport.sendEnvelope(
      createEnvelope(this.context, { phoneId, key: codeKey }, offer),
    );
  }

  private handleReveal(
    step: PairingStepOf<'awaitingReveal'>,
    reveal: MessageOf<'pairReveal'>,
    transport: Transport,
  ): void {
    const { context, pairingCode } = this;
    const phone = deriveHandshake(context, pairingCode, step.phone, reveal);
    if (phone === null) {
      this.endSession({ outcome: 'invalidReveal' });
      return;
    }
    this.step = {
      name: 'awaitingConfirmation',
      phone,
      transport,
      mode: null,
      isConfirmedOnComputer: false,
    };
    const { confirmationCode, phoneName } = phone;
    this.deferredConfirmation.resolve({ confirmationCode, phoneName });
  }

  private sendGrantIfConfirmed(step: PairingStepOf<'awaitingConfirmation'>) {
    const { phone, transport, mode, isConfirmedOnComputer } = step;
    if (mode === null || !isConfirmedOnComputer) {
      return;
    }
    const { context, options } = this;
    const { pairing, unlockKey } = createGrant(context, phone, mode, options);
    this.step = { name: 'awaitingComplete', phone, transport, pairing };
    this.sendHandshakeMessage({ type: 'pairGrant', unlockKey });
  }

  private handleComplete(
    pairing: Pairing,
    reqId: string,
    transport: Transport,
  ) {
    try {
      this.options.savePairing(pairing);
    } catch (error) {
      this.sendHandshakeMessage({ type: 'pairReject' });
      const message = getErrorMessage(error);
      this.endSession({ outcome: 'stateWriteFailed', message });
      return;
    }
    transport.sendEnvelope(
      createChannelEnvelope(this.context, pairing, { type: 'ack', reqId }),
    );
    this.endSession({ outcome: 'paired' });
  }

  /** Sends nothing in a step that has no `handshakeKey`. */
  private sendHandshakeMessage(message: Message): void {
    if ('transport' in this.step) {
      const { phoneId, handshakeKey } = this.step.phone;
      this.step.transport.sendEnvelope(
        createEnvelope(this.context, { phoneId, key: handshakeKey }, message),
      );
    }
  }

  private endSession(result: PairingResult): void {
    this.step = { name: 'ended' };
    this.cancelTimer();
    this.deferredResult.resolve(result);
  }
}
