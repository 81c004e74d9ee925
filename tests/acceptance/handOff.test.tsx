import {
  fillField,
  findAlert,
  findButton,
  findHeading,
  pressButton,
  toggleSwitch,
} from '../support/screens/controls';
import { deleteAllData, openDevice } from '../support/screens/flows';
import { pairPhone, renderPairedApp } from '../support/screens/pairedPhone';
import { renderApp } from '../support/screens/renderApp';
import { createTestServices } from '../support/testServices';
import { waitUntil } from '../support/waitUntil';
import { startWakeReceiver } from '../support/wakeReceiver';

const DEFAULT_ACTION = { action: 'unlock', deviceId: null, isTrusted: true };

async function launchCold(services, action) {
  services.surfaces.emitAction({ ...DEFAULT_ACTION, ...action });
  await renderApp(services);
}

async function launchWarm(services, action) {
  services.phone.setForeground(false);
  await renderApp(services);
  services.surfaces.emitAction({ ...DEFAULT_ACTION, ...action });
  services.phone.setForeground(true);
}

describe.each([
  ['cold', launchCold],
  ['warm', launchWarm],
])('on a %s start', (_startType, launchApp) => {
  test('Unlock starts a request on the named computer', async () => {
    const { services } = await pairPhone({ name: 'Laptop' });
    const { companion, deviceId } = await pairPhone({ services });
    companion.setLocked(true);

    await launchApp(services, { deviceId });
    await pressButton('Approve');

    await waitUntil(() => expect(companion.getState().isLocked).toBe(false));
  });

  test('Unlock without a device id unlocks the default computer', async () => {
    const { services } = await pairPhone({ name: 'Laptop' });
    const { companion } = await pairPhone({
      services,
      deviceSettings: { isDefault: true },
    });
    companion.setLocked(true);

    await launchApp(services, { deviceId: null });
    await pressButton('Approve');

    await waitUntil(() => expect(companion.getState().isLocked).toBe(false));
  });

  test('Unlock opens a pending request instead of starting another', async () => {
    const { services, companion, deviceId } = await pairPhone();
    companion.setLocked(true);
    const { result } = companion.raiseRequest({ kind: 'login' });

    await launchApp(services, { deviceId });
    await pressButton('Approve');

    expect(await result).toMatchObject({ outcome: 'approved' });
    expect(companion.getState().pendingRequestCount).toBe(0);
  });

  test('Unlock with direct unlock shows exactly one prompt without a tap', async () => {
    const { services, companion, deviceId } = await pairPhone({
      deviceSettings: { directUnlock: true },
    });
    const { result } = companion.raiseRequest({ kind: 'lock' });

    await launchApp(services, { deviceId });

    expect(await result).toMatchObject({ outcome: 'approved' });
    expect(services.keychain.promptCount).toBe(1);
  });

  test('an untrusted link opens the sheet but starts no prompt', async () => {
    const { services, companion, deviceId } = await pairPhone({
      deviceSettings: { directUnlock: true },
    });
    companion.raiseRequest({ kind: 'lock' });

    await launchApp(services, { deviceId, isTrusted: false });

    await waitUntil(async () =>
      expect(await findButton('Approve')).toBeEnabled(),
    );
    expect(services.keychain.promptCount).toBe(0);
  });

  test('Wake sends the magic packet', async () => {
    const { udp, datagrams } = await startWakeReceiver();
    const { services, deviceId } = await pairPhone({
      services: createTestServices({ udp }),
    });

    await launchApp(services, { action: 'wake', deviceId });

    await waitUntil(() => expect(datagrams[0]).toHaveLength(102));
  });

  test('Unlock reports an unreachable computer', async () => {
    const { services, deviceId } = await pairPhone();
    services.network.setType('cellular');

    await launchApp(services, { deviceId });

    expect(
      await findAlert(/Computer not reachable on this network/),
    ).toBeOnTheScreen();
  });

  test('Unlock reports a removed computer', async () => {
    const { services } = await pairPhone();

    await launchApp(services, { deviceId: services.crypto.generateUuid() });

    expect(
      await findAlert(/That computer is no longer paired/),
    ).toBeOnTheScreen();
  });

  test('Unlock reports that no computer is paired', async () => {
    await launchApp(createTestServices(), { deviceId: null });

    expect(await findAlert(/No computer is paired/)).toBeOnTheScreen();
  });
});

test.each(['unlock', 'wake'])(
  'the %s action shows the paywall once the subscription has expired',
  async action => {
    const { services } = await renderPairedApp();
    services.billing.expireSubscription();

    services.surfaces.emitAction({ ...DEFAULT_ACTION, action });

    expect(await findHeading('Keep unlocking')).toBeOnTheScreen();
  },
);

describe('the snapshot that system surfaces read', () => {
  function expectSnapshot({ surfaces }, expectedSnapshot) {
    return waitUntil(() =>
      expect(surfaces.snapshot).toMatchObject(expectedSnapshot),
    );
  }

  test('holds only ids, names and operating systems', async () => {
    const { services, deviceId } = await pairPhone();

    expect(services.surfaces.snapshot).toEqual({
      devices: [{ id: deviceId, name: 'Workstation', os: 'linux' }],
      defaultDeviceId: deviceId,
    });
  });

  test('follows a rename', async () => {
    const { services } = await renderPairedApp();

    await openDevice();
    await fillField('Name', 'Office PC');
    await pressButton('Save');

    await expectSnapshot(services, { devices: [{ name: 'Office PC' }] });
  });

  test('follows the choice of the default computer', async () => {
    const { services } = await pairPhone({ name: 'Laptop' });
    const { deviceId } = await renderPairedApp({ services });

    await openDevice();
    await toggleSwitch('Default computer');
    await pressButton('Save');

    await expectSnapshot(services, { defaultDeviceId: deviceId });
  });

  test('follows an unpairing', async () => {
    const { services, companion } = await renderPairedApp();

    companion.unpairPhone();

    await expectSnapshot(services, { devices: [], defaultDeviceId: null });
  });

  test('is emptied by Delete all data', async () => {
    const { services } = await renderPairedApp();

    await deleteAllData();

    await expectSnapshot(services, { devices: [], defaultDeviceId: null });
  });
});
