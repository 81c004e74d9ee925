export type CancelTimer = () => void;

/** The only source of time for both peers' logic, so that tests can skew or advance it. */
export interface Clock {
  /** Wall-clock time. It may be wrong and may jump, so deadlines do not use it. */
  getEpochMs(): number;
  /** Time since an arbitrary origin, possibly fractional. It never decreases. */
  getMonotonicMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
