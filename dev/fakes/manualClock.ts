import type { CancelTimer, Clock } from '@unlatch/protocol';

interface Timer {
  deadlineMs: number;
  callback(): void;
}

function flushMicrotasks(): Promise<void> {
  return new Promise(resolve => setImmediate(() => resolve()));
}

/** A clock that moves only in `advanceTime`. */
export class ManualClock implements Clock {
  private monotonicMs = 0;
  private epochOffsetMs: number;
  /** Sorted by deadline, then by creation order. */
  private timers: Timer[] = [];

  constructor(initialEpochMs = Date.now()) {
    this.epochOffsetMs = initialEpochMs;
  }

  get pendingTimerCount(): number {
    return this.timers.length;
  }

  /** Fires due timers in order, and runs each one's promise continuations before the next. */
  async advanceTime(durationMs: number): Promise<void> {
    const targetMs = this.monotonicMs + durationMs;
    await flushMicrotasks();
    let timer = this.timers[0];
    while (timer && timer.deadlineMs <= targetMs) {
      this.timers.shift();
      this.monotonicMs = timer.deadlineMs;
      timer.callback();
      await flushMicrotasks();
      timer = this.timers[0];
    }
    this.monotonicMs = targetMs;
  }

  /** Changes wall-clock time only. `deltaMs` may be negative. */
  shiftWallClock(deltaMs: number): void {
    this.epochOffsetMs += deltaMs;
  }

  getEpochMs(): number {
    return Math.floor(this.epochOffsetMs + this.monotonicMs);
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const deadlineMs = this.monotonicMs + Math.max(0, delayMs);
    const timer = { deadlineMs, callback };
    this.timers.push(timer);
    this.timers.sort((left, right) => left.deadlineMs - right.deadlineMs);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }
}
