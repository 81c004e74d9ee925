import { screen } from '@testing-library/react-native';
import {
  addDevice,
  SAMPLE_ACCOUNT,
} from '../../../dev/screenshots/sampleState';
import { DARK_THEME } from '../../constants/theme';
import { CloudError } from '../../services/cloudService';
import {
  expectAlert,
  expectHeading,
  pressControl,
  renderScreens,
} from './screenTestUtils';

async function openSettings(prepareState?) {
  const fixture = await renderScreens(prepareState);
  await pressControl('Settings');
  return fixture;
}

async function openAccount() {
  const fixture = await openSettings(state => {
    state.account = SAMPLE_ACCOUNT;
  });
  await pressControl('Cloud account');
  return fixture;
}

it("opens the store's subscription page", async () => {
  const { services } = await openSettings();
  await pressControl('Manage subscription');
  expect(services.billing.managementOpenCount).toBe(1);
});

it('leads to the paywall without a subscription', async () => {
  await openSettings(state => {
    state.entitlement.active = false;
  });
  await pressControl('No subscription');
  expectHeading('Skip the password');
});

it('leads to the system settings when notifications are blocked', async () => {
  const { services } = await openSettings(state => {
    addDevice(state, { mode: 'cloud' });
    state.app.permissions.notifications = 'blocked';
  });
  await pressControl('Turn on in Settings');
  expect(services.phone.systemSettingsOpenCount).toBe(1);
});

it('applies the selected theme', async () => {
  await openSettings();
  await pressControl('Appearance');
  await pressControl('Dark', 'radio');
  expect(screen.getByText('Light')).toHaveStyle({
    color: DARK_THEME.colors.text,
  });
});

it('passes the selected theme to the OS', async () => {
  const { services } = await openSettings();
  await pressControl('Appearance');
  await pressControl('Dark', 'radio');
  expect(services.phone.colorScheme).toBe('dark');
});

it('applies the selected language', async () => {
  await openSettings();
  await pressControl('Language');
  await pressControl('Deutsch', 'radio');
  await pressControl('Zurück');
  expectHeading('Einstellungen');
});

it('returns to Settings after sign-out', async () => {
  await openAccount();
  await pressControl('Sign out of Cloud');
  await pressControl('Sign out');
  expect(screen.getByText(/^Not signed in/)).toBeOnTheScreen();
});

it('reports a failed account deletion', async () => {
  const { cloud } = await openAccount();
  cloud.deleteAccount = () =>
    Promise.reject(new CloudError('unreachable', 'offline'));
  await pressControl('Delete account');
  await pressControl('Delete');
  expectAlert('Can’t reach Cloud');
});
