import NativeEventQueue from '../../modules/NativeEventQueue';
import type { Unsubscribe } from '../../types/subscription';

/** EventQueue.kt and EventQueue.swift declare the same names. */
export type NativeEventName =
  'trustedUrl' | 'untrustedUrl' | 'pushMessage' | 'pushOpen' | 'pushToken';

type PayloadListener = (payload: string) => void;

/** Returns the subscribe function for `eventName`. Payloads stay queued while it has no listener. */
export function createEventSource(
  eventName: NativeEventName,
): (listener: PayloadListener) => Unsubscribe {
  const listeners = new Set<PayloadListener>();

  function deliverPayloads(): void {
    if (listeners.size === 0) {
      return;
    }
    for (const payload of NativeEventQueue.takePayloads(eventName)) {
      listeners.forEach(listener => listener(payload));
    }
  }

  NativeEventQueue.onEventQueued(queuedEventName => {
    if (queuedEventName === eventName) {
      deliverPayloads();
    }
  });

  return listener => {
    listeners.add(listener);
    queueMicrotask(deliverPayloads);
    return () => listeners.delete(listener);
  };
}
