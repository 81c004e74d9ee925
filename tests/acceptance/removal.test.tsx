import {
  findAlert,
  findHeading,
  pressButton,
} from '../support/screens/controls';
import {
  addSshHost,
  deleteAllData,
  openDevice,
  readActivityRows,
  SSH_HOST,
} from '../support/screens/flows';
import { renderPairedApp } from '../support/screens/pairedPhone';
import { closeApp, renderApp, restartApp } from '../support/screens/renderApp';
import { waitUntil } from '../support/waitUntil';

function readStoredText({ storage, keychain }) {
  return JSON.stringify([...storage.items, ...keychain.items]);
}

function expectNoPairedPhone(companion) {
  return waitUntil(() => expect(companion.getState().phones).toEqual([]));
}

/** Shows the Devices tab with a computer that has an SSH host and a history. */
async function renderUsedComputer() {
  const phone = await renderPairedApp();
  phone.companion.raiseRequest({ kind: 'sudo' });
  await pressButton('Deny');
  await pressButton('Done');
  await openDevice();
  await addSshHost();
  await findHeading('SSH hosts');
  await pressButton('Back');
  return phone;
}

async function unpairOnPhone() {
  await openDevice();
  await pressButton('Unpair this computer');
  await pressButton('Unpair');
  await findHeading('No computers yet');
}

describe('Unpair on the phone', () => {
  test('deletes the keys, SSH hosts and history', async () => {
    const { services, deviceId } = await renderUsedComputer();

    await unpairOnPhone();

    expect(await readActivityRows()).toEqual([]);
    await waitUntil(() =>
      expect([...services.keychain.items.keys()]).toEqual(['relaySecret']),
    );
    expect(readStoredText(services)).not.toContain(deviceId);
    expect(readStoredText(services)).not.toContain(SSH_HOST.hostname);
  });

  test('tells the computer', async () => {
    const { companion } = await renderPairedApp();

    await unpairOnPhone();

    await expectNoPairedPhone(companion);
  });

  test('tells a computer that was off, after both have restarted', async () => {
    const { services, companion } = await renderPairedApp();
    await companion.stop();
    await unpairOnPhone();

    await restartApp(services);
    await companion.restart();
    services.clock.advanceTime(services.timeouts.lanStatusIntervalMs);

    await expectNoPairedPhone(companion);
  });
});

describe('unpairing on the computer', () => {
  test('removes the device from the open app', async () => {
    const { companion } = await renderPairedApp();

    companion.unpairPhone();

    expect(await findAlert(/Workstation was unpaired/)).toBeOnTheScreen();
    expect(await findHeading('No computers yet')).toBeOnTheScreen();
  });

  test('removes the device at the next launch of a closed app', async () => {
    const { services, companion } = await renderPairedApp();
    await closeApp();
    companion.unpairPhone();

    await renderApp(services);

    expect(await findHeading('No computers yet')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('leaves nothing in the keychain or the storage', async () => {
    const { services } = await renderUsedComputer();

    await deleteAllData();

    expect(await findAlert(/All data deleted/)).toBeOnTheScreen();
    expect(readStoredText(services)).toBe('[]');
  });

  test('tells a reachable computer', async () => {
    const { companion } = await renderPairedApp();

    await deleteAllData();

    await expectNoPairedPhone(companion);
  });

  test('reports a keychain item that it could not delete', async () => {
    const { services } = await renderPairedApp();
    services.keychain.storageError = new Error('errSecIO');

    await deleteAllData();

    expect(await findAlert(/Some data wasn’t deleted/)).toBeOnTheScreen();
  });
});
