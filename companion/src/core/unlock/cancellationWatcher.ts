import type { StopWatching } from '../../platform/platform';
import type { CompanionContext } from '../dependencies';

/** Watches Ctrl+Alt and suspend. The daemon reads no keyboard while this is inactive. */
export class CancellationWatcher {
  private stopFunctions: StopWatching[] = [];

  constructor(
    private readonly platform: CompanionContext['platform'],
    private readonly onCancel: () => void,
  ) {}

  setActive(isActive: boolean): void {
    if (!isActive) {
      this.stopFunctions.forEach(stopWatching => stopWatching());
      this.stopFunctions = [];
    } else if (this.stopFunctions.length === 0) {
      this.stopFunctions = [
        this.platform.watchCancelHotkey(this.onCancel),
        this.platform.watchSuspend(this.onCancel),
      ];
    }
  }
}
