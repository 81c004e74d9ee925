import { screen } from '@testing-library/react-native';
import { formatPairingCode, MAX_DEVICE_COUNT } from '@unlatch/protocol';
import {
  fillField,
  findAlert,
  findButton,
  findHeading,
  pressButton,
} from '../support/screens/controls';
import {
  confirmOnBothDevices,
  findDeviceCard,
  openScanner,
  scanQrCode,
} from '../support/screens/flows';
import { pairPhone } from '../support/screens/pairedPhone';
import { renderApp } from '../support/screens/renderApp';
import { startTestCompanion } from '../support/testCompanion';
import { createTestServices } from '../support/testServices';

async function renderScanner(services = createTestServices()) {
  const companion = await startTestCompanion(services);
  const pairing = await companion.startPairing();
  await renderApp(services);
  await openScanner();
  return { services, companion, pairing };
}

async function renderCodeComparison(services?) {
  const setup = await renderScanner(services);
  await scanQrCode(setup.services, setup.pairing.uri);
  await findHeading('Do the codes match?');
  return setup;
}

async function submitTypedCode(code, address = '') {
  await pressButton('Enter code manually');
  await fillField('Pairing code', code);
  await fillField('Computer address (optional)', address);
  await pressButton('Connect');
}

function countProtectedKeys({ keychain }) {
  return [...keychain.items.values()].filter(item => item.isProtected).length;
}

describe('reading the code', () => {
  test('with the camera denied, a code typed in lower case pairs', async () => {
    const services = createTestServices();
    services.permissions.dialogResults.camera = 'blocked';
    const { companion, pairing } = await renderScanner(services);
    await findHeading('Camera access is off');

    await submitTypedCode(formatPairingCode(pairing.pairingCode).toLowerCase());
    await confirmOnBothDevices(companion);

    expect(await findHeading('Workstation is paired')).toBeOnTheScreen();
  });

  test('without mDNS, a typed code and address pair', async () => {
    const { services, companion, pairing } = await renderScanner();
    services.discovery.removeRecord(companion.companionId);

    await submitTypedCode(
      pairing.pairingCode,
      `127.0.0.1:${companion.lanPort}`,
    );
    await confirmOnBothDevices(companion);

    expect(await findHeading('Workstation is paired')).toBeOnTheScreen();
  });

  test('a typed code that no computer shows is reported', async () => {
    await renderScanner();

    await submitTypedCode('0000-0000-0000-0000');

    expect(await findHeading('No computer has this code')).toBeOnTheScreen();
  });

  test('a foreign QR code is reported while the camera keeps running', async () => {
    const { services } = await renderScanner();

    await scanQrCode(services, 'https://example.com/');

    expect(await findAlert(/That’s not an Unlatch code/)).toBeOnTheScreen();
    expect(services.camera.isActive).toBe(true);
  });

  test('a denied local network permission leads to the system settings', async () => {
    const { services, pairing } = await renderScanner();
    services.discovery.localNetworkAccess = 'denied';

    await submitTypedCode(pairing.pairingCode);
    await findHeading('Allow local network access');
    await pressButton('Open Settings');

    expect(services.phone.systemSettingsOpenCount).toBe(1);
  });

  test('a companion that has stopped is reported', async () => {
    const { services, companion, pairing } = await renderScanner();
    await companion.stop();

    await scanQrCode(services, pairing.uri);

    expect(
      await findHeading('The computer refused the connection'),
    ).toBeOnTheScreen();
  });

  test('the same code pairs after the phone has joined the network', async () => {
    const { services, companion, pairing } = await renderScanner();
    services.network.setType('cellular');
    await scanQrCode(services, pairing.uri);
    await findHeading('Connect both devices to the same network');

    services.network.setType('wifi');
    await pressButton('Try again');
    await scanQrCode(services, pairing.uri);
    await confirmOnBothDevices(companion);

    expect(await findHeading('Workstation is paired')).toBeOnTheScreen();
  });
});

describe('comparing the codes', () => {
  test('a mismatch pairs neither side', async () => {
    const { services, pairing } = await renderCodeComparison();

    await pressButton('They don’t match');

    expect(await findHeading('The codes didn’t match')).toBeOnTheScreen();
    expect(await pairing.isPaired).toBe(false);
    expect(countProtectedKeys(services)).toBe(0);
  });

  test('the phone holds no key until the computer has confirmed too', async () => {
    const { services } = await renderCodeComparison();

    await pressButton('They match');

    expect(await findHeading('Now confirm on the computer')).toBeOnTheScreen();
    expect(countProtectedKeys(services)).toBe(0);
  });

  test('a rejection on the computer is reported', async () => {
    const { companion } = await renderCodeComparison();

    companion.rejectPairing();

    expect(
      await findHeading('Pairing was cancelled on the computer'),
    ).toBeOnTheScreen();
  });

  test('pairing times out after 60 s', async () => {
    const { services, pairing } = await renderCodeComparison();

    services.clock.advanceTime(60_000);

    expect(await findHeading('Pairing timed out')).toBeOnTheScreen();
    expect(await pairing.isPaired).toBe(false);
  });
});

test('a second computer with the same name gets a unique one', async () => {
  const { services } = await pairPhone();
  const { companion } = await renderCodeComparison(services);

  await confirmOnBothDevices(companion);
  await findAlert(/That name was taken/);
  await pressButton('Done');

  expect(await findDeviceCard('Workstation 2')).toBeOnTheScreen();
});

test('pairing does not start without enrolled biometrics', async () => {
  const services = await renderApp();
  services.keychain.biometricStatus.availability = 'notEnrolled';

  await pressButton('Pair a computer');

  expect(await findHeading('Set up Face ID first')).toBeOnTheScreen();
  expect(await findButton('Open Settings')).toBeEnabled();
});

test('pairing does not start at the device limit', async () => {
  const services = createTestServices();
  for (let index = 0; index < MAX_DEVICE_COUNT; index++) {
    await pairPhone({ services, name: `Computer ${index}` });
  }
  await renderApp(services);
  await screen.findByText('10 computers · 10 online');

  await pressButton('Pair a computer');

  expect(await findHeading('You’ve paired 10 computers')).toBeOnTheScreen();
});

test('Wi-Fi pairing and unlocking never load Firebase', async () => {
  const loadCloud = jest.fn();
  const { companion } = await renderCodeComparison(
    createTestServices({ loadCloud }),
  );
  await confirmOnBothDevices(companion);
  await pressButton('Done');

  companion.raiseRequest({ kind: 'lock' });
  await pressButton('Approve');
  await findHeading('Approved');

  expect(loadCloud).not.toHaveBeenCalled();
});
