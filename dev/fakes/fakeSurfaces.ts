import type {
  SurfaceAction,
  SurfaceService,
  SurfaceSnapshot,
} from '../../src/services/surfaceService';
import type { Unsubscribe } from '../../src/types/subscription';
import { BufferedEmitter } from './emitter';

export class FakeSurfaces implements SurfaceService {
  /** The last published snapshot. */
  snapshot: SurfaceSnapshot | null = null;
  private readonly actions = new BufferedEmitter<SurfaceAction>();

  /** Before the app starts, this is the action that launches it. */
  emitAction(action: SurfaceAction): void {
    this.actions.emit(action);
  }

  async publishSnapshot(snapshot: SurfaceSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  onAction(listener: (action: SurfaceAction) => void): Unsubscribe {
    return this.actions.subscribe(listener);
  }
}
