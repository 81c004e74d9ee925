export type LogFields = Record<string, string | number | undefined>;

export interface Logger {
  /** Records one line. Never throws or blocks. `fields` must not contain a password, key or pairing code. */
  logEvent(event: string, fields?: LogFields): void;
}
