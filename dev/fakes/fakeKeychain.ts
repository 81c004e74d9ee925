import type {
  BiometricFailure,
  BiometricPrompt,
  BiometricStatus,
  KeychainService,
  ProtectedReadResult,
  ProtectedWriteResult,
} from '../../src/services/keychainService';

export type BiometricOutcome = 'granted' | BiometricFailure;

export interface KeychainItem {
  value: string;
  isProtected: boolean;
}

export class FakeKeychain implements KeychainService {
  readonly items: Map<string, KeychainItem>;
  /** Every biometric prompt shown, oldest first. */
  readonly prompts: BiometricPrompt[] = [];
  biometricStatus: BiometricStatus = {
    sensor: 'faceId',
    availability: 'available',
  };
  /** Result of each prompt. A function keeps the prompt open until its promise resolves. */
  promptOutcome:
    | BiometricOutcome
    | ((prompt: BiometricPrompt) => Promise<BiometricOutcome>) = 'granted';
  /** True simulates Android, where a protected write also shows a prompt. */
  promptsOnWrite = false;
  /** While set, every read, write and delete rejects with it. */
  storageError: Error | null = null;

  constructor(items = new Map<string, KeychainItem>()) {
    this.items = items;
  }

  get promptCount(): number {
    return this.prompts.length;
  }

  /** Keeps prompts open until the returned function is called with their outcome. */
  deferPromptOutcome(): (outcome: BiometricOutcome) => void {
    let resolveOutcome: (outcome: BiometricOutcome) => void;
    const pendingOutcome = new Promise<BiometricOutcome>(resolve => {
      resolveOutcome = resolve;
    });
    this.promptOutcome = () => pendingOutcome;
    return outcome => resolveOutcome(outcome);
  }

  /** Simulates a new biometric enrollment, after which protected reads report `keyLost`. */
  invalidateProtectedItems(): void {
    for (const [name, item] of this.items) {
      if (item.isProtected) {
        this.items.delete(name);
      }
    }
  }

  async getBiometricStatus(): Promise<BiometricStatus> {
    return { ...this.biometricStatus };
  }

  async readItem(name: string): Promise<string | null> {
    this.throwStorageError();
    const item = this.items.get(name);
    if (item?.isProtected) {
      throw new Error(`readItem cannot read the protected item "${name}"`);
    }
    return item?.value ?? null;
  }

  async writeItem(name: string, value: string): Promise<void> {
    this.throwStorageError();
    this.items.set(name, { value, isProtected: false });
  }

  async readProtectedItem(
    name: string,
    prompt: BiometricPrompt,
  ): Promise<ProtectedReadResult> {
    this.throwStorageError();
    const item = this.items.get(name);
    if (!item?.isProtected) {
      return { status: 'keyLost' };
    }
    const status = await this.showPrompt(prompt);
    return status === 'granted' ? { status, value: item.value } : { status };
  }

  async writeProtectedItem(
    name: string,
    value: string,
    prompt: BiometricPrompt,
  ): Promise<ProtectedWriteResult> {
    this.throwStorageError();
    const status = this.promptsOnWrite
      ? await this.showPrompt(prompt)
      : (this.getSensorFailure() ?? 'granted');
    if (status !== 'granted') {
      return { status };
    }
    this.items.set(name, { value, isProtected: true });
    return { status: 'stored' };
  }

  async deleteItem(name: string): Promise<void> {
    this.throwStorageError();
    this.items.delete(name);
  }

  private async showPrompt(prompt: BiometricPrompt): Promise<BiometricOutcome> {
    const sensorFailure = this.getSensorFailure();
    if (sensorFailure) {
      return sensorFailure;
    }
    this.prompts.push(prompt);
    return typeof this.promptOutcome === 'function'
      ? this.promptOutcome(prompt)
      : this.promptOutcome;
  }

  private getSensorFailure(): BiometricFailure | null {
    const { availability } = this.biometricStatus;
    if (availability === 'available') {
      return null;
    }
    return availability === 'lockedOut' ? 'lockedOut' : 'unavailable';
  }

  private throwStorageError(): void {
    if (this.storageError) {
      throw this.storageError;
    }
  }
}
