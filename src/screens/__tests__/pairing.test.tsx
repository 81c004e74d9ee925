import { act, screen } from '@testing-library/react-native';
import {
  addDevice,
  SAMPLE_DEVICE_ID,
} from '../../../dev/screenshots/sampleState';
import { foregroundChanged } from '../../store/slices/appSlice';
import { pairingStepChanged } from '../../store/slices/pairingSlice';
import {
  expectAlert,
  expectHeading,
  fillField,
  pressControl,
  renderScreens,
} from './screenTestUtils';

async function openInstallStep(osName = 'Linux') {
  const fixture = await renderScreens(addDevice);
  await pressControl('Pair a computer');
  await pressControl(osName, 'radio');
  await pressControl('Continue');
  return fixture;
}

async function openScanner() {
  const fixture = await openInstallStep();
  await pressControl('Scan the QR code');
  return fixture;
}

it.each([
  ['Linux', 'sudo unlatch pair'],
  ['macOS', 'sudo unlatch pair'],
  ['Windows', 'unlatch pair'],
])('shows the pairing command for %s', async (osName, command) => {
  await openInstallStep(osName);
  expect(screen.getByText(command)).toBeOnTheScreen();
});

it('shares the download link', async () => {
  const { services } = await openInstallStep();
  await pressControl('Share the link');
  expect(services.phone.sharedTexts).toEqual([services.getLinkUrl('download')]);
});

it('continues once biometrics were enrolled in the system settings', async () => {
  const { services, dispatchAction } = await renderScreens();
  services.keychain.biometricStatus.availability = 'notEnrolled';
  await pressControl('Pair a computer');
  expectHeading('Set up Face ID first');

  await dispatchAction(foregroundChanged(false));
  services.keychain.biometricStatus.availability = 'available';
  await dispatchAction(foregroundChanged(true));
  expectHeading('Which computer?');
});

it('stops the camera in the background', async () => {
  const { services, dispatchAction } = await openScanner();
  expect(services.camera.isActive).toBe(true);
  await dispatchAction(foregroundChanged(false));
  expect(services.camera.isActive).toBe(false);
});

it('reports a camera error', async () => {
  const { services } = await openScanner();
  act(() => services.camera.emitError());
  expectHeading('The camera didn’t start');
});

it('names the problem with a typed code', async () => {
  await openScanner();
  await pressControl('Enter code manually');
  await fillField('Pairing code', '7K3M');
  await pressControl('Connect');
  expectAlert('The code has 16 letters and digits');
});

it('keeps the typed code after a failed attempt', async () => {
  const { dispatchAction } = await openScanner();
  await pressControl('Enter code manually');
  await fillField('Pairing code', '7K3M-0Q1X-Z9B4-TVH2');
  await dispatchAction(
    pairingStepChanged({ step: 'failed', failure: 'codeNotFound' }),
  );
  await pressControl('Try again');
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue(
    '7K3M-0Q1X-Z9B4-TVH2',
  );
});

it('cancels the attempt when the owner leaves', async () => {
  const { dispatchAction, store } = await openScanner();
  await dispatchAction(pairingStepChanged({ step: 'connecting' }));
  await pressControl('Back');
  expect(store.getState().pairing.step).toBe('idle');
});

it('leaves the whole flow on Back after a pairing', async () => {
  const { dispatchAction } = await openScanner();
  await dispatchAction(
    pairingStepChanged({
      step: 'paired',
      deviceId: SAMPLE_DEVICE_ID,
      hasDuplicateName: false,
    }),
  );
  await pressControl('Back');
  expectHeading('Devices');
});
