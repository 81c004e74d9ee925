import { getSshHostStatus } from '../../src/store/selectors/deviceSelectors';
import { signOut } from '../../src/store/thunks/accountThunks';
import {
  deleteSshHost,
  saveDevice,
  saveSshHost,
} from '../../src/store/thunks/deviceThunks';
import { unpairDevice } from '../../src/store/thunks/unpairThunks';
import { NO_FAULTS } from './support/simulatedNetwork';
import { startPairedSimulation } from './support/simulation';

const SSH_HOST = {
  label: 'Production',
  hostname: 'example.com',
  user: 'deploy',
};
const STATUS_INTERVAL_MS = 10_000;

function getPairing(computer) {
  return computer.storedState.pairings[0];
}

test('an SSH host that is added while the computer is off is marked as pending', async () => {
  const { computer, phone } = await startPairedSimulation();
  await computer.stopDaemon();

  await phone.performAction(saveSshHost(phone.device.id, SSH_HOST));

  expect(getSshHostStatus(phone.device, phone.state.sshHosts[0])).toBe(
    'syncPending',
  );
});

test('a pending SSH host syncs after both sides restart', async () => {
  const { computer, phone } = await startPairedSimulation();
  await computer.stopDaemon();
  await phone.performAction(saveSshHost(phone.device.id, SSH_HOST));
  await phone.quitApp();

  computer.startDaemon();
  await phone.launchApp();

  expect(getPairing(computer).sshHosts).toMatchObject([
    { hostname: 'example.com', user: 'deploy' },
  ]);
});

test('a deleted SSH host is deleted on the computer', async () => {
  const { computer, phone } = await startPairedSimulation();
  await phone.performAction(saveSshHost(phone.device.id, SSH_HOST));

  await phone.performAction(deleteSshHost(phone.state.sshHosts[0].id));

  expect(getPairing(computer).sshHosts).toEqual([]);
});

test('a configuration that the phone failed to save is replaced after a restart', async () => {
  const { computer, phone } = await startPairedSimulation();
  phone.storage.writeError = new Error('ENOSPC');
  await phone.performAction(saveSshHost(phone.device.id, SSH_HOST));
  await phone.quitApp();

  phone.storage.writeError = null;
  await phone.launchApp();

  expect(getPairing(computer).sshHosts).toEqual([]);
});

test("the broadcast address follows the computer's network", async () => {
  const { clock, computer, phone } = await startPairedSimulation();

  computer.broadcastAddr = '127.0.1.255';
  await clock.advanceTime(STATUS_INTERVAL_MS);

  expect(phone.device.broadcastAddr).toBe('127.0.1.255');
});

test('a MAC address that the owner entered is not overwritten', async () => {
  const { clock, phone } = await startPairedSimulation();

  await phone.performAction(
    saveDevice(phone.device.id, { macAddress: '00:00:5E:00:53:AB' }),
  );
  await clock.advanceTime(STATUS_INTERVAL_MS);

  expect(phone.device.macAddress).toBe('00:00:5E:00:53:AB');
});

test('a switch to Wi-Fi reaches a computer on another network', async () => {
  const { computer, phone } = await startPairedSimulation('cloud');

  await phone.performAction(saveDevice(phone.device.id, { mode: 'wifi' }));

  expect(getPairing(computer).mode).toBe('wifi');
});

test('signing out switches a Cloud computer to Wi-Fi', async () => {
  const { computer, phone } = await startPairedSimulation('cloud');

  await phone.performAction(signOut());

  expect(getPairing(computer).mode).toBe('wifi');
});

describe.each(['wifi', 'cloud'])('over %s', mode => {
  test('an unpair reaches a computer that was off', async () => {
    const { computer, phone } = await startPairedSimulation(mode);
    await computer.stopDaemon();
    await phone.performAction(unpairDevice(phone.device.id));
    await phone.quitApp();

    computer.startDaemon();
    await phone.launchApp();

    expect(computer.storedState.pairings).toEqual([]);
  });

  test('an unpair reaches an app that was closed', async () => {
    const { computer, phone } = await startPairedSimulation(mode);
    await phone.quitApp();

    computer.companion.pairing.unpairPhone(getPairing(computer));
    await phone.launchApp();

    expect(phone.state.devices).toEqual([]);
  });
});

test('an unpaired companion is removed from the relay registration', async () => {
  const { relay, phone } = await startPairedSimulation('cloud');

  await phone.performAction(unpairDevice(phone.device.id));

  expect([...relay.registrationsByPhoneId.values()]).toMatchObject([
    { companionIds: [] },
  ]);
});

test('a lost unpair is sent again', async () => {
  const { clock, network, computer, phone } = await startPairedSimulation();
  network.faultPolicy = direction =>
    direction === 'toComputer' ? [] : NO_FAULTS();
  await phone.performAction(unpairDevice(phone.device.id));

  network.faultPolicy = NO_FAULTS;
  await clock.advanceTime(STATUS_INTERVAL_MS);

  expect(computer.storedState.pairings).toEqual([]);
});

test('an unpair during which the daemon crashes is sent again', async () => {
  const { clock, computer, phone } = await startPairedSimulation();
  computer.companion.pairing.removePairing = () => computer.leaveLocalNetwork();
  await phone.performAction(unpairDevice(phone.device.id));

  computer.startDaemon();
  await clock.advanceTime(2 * STATUS_INTERVAL_MS);

  expect(computer.storedState.pairings).toEqual([]);
});
