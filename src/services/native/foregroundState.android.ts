import NativeVisibility from '../../modules/NativeVisibilityAndroid';
import type { Unsubscribe } from '../../types/subscription';

/**
 * AppState reports `background` for a paused activity. Permission dialogs and some vendors'
 * biometric prompts pause it, which would close the connection during an approval.
 */
export function isForeground(): boolean {
  return NativeVisibility.isVisible();
}

export function onLifecycleChange(listener: () => void): Unsubscribe {
  const subscription = NativeVisibility.onVisibilityChange(listener);
  return () => subscription.remove();
}
