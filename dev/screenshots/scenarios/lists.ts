import { millisecondsInDay } from 'date-fns/constants';
import { en } from '../../../src/locales/en';
import {
  addDevice,
  addHistoryRequest,
  addSheetRequest,
  addSshHost,
  addTypicalData,
  LONG_NAME,
  SAMPLE_DEVICE_ID,
  SAMPLE_NOW_MS,
} from '../sampleState';
import { getKeys, type Scenario } from '../scenario';

const NOTICE_CODES = getKeys(en.notices).filter(key => key !== 'actions');

export const LIST_SCENARIOS: Scenario[] = [
  { name: 'devices-empty', isMainScreen: true },
  { name: 'devices-list', isMainScreen: true, prepareState: addTypicalData },
  {
    name: 'devices-swipe',
    isMainScreen: true,
    prepareState: addTypicalData,
    interact: driver => driver.swipeCardLeft('MacBook Air'),
  },
  {
    name: 'devices-statuses',
    isMainScreen: true,
    height: 1060,
    prepareState(state) {
      addDevice(
        state,
        { name: LONG_NAME, lastUnlockAt: SAMPLE_NOW_MS },
        { isStartingUnlock: true },
      );
      addDevice(
        state,
        { name: 'W'.repeat(40), os: 'windows' },
        { presence: 'offline', isWaking: true },
      );
      addDevice(state, {
        name: 'Mac mini',
        os: 'macos',
        isPasswordStale: true,
      });
      addDevice(
        state,
        { name: 'Laptop', isUnlockKeyLost: true },
        { presence: 'offline' },
      );
      addDevice(state, { name: 'Home server' }, { presence: 'checking' });
    },
  },
  ...(['none', 'cellular'] as const).map((type): Scenario => ({
    name: `devices-network-${type}`,
    prepareState(state) {
      addDevice(state, {}, { presence: 'offline' });
      state.connections.network = { type };
    },
  })),
  {
    name: 'devices-cloudOffline',
    prepareState(state) {
      addTypicalData(state);
      state.connections.relayStatus = 'offline';
    },
  },
  {
    name: 'devices-signedOut',
    prepareState(state) {
      addTypicalData(state);
      state.account = null;
    },
  },
  {
    name: 'devices-waitingRequest',
    prepareState(state) {
      addTypicalData(state);
      addSheetRequest(state);
      state.sheet.content = null;
    },
  },
  ...NOTICE_CODES.map((code): Scenario => ({
    name: `notice-${code}`,
    isMainScreen: code === 'wakeNeedsNetwork',
    prepareState(state) {
      if (code !== 'noDevice') {
        addTypicalData(state);
      }
      state.app.notice = {
        code,
        deviceId: SAMPLE_DEVICE_ID,
        deviceName: 'Workstation',
      };
    },
  })),
  {
    name: 'activity-empty',
    interact: driver => driver.pressControl('activity.title', 'tab'),
  },
  {
    name: 'activity-list',
    isMainScreen: true,
    prepareState: addTypicalData,
    interact: driver => driver.pressControl('activity.title', 'tab'),
  },
  {
    name: 'activity-longNames',
    prepareState(state) {
      addDevice(state, { name: LONG_NAME });
      addDevice(state);
      addHistoryRequest(state, 0, {
        kind: 'ssh',
        state: 'pending',
        sshHostId: addSshHost(state, { label: LONG_NAME }),
      });
      addHistoryRequest(state, millisecondsInDay, {
        state: 'failed',
        failure: 'biometricsLockedOut',
      });
      addHistoryRequest(state, 3 * millisecondsInDay, {
        kind: 'sysperm',
        state: 'cancelled',
      });
    },
    interact: driver => driver.pressControl('activity.title', 'tab'),
  },
];
