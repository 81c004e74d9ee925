import type { QrScannerProps } from '../../src/services/appServices';
import type { Unsubscribe } from '../../src/types/subscription';

/** Controls what the scanner of `createFakeQrScanner` reads. */
export class FakeCamera {
  private readonly scanners = new Set<QrScannerProps>();

  /** True while a scanner is mounted. */
  get isActive(): boolean {
    return this.scanners.size > 0;
  }

  attachScanner(scanner: QrScannerProps): Unsubscribe {
    this.scanners.add(scanner);
    return () => {
      this.scanners.delete(scanner);
    };
  }

  /** Has no effect unless a scanner is mounted. */
  emitScan(text: string): void {
    [...this.scanners].forEach(scanner => scanner.onScan(text));
  }

  emitError(): void {
    [...this.scanners].forEach(scanner => scanner.onError());
  }
}
