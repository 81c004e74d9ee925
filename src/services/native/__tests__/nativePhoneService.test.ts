import { Appearance, AppState } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { nativePhoneService as phone } from '../nativePhoneService';

jest.mock('react-native', () => ({
  Appearance: { setColorScheme: jest.fn() },
  AppState: { addEventListener: jest.fn() },
  Platform: { OS: 'ios' },
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-device-info', () => ({
  getDeviceName: jest.fn(),
  getModel: () => 'Model 16',
  getVersion: () => '1.0.0',
}));

function collectForegroundChanges(appStates) {
  const changes = [];
  AppState.currentState = 'active';
  phone.onForegroundChange(isForeground => changes.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  for (const appState of appStates) {
    AppState.currentState = appState;
    emitChange(appState);
  }
  return changes;
}

test('a biometric prompt is not a foreground change', () => {
  expect(collectForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('leaving and reopening the app are one change each', () => {
  expect(
    collectForegroundChanges(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])(
  'the color scheme %s sets the appearance %s',
  (scheme, expectedAppearance) => {
    phone.setColorScheme(scheme);
    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(
      expectedAppearance,
    );
  },
);

test.each([
  ['Work phone', 'Work phone'],
  ['iPhone', 'Model 16'],
  ['unknown', 'Model 16'],
])('the device name "%s" gives "%s"', async (deviceName, expectedName) => {
  DeviceInfo.getDeviceName.mockResolvedValue(deviceName);
  expect(await phone.getPhoneName()).toBe(expectedName);
});
