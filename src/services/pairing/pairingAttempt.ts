import { createDeferred } from '../../utils/async';
import { PairingError } from './pairingError';

/** The lifetime of one pairing: the owner's decision, the first failure, and the resources to release. */
export class PairingAttempt {
  /** Set while the companion must be listed in the phone's relay registration. */
  relayCompanionId: string | null = null;
  private readonly confirmationDeferred = createDeferred();
  private readonly abortDeferred = createDeferred<PairingError>();
  private readonly cleanups: (() => void)[] = [];
  private error: PairingError | null = null;

  confirmCode(): void {
    this.confirmationDeferred.resolve();
  }

  waitForConfirmation(): Promise<void> {
    return this.waitUnlessAborted(this.confirmationDeferred.promise);
  }

  /** Only the first failure is reported. */
  abort(failure: PairingError['failure']): void {
    this.error ??= new PairingError(failure);
    this.abortDeferred.resolve(this.error);
  }

  assertNotAborted(): void {
    if (this.error) {
      throw this.error;
    }
  }

  /** Settles like `promise`, or rejects with a PairingError as soon as the attempt is aborted. */
  async waitUnlessAborted<Value>(promise: Promise<Value>): Promise<Value> {
    const result = await Promise.race([this.abortDeferred.promise, promise]);
    if (result instanceof PairingError) {
      throw result;
    }
    return result;
  }

  addCleanup(cleanup: () => void): void {
    this.cleanups.push(cleanup);
  }

  releaseResources(): void {
    this.cleanups.splice(0).forEach(cleanup => cleanup());
  }
}
