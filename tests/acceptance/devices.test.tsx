import { screen } from '@testing-library/react-native';
import { loopbackNetwork } from '../../dev/companion/loopbackNetwork';
import {
  fillField,
  findAlert,
  findButton,
  pressButton,
  toggleSwitch,
} from '../support/screens/controls';
import {
  findDeviceCard,
  openDevice,
  runSwipeAction,
} from '../support/screens/flows';
import { renderPairedApp } from '../support/screens/pairedPhone';
import { restartApp } from '../support/screens/renderApp';
import { createTestServices } from '../support/testServices';
import { waitUntil } from '../support/waitUntil';
import { startWakeReceiver } from '../support/wakeReceiver';

async function saveChanges() {
  await pressButton('Save');
  await findButton('Saved');
}

async function renderOfflineComputer(services = createTestServices()) {
  const phone = await renderPairedApp({ services });
  await phone.companion.stop();
  await findDeviceCard('Workstation, Offline');
  return phone;
}

test('a computer is online again once its companion has restarted', async () => {
  const { companion } = await renderOfflineComputer();

  await companion.restart();

  expect(await findDeviceCard('Workstation, Online')).toBeOnTheScreen();
});

describe('Device detail', () => {
  test('prefills the wake addresses that the companion reports', async () => {
    const { macAddress, broadcastAddr } = loopbackNetwork.getLanAddresses();
    await renderPairedApp();

    await openDevice();

    expect(screen.getByLabelText('MAC address')).toHaveDisplayValue(macAddress);
    expect(screen.getByLabelText('Broadcast address')).toHaveDisplayValue(
      broadcastAddr,
    );
  });

  test('saves a name that survives a restart', async () => {
    const { services } = await renderPairedApp();
    await openDevice();

    await fillField('Name', '  Office PC ');
    await saveChanges();
    await restartApp(services);

    expect(await findDeviceCard('Office PC, Online')).toBeOnTheScreen();
  });

  test('turns on direct unlock, after which a request prompts without a tap', async () => {
    const { services, companion } = await renderPairedApp();
    await openDevice();
    await toggleSwitch('Direct unlock');
    await saveChanges();

    const { result } = companion.raiseRequest({ kind: 'lock' });

    expect(await result).toMatchObject({ outcome: 'approved' });
    expect(services.keychain.promptCount).toBe(1);
  });

  test('reports a stored password that the computer rejects', async () => {
    const { services, companion } = await renderPairedApp();
    await openDevice();

    companion.markPasswordStale();
    services.clock.advanceTime(services.timeouts.lanStatusIntervalMs);

    expect(await findAlert(/The password has changed/)).toBeOnTheScreen();
  });
});

describe('Unlock now', () => {
  test('starts a request that unlocks a locked computer', async () => {
    const { companion } = await renderPairedApp();
    companion.setLocked(true);

    await runSwipeAction('Unlock now');
    await pressButton('Approve');

    await waitUntil(() => expect(companion.getState().isLocked).toBe(false));
  });

  test('says that the computer is not locked', async () => {
    await renderPairedApp();

    await runSwipeAction('Unlock now');

    expect(await findAlert(/Workstation isn’t locked/)).toBeOnTheScreen();
  });

  test('says that the computer is not reachable', async () => {
    await renderOfflineComputer();

    await runSwipeAction('Unlock now');

    expect(
      await findAlert(/Computer not reachable on this network/),
    ).toBeOnTheScreen();
  });
});

describe('Wake', () => {
  async function renderWakingComputer() {
    const { udp, datagrams } = await startWakeReceiver();
    const phone = await renderOfflineComputer(createTestServices({ udp }));
    await runSwipeAction('Wake');
    await waitUntil(() => datagrams.length > 0);
    await findDeviceCard('Workstation, Waking…');
    return phone;
  }

  test('shows "Waking…" until the computer is online', async () => {
    const { companion } = await renderWakingComputer();

    await companion.restart();

    expect(await findAlert(/Workstation is awake/)).toBeOnTheScreen();
    expect(await findDeviceCard('Workstation, Online')).toBeOnTheScreen();
  });

  test('gives advice if the computer stays offline', async () => {
    const { services } = await renderWakingComputer();

    services.clock.advanceTime(services.timeouts.wakeTimeoutMs);

    expect(await findAlert(/Workstation didn’t wake up/)).toBeOnTheScreen();
  });

  test('uses a MAC address that was typed in lower case with dashes', async () => {
    const { udp, datagrams } = await startWakeReceiver();
    await renderPairedApp({ services: createTestServices({ udp }) });
    await openDevice();
    await fillField('MAC address', 'aa-bb-cc-dd-ee-02');
    await saveChanges();

    await pressButton('Wake');

    await waitUntil(() => datagrams.length > 0);
    expect(datagrams[0].toString('hex')).toMatch(/(aabbccddee02){16}$/);
  });

  test('shows a send error', async () => {
    const udp = { sendBroadcast: () => Promise.reject(new Error('EACCES')) };
    await renderPairedApp({ services: createTestServices({ udp }) });

    await runSwipeAction('Wake');

    expect(await findAlert(/Couldn’t send the wake signal/)).toBeOnTheScreen();
  });

  test('needs the local network for a Wi-Fi computer', async () => {
    const { services } = await renderPairedApp();
    services.network.setType('cellular');

    await runSwipeAction('Wake');

    expect(
      await findAlert(/Can’t wake Workstation from here/),
    ).toBeOnTheScreen();
  });
});
