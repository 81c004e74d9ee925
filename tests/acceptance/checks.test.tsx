import { screen } from '@testing-library/react-native';
import {
  fillField,
  findAlert,
  findButton,
  findHeading,
  pressButton,
  queryButton,
} from '../support/screens/controls';
import {
  confirmOnBothDevices,
  findDeviceCard,
  openDevice,
  openScanner,
  scanQrCode,
} from '../support/screens/flows';
import { renderPairedApp } from '../support/screens/pairedPhone';
import { renderApp, restartApp } from '../support/screens/renderApp';
import { startTestCompanion } from '../support/testCompanion';
import { createTestServices } from '../support/testServices';
import { waitUntil } from '../support/waitUntil';
import { startWakeReceiver } from '../support/wakeReceiver';
import { defineTransportChecks } from './transportChecks';

test('a fresh install with a trial shows the empty state and a Pair button', async () => {
  await renderApp();

  expect(await findHeading('No computers yet')).toBeOnTheScreen();
  expect(await findButton('Pair a computer')).toBeEnabled();
});

test('local pairing with matching codes adds an online Wi-Fi device', async () => {
  const services = await renderApp();
  const companion = await startTestCompanion(services);
  const pairing = await companion.startPairing();

  await openScanner();
  await scanQrCode(services, pairing.uri);
  const digits = [...(await pairing.confirmationCode)].join(' ');
  await screen.findByRole('img', { name: `Confirmation code ${digits}` });
  await confirmOnBothDevices(companion);
  await pressButton('Done');

  expect(await findDeviceCard('Workstation, Online, Wi-Fi')).toBeOnTheScreen();
  expect(await pairing.isPaired).toBe(true);
});

test('Wi-Fi pairing on cellular shows the same-network error and saves no device', async () => {
  const services = await renderApp();
  services.network.setType('cellular');
  const companion = await startTestCompanion(services);
  const pairing = await companion.startPairing();

  await openScanner();
  await scanQrCode(services, pairing.uri);

  expect(
    await findHeading('Connect both devices to the same network'),
  ).toBeOnTheScreen();
  await restartApp(services);
  expect(await findHeading('No computers yet')).toBeOnTheScreen();
  expect(companion.getState().phones).toEqual([]);
});

defineTransportChecks(renderPairedApp);

test('Wake sends a 102-byte magic packet to UDP port 9', async () => {
  const { udp, datagrams, destinations } = await startWakeReceiver();
  await renderPairedApp({
    services: createTestServices({ udp }),
    deviceSettings: {
      macAddress: 'AA:BB:CC:DD:EE:01',
      broadcastAddr: '127.0.0.1',
    },
  });
  await openDevice();

  await pressButton('Wake');

  await waitUntil(() => datagrams.length > 0);
  expect(datagrams[0]).toHaveLength(102);
  expect(datagrams[0].toString('hex')).toBe(
    'ff'.repeat(6) + 'aabbccddee01'.repeat(16),
  );
  expect(destinations).toEqual(['127.0.0.1:9']);
});

test('the MAC address "12:34" shows a field error and blocks saving', async () => {
  await renderPairedApp();
  await openDevice();

  await fillField('MAC address', '12:34');

  expect(await findAlert('Use the format AA:BB:CC:DD:EE:FF')).toBeOnTheScreen();
  expect(await findButton('Save')).toBeDisabled();
});

test('a request after the subscription has expired shows the paywall', async () => {
  const { services, companion } = await renderPairedApp();
  services.billing.expireSubscription();

  const { result } = companion.raiseRequest({ kind: 'lock' });

  expect(await findHeading('Keep unlocking')).toBeOnTheScreen();
  expect(await result).toEqual({ outcome: 'noEntitlement' });
  expect(queryButton('Approve')).toBeNull();
});
