import type { Clock } from '@unlatch/protocol';
import { appendFileSync } from 'node:fs';
import { appendFile, rename, stat } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { getErrorMessage } from '../companionError';
import { sanitizeText, truncateText } from '../text';
import { getLogFilePaths } from './logFiles';
import type { LogFields, Logger } from './logger';

export const MAX_LOG_FILE_BYTES = 512 * 1024;
const MAX_QUEUED_ENTRY_COUNT = 1000;
const MAX_VALUE_LENGTH = 300;
const WRITE_DELAY_MS = 20;
const FILE_OPTIONS = { mode: 0o600 };

interface LogEntry {
  epochMs: number;
  event: string;
  fields: LogFields;
}

/** Quotes any value that could be read as another field or line. */
function formatValue(value: string): string {
  return /^[\w.:@-]+$/.test(value)
    ? value
    : JSON.stringify(sanitizeText(value));
}

function formatEntry({ epochMs, event, fields }: LogEntry): string {
  const formattedFields = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const text = truncateText(String(value), MAX_VALUE_LENGTH);
      return `${name}=${formatValue(text)}`;
    });
  const timestamp = new Date(epochMs).toISOString();
  return `${[timestamp, event, ...formattedFields].join(' ')}\n`;
}

/** Formats and writes in delayed batches, so that logging does not compete with an unlock. */
export class FileLogger implements Logger {
  private queuedEntries: LogEntry[] = [];
  private activeWrite: Promise<void> | null = null;
  private hasReportedError = false;

  constructor(
    private readonly stateDirectory: string,
    private readonly clock: Clock,
  ) {}

  logEvent(event: string, fields: LogFields = {}): void {
    if (this.queuedEntries.length < MAX_QUEUED_ENTRY_COUNT) {
      const epochMs = this.clock.getEpochMs();
      this.queuedEntries.push({ epochMs, event, fields });
    }
    this.activeWrite ??= this.writeQueuedEntries();
  }

  async flush(): Promise<void> {
    await this.activeWrite;
  }

  /** For a process that exits before the next turn of the event loop. */
  flushSync(): void {
    const { currentPath } = getLogFilePaths(this.stateDirectory);
    try {
      appendFileSync(currentPath, this.dequeueText(), FILE_OPTIONS);
    } catch (error) {
      this.reportError(error);
    }
  }

  private dequeueText(): string {
    return this.queuedEntries.splice(0).map(formatEntry).join('');
  }

  private async writeQueuedEntries(): Promise<void> {
    await setTimeout(WRITE_DELAY_MS);
    while (this.queuedEntries.length > 0) {
      const text = this.dequeueText();
      await this.appendText(text).catch(error => this.reportError(error));
    }
    this.activeWrite = null;
  }

  private async appendText(text: string): Promise<void> {
    const { currentPath, previousPath } = getLogFilePaths(this.stateDirectory);
    await appendFile(currentPath, text, FILE_OPTIONS);
    if ((await stat(currentPath)).size > MAX_LOG_FILE_BYTES) {
      await rename(currentPath, previousPath);
    }
  }

  private reportError(error: unknown): void {
    if (!this.hasReportedError) {
      this.hasReportedError = true;
      console.error(`Unlatch cannot write its log: ${getErrorMessage(error)}`);
    }
  }
}
