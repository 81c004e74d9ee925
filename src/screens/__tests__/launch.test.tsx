import {
  addDevice,
  SAMPLE_DEVICE_ID,
} from '../../../dev/screenshots/sampleState';
import { unsavedStateChanged } from '../../store/slices/appSlice';
import { deviceUpdated } from '../../store/slices/devicesSlice';
import {
  expectAlert,
  expectHeading,
  pressControl,
  renderScreens,
} from './screenTestUtils';

it.each([
  ['unreadableData', 'Can’t read your data'],
  ['newerData', 'Update Unlatch'],
])('explains the launch status %s', async (launchStatus, heading) => {
  await renderScreens(state => {
    state.app.launchStatus = launchStatus;
  });
  expectHeading(heading);
});

it("starts in the phone's language", async () => {
  await renderScreens(undefined, ({ services }) => {
    services.phone.languageTags = ['de-AT'];
  });
  expectHeading('Geräte');
});

it('warns about a failed storage write', async () => {
  const { dispatchAction } = await renderScreens();
  await dispatchAction(unsavedStateChanged(true));
  expectAlert('Changes not saved');
});

describe('an error during render', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  /** Formatting the invalid time throws a RangeError. */
  function renderInvalidDevice() {
    return renderScreens(state => {
      state.settings.crashReports = true;
      addDevice(state, { lastUnlockAt: NaN });
    });
  }

  it('is recorded', async () => {
    const { store } = await renderInvalidDevice();
    expect(store.getState().crashReports[0].description).toContain(
      'RangeError',
    );
  });

  it('offers to render the app again', async () => {
    const { dispatchAction } = await renderInvalidDevice();
    await dispatchAction(
      deviceUpdated({
        deviceId: SAMPLE_DEVICE_ID,
        changes: { lastUnlockAt: 0 },
      }),
    );
    await pressControl('Try again');
    expectHeading('Devices');
  });
});
