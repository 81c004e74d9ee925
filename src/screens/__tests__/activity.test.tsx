import { screen } from '@testing-library/react-native';
import {
  addDevice,
  addHistoryRequest,
  addTypicalData,
} from '../../../dev/screenshots/sampleState';
import { deviceRemoved } from '../../store/slices/sharedActions';
import { expectHeading, pressControl, renderScreens } from './screenTestUtils';

async function openActivity(prepareState?) {
  const fixture = await renderScreens(prepareState);
  await pressControl('Activity');
  return fixture;
}

it('has an empty state', async () => {
  await openActivity();
  expectHeading('No unlock requests yet');
});

it.each(['Today', 'Yesterday'])('has a section for %s', async heading => {
  await openActivity(addTypicalData);
  expectHeading(heading);
});

it('describes a request by kind, outcome, computer and time', async () => {
  await openActivity(addTypicalData);
  expect(
    screen.getByRole('listitem', {
      name: 'SSH to Production, Approved, Workstation, 9:12 AM',
    }),
  ).toBeOnTheScreen();
});

it('names the cause of a failed request', async () => {
  await openActivity(state => {
    addDevice(state);
    addHistoryRequest(state, 0, { state: 'failed', failure: 'noEntitlement' });
  });
  expect(screen.getByText('Subscription needed')).toBeOnTheScreen();
});

it('filters by computer', async () => {
  await openActivity(addTypicalData);
  await pressControl('Gaming PC', 'radio');
  expect(screen.getAllByRole('listitem', { name: /Gaming PC/ })).toHaveLength(
    2,
  );
  expect(screen.getAllByRole('listitem')).toHaveLength(2);
});

it('clears the filter when its computer is unpaired', async () => {
  const { dispatchAction, store } = await openActivity(addTypicalData);
  const [device] = store.getState().devices;
  await pressControl(device.name, 'radio');
  await dispatchAction(deviceRemoved({ deviceId: device.id }));
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});
