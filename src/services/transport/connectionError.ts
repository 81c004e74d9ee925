import { PROTOCOL_VERSION } from '@unlatch/protocol';
import type { ConnectionFailure } from '../../types/connection';

export class ConnectionError extends Error {
  readonly failure: ConnectionFailure;

  constructor(failure: ConnectionFailure) {
    super(`connection to the companion failed: ${failure}`);
    this.name = 'ConnectionError';
    this.failure = failure;
  }
}

/** Returns the failure of a ConnectionError, and rethrows any other `error`. */
export function getConnectionFailure(error: unknown): ConnectionFailure {
  if (error instanceof ConnectionError) {
    return error.failure;
  }
  throw error;
}

export function getVersionFailure(
  peerVersion: number,
): 'appOutdated' | 'companionOutdated' {
  return peerVersion > PROTOCOL_VERSION ? 'appOutdated' : 'companionOutdated';
}
