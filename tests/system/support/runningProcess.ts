import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from '../../support/waitUntil';

/** A child process whose standard output and standard error accumulate in `output`. */
export class RunningProcess {
  output = '';
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly exitStatus: Promise<number | null>;
  private unmatchedOffset = 0;

  constructor([program = '', ...programArguments]: string[]) {
    this.child = spawn(program, programArguments);
    this.exitStatus = once(this.child, 'close').then(([status]) => status);
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', text => (this.output += text));
    }
    // A write after the exit fails with EPIPE; the test then fails on the missing output.
    this.child.stdin.on('error', () => {});
  }

  writeInput(text: string): void {
    this.child.stdin.write(text);
  }

  endInput(text = ''): void {
    this.child.stdin.end(text);
  }

  /** Returns the first match of `pattern` that follows the match of the previous call. */
  async waitForOutput(pattern: RegExp): Promise<string> {
    let matchedText = '';
    await waitUntil(() => {
      const match = pattern.exec(this.output.slice(this.unmatchedOffset));
      if (match === null) {
        throw new Error(
          `${pattern} does not match the output:\n${this.output}`,
        );
      }
      matchedText = match[0];
      this.unmatchedOffset += match.index + matchedText.length;
    });
    return matchedText;
  }

  /** Resolves to the exit status, or null if a signal ended the process. */
  waitForExit(): Promise<number | null> {
    return this.exitStatus;
  }

  /** Returns the trimmed output. Rejects unless the exit status is 0. */
  async waitForSuccess(): Promise<string> {
    const status = await this.exitStatus;
    if (status !== 0) {
      const command = this.child.spawnargs.join(' ');
      throw new Error(`${command} exited with ${status}:\n${this.output}`);
    }
    return this.output.trim();
  }
}
