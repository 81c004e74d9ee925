export interface Deferred<Value> {
  promise: Promise<Value>;
  resolve(value: Value): void;
}

/** The equivalent of `Promise.withResolvers`, which Node 20 lacks. */
export function createDeferred<Value = void>(): Deferred<Value> {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
