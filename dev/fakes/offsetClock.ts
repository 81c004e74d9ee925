import { systemClock, type CancelTimer, type Clock } from '@unlatch/protocol';

interface Timer {
  deadlineMs: number;
  callback(): void;
}

/** A clock that follows real time and can also skip ahead, for use with real sockets. */
export class OffsetClock implements Clock {
  private monotonicOffsetMs = 0;
  private epochOffsetMs = 0;
  /** Maps each pending timer to the function that cancels its system timer. */
  private readonly timers = new Map<Timer, CancelTimer>();

  /** Skips `durationMs` in one step, then synchronously fires the timers that became due. */
  advanceTime(durationMs: number): void {
    this.monotonicOffsetMs += durationMs;
    this.epochOffsetMs += durationMs;
    const sortedTimers = [...this.timers.keys()].sort(
      (left, right) => left.deadlineMs - right.deadlineMs,
    );
    for (const timer of sortedTimers) {
      // An earlier callback may have cancelled this timer.
      if (this.timers.has(timer)) {
        this.fireOrRescheduleTimer(timer);
      }
    }
  }

  /** Changes wall-clock time only. `deltaMs` may be negative. */
  shiftWallClock(deltaMs: number): void {
    this.epochOffsetMs += deltaMs;
  }

  cancelAllTimers(): void {
    [...this.timers.keys()].forEach(timer => this.cancelTimer(timer));
  }

  getEpochMs(): number {
    return systemClock.getEpochMs() + this.epochOffsetMs;
  }

  getMonotonicMs(): number {
    return systemClock.getMonotonicMs() + this.monotonicOffsetMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { deadlineMs: this.getMonotonicMs() + delayMs, callback };
    this.scheduleTimer(timer, delayMs);
    return () => this.cancelTimer(timer);
  }

  private scheduleTimer(timer: Timer, delayMs: number): void {
    this.timers.set(
      timer,
      systemClock.startTimer(delayMs, () => this.fireOrRescheduleTimer(timer)),
    );
  }

  private fireOrRescheduleTimer(timer: Timer): void {
    this.cancelTimer(timer);
    const remainingMs = timer.deadlineMs - this.getMonotonicMs();
    if (remainingMs > 0) {
      this.scheduleTimer(timer, remainingMs);
    } else {
      timer.callback();
    }
  }

  private cancelTimer(timer: Timer): void {
    this.timers.get(timer)?.();
    this.timers.delete(timer);
  }
}
