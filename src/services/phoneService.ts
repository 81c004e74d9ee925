import type { Unsubscribe } from '../types/subscription';

export type PhonePlatform = 'ios' | 'android';
export type HapticKind = 'success' | 'warning' | 'error' | 'selection';
export type ColorScheme = 'system' | 'light' | 'dark';

/** Properties of the phone, and actions that its OS performs. */
export interface PhoneService {
  platform: PhonePlatform;
  appVersion: string;
  getPhoneName(): Promise<string>;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** True unless the app is in the background; a biometric prompt does not change it. */
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Applies `scheme` to the views that the OS draws for the app, such as the keyboard and dialogs. */
  setColorScheme(scheme: ColorScheme): void;
  triggerHaptic(kind: HapticKind): void;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
