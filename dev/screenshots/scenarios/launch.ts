import { addDevice, addTypicalData } from '../sampleState';
import type { Scenario } from '../scenario';

export const LAUNCH_SCENARIOS: Scenario[] = [
  ...(['loading', 'unreadableData', 'newerData'] as const).map(
    (launchStatus): Scenario => ({
      name: `launch-${launchStatus}`,
      isMainScreen: launchStatus === 'unreadableData',
      prepareState(state) {
        state.app.launchStatus = launchStatus;
      },
    }),
  ),
  {
    name: 'launch-crash',
    // Formatting an invalid time throws during render.
    prepareState: state => addDevice(state, { lastUnlockAt: NaN }),
  },
  {
    name: 'launch-unsavedState',
    prepareState(state) {
      addTypicalData(state);
      state.app.hasUnsavedState = true;
    },
  },
];
