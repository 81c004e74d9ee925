import type { KeyValueStorage } from '../../src/services/appServices';

export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** While set, `getItem` rejects with it. */
  readError: Error | null = null;
  /** While set, `setItem` and `removeItem` reject with it. */
  writeError: Error | null = null;

  constructor(items = new Map<string, string>()) {
    this.items = items;
  }

  async getItem(key: string): Promise<string | null> {
    if (this.readError) {
      throw this.readError;
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.throwWriteError();
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.throwWriteError();
    this.items.delete(key);
  }

  private throwWriteError(): void {
    if (this.writeError) {
      throw this.writeError;
    }
  }
}
