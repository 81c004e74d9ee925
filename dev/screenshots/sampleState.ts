import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { rootReducer, type RootState } from '../../src/store/rootReducer';
import {
  INITIAL_DEVICE_CONNECTION,
  type DeviceConnection,
} from '../../src/store/slices/connectionsSlice';
import type { Account } from '../../src/types/account';
import type { Device, SshHost } from '../../src/types/device';
import type {
  RequestDetails,
  UnlockRequest,
} from '../../src/types/unlockRequest';

/** 9:41 in the local time zone, so that formatted times are the same everywhere. */
export const SAMPLE_NOW_MS = new Date(2027, 2, 9, 9, 41).getTime();
export const SAMPLE_DEVICE_ID = 'device-0';
/** A name of the maximum length. */
export const LONG_NAME = 'Rendering workstation in the back office';

export const SAMPLE_ACCOUNT: Account = {
  userId: 'owner',
  email: 'owner@example.com',
  serverTimeOffsetMs: 0,
  signedInAt: SAMPLE_NOW_MS,
};

/** Returns the state of a launched app with a subscription and no devices. */
export function createLaunchedState(): RootState {
  const state = rootReducer(undefined, { type: 'initialize' });
  return {
    ...state,
    app: {
      ...state.app,
      launchStatus: 'ready',
      biometrics: { sensor: 'faceId', availability: 'available' },
      permissions: { camera: 'undetermined', notifications: 'granted' },
    },
    connections: { ...state.connections, network: { type: 'wifi' } },
    entitlement: {
      active: true,
      plan: 'yearly',
      expiresAt: SAMPLE_NOW_MS + 200 * millisecondsInDay,
      checkedAt: SAMPLE_NOW_MS,
      cacheAgeMs: 0,
      lastReading: { epochMs: SAMPLE_NOW_MS, monotonicMs: 0 },
    },
  };
}

/** Like the other `add` functions, this one changes `state`, which must be an Immer draft. */
export function addDevice(
  state: RootState,
  overrides: Partial<Device> = {},
  connection: Partial<DeviceConnection> = {},
): string {
  const id = `device-${state.devices.length}`;
  const mode = overrides.mode ?? 'wifi';
  state.devices.push({
    id,
    name: 'Workstation',
    os: 'linux',
    mode,
    companionId: `companion-${id}`,
    channelKeyRef: `channelKey-${id}`,
    unlockKeyRef: `unlockKey-${id}`,
    isUnlockKeyLost: false,
    lanPort: 47820,
    addresses: [],
    macAddress: '00:00:5E:00:53:2A',
    broadcastAddr: '192.0.2.255',
    isWakeAddressCustom: false,
    directUnlock: false,
    sequences: { configure: 1, startUnlock: 0, wake: 0 },
    synced: { sequence: 1, mode },
    isPasswordStale: false,
    sshHostIdsWithPassword: ['sshHost-0'],
    createdAt: SAMPLE_NOW_MS,
    ...overrides,
  });
  state.connections.byDeviceId[id] = {
    ...INITIAL_DEVICE_CONNECTION,
    presence: 'online',
    ...connection,
  };
  if (mode === 'cloud') {
    state.account = SAMPLE_ACCOUNT;
  }
  return id;
}

/** Only the first host has a stored password. */
export function addSshHost(
  state: RootState,
  overrides: Partial<SshHost> = {},
): string {
  const id = `sshHost-${state.sshHosts.length}`;
  state.sshHosts.push({
    id,
    deviceId: SAMPLE_DEVICE_ID,
    label: 'Production',
    hostname: 'example.com',
    user: 'deploy',
    configureSequence: 1,
    createdAt: SAMPLE_NOW_MS,
    ...overrides,
  });
  return id;
}

export function addHistoryRequest(
  state: RootState,
  ageMs: number,
  overrides: Partial<UnlockRequest> = {},
): UnlockRequest {
  const createdAt = SAMPLE_NOW_MS - ageMs;
  const request: UnlockRequest = {
    id: `request-${state.history.length}`,
    deviceId: SAMPLE_DEVICE_ID,
    kind: 'lock',
    state: 'approved',
    phase: 'waiting',
    nonce: `nonce-${state.history.length}`,
    channel: 'wifi',
    createdAt,
    expiresAt: createdAt + millisecondsInMinute,
    ...overrides,
  };
  state.history.push(request);
  return request;
}

/** Shows the request on the sheet, or queues it behind the one that is already there. */
export function addSheetRequest(
  state: RootState,
  overrides: Partial<UnlockRequest> = {},
  details: Partial<RequestDetails> = {},
): void {
  const request = addHistoryRequest(state, 0, {
    state: 'pending',
    ...overrides,
  });
  const entry = {
    requestId: request.id,
    deviceId: request.deviceId,
    details: {
      user: 'testuser',
      publicKey: '',
      deadlineMs: 47_000,
      ...details,
    },
  };
  if (request.state === 'pending') {
    state.sheet.queue.push(entry);
  }
  state.sheet.content ??= { type: 'request', ...entry };
}

/** Adds three computers, an SSH host and two days of requests. */
export function addTypicalData(state: RootState): void {
  addDevice(state, {
    mode: 'cloud',
    lastUnlockAt: SAMPLE_NOW_MS - 4 * millisecondsInMinute,
  });
  const macId = addDevice(state, {
    name: 'MacBook Air',
    os: 'macos',
    lastUnlockAt: SAMPLE_NOW_MS - 15 * millisecondsInHour,
  });
  const windowsId = addDevice(
    state,
    {
      name: 'Gaming PC',
      os: 'windows',
      mode: 'cloud',
      lastUnlockAt: SAMPLE_NOW_MS - 3 * millisecondsInDay,
    },
    { presence: 'offline' },
  );
  const requestsByAgeInMinutes: [number, Partial<UnlockRequest>][] = [
    [4, { kind: 'sudo' }],
    [29, { kind: 'ssh', sshHostId: addSshHost(state) }],
    [457, { kind: 'uac', state: 'denied', deviceId: windowsId }],
    [921, { kind: 'lock', deviceId: macId }],
    [1486, { kind: 'login', state: 'expired' }],
    [1500, { kind: 'polkit', state: 'cancelled' }],
    [1533, { kind: 'sysperm', state: 'failed', deviceId: macId }],
    [4320, { kind: 'login', deviceId: windowsId }],
  ];
  for (const [ageInMinutes, request] of requestsByAgeInMinutes) {
    addHistoryRequest(state, ageInMinutes * millisecondsInMinute, request);
  }
}
