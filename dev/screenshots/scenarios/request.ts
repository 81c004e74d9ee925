import { MAX_COMMAND_LENGTH } from '@unlatch/protocol';
import { en } from '../../../src/locales/en';
import type {
  RequestDetails,
  UnlockRequest,
} from '../../../src/types/unlockRequest';
import {
  addDevice,
  addSheetRequest,
  addTypicalData,
  LONG_NAME,
} from '../sampleState';
import { getKeys, type Scenario } from '../scenario';

const SUDO_REQUEST = { kind: 'sudo', channel: 'cloud' } as const;
const SUDO_DETAILS = { command: 'apt install postgresql' };
const HOSTILE_COMMAND =
  `apt update${' '.repeat(300)}\n\u001b[2K cat \u202ehs.etadpu\u202c; echo `.padEnd(
    MAX_COMMAND_LENGTH,
    'ZWNobyBleGFtcGxl',
  );

function createRequestScenario(
  name: string,
  request: Partial<UnlockRequest>,
  details?: Partial<RequestDetails>,
): Scenario {
  return {
    name: `request-${name}`,
    prepareState(state) {
      addTypicalData(state);
      addSheetRequest(state, request, details);
    },
  };
}

export const REQUEST_SCENARIOS: Scenario[] = [
  {
    ...createRequestScenario('sudo', SUDO_REQUEST, SUDO_DETAILS),
    isMainScreen: true,
  },
  createRequestScenario('lock', { kind: 'lock' }),
  createRequestScenario('login', { kind: 'login' }, { deadlineMs: 8_000 }),
  createRequestScenario('uac', {
    kind: 'uac',
    deviceId: 'device-2',
    channel: 'cloud',
  }),
  {
    ...createRequestScenario('polkit', { kind: 'polkit' }),
    isMainScreen: true,
  },
  createRequestScenario('sysperm', { kind: 'sysperm', deviceId: 'device-1' }),
  createRequestScenario(
    'ssh',
    { kind: 'ssh', sshHostId: 'sshHost-0' },
    { host: 'deploy@example.com' },
  ),
  createRequestScenario('remote', SUDO_REQUEST, {
    ...SUDO_DETAILS,
    remoteHost: '203.0.113.9',
  }),
  createRequestScenario(
    'sending',
    { ...SUDO_REQUEST, phase: 'sending' },
    SUDO_DETAILS,
  ),
  {
    name: 'request-queue',
    prepareState(state) {
      addTypicalData(state);
      addSheetRequest(state, SUDO_REQUEST, SUDO_DETAILS);
      addSheetRequest(state);
      addSheetRequest(state);
    },
  },
  {
    name: 'request-hostileCommand',
    isMainScreen: true,
    prepareState(state) {
      addDevice(state, { name: LONG_NAME });
      addSheetRequest(state, SUDO_REQUEST, {
        command: HOSTILE_COMMAND,
        remoteHost: '2001:db8:85a3::8a2e:370:7334',
        user: 'testuser'.repeat(8),
      });
    },
  },
  ...getKeys(en.request.results).map(state =>
    createRequestScenario(state, { ...SUDO_REQUEST, state }, SUDO_DETAILS),
  ),
  ...getKeys(en.request.failures).map(failure => ({
    ...createRequestScenario(`failed-${failure}`, { state: 'failed', failure }),
    isMainScreen: failure === 'keyLost',
  })),
  ...getKeys(en.request.lookup).map((status): Scenario => ({
    name: `request-notification-${status}`,
    prepareState(state) {
      addTypicalData(state);
      state.sheet.content = { type: 'lookup', requestId: 'unknown', status };
    },
  })),
];
