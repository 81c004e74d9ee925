import type { PairingFailure } from '../../types/pairing';

export class PairingError extends Error {
  readonly failure: PairingFailure | 'cancelled';

  constructor(failure: PairingFailure | 'cancelled') {
    super(`pairing failed: ${failure}`);
    this.name = 'PairingError';
    this.failure = failure;
  }
}
