import { screen } from '@testing-library/react-native';
import { MAX_SSH_HOST_COUNT } from '@unlatch/protocol';
import {
  addDevice,
  addSshHost,
  SAMPLE_DEVICE_ID,
} from '../../../dev/screenshots/sampleState';
import { deviceRemoved } from '../../store/slices/sharedActions';
import {
  expectAlert,
  expectHeading,
  fillField,
  getButton,
  pressControl,
  renderScreens,
} from './screenTestUtils';

async function openHostList({ hostCount = 1, os = 'linux' } = {}) {
  const fixture = await renderScreens(state => {
    addDevice(state, { os });
    while (state.sshHosts.length < hostCount) {
      addSshHost(state, { label: `Host ${state.sshHosts.length}` });
    }
  });
  await pressControl(/^Workstation,/);
  return fixture;
}

async function submitNewHost(label) {
  await pressControl('Add a host');
  await fillField('Label', label);
  await fillField('Hostname', 'staging.example.com');
  await fillField('User', 'testuser');
  await pressControl('Save');
}

it('lists a new host as waiting for the computer', async () => {
  await openHostList();
  await submitNewHost('Staging');
  expect(getButton('Staging')).toBeOnTheScreen();
  expect(
    screen.getByText('Syncs when the computer is online'),
  ).toBeOnTheScreen();
});

it('rejects a label that is in use', async () => {
  await openHostList();
  await submitNewHost('host 0');
  expectAlert('This name is already in use');
});

it('lists an edited host under its new label', async () => {
  await openHostList();
  await pressControl('Host 0');
  await fillField('Label', 'Backup');
  await pressControl('Save');
  expect(getButton('Backup')).toBeOnTheScreen();
});

it('returns to the list after deleting a host with unsaved edits', async () => {
  await openHostList();
  await pressControl('Host 0');
  await fillField('Label', 'Backup');
  await pressControl('Delete this host');
  await pressControl('Delete');
  expectHeading('SSH hosts');
  expect(screen.queryByText('Host 0')).toBeNull();
});

it('asks before leaving a host with unsaved edits', async () => {
  await openHostList();
  await pressControl('Add a host');
  await fillField('Label', 'Staging');
  await pressControl('Back');
  expectHeading('Discard your changes?');
});

it('returns to Devices when the computer unpairs during an edit', async () => {
  const { dispatchAction } = await openHostList();
  await pressControl('Host 0');
  await dispatchAction(deviceRemoved({ deviceId: SAMPLE_DEVICE_ID }));
  expectHeading('No computers yet');
});

it('shows the command for a host without a password', async () => {
  await openHostList({ hostCount: 2 });
  expect(
    screen.getByText('unlatch ssh set-password deploy@example.com'),
  ).toBeOnTheScreen();
});

it('replaces Add a host with an explanation at the limit', async () => {
  await openHostList({ hostCount: MAX_SSH_HOST_COUNT });
  expect(screen.queryByText('Add a host')).toBeNull();
  expect(screen.getByText(/up to 20 hosts/)).toBeOnTheScreen();
});

it('has no SSH section for Windows', async () => {
  await openHostList({ hostCount: 0, os: 'windows' });
  expect(screen.queryByRole('heading', { name: 'SSH hosts' })).toBeNull();
});
