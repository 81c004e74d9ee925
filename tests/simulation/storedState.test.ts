import { selectIsKeyLost } from '../../src/store/selectors/deviceSelectors';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { STORAGE_KEY } from '../../src/store/statePersistence';
import { recordError } from '../../src/store/thunks/crashThunks';
import { deleteAllData } from '../../src/store/thunks/dataThunks';
import { saveDevice } from '../../src/store/thunks/deviceThunks';
import { startApp } from '../../src/store/thunks/lifecycleThunks';
import { saveState } from '../../src/store/thunks/saveThunks';
import formatOne from './fixtures/storedStateFormat1.json';
import { PASSWORD } from './support/simulatedComputer';
import {
  attemptUnlock,
  startPairedSimulation,
  startSimulation,
} from './support/simulation';

/** redux-persist serializes each slice separately. */
function serializeSlices(slices) {
  return JSON.stringify(
    Object.fromEntries(
      Object.entries(slices).map(([name, slice]) => [
        name,
        JSON.stringify(slice),
      ]),
    ),
  );
}

async function launchWithStoredValue(storedValue) {
  const context = await startSimulation();
  const { computer, phone } = context;
  await Promise.all([phone.quitApp(), computer.stopDaemon()]);
  computer.storedState = formatOne.companion;
  computer.startDaemon();
  Object.entries(formatOne.keychain).forEach(([name, item]) =>
    phone.keychain.items.set(name, item),
  );
  phone.storage.items.set(STORAGE_KEY, storedValue);
  await phone.launchApp();
  return context;
}

describe('format 1', () => {
  test.each(['crashReports', 'history', 'settings', 'sshHosts'])(
    'opens with its %s unchanged',
    async sliceName => {
      const { phone } = await launchWithStoredValue(
        serializeSlices(formatOne.slices),
      );

      expect(phone.state[sliceName]).toEqual(formatOne.slices[sliceName]);
    },
  );

  test('unlocks with its stored keys', async () => {
    const { computer, phone } = await launchWithStoredValue(
      serializeSlices(formatOne.slices),
    );

    expect(await attemptUnlock(computer, phone)).toBe('approved');
  });
});

describe.each([
  [
    'truncated',
    serializeSlices(formatOne.slices).slice(0, -20),
    'unreadableData',
  ],
  [
    'invalid',
    serializeSlices({ ...formatOne.slices, devices: [{ id: 1 }] }),
    'unreadableData',
  ],
  [
    'newer',
    serializeSlices({ ...formatOne.slices, _persist: { version: 2 } }),
    'newerData',
  ],
])('%s stored state', (_name, storedValue, expectedStatus) => {
  test(`is reported as ${expectedStatus}`, async () => {
    const { phone } = await launchWithStoredValue(storedValue);

    expect(phone.state.app.launchStatus).toBe(expectedStatus);
  });

  test('is not overwritten', async () => {
    const { phone } = await launchWithStoredValue(storedValue);

    phone.dispatch(settingsChanged({ theme: 'dark' }));
    await phone.quitApp();

    expect(phone.storage.items.get(STORAGE_KEY)).toBe(storedValue);
  });

  test('keeps its keys', async () => {
    const { phone } = await launchWithStoredValue(storedValue);

    expect(Object.fromEntries(phone.keychain.items)).toEqual(
      formatOne.keychain,
    );
  });
});

test.each([
  ['storage', 'readError'],
  ['keychain', 'storageError'],
])(
  'a launch after a temporary %s error has every pairing',
  async (serviceName, errorField) => {
    const { computer, phone } = await startPairedSimulation();
    phone[serviceName][errorField] = new Error('EIO');
    await phone.restartApp();

    phone[serviceName][errorField] = null;
    await phone.performAction(startApp());

    expect(await attemptUnlock(computer, phone)).toBe('approved');
  },
);

test('a failed write is reported', async () => {
  const { phone } = await startPairedSimulation();
  phone.storage.writeError = new Error('ENOSPC');

  await phone.performAction(saveDevice(phone.device.id, { name: 'Office' }));

  expect(phone.state.app.hasUnsavedState).toBe(true);
});

test('a failed write can be repeated', async () => {
  const { phone } = await startPairedSimulation();
  phone.storage.writeError = new Error('ENOSPC');
  await phone.performAction(saveDevice(phone.device.id, { name: 'Office' }));

  phone.storage.writeError = null;
  await phone.dispatch(saveState());
  phone.process.kill();
  await phone.launchApp();

  expect(phone.device.name).toBe('Office');
});

test('a restored phone without keys offers to pair again', async () => {
  const { phone } = await startPairedSimulation();

  phone.keychain.items.clear();
  await phone.restartApp();

  expect(selectIsKeyLost(phone.state, phone.device.id)).toBe(true);
});

test('a new installation deletes the device keys of the previous one', async () => {
  const { phone } = await startPairedSimulation();
  await phone.quitApp();

  phone.storage.items.clear();
  await phone.launchApp();

  expect([...phone.keychain.items.keys()]).toEqual(['relaySecret']);
});

test.each(['wifi', 'cloud'])(
  'Delete all data over %s leaves nothing on either side',
  async mode => {
    const { clock, computer, phone } = await startPairedSimulation(mode);

    const deletion = phone.dispatch(deleteAllData());
    await clock.advanceTime(10_000);
    await deletion;

    expect([
      ...phone.keychain.items,
      ...phone.storage.items,
      ...computer.storedState.pairings,
    ]).toEqual([]);
  },
);

test('Delete all data empties a keychain that cannot be read', async () => {
  const { phone } = await startPairedSimulation();
  phone.keychain.readItem = () =>
    Promise.reject(new Error('Decryption failed'));
  await phone.restartApp();

  await phone.performAction(deleteAllData());

  expect([...phone.keychain.items]).toEqual([]);
});

test('no password, key or command is stored after a full run', async () => {
  const { computer, phone } = await startPairedSimulation('cloud');
  const { channelKey, pairingKey } = computer.storedState.pairings[0];
  const keys = [
    channelKey,
    pairingKey,
    phone.keychain.items.get(phone.device.unlockKeyRef).value,
    phone.keychain.items.get('relaySecret').value,
  ];
  phone.dispatch(settingsChanged({ crashReports: true }));
  await computer.deliverRequest({ command: 'mount --secret-option' });
  await phone.approveShownRequest();
  await phone.dispatch(
    recordError(new Error(`invalid keys: ${keys.join(', ')}`)),
  );

  const storedValue = phone.storage.items.get(STORAGE_KEY);

  expect(
    [...keys, PASSWORD, 'secret-option'].filter(secret =>
      storedValue.includes(secret),
    ),
  ).toEqual([]);
});
