import { screen } from '@testing-library/react-native';
import {
  findButton,
  findHeading,
  pressButton,
  selectRadio,
} from '../support/screens/controls';
import {
  confirmOnBothDevices,
  continueToScanner,
  findDeviceCard,
  openTab,
  readActivityRows,
  scanQrCode,
} from '../support/screens/flows';
import { pairPhone, renderPairedApp } from '../support/screens/pairedPhone';
import { renderApp, restartApp } from '../support/screens/renderApp';
import { waitUntil } from '../support/waitUntil';

describe('the sheet', () => {
  test.each([
    ['login', 'Sign in?'],
    ['lock', 'Unlock the screen?'],
    ['uac', 'Allow admin access?'],
    ['sudo', 'Allow sudo?'],
    ['polkit', 'Allow a system change?'],
    ['sysperm', 'Grant system permission?'],
  ])('of a %s request asks "%s"', async (kind, question) => {
    const { companion } = await renderPairedApp();

    companion.raiseRequest({ kind });

    expect(await findHeading(question)).toBeOnTheScreen();
  });

  test('shows the computer, countdown, account, command and remote origin', async () => {
    const { companion } = await renderPairedApp();
    const details = {
      command: 'apt install postgresql',
      remoteHost: 'laptop.example.com',
    };

    companion.raiseRequest({ kind: 'sudo', ...details });

    expect(
      await screen.findByText(/^Workstation · \d+ seconds left$/),
    ).toBeOnTheScreen();
    expect(screen.getByText(companion.user)).toBeOnTheScreen();
    expect(screen.getByText(details.command)).toBeOnTheScreen();
    expect(screen.getByText(details.remoteHost)).toBeOnTheScreen();
  });

  test('opens at launch for a request that was raised while the app was closed', async () => {
    const { services, companion } = await pairPhone();
    companion.raiseRequest({ kind: 'sudo' });

    await renderApp(services);

    expect(await findHeading('Allow sudo?')).toBeOnTheScreen();
  });

  test('opens in the foreground for a request that was raised in the background', async () => {
    const { services, companion } = await renderPairedApp();
    services.phone.setForeground(false);
    await waitUntil(() => !companion.getState().phones[0].isConnected);
    companion.raiseRequest({ kind: 'sudo' });

    services.phone.setForeground(true);

    expect(await findHeading('Allow sudo?')).toBeOnTheScreen();
  });
});

describe('the biometric prompt', () => {
  test('leaves the request pending when it is dismissed', async () => {
    const { services, companion } = await renderPairedApp();
    const { result } = companion.raiseRequest({ kind: 'lock' });
    services.keychain.promptOutcome = 'dismissed';
    await pressButton('Approve');
    await waitUntil(() => services.keychain.promptCount === 1);

    services.keychain.promptOutcome = 'granted';
    await pressButton('Approve');

    expect(await result).toMatchObject({ outcome: 'approved' });
  });

  test('does not approve a request that was cancelled while it was open', async () => {
    const { services, companion } = await renderPairedApp();
    const finishPrompt = services.keychain.deferPromptOutcome();
    companion.raiseRequest({ kind: 'sudo' });
    await pressButton('Approve');
    companion.pressCancelHotkey();
    await findHeading('Cancelled on computer');

    finishPrompt('granted');
    await pressButton('Close');

    expect(await readActivityRows()).toEqual(['sudo, Cancelled, Workstation']);
  });

  test('is replaced by advice to use the password when biometrics are unavailable', async () => {
    const { services, companion } = await renderPairedApp();
    services.keychain.biometricStatus.availability = 'unavailable';
    const { result } = companion.raiseRequest({ kind: 'lock' });

    await pressButton('Approve');

    expect(
      await screen.findByText(/Use your password on the computer/),
    ).toBeOnTheScreen();
    expect(await result).toEqual({ outcome: 'biometricsFailed' });
  });
});

test('after a new enrollment invalidates the key, Pair again restores unlocking', async () => {
  const { services, companion } = await renderPairedApp();
  services.keychain.invalidateProtectedItems();
  companion.raiseRequest({ kind: 'lock' });
  await pressButton('Approve');

  await pressButton('Pair again');
  await continueToScanner();
  await scanQrCode(services, (await companion.startPairing()).uri);
  await confirmOnBothDevices(companion);
  await pressButton('Done');
  await screen.findByText('1 computer · 1 online');
  const { result } = companion.raiseRequest({ kind: 'lock' });
  await pressButton('Approve');

  expect(await result).toMatchObject({ outcome: 'approved' });
});

describe('the queue', () => {
  async function raiseTwoRequests(companion) {
    const sudoResult = companion.raiseRequest({ kind: 'sudo' }).result;
    await findHeading('Allow sudo?');
    const lockResult = companion.raiseRequest({ kind: 'lock' }).result;
    await screen.findByText('1 more waiting');
    return { sudoResult, lockResult };
  }

  test('keeps the first request on screen, and Approve answers only that one', async () => {
    const { companion } = await renderPairedApp();
    const { sudoResult } = await raiseTwoRequests(companion);

    await pressButton('Approve');

    expect(await sudoResult).toMatchObject({ outcome: 'approved' });
    expect(companion.getState().pendingRequestCount).toBe(1);
  });

  test('is denied as a whole by Deny all', async () => {
    const { companion } = await renderPairedApp();
    const { sudoResult, lockResult } = await raiseTwoRequests(companion);

    await pressButton('Deny all');

    expect(await sudoResult).toEqual({ outcome: 'denied' });
    expect(await lockResult).toEqual({ outcome: 'denied' });
  });

  test('shows the next request without a prompt, even with direct unlock', async () => {
    const { services, companion } = await renderPairedApp({
      deviceSettings: { directUnlock: true },
    });
    const finishPrompt = services.keychain.deferPromptOutcome();
    await raiseTwoRequests(companion);

    finishPrompt('granted');

    await findHeading('Unlock the screen?');
    await waitUntil(async () =>
      expect(await findButton('Approve')).toBeEnabled(),
    );
    expect(services.keychain.promptCount).toBe(1);
  });
});

describe('the history', () => {
  async function approveRequest(companion, kind) {
    companion.raiseRequest({ kind });
    await pressButton('Approve');
    await pressButton('Done');
  }

  test('puts the last unlock time on the card', async () => {
    const { companion } = await renderPairedApp();

    await approveRequest(companion, 'lock');

    expect(
      await findDeviceCard('Workstation, Online, Wi-Fi, Unlocked just now'),
    ).toBeOnTheScreen();
  });

  test('lists requests newest first after a restart', async () => {
    const { services, companion } = await renderPairedApp();
    await approveRequest(companion, 'login');
    await approveRequest(companion, 'sudo');

    await restartApp(services);

    expect(await readActivityRows()).toEqual([
      'sudo, Approved, Workstation',
      'Sign-in, Approved, Workstation',
    ]);
  });

  test('is filtered by computer', async () => {
    const laptop = await pairPhone({ name: 'Laptop' });
    const workstation = await renderPairedApp({ services: laptop.services });
    await approveRequest(laptop.companion, 'login');
    await approveRequest(workstation.companion, 'sudo');

    await openTab('Activity');
    await selectRadio('Laptop');

    expect(await readActivityRows()).toEqual(['Sign-in, Approved, Laptop']);
  });
});
