import type {
  ColorScheme,
  HapticKind,
  PhonePlatform,
  PhoneService,
} from '../../src/services/phoneService';
import type { Unsubscribe } from '../../src/types/subscription';
import { Emitter } from './emitter';

/** Records each action that the app asks the OS to perform. */
export class FakePhone implements PhoneService {
  platform: PhonePlatform = 'ios';
  appVersion = '1.0.0';
  phoneName = 'Test iPhone';
  languageTags = ['en-US'];
  is24HourClock = false;
  colorScheme: ColorScheme = 'system';
  clipboardText: string | null = null;
  systemSettingsOpenCount = 0;
  readonly haptics: HapticKind[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  private isInForeground = true;
  private readonly foregroundChanges = new Emitter<boolean>();

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isInForeground) {
      this.isInForeground = isForeground;
      this.foregroundChanges.emit(isForeground);
    }
  }

  async getPhoneName(): Promise<string> {
    return this.phoneName;
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }

  isForeground(): boolean {
    return this.isInForeground;
  }

  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.subscribe(listener);
  }

  setColorScheme(scheme: ColorScheme): void {
    this.colorScheme = scheme;
  }

  triggerHaptic(kind: HapticKind): void {
    this.haptics.push(kind);
  }

  copyText(text: string): void {
    this.clipboardText = text;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
