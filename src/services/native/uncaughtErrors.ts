import type { Unsubscribe } from '../../types/subscription';

const HANDLER_DELAY_MS = 500;

/** Calls `listener` before React Native's own handler, which ends the process after a fatal error. */
export function onUncaughtError(
  listener: (error: unknown) => void,
): Unsubscribe {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listener(error);
    } finally {
      // The delay lets the listener's asynchronous storage write finish.
      setTimeout(() => previousHandler(error, isFatal), HANDLER_DELAY_MS);
    }
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
