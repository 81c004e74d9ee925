import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Linking, Platform, Share } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { PhoneService } from '../phoneService';
import { isForeground, onLifecycleChange } from './foregroundState';

/** iOS 16 and later hide the assigned name, and Android may have none. */
const GENERIC_PHONE_NAMES = ['', 'iPhone', 'unknown'];

const HAPTIC_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const nativePhoneService: PhoneService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: DeviceInfo.getVersion(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
  isForeground,
  setColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  triggerHaptic: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]),
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),

  async getPhoneName() {
    const name = await DeviceInfo.getDeviceName();
    return GENERIC_PHONE_NAMES.includes(name) ? DeviceInfo.getModel() : name;
  },

  onForegroundChange(listener) {
    let previousValue = isForeground();
    return onLifecycleChange(() => {
      const currentValue = isForeground();
      if (currentValue !== previousValue) {
        previousValue = currentValue;
        listener(currentValue);
      }
    });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
