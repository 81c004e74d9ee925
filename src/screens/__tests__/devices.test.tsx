import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  addDevice,
  SAMPLE_DEVICE_ID,
  SAMPLE_NOW_MS,
} from '../../../dev/screenshots/sampleState';
import { paywallOpened } from '../../store/slices/appSlice';
import {
  expectAlert,
  expectHeading,
  getButton,
  pressControl,
  renderScreens,
} from './screenTestUtils';

function renderNotice(code) {
  return renderScreens(state => {
    addDevice(state);
    state.app.notice = {
      code,
      deviceId: SAMPLE_DEVICE_ID,
      deviceName: 'Workstation',
    };
  });
}

it("names the phone's sensor in the empty state", async () => {
  await renderScreens(state => {
    state.app.biometrics.sensor = 'fingerprint';
  });
  expect(screen.getByText(/unlock it with your fingerprint/)).toBeOnTheScreen();
});

it('keeps the time of the last unlock current', async () => {
  const { advanceTime } = await renderScreens(state =>
    addDevice(state, { lastUnlockAt: SAMPLE_NOW_MS }),
  );
  expect(getButton(/Unlocked just now/)).toBeOnTheScreen();
  await advanceTime(2 * millisecondsInMinute);
  expect(getButton(/Unlocked 2 minutes ago/)).toBeOnTheScreen();
});

it.each([
  ['none', 'You’re offline'],
  ['cellular', 'You’re on mobile data'],
])(
  'explains an offline Wi-Fi device on the network type %s',
  async (type, message) => {
    await renderScreens(state => {
      addDevice(state, {}, { presence: 'offline' });
      state.connections.network = { type };
    });
    expectAlert(message);
  },
);

it('reports that the relay is offline', async () => {
  await renderScreens(state => {
    addDevice(state, { mode: 'cloud' });
    state.connections.relayStatus = 'offline';
  });
  expectAlert('Cloud is offline');
});

it('offers sign-in for a Cloud device after the session has ended', async () => {
  await renderScreens(state => {
    addDevice(state, { mode: 'cloud' });
    state.account = null;
  });
  await pressControl('Sign in');
  expectHeading('Sign in to use Cloud');
});

describe('a notice', () => {
  it.each([
    ['awake', 'Workstation is awake'],
    ['notLocked', 'Workstation isn’t locked'],
  ])('with the code %s disappears by itself', async (code, title) => {
    const { advanceTime } = await renderNotice(code);
    expectAlert(title);
    await advanceTime(millisecondsInMinute);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('with advice stays until it is dismissed', async () => {
    const { advanceTime } = await renderNotice('wakeTimedOut');
    await advanceTime(millisecondsInMinute);
    await pressControl('Dismiss');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('disappears when the owner opens another screen', async () => {
    await renderNotice('wakeTimedOut');
    await pressControl(/^Workstation,/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not cover the paywall', async () => {
    const { dispatchAction } = await renderNotice('wakeTimedOut');
    await dispatchAction(paywallOpened());
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('about missing wake addresses leads to their fields', async () => {
    await renderNotice('wakeNotConfigured');
    await pressControl('Add addresses');
    expectHeading('Wake on LAN');
  });
});
