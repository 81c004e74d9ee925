import { screen } from '@testing-library/react-native';
import {
  fillField,
  findButton,
  pressButton,
} from '../support/screens/controls';
import { addSshHost, openDevice, SSH_TARGET } from '../support/screens/flows';
import { renderPairedApp } from '../support/screens/pairedPhone';
import { waitUntil } from '../support/waitUntil';

function expectHostsOnComputer(companion, expectedHosts) {
  return waitUntil(() => {
    const { sshHosts } = companion.getState().phones[0];
    expect(sshHosts.map(({ host }) => host)).toEqual(expectedHosts);
  });
}

async function renderSyncedHost() {
  const phone = await renderPairedApp();
  await openDevice();
  await addSshHost();
  await expectHostsOnComputer(phone.companion, [SSH_TARGET]);
  return phone;
}

test('a host without a stored password shows the command that stores one', async () => {
  await renderSyncedHost();

  expect(
    await findButton(
      /^Copy .*unlatch ssh set-password admin@server\.example\.com$/,
    ),
  ).toBeOnTheScreen();
});

test("Approve decrypts the host's own password", async () => {
  const { companion } = await renderSyncedHost();
  companion.setSshPassword(SSH_TARGET, 'ssh-password');
  const { result } = companion.raiseRequest({ kind: 'ssh', host: SSH_TARGET });

  await pressButton('Approve');

  expect(await result).toEqual({
    outcome: 'approved',
    password: 'ssh-password',
  });
});

test('an edit reaches the computer', async () => {
  const { companion } = await renderSyncedHost();

  await pressButton(/^Home server/);
  await fillField('User', 'deploy');
  await pressButton('Save');

  await expectHostsOnComputer(companion, ['deploy@server.example.com']);
});

test('a deletion reaches the computer', async () => {
  const { companion } = await renderSyncedHost();

  await pressButton(/^Home server/);
  await pressButton('Delete this host');
  await pressButton('Delete');

  await expectHostsOnComputer(companion, []);
});

test('a host that is added while the computer is off syncs when it returns', async () => {
  const { companion } = await renderPairedApp();
  await companion.stop();
  await openDevice();
  await addSshHost();
  await screen.findByText('Syncs when the computer is online');

  await companion.restart();

  await expectHostsOnComputer(companion, [SSH_TARGET]);
  expect(await screen.findByText(/^Needs a password/)).toBeOnTheScreen();
});
