import type { ParseKeys } from 'i18next';
import { CloudError } from '../../../src/services/cloudService';
import { addTypicalData, SAMPLE_NOW_MS } from '../sampleState';
import type { Scenario } from '../scenario';

/** Opens Settings, then presses the buttons that `buttonKeys` name. */
function createSettingsScenario(
  name: string,
  ...buttonKeys: ParseKeys[]
): Scenario {
  return {
    name: `settings-${name}`,
    prepareState: addTypicalData,
    async interact(driver) {
      await driver.pressControl('settings.title', 'tab');
      for (const buttonKey of buttonKeys) {
        await driver.pressControl(buttonKey);
      }
    },
  };
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  createSettingsScenario('top'),
  {
    ...createSettingsScenario('full'),
    isMainScreen: true,
    height: 1400,
    prepareState(state) {
      addTypicalData(state);
      state.app.permissions.notifications = 'blocked';
      state.settings.crashReports = true;
      state.crashReports.push({
        occurredAt: SAMPLE_NOW_MS,
        appVersion: '1.0.0',
        description: 'TypeError',
      });
    },
  },
  {
    ...createSettingsScenario('noSubscription'),
    prepareState(state) {
      state.entitlement.active = false;
      state.app.permissions.notifications = 'undetermined';
    },
  },
  createSettingsScenario('account', 'settings.account.title'),
  createSettingsScenario(
    'signOut',
    'settings.account.title',
    'settings.signOut.action',
  ),
  {
    ...createSettingsScenario(
      'deleteAccountFailed',
      'settings.account.title',
      'settings.deleteAccount.action',
      'settings.deleteAccount.confirm',
    ),
    beforeRender({ cloud }) {
      cloud.deleteAccount = () =>
        Promise.reject(new CloudError('unreachable', 'unreachable'));
    },
  },
  createSettingsScenario(
    'allDataDeleted',
    'settings.deleteAll.action',
    'settings.deleteAll.confirm',
  ),
  createSettingsScenario('appearance', 'settings.theme.title'),
  createSettingsScenario('language', 'settings.language.title'),
  ...(['ios', 'android'] as const).map((platform): Scenario => ({
    ...createSettingsScenario(`shortcuts-${platform}`, 'shortcuts.title'),
    height: 960,
    prepareState(state) {
      addTypicalData(state);
      state.app.biometrics.sensor =
        platform === 'ios' ? 'faceId' : 'fingerprint';
    },
    beforeRender({ services }) {
      services.phone.platform = platform;
    },
  })),
  {
    ...createSettingsScenario('deleteAll', 'settings.deleteAll.action'),
    isMainScreen: true,
  },
];
