import { screen } from '@testing-library/react-native';
import { MAX_DEVICE_COUNT } from '@unlatch/protocol';
import { millisecondsInHour } from 'date-fns/constants';
import {
  addDevice,
  addHistoryRequest,
  addSheetRequest,
} from '../../../dev/screenshots/sampleState';
import { CountdownText } from '../../components/CountdownText';
import { CountdownRing } from '../../components/request/CountdownRing';
import { MAX_HISTORY_LENGTH } from '../../constants/limits';
import { TAP_GUARD_DURATION_MS } from '../../hooks/useTapGuard';
import { expectHeading, pressControl, renderScreens } from './screenTestUtils';

function fillToCapacity(state) {
  while (state.devices.length < MAX_DEVICE_COUNT) {
    addDevice(state, { name: `Computer ${state.devices.length}` });
  }
  while (state.history.length < MAX_HISTORY_LENGTH) {
    addHistoryRequest(state, state.history.length * millisecondsInHour);
  }
}

function findAllElements(root) {
  return root.findAll(() => true);
}

describe('with 10 devices and 200 requests', () => {
  it('mounts only the first device cards', async () => {
    await renderScreens(fillToCapacity);
    expect(
      screen.getAllByRole('button', { name: /^Computer \d,/ }).length,
    ).toBeLessThan(MAX_DEVICE_COUNT);
  });

  it('mounts only the first activity rows', async () => {
    await renderScreens(fillToCapacity);
    await pressControl('Activity');
    expect(screen.getAllByRole('listitem').length).toBeLessThan(20);
  });

  it('re-renders only the countdown on a tick', async () => {
    const { advanceTime } = await renderScreens(state => {
      addSheetRequest(state);
      fillToCapacity(state);
    });
    await advanceTime(TAP_GUARD_DURATION_MS);
    // An element receives a new props object whenever its parent renders.
    const propsByElement = new Map(
      findAllElements(screen.root).map(element => [element, element.props]),
    );

    await advanceTime(1_000);

    const renderedElements = findAllElements(screen.root).filter(
      element => element.props !== propsByElement.get(element),
    );
    const countdownElements = [CountdownText, CountdownRing].flatMap(type =>
      findAllElements(screen.root.findByType(type)),
    );
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(
      renderedElements
        .filter(element => !countdownElements.includes(element))
        .map(element => element.type),
    ).toEqual([]);
  });

  it('explains the device limit before pairing starts', async () => {
    await renderScreens(fillToCapacity);
    await pressControl('Pair a computer');
    expectHeading('You’ve paired 10 computers');
  });
});
