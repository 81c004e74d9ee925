import { screen } from '@testing-library/react-native';
import {
  findButton,
  findHeading,
  pressButton,
} from '../support/screens/controls';
import {
  addSshHost,
  openDevice,
  readActivityRows,
  SSH_HOST,
  SSH_TARGET,
} from '../support/screens/flows';
import type { PairedPhone } from '../support/screens/pairedPhone';
import { waitUntil } from '../support/waitUntil';

/** Defines the acceptance checks that must pass on both transports. */
export function defineTransportChecks(
  renderPairedApp: () => Promise<PairedPhone>,
) {
  async function renderPendingRequest(kind) {
    const phone = await renderPairedApp();
    phone.companion.setLocked(true);
    const { result } = phone.companion.raiseRequest({ kind });
    await findButton('Approve');
    return { ...phone, result };
  }

  test('Approve unlocks the computer after one biometric prompt', async () => {
    const { services, companion, result } = await renderPendingRequest('lock');

    await pressButton('Approve');

    expect(await findHeading('Approved')).toBeOnTheScreen();
    expect(await result).toEqual({
      outcome: 'approved',
      password: companion.password,
    });
    expect(companion.getState().isLocked).toBe(false);
    expect(services.keychain.promptCount).toBe(1);
  });

  test('Deny marks a sudo request denied, and the computer stays locked', async () => {
    const { companion, result } = await renderPendingRequest('sudo');

    await pressButton('Deny');

    expect(await findHeading('Denied')).toBeOnTheScreen();
    expect(await result).toEqual({ outcome: 'denied' });
    expect(companion.getState().isLocked).toBe(true);
    expect(await readActivityRows()).toEqual(['sudo, Denied, Workstation']);
  });

  test('Ctrl+Alt shows "Cancelled on computer" and disables Approve', async () => {
    const { companion, result } = await renderPendingRequest('lock');

    companion.pressCancelHotkey();

    expect(await findHeading('Cancelled on computer')).toBeOnTheScreen();
    expect(await findButton('Approve')).toBeDisabled();
    expect(await result).toEqual({ outcome: 'cancelled' });
  });

  test('a request is expired after 61 s', async () => {
    const { services, result } = await renderPendingRequest('lock');

    services.clock.advanceTime(61_000);

    expect(await findHeading('Expired')).toBeOnTheScreen();
    expect(await findButton('Approve')).toBeDisabled();
    expect(await result).toEqual({ outcome: 'expired' });
  });

  test('a biometric lockout fails the request, sends no key and shows the message', async () => {
    const { services, result } = await renderPendingRequest('lock');
    services.keychain.promptOutcome = 'lockedOut';

    await pressButton('Approve');

    expect(
      await screen.findByText(/Use your password on the computer/),
    ).toBeOnTheScreen();
    expect(await result).toEqual({ outcome: 'biometricsFailed' });
    await pressButton('Close');
    expect(await readActivityRows()).toEqual([
      'Lock screen, Failed, Workstation',
    ]);
  });

  test('an SSH request for an added host shows the label of that host', async () => {
    const { companion } = await renderPairedApp();
    await openDevice();
    await addSshHost();
    await waitUntil(() => companion.getState().phones[0].sshHosts.length > 0);
    companion.setSshPassword(SSH_TARGET, 'ssh-password');

    companion.raiseRequest({ kind: 'ssh', host: SSH_TARGET });

    expect(await findHeading('Allow SSH login?')).toBeOnTheScreen();
    expect(screen.getByText(SSH_HOST.label)).toBeOnTheScreen();
  });
}
