import { encodeBase64, type CancelTimer } from '@unlatch/protocol';
import {
  getRelayErrorCode,
  type CallFunction,
  type RelayTiming,
} from '@unlatch/relay';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  type Auth,
} from 'firebase/auth';

export interface SessionOptions {
  auth: Auth;
  callFunction: CallFunction;
  timing: RelayTiming;
  relaySecret: Uint8Array;
  onSignIn(): void;
  onError(error: unknown): void;
}

/**
 * Signs in with `relaySecret`, retries after a failure, and signs in again if Firebase ends the
 * session. Returns the function that stops it.
 */
export function maintainSession(options: SessionOptions): () => void {
  const { auth, callFunction, timing } = options;
  const relaySecret = encodeBase64(options.relaySecret);
  // Reused while Auth is unreachable, because createCompanionToken is rate-limited.
  let credential: { customToken: string } | undefined;
  let cancelRetry: CancelTimer | undefined;
  let isStopped = false;

  async function signIn(): Promise<void> {
    try {
      credential ??= await callFunction('createCompanionToken', {
        relaySecret,
      });
      await signInWithCustomToken(auth, credential.customToken);
      credential = undefined;
    } catch (error) {
      if (!isStopped) {
        scheduleRetry(error);
        options.onError(error);
      }
    }
  }

  function scheduleRetry(error: unknown): void {
    const { clock, timeouts } = timing;
    if (getRelayErrorCode(error) === 'unreachable') {
      cancelRetry = clock.startTimer(timeouts.reconnectDelayMs, signIn);
    } else {
      credential = undefined;
      cancelRetry = clock.startTimer(timeouts.refusalRetryDelayMs, signIn);
    }
  }

  const unsubscribe = onAuthStateChanged(auth, user =>
    user === null ? signIn() : options.onSignIn(),
  );
  return () => {
    isStopped = true;
    cancelRetry?.();
    unsubscribe();
  };
}
