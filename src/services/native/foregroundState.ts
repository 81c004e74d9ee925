// The iOS implementation. Android uses foregroundState.android.ts.
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../types/subscription';

/** The state is `inactive` during a biometric prompt, which counts as foreground. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** May call `listener` when `isForeground()` has not changed. */
export function onLifecycleChange(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
