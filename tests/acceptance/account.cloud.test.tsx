import { screen } from '@testing-library/react-native';
import { derivePairingId } from '@unlatch/protocol';
import { createEmulatorRelayConnector } from '../../dev/cloud/emulatorRelay';
import { readDocument } from '../support/cloud/adminFirestore';
import { startCloudCompanion } from '../support/cloud/cloudApp';
import {
  createTestEmail,
  getCloudAddress,
  waitForSignInCode,
} from '../support/cloud/emulators';
import {
  completeSignIn,
  createCloudServices,
  renderCloudApp,
  submitEmail,
} from '../support/screens/cloudPhone';
import {
  fillField,
  findAlert,
  findHeading,
  pressButton,
  selectRadio,
} from '../support/screens/controls';
import {
  confirmOnBothDevices,
  continueToScanner,
  deleteAllData,
  findDeviceCard,
  openDevice,
  openScanner,
  openTab,
  scanQrCode,
} from '../support/screens/flows';
import { renderPairedApp } from '../support/screens/pairedPhone';
import { renderApp } from '../support/screens/renderApp';
import { waitUntil } from '../support/waitUntil';

const MAX_CODES_PER_ADDRESS = 5;

async function renderSignIn() {
  const services = await renderApp(createCloudServices());
  await pressButton('Pair a computer');
  await selectRadio('Cloud');
  return services;
}

async function startPairingOnOtherNetwork(services) {
  services.network.setType('cellular');
  const companion = await startCloudCompanion(services);
  const pairing = await companion.startPairing();
  const pairingId = derivePairingId(services.crypto, pairing.pairingCode);
  await waitUntil(
    async () =>
      (await readDocument(`pairingOffers/${pairingId}`)) !== undefined,
  );
  return { companion, pairing };
}

describe('sign-in', () => {
  test('accepts the mailed code after a wrong one', async () => {
    await renderSignIn();
    const code = await waitForSignInCode(await submitEmail());
    await fillField('Sign-in code', code === '000000' ? '111111' : '000000');
    await findAlert(/That code is wrong/);

    await fillField('Sign-in code', code);

    expect(
      await screen.findByRole('radio', { name: 'Cloud', checked: true }),
    ).toBeOnTheScreen();
  });

  test('accepts a resent code', async () => {
    await renderSignIn();
    const email = await submitEmail();
    await pressButton('Send a new code');
    await findAlert(/New code sent/);

    await fillField('Sign-in code', await waitForSignInCode(email));

    expect(
      await screen.findByRole('radio', { name: 'Cloud', checked: true }),
    ).toBeOnTheScreen();
  });

  test("reports the server's rate limit", async () => {
    const cloud = await (await renderSignIn()).loadCloud();
    const email = createTestEmail();
    for (let index = 0; index < MAX_CODES_PER_ADDRESS; index++) {
      await cloud.requestSignInCode(email, 'en');
    }

    await submitEmail(email);

    expect(await findAlert(/Too many attempts/)).toBeOnTheScreen();
  });

  test('leaves Cloud off and Wi-Fi working when the server is unreachable', async () => {
    const { companion } = await renderPairedApp();
    await openDevice();
    await selectRadio('Cloud');
    await submitEmail();
    await findAlert(/Can’t reach Cloud/);
    await pressButton('Back');
    await screen.findByRole('radio', { name: 'Wi-Fi', checked: true });

    const { result } = companion.raiseRequest({ kind: 'lock' });
    await pressButton('Approve');

    expect(await result).toMatchObject({ outcome: 'approved' });
  });
});

describe('pairing across networks', () => {
  test('works by QR code', async () => {
    const services = await renderSignIn();
    await completeSignIn();
    const { companion, pairing } = await startPairingOnOtherNetwork(services);

    await continueToScanner();
    await scanQrCode(services, pairing.uri);
    await confirmOnBothDevices(companion);
    await pressButton('Done');

    expect(
      await findDeviceCard('Workstation, Online, Cloud'),
    ).toBeOnTheScreen();
  });

  test('works by typed code', async () => {
    const services = await renderSignIn();
    await completeSignIn();
    const { companion, pairing } = await startPairingOnOtherNetwork(services);

    await continueToScanner();
    await pressButton('Enter code manually');
    await fillField('Pairing code', pairing.pairingCode);
    await pressButton('Connect');
    await confirmOnBothDevices(companion);

    expect(await findHeading('Workstation is paired')).toBeOnTheScreen();
  });

  test('continues from the same-network error without a second scan', async () => {
    const services = await renderApp(createCloudServices());
    const { companion, pairing } = await startPairingOnOtherNetwork(services);
    await openScanner();
    await scanQrCode(services, pairing.uri);

    await pressButton('Use Cloud instead');
    await completeSignIn();
    await confirmOnBothDevices(companion);

    expect(await findHeading('Workstation is paired')).toBeOnTheScreen();
  });
});

test('a Wi-Fi computer that is switched to Cloud unlocks from a cellular network', async () => {
  const { services, companion } = await renderPairedApp({
    services: createCloudServices(),
    connectRelay: createEmulatorRelayConnector(getCloudAddress()),
  });
  await openDevice();
  await selectRadio('Cloud');
  await completeSignIn();
  await pressButton('Save');
  await waitUntil(() => companion.getState().relay === 'online');
  services.network.setType('cellular');
  await pressButton('Back');
  await findDeviceCard('Workstation, Online, Cloud');

  const { result } = companion.raiseRequest({ kind: 'lock' });
  await pressButton('Approve');

  expect(await result).toMatchObject({ outcome: 'approved' });
});

test('a request that is raised while the phone is offline arrives when it reconnects', async () => {
  const { services, companion } = await renderCloudApp();
  services.network.setType('none');
  await findAlert(/You’re offline/);
  companion.raiseRequest({ kind: 'sudo' });

  services.network.setType('cellular');

  expect(await findHeading('Allow sudo?')).toBeOnTheScreen();
});

test.each([
  ['Sign out of Cloud', 'Sign out'],
  ['Delete account', 'Delete'],
])(
  '"%s" keeps the computer paired over Wi-Fi',
  async (action, confirmation) => {
    const { services, companion } = await renderCloudApp();
    services.network.setType('wifi');
    await openTab('Settings');
    await pressButton(/^Cloud account/);

    await pressButton(action);
    await pressButton(confirmation);

    await screen.findByText(/^Not signed in/);
    await openTab('Devices');
    expect(
      await findDeviceCard('Workstation, Online, Wi-Fi'),
    ).toBeOnTheScreen();
    await waitUntil(() =>
      expect(companion.getState().phones[0].mode).toBe('wifi'),
    );
  },
);

test('Delete all data ends the Firebase session', async () => {
  const { services } = await renderCloudApp();
  const onUserChange = jest.fn();
  (await services.loadCloud()).onUserChange(onUserChange);

  await deleteAllData();

  await findAlert(/All data deleted/);
  expect(onUserChange).toHaveBeenLastCalledWith(null);
});
