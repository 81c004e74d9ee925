import { createDeferred } from '../../deferred';
import type { Pairing } from '../../state/companionState';
import type { Transport } from '../../transport/transport';
import { findUsableCredential } from '../credentials';
import type { CompanionContext } from '../dependencies';
import type { PairingRepository } from '../pairingRepository';
import type { UnlockFailure, UnlockResult } from '../unlockOutcome';
import { CancellationWatcher } from './cancellationWatcher';
import { FloodGuard } from './floodGuard';
import type { OutcomeCache } from './outcomeCache';
import { PendingUnlock, type UnlockParameters } from './pendingUnlock';
import { PhoneRequest } from './phoneRequest';
import { SshRetryDetector } from './sshRetryDetector';

export interface UnlockHandle {
  /** False if no phone was asked; `result` is then already resolved. */
  isRaised: boolean;
  /** Never rejects. */
  result: Promise<UnlockResult>;
  /** Has no effect once the unlock has ended. */
  cancel(): void;
}

/** Leaves out `command`, which may contain a secret. */
function getLogFields({ kind, user, host, remoteHost }: UnlockParameters) {
  return { kind, user, host, remoteHost };
}

/** Raises unlocks on each phone that holds the password, and ends each of them exactly once. */
export class UnlockCoordinator {
  private readonly unlocks = new Set<PendingUnlock>();
  private readonly requestsById = new Map<string, PhoneRequest>();
  private readonly floodGuard: FloodGuard;
  private readonly sshRetryDetector: SshRetryDetector;
  private readonly cancellationWatcher: CancellationWatcher;

  constructor(
    private readonly context: CompanionContext,
    private readonly repository: PairingRepository,
    private readonly outcomeCache: OutcomeCache,
    private readonly listTransports: (pairing: Pairing) => Transport[],
  ) {
    this.floodGuard = new FloodGuard(context);
    this.sshRetryDetector = new SshRetryDetector(context.clock);
    this.cancellationWatcher = new CancellationWatcher(context.platform, () =>
      this.cancelAllUnlocks(),
    );
  }

  getPendingUnlockCount(): number {
    return this.unlocks.size;
  }

  findRequest(reqId: string): PhoneRequest | undefined {
    return this.requestsById.get(reqId);
  }

  listPhoneRequests(phoneId: string): PhoneRequest[] {
    return this.listRequests().filter(request => request.phoneId === phoneId);
  }

  /** `onResult` runs synchronously, before the `ack` and the cleanup, which `result` waits for. */
  requestUnlock(
    parameters: UnlockParameters,
    onResult?: (result: UnlockResult) => void,
  ): UnlockHandle {
    const { promise, resolve } = createDeferred<UnlockResult>();
    const reportResult = (result: UnlockResult) => {
      onResult?.(result);
      resolve(result);
    };
    const pairings = this.repository.listUserPairings(parameters.user);
    const refusal = this.findRefusal(parameters, pairings);
    if (refusal !== null) {
      reportResult({ outcome: refusal });
      this.logRefusal(parameters, refusal);
      return { isRaised: false, result: promise, cancel: () => {} };
    }

    const unlock = new PendingUnlock(this.context, parameters, reportResult);
    this.unlocks.add(unlock);
    for (const pairing of pairings) {
      this.raiseRequest(unlock, pairing);
    }
    // The rest runs while the phone handles the request, so it adds no latency.
    unlock.startExpiryTimer(() =>
      this.endUnlock(unlock, { outcome: 'expired' }),
    );
    this.context.logger.logEvent('unlockRequested', getLogFields(parameters));
    this.sshRetryDetector.recordUnlock(parameters);
    this.cancellationWatcher.setActive(true);
    this.context.events.emit('unlockStart');
    const cancel = () => this.endUnlock(unlock, { outcome: 'cancelled' });
    return { isRaised: true, result: promise, cancel };
  }

  resendRequests(phoneId: string, transport: Transport): void {
    for (const request of this.listPhoneRequests(phoneId)) {
      request.sendRequest([transport]);
    }
  }

  /** An approval or Deny ends the whole unlock; any other result does so only for its last request. */
  endRequest(request: PhoneRequest, result: UnlockResult): void {
    const { unlock, pairing } = request;
    this.removeRequest(request, result);
    if (result.outcome === 'denied') {
      this.floodGuard.startCooldown(pairing.user);
    }
    const isDecision =
      result.outcome === 'approved' || result.outcome === 'denied';
    if (isDecision || this.listUnlockRequests(unlock).length === 0) {
      this.endUnlock(unlock, result, pairing.phoneName);
    }
  }

  /** `phoneName` names the phone whose request caused `result`. */
  endUnlock(unlock: PendingUnlock, result: UnlockResult, phoneName?: string) {
    if (!this.unlocks.delete(unlock)) {
      return;
    }
    unlock.reportResult(result);
    for (const request of this.listUnlockRequests(unlock)) {
      if (result.outcome === 'expired') {
        this.removeRequest(request, result);
      } else {
        this.removeRequest(request, { outcome: 'cancelled' });
        request.sendCancellation();
      }
    }
    this.context.logger.logEvent('unlockEnded', {
      ...getLogFields(unlock.parameters),
      outcome: result.outcome,
      phoneName,
    });
    this.cancellationWatcher.setActive(this.unlocks.size > 0);
    this.context.events.emit(
      'unlockEnd',
      unlock.parameters.kind,
      result.outcome,
    );
  }

  cancelPhoneRequests(phoneId: string): void {
    for (const request of this.listPhoneRequests(phoneId)) {
      request.sendCancellation();
      this.endRequest(request, { outcome: 'cancelled' });
    }
  }

  cancelAllUnlocks(): void {
    for (const unlock of this.unlocks) {
      this.endUnlock(unlock, { outcome: 'cancelled' });
    }
  }

  private findRefusal(
    parameters: UnlockParameters,
    pairings: Pairing[],
  ): UnlockFailure | null {
    if (pairings.some(pairing => findUsableCredential(pairing, parameters))) {
      return this.floodGuard.isRateLimited(parameters, this.unlocks) ||
        this.sshRetryDetector.isRetry(parameters)
        ? 'rateLimited'
        : null;
    }
    const isStale =
      parameters.kind !== 'ssh' &&
      pairings.some(pairing => pairing.isPasswordStale);
    return isStale ? 'stalePassword' : 'noCredential';
  }

  private logRefusal(parameters: UnlockParameters, outcome: UnlockFailure) {
    // `noCredential` is not logged: its `user` may be a password typed into the wrong field.
    if (outcome !== 'noCredential' && this.floodGuard.acquireLogSlot()) {
      const fields = { ...getLogFields(parameters), outcome };
      this.context.logger.logEvent('unlockRefused', fields);
    }
  }

  private raiseRequest(unlock: PendingUnlock, pairing: Pairing): void {
    const credential = findUsableCredential(pairing, unlock.parameters);
    if (credential !== null) {
      const { host } = credential;
      const request = new PhoneRequest(this.context, unlock, pairing, host);
      this.requestsById.set(request.reqId, request);
      request.sendRequest(this.listTransports(pairing));
    }
  }

  private removeRequest(request: PhoneRequest, { outcome }: UnlockResult) {
    const { reqId, phoneId, nonce } = request;
    this.requestsById.delete(reqId);
    this.outcomeCache.addOutcome(reqId, { phoneId, nonce, outcome });
    request.discardPrivateKey();
  }

  private listRequests(): PhoneRequest[] {
    return [...this.requestsById.values()];
  }

  private listUnlockRequests(unlock: PendingUnlock): PhoneRequest[] {
    return this.listRequests().filter(request => request.unlock === unlock);
  }
}
