import { screen } from '@testing-library/react-native';
import {
  findButton,
  pressButton,
  queryButton,
  selectRadio,
  toggleSwitch,
} from '../support/screens/controls';
import { openTab } from '../support/screens/flows';
import { renderPairedApp } from '../support/screens/pairedPhone';
import { renderApp, restartApp } from '../support/screens/renderApp';

test('the theme survives a restart', async () => {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton(/^Appearance/);
  await selectRadio('Dark');

  await restartApp(services);
  await openTab('Settings');

  expect(await findButton(/^Appearance/)).toHaveTextContent(/Dark/);
});

test('the language applies to the biometric prompt after a restart', async () => {
  const { services, companion } = await renderPairedApp({
    deviceSettings: { directUnlock: true },
  });
  await openTab('Settings');
  await pressButton(/^Language/);
  await selectRadio('Deutsch');

  await restartApp(services);
  await companion.raiseRequest({ kind: 'lock' }).result;

  expect(services.keychain.prompts).toMatchObject([
    { cancelLabel: 'Abbrechen' },
  ]);
});

test('crash reports are off by default and record nothing', async () => {
  const services = await renderApp();

  services.uncaughtErrors.emit(new RangeError('index is out of range'));
  await openTab('Settings');

  expect(
    screen.getByRole('switch', { name: 'Crash reports' }),
  ).not.toBeChecked();
  expect(queryButton(/^Share crash reports/)).toBeNull();
});

test('with crash reports on, an uncaught error can be shared after a restart', async () => {
  const services = await renderApp();
  await openTab('Settings');
  await toggleSwitch('Crash reports');
  services.uncaughtErrors.emit(new RangeError('index is out of range'));

  await restartApp(services);
  await openTab('Settings');
  await pressButton(/^Share crash reports/);

  expect(services.phone.sharedTexts).toEqual([
    expect.stringContaining('RangeError'),
  ]);
});
