import type { Clock } from '@unlatch/protocol';

export interface Deferred<Value> {
  promise: Promise<Value>;
  resolve(value: Value): void;
}

export function createDeferred<Value = void>(): Deferred<Value> {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Settles like `promise`, or resolves null after `timeoutMs`. */
export function waitWithTimeout<Value>(
  clock: Clock,
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => resolve(null));
    promise.then(resolve, reject).finally(cancelTimer);
  });
}

/** Resolves whether `promise` fulfilled, for callers that treat every error alike. */
export function checkSuccess(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

/** Returns a function whose callers share one run of `load`. A rejected run is not cached. */
export function memoizeSuccess<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= load().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}
