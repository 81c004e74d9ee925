import { openSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { ReadStream, WriteStream } from 'node:tty';

interface ReadLineOptions {
  isEchoed?: boolean;
  signal?: AbortSignal;
}

/** The controlling terminal. Standard output belongs to ssh, which reads the answer from it. */
export class Terminal {
  private readonly input = new ReadStream(openSync('/dev/tty', 'r'));
  private readonly output = new WriteStream(openSync('/dev/tty', 'w'));

  writeLine(text: string): void {
    this.output.write(`${text}\n`);
  }

  /** Resolves to null after Ctrl+D or an abort. Ctrl+C interrupts ssh and this process. */
  readLine(
    prompt: string,
    { isEchoed = false, signal }: ReadLineOptions = {},
  ): Promise<string | null> {
    const reader = createInterface({
      input: this.input,
      output: isEchoed ? this.output : undefined,
      terminal: true,
      prompt,
      signal,
    });
    if (isEchoed) {
      reader.prompt();
    } else {
      this.output.write(prompt);
      reader.once('close', () => this.writeLine(''));
    }

    return new Promise(resolve => {
      reader.once('line', line => {
        resolve(line);
        reader.close();
      });
      reader.once('close', () => resolve(null));
      reader.once('SIGINT', () => {
        reader.close();
        // In raw mode the terminal does not signal the foreground process group, which is pid 0.
        process.kill(0, 'SIGINT');
      });
    });
  }

  /** An open input stream would keep the process, and therefore ssh, waiting. */
  close(): void {
    this.input.destroy();
  }
}

/** Returns null if the process has no controlling terminal. */
export function openTerminal(): Terminal | null {
  try {
    return new Terminal();
  } catch {
    return null;
  }
}
