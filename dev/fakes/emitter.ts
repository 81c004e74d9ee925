import type { Unsubscribe } from '../../src/types/subscription';

export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}

/** Queues events until a listener subscribes, as the OS does with the event that launches an app. */
export class BufferedEmitter<Event> extends Emitter<Event> {
  private readonly queuedEvents: Event[] = [];

  override subscribe(listener: (event: Event) => void): Unsubscribe {
    const unsubscribe = super.subscribe(listener);
    // Native modules deliver the launch event asynchronously.
    queueMicrotask(() => {
      this.queuedEvents.splice(0).forEach(event => this.emit(event));
    });
    return unsubscribe;
  }

  override emit(event: Event): void {
    if (this.listenerCount === 0) {
      this.queuedEvents.push(event);
    } else {
      super.emit(event);
    }
  }
}
