import type { CompanionContext } from '../dependencies';
import type { UnlockParameters } from './pendingUnlock';

/** The default LoginGraceTime of sshd. After it, the OS may have reused the process id. */
export const SSH_RETRY_WINDOW_MS = 120_000;
const MAX_PROCESS_COUNT = 256;

function getProcessKey({ user, host, sshProcessId }: UnlockParameters): string {
  return JSON.stringify([user, host, sshProcessId]);
}

/** ssh repeats its prompt after a wrong password, which a second approval would only resend. */
export class SshRetryDetector {
  private readonly windowEndMsByProcess = new Map<string, number>();

  constructor(private readonly clock: CompanionContext['clock']) {}

  recordUnlock(parameters: UnlockParameters): void {
    if (parameters.sshProcessId === undefined) {
      return;
    }
    this.windowEndMsByProcess.set(
      getProcessKey(parameters),
      this.clock.getMonotonicMs() + SSH_RETRY_WINDOW_MS,
    );
    const [oldestKey] = this.windowEndMsByProcess.keys();
    if (oldestKey && this.windowEndMsByProcess.size > MAX_PROCESS_COUNT) {
      this.windowEndMsByProcess.delete(oldestKey);
    }
  }

  isRetry(parameters: UnlockParameters): boolean {
    const windowEndMs =
      this.windowEndMsByProcess.get(getProcessKey(parameters)) ?? -Infinity;
    return this.clock.getMonotonicMs() < windowEndMs;
  }
}
