import type { CancelTimer, Clock } from '@unlatch/protocol';

/** Resolves the delay before its next run. `isCurrent` turns false once the run is stopped or superseded. */
type PollTask = (isCurrent: () => boolean) => Promise<number>;

/** Repeats an asynchronous task while it is enabled. */
export class Poller {
  private readonly clock: Clock;
  private readonly task: PollTask;
  private currentRun: { cancelTimer?: CancelTimer } | null = null;

  constructor(clock: Clock, task: PollTask) {
    this.clock = clock;
    this.task = task;
  }

  setEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      this.currentRun?.cancelTimer?.();
      this.currentRun = null;
    } else if (!this.currentRun) {
      void this.runTask();
    }
  }

  /** Enables the poller and runs the task now. */
  restart(): void {
    this.currentRun?.cancelTimer?.();
    void this.runTask();
  }

  private async runTask(): Promise<void> {
    const run: { cancelTimer?: CancelTimer } = {};
    this.currentRun = run;
    const isCurrent = () => this.currentRun === run;
    const delayMs = await this.task(isCurrent);
    if (isCurrent()) {
      run.cancelTimer = this.clock.startTimer(delayMs, () => this.runTask());
    }
  }
}
