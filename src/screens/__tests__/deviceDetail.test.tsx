import { screen } from '@testing-library/react-native';
import {
  addDevice,
  SAMPLE_DEVICE_ID,
} from '../../../dev/screenshots/sampleState';
import { paywallClosed, paywallOpened } from '../../store/slices/appSlice';
import { deviceUpdated } from '../../store/slices/devicesSlice';
import { deviceRemoved } from '../../store/slices/sharedActions';
import {
  expectAlert,
  expectHeading,
  fillField,
  getButton,
  pressControl,
  renderScreens,
} from './screenTestUtils';

async function openDeviceDetail(deviceOverrides = {}) {
  const fixture = await renderScreens(state => {
    addDevice(state, deviceOverrides);
    addDevice(state, { name: 'Laptop' });
  });
  await pressControl(/^Workstation,/);
  return { ...fixture, getDevice: () => fixture.store.getState().devices[0] };
}

describe('the form', () => {
  it('disables Save until a field changes', async () => {
    await openDeviceDetail();
    expect(getButton('Save')).toBeDisabled();
  });

  it('saves the edited fields', async () => {
    const { getDevice } = await openDeviceDetail();
    await fillField('Name', 'Office');
    await pressControl('Direct unlock', 'switch');
    await pressControl('Save');
    expect(getDevice()).toMatchObject({ name: 'Office', directUnlock: true });
  });

  it('confirms a save', async () => {
    await openDeviceDetail();
    await fillField('Name', ' Office ');
    await pressControl('Save');
    expect(getButton('Saved')).toBeDisabled();
  });

  it('shows the normalized MAC address after a save', async () => {
    await openDeviceDetail();
    await fillField('MAC address', 'aa-bb-cc-dd-ee-ff');
    await pressControl('Save');
    expect(screen.getByLabelText('MAC address')).toHaveDisplayValue(
      'AA:BB:CC:DD:EE:FF',
    );
  });

  it('explains that Wake ignores an unsaved address', async () => {
    await openDeviceDetail();
    await fillField('MAC address', 'AA:BB:CC:DD:EE:FF');
    expect(screen.getByText(/once you tap Save/)).toBeOnTheScreen();
  });

  it("rejects another device's name", async () => {
    await openDeviceDetail();
    await fillField('Name', 'laptop');
    expectAlert('This name is already in use');
  });

  it('enables Save again once an error is corrected', async () => {
    await openDeviceDetail();
    await fillField('Name', '');
    await fillField('Name', 'Office');
    expect(getButton('Save')).toBeEnabled();
  });

  it('merges an edit with an address that the companion reports meanwhile', async () => {
    const { dispatchAction, getDevice } = await openDeviceDetail();
    await fillField('Name', 'Office');
    await dispatchAction(
      deviceUpdated({
        deviceId: SAMPLE_DEVICE_ID,
        changes: { broadcastAddr: '198.51.100.255' },
      }),
    );
    await pressControl('Save');
    expect(getDevice()).toMatchObject({
      name: 'Office',
      broadcastAddr: '198.51.100.255',
    });
  });

  it('keeps its edits while the paywall is open', async () => {
    const { dispatchAction } = await openDeviceDetail();
    await fillField('Name', 'Office');
    await dispatchAction(paywallOpened());
    await dispatchAction(paywallClosed());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
  });
});

describe('leaving', () => {
  it('does not ask without edits', async () => {
    await openDeviceDetail();
    await pressControl('Back');
    expectHeading('Devices');
  });

  it('keeps the edits after Keep editing', async () => {
    await openDeviceDetail();
    await fillField('Name', 'Office');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
  });

  it('drops the edits after Discard changes', async () => {
    await openDeviceDetail();
    await fillField('Name', 'Office');
    await pressControl('Back');
    await pressControl('Discard changes');
    expect(getButton(/^Workstation,/)).toBeOnTheScreen();
  });

  it('happens without a question when the computer unpairs during an edit', async () => {
    const { dispatchAction } = await openDeviceDetail();
    await fillField('Name', 'Office');
    await dispatchAction(deviceRemoved({ deviceId: SAMPLE_DEVICE_ID }));
    expectHeading('Devices');
  });
});

describe('advice', () => {
  it.each([
    ['linux', 'sudo unlatch set-password'],
    ['windows', 'unlatch set-password'],
  ])('for a stale password on %s offers "%s"', async (os, command) => {
    const { services } = await openDeviceDetail({ os, isPasswordStale: true });
    await pressControl(`Copy ${command}`);
    expect(services.phone.clipboardText).toBe(command);
  });

  it('for a lost key offers to pair again', async () => {
    await openDeviceDetail({ isUnlockKeyLost: true });
    await pressControl('Pair again');
    expectHeading('Which computer?');
  });
});

it('keeps the device when Unpair is cancelled', async () => {
  const { getDevice } = await openDeviceDetail();
  await pressControl('Unpair this computer');
  await pressControl('Cancel');
  expect(getDevice().id).toBe(SAMPLE_DEVICE_ID);
});
